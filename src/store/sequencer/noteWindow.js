import { soundingPitch } from '../../engine/playing/scales.js';

const OCTAVE = 12;
const NARROWEST_WINDOW = 2 * OCTAVE;
const MIDDLE_NOTE = 48;

function windowAround(pitches, root) {
  let low = root + OCTAVE * Math.floor((Math.min(...pitches) - root) / OCTAVE);
  let high = root + OCTAVE * Math.ceil((Math.max(...pitches) - root) / OCTAVE);
  while (high - low < NARROWEST_WINDOW) {
    if (low >= MIDDLE_NOTE) low -= OCTAVE;
    else high += OCTAVE;
  }
  return { low, high, root };
}

const spanOf = ({ low, high }) => high - low;

/**
 * The `{ low, high }` notes that the note lane shows: whole octaves from root to root, around the
 * loop's notes. So that the lane stays still, a `current` window is kept while it holds them and
 * is no taller than they need.
 */
export function noteWindowFor(sequence, current) {
  const { steps, length, root } = sequence;
  const notes = steps.slice(0, length).filter((step) => step.note !== null);
  const pitches = notes.map((step) => soundingPitch(step.note, sequence));
  const needed = windowAround(pitches.length > 0 ? pitches : [MIDDLE_NOTE + root], root);
  const isKept =
    current?.root === root &&
    spanOf(current) <= spanOf(needed) &&
    pitches.every((pitch) => pitch >= current.low && pitch <= current.high);
  return isKept ? current : needed;
}
