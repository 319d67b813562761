import { clamp } from '../preset/taper.js';

/** The one of `count` equal columns that lies under `x`, or the nearest. */
export const columnAt = (x, { width, count }) =>
  clamp(Math.floor((x / width) * count), 0, count - 1);

/** A finger's path over a row of bars. `surface` is the row's `{ width, count }`. */
export class Stroke {
  constructor(surface, landing) {
    this.surface = surface;
    this.column = columnAt(landing.x, surface);
    this.y = landing.y;
  }

  /**
   * Returns each column crossed on the way to a point, as `{ column, y }`, so that a fast drag
   * leaves no gaps. The column that it left keeps what was painted there.
   */
  extendTo({ x, y }) {
    const { column: fromColumn, y: fromY } = this;
    this.column = columnAt(x, this.surface);
    this.y = y;
    const distance = this.column - fromColumn;
    const count = Math.max(1, Math.abs(distance));
    return Array.from({ length: count }, (_, offset) => ({
      column: fromColumn + Math.sign(distance) * (offset + 1),
      y: fromY + ((y - fromY) * (offset + 1)) / count,
    }));
  }
}
