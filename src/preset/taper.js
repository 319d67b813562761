export function clamp(value, min, max) {
  return value < min ? min : value > max ? max : value;
}

/** Where a logarithmic range starts. Times reach down to 0, and are tapered from 1 ms. */
export function taperFloor(field) {
  return field.min > 0 ? field.min : 1;
}

/** A value's position in its row's range, from 0 to 1. */
export function toNormalized(field, value) {
  if (field.taper === 'linear') return (value - field.min) / (field.max - field.min);
  const floor = taperFloor(field);
  return Math.log(Math.max(value, floor) / floor) / Math.log(field.max / floor);
}

export function fromNormalized(field, position) {
  if (position <= 0) return field.min;
  if (position >= 1) return field.max;
  const floor = taperFloor(field);
  const value =
    field.taper === 'linear'
      ? field.min + position * (field.max - field.min)
      : floor * (field.max / floor) ** position;
  return field.integer ? Math.round(value) : value;
}
