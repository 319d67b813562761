import sortedIndex from 'lodash/sortedIndex.js';

/** The space above and below a lane's bars. */
export const LANE_INSET = 5;

/** The space at each side of a bar. */
export const BAR_MARGIN = 4;

/** A point's height in a lane: 0 at the foot of the bars and 1 at their top. */
export const levelAt = (y, height) => 1 - (y - LANE_INSET) / (height - 2 * LANE_INSET);

export const levelY = (level, height) => LANE_INSET + (1 - level) * (height - 2 * LANE_INSET);

/** The middle of the row that holds `value`, or of the next row above. */
export function rowY(rows, value, height) {
  const row = Math.min(sortedIndex(rows, value), rows.length - 1);
  return levelY((row + 0.5) / rows.length, height);
}

/** Where each of a step's hits lies within the step, as `{ start, length }` from 0 to 1. */
export function hitSpans({ ratchet, gate }) {
  return Array.from({ length: ratchet }, (_, hit) => ({
    start: hit / ratchet,
    length: gate / ratchet,
  }));
}
