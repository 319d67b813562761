// How a preset is played for its audition.
import { peak } from '../../../src/engine/testing/measure.js';
import { createRig } from '../../../src/engine/testing/rig.js';

export const AUDITION_SECONDS = 3;
export const AUDITION_VELOCITY = 100;
export const CHORD = [48, 60, 64, 67];
export const LONGEST_TAIL_SECONDS = 15;

const SINGLE_NOTES = { bass: [36], sequence: [48], lead: [60], percussion: [60] };
const SILENCE = 10 ** (-70 / 20);
// Longer than the gap between two echoes.
const QUIET_SECONDS = 1;
const LISTENING_SECONDS = 0.25;

/** Whether the pattern keeps to one layer, and leaves the other to the keys. */
export const isDuet = ({ playMode, patternLayer }) => playMode !== 'off' && patternLayer !== 'both';

const auditionNotes = (preset) =>
  isDuet(preset) ? CHORD : (SINGLE_NOTES[preset.category] ?? CHORD);

/**
 * A rig at the preset's tempo, with the audition's keys just pressed, and Play too if a line runs
 * under them. `prepare` gets the engine before they are.
 */
export function pressKeys(
  preset,
  { notes = auditionNotes(preset), velocity = AUDITION_VELOCITY, prepare } = {}
) {
  const rig = createRig({}, { preset, hasLazyVoices: true });
  if (preset.tempo !== null) rig.engine.setTempo(preset.tempo);
  prepare?.(rig.engine);
  rig.engine.setPlaying(isDuet(preset) && preset.playMode === 'seq');
  for (const note of notes) rig.engine.noteOn(null, note, velocity, 1);

  function liftKeys(releaseVelocity = 64) {
    for (const note of notes) rig.engine.noteOff(null, note, releaseVelocity, 1);
    rig.engine.setPlaying(false);
  }
  return { ...rig, liftKeys };
}

export const stereoPeak = ({ left, right }) => Math.max(peak(left), peak(right));

export const toMono = ({ left, right }) => left.map((sample, frame) => (sample + right[frame]) / 2);

/** Plays on until the sound stays under −70 dBFS, and returns when that was, or Infinity. */
export function timeTail(rig) {
  // Wear hisses for as long as it is turned up.
  rig.engine.setParam('tweaks.wear', 0);
  let lastHeard = 0;
  for (let now = 0; now < lastHeard + QUIET_SECONDS; now += LISTENING_SECONDS) {
    if (stereoPeak(rig.play(LISTENING_SECONDS)) > SILENCE) lastHeard = now + LISTENING_SECONDS;
    if (lastHeard > LONGEST_TAIL_SECONDS) return Infinity;
  }
  return lastHeard;
}
