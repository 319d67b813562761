import { useEffect } from 'react';
import useLatest from '../controls/useLatest.js';
import { liftAllFingers, liftFinger, PLAIN_VELOCITY, putFinger } from './fingers.js';

// Keys by their place, not their letter, so that every national layout makes the same piano.
const NOTE_CODES = [
  ...[...'AWSEDFTGYHUJKOLP'].map((letter) => `Key${letter}`),
  'Semicolon',
  'Quote',
];
const OCTAVE_CODES = { KeyZ: -1, KeyX: 1 };

/** Plays from `firstNote` upward on the two upper letter rows. Z and X shift the octave. */
export default function useComputerKeys(firstNote, onShiftOctave) {
  const keyDown = useLatest((event) => {
    // macOS sends no key-up for a key that is lifted while Command is down.
    if (event.metaKey) return liftAllFingers();
    if (event.ctrlKey || event.altKey || event.target.matches?.('input, textarea')) return;
    const semitones = NOTE_CODES.indexOf(event.code);
    if (semitones < 0 && !(event.code in OCTAVE_CODES)) return;
    event.preventDefault();
    if (event.repeat) return;
    if (semitones < 0) onShiftOctave(OCTAVE_CODES[event.code]);
    else putFinger(event.code, firstNote + semitones, PLAIN_VELOCITY);
  });

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('keydown', keyDown, { signal });
    window.addEventListener('keyup', (event) => liftFinger(event.code), { signal, capture: true });
    window.addEventListener('blur', liftAllFingers, { signal });
    return () => listening.abort();
  }, [keyDown]);
}
