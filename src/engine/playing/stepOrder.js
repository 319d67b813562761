// The order in which a sequence visits its steps. A position counts visits from the start of a pass.
import { wrap } from './scales.js';

/** The visits in one pass. Ping-pong plays each end once. */
export const passLength = ({ length, direction }) =>
  direction === 'pingPong' ? Math.max(1, 2 * length - 2) : length;

/** The step at a position. The random direction goes by `chance`, from 0 up to 1, or else forward. */
export function stepAt(position, seq, chance = null) {
  const { length, direction } = seq;
  if (direction === 'random' && chance !== null) return Math.floor(chance * length);
  const place = wrap(position, passLength(seq));
  if (direction === 'reverse') return length - 1 - place;
  return place < length ? place : passLength(seq) - place;
}

/** Whether the playhead comes to that position from a later step. */
export const isGoingBackAt = (position, seq) =>
  seq.direction === 'reverse' || wrap(position, passLength(seq)) >= seq.length;

/** The position of a step. One that is past the end stands just before the start. */
export function positionOf(index, isGoingBack, seq) {
  if (index >= seq.length) return -1;
  if (seq.direction === 'reverse') return seq.length - 1 - index;
  return seq.direction === 'pingPong' && isGoingBack ? passLength(seq) - index : index;
}
