import { WaveFile } from 'wavefile';

// Chromium takes a clip of five seconds or less for a beep, which gets no lasting focus.
const CLIP_SECONDS = 6;
const CLIP_RATE = 8000;

function createSilentClip() {
  const wave = new WaveFile();
  wave.fromScratch(1, CLIP_RATE, '16', new Int16Array(CLIP_SECONDS * CLIP_RATE));
  return URL.createObjectURL(new Blob([wave.toBuffer()], { type: 'audio/wav' }));
}

/**
 * Android tells of a call or another player only to whoever holds the audio focus, and Chromium
 * asks for that for a media element, never for Web Audio. So a silent loop holds it: Chromium
 * pauses the loop when the focus is lost, and plays it again if the loss was a passing one.
 */
export function holdAudioFocus({ onLost, onRegained }) {
  const loop = new Audio(createSilentClip());
  loop.loop = true;
  loop.addEventListener('pause', onLost);
  loop.addEventListener('play', onRegained);
  // If the loop cannot play, the instrument still does, and only misses its interruptions.
  const follow = () => (document.hidden ? loop.pause() : loop.play().catch(() => {}));
  document.addEventListener('visibilitychange', follow);
  follow();
}
