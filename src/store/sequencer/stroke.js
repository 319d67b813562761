/**
 * The columns that a finger crossed between two samples, each with the height at which it was
 * crossed, so that a fast drag leaves no gaps. Points are `{ column, level }`. The column that
 * it left keeps what was painted there.
 */
export function crossedColumns(from, to) {
  const distance = to.column - from.column;
  if (distance === 0) return [to];
  return Array.from({ length: Math.abs(distance) }, (_, offset) => ({
    column: from.column + Math.sign(distance) * (offset + 1),
    level: from.level + ((to.level - from.level) * (offset + 1)) / Math.abs(distance),
  }));
}
