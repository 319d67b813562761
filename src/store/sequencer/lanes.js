// The six properties that can be painted. A lane's `rows` are its values from bottom to top.
import range from 'lodash/range.js';
import { isInScale } from '../../engine/playing/scales.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { clamp } from '../../preset/taper.js';

export const LANES = ['note', 'velocity', 'gate', 'probability', 'ratchet', 'tie'];

const FIXED_ROWS = {
  velocity: range(1, 128),
  gate: range(5, 101, 5).map((percent) => percent / 100),
  probability: range(0, 101, 5),
  ratchet: range(1, 5),
  tie: [false, true],
};

export const laneField = (lane) => PARAMETERS.get(`seq.steps.0.${lane}`);

export function laneRows(lane, key, noteWindow) {
  if (lane !== 'note') return FIXED_ROWS[lane];
  const { min, max } = laneField(lane);
  const notes = range(Math.max(min, noteWindow.low), Math.min(max, noteWindow.high) + 1);
  return notes.filter((note) => isInScale(note, key));
}

/** The row at a `level` from 0 (the bottom) to 1. */
export function rowAt(rows, level) {
  return rows[clamp(Math.floor(level * rows.length), 0, rows.length - 1)];
}

/** The value a signed number of rows away. One typed between two rows goes to the nearer side. */
export function nudgedValue(lane, value, rowCount) {
  const rows = FIXED_ROWS[lane];
  const start =
    rowCount > 0
      ? rows.findLastIndex((row) => row <= value)
      : rows.findIndex((row) => row >= value);
  return rows[clamp(start + rowCount, 0, rows.length - 1)];
}
