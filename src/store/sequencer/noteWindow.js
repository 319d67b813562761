import { soundingPitch } from '../../engine/playing/scales.js';

const OCTAVE = 12;
const NARROWEST_WINDOW = 2 * OCTAVE;
const MIDDLE_NOTE = 48;

/**
 * The `{ low, high }` notes that the note lane shows: whole octaves from root to root, around the
 * loop's notes. A `current` window that still holds them is kept, so that the lane stays still.
 */
export function noteWindowFor(sequence, current) {
  const { steps, length, root } = sequence;
  const notes = steps.slice(0, length).filter((step) => step.note !== null);
  const pitches = notes.map((step) => soundingPitch(step.note, sequence));
  if (current?.root === root && pitches.every((at) => at >= current.low && at <= current.high)) {
    return current;
  }
  if (pitches.length === 0) pitches.push(MIDDLE_NOTE + root);
  let low = root + OCTAVE * Math.floor((Math.min(...pitches) - root) / OCTAVE);
  let high = root + OCTAVE * Math.ceil((Math.max(...pitches) - root) / OCTAVE);
  while (high - low < NARROWEST_WINDOW) {
    if (low >= MIDDLE_NOTE) low -= OCTAVE;
    else high += OCTAVE;
  }
  return { low, high, root };
}
