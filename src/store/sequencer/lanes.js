// The six properties of a step that can be painted, and all that differs between them.
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import { isInScale, moveByDegrees } from '../../engine/playing/scales.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { clamp } from '../../preset/taper.js';
import { formatValue } from '../../utils/valueText.js';

const fieldOf = (name) => PARAMETERS.get(`seq.steps.0.${name}`);

function noteRows(key, { low, high }) {
  const { min, max } = fieldOf('note');
  return range(Math.max(min, low), Math.min(max, high) + 1).filter((note) => isInScale(note, key));
}

const fixedRows = (rows, paintedRows = rows) => ({
  rowsIn: () => paintedRows,
  // A value that was typed between two rows goes to the nearer side.
  moved(value, rowCount) {
    const start =
      rowCount > 0
        ? rows.findLastIndex((row) => row <= value)
        : rows.findIndex((row) => row >= value);
    return rows[clamp(start + rowCount, 0, rows.length - 1)];
  },
});

const DIFFERENCES = {
  note: {
    picture: 'notes',
    rowsIn: noteRows,
    moved: moveByDegrees,
    shown: (step) => (step.note === null ? null : step.pitch),
    text: (step, t) => step.name ?? t('sequencer.rest'),
    isAuditioned: true,
  },
  velocity: {
    // A row for each value would be thinner than a point, and no two steps could be painted alike.
    ...fixedRows(range(1, 128), [1, ...range(5, 125, 5), 127]),
    isUsed: (step) => step.keptVelocity === null,
    isAuditioned: true,
  },
  gate: fixedRows(range(5, 101, 5).map((percent) => percent / 100)),
  probability: fixedRows(range(0, 101, 5)),
  ratchet: { ...fixedRows(range(1, 5)), picture: 'blocks', text: (step) => `×${step.ratchet}` },
  tie: {
    ...fixedRows([false, true]),
    picture: 'switch',
    text: (step, t) => t(step.tie ? 'sequencer.tied' : 'sequencer.untied'),
  },
};

/**
 * Each lane, by name. `step` is a view from stepViews.js.
 *   picture                      'notes', 'bars', 'blocks' or 'switch'
 *   rowsIn(key, noteWindow)      its values, from bottom to top
 *   moved(value, rowCount, key)  the value a signed number of rows away
 *   shown(step), text(step, t)   the value that the step shows, and the same as text
 *   isUsed(step)                 false if the step's value can't be heard
 *   isAuditioned                 whether a brief note can let an edit be heard
 */
export const LANES = mapValues(DIFFERENCES, (differences, name) => ({
  name,
  field: fieldOf(name),
  picture: 'bars',
  shown: (step) => step[name],
  text: (step) => formatValue(fieldOf(name), step[name]),
  isUsed: () => true,
  isAuditioned: false,
  ...differences,
}));

export const LANE_NAMES = Object.keys(LANES);

/** The row at a `level` from 0 (the bottom) to 1. */
export function rowAt(rows, level) {
  return rows[clamp(Math.floor(level * rows.length), 0, rows.length - 1)];
}
