import { passLength } from '../../engine/playing/stepOrder.js';
import { DIVISION_BEATS } from '../../preset/enumerations.js';

export const PASS_COUNTS = [1, 2, 4, 8];
export const LONGEST_SECONDS = 300;

/** The length of an export's `job`, in the sequencer's ticks, in beats and in seconds. */
export function measureLoop({ patch: { seq }, tempo, passes }) {
  const ticks = passes * passLength(seq);
  const beats = ticks * DIVISION_BEATS[seq.rate];
  return { ticks, beats, seconds: (beats * 60) / tempo };
}
