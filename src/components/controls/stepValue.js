import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';
import { roundValue } from '../../utils/valueText.js';

const STEPS_PER_SWEEP = 100;
// Long linear ranges, such as tempo or cents, move by one of their unit.
const LONG_RANGE = 40;

/** The value that lies a signed number of `steps` from `value`, at its readout's precision. */
export function stepValue(field, value, steps) {
  const from = value ?? field.initial;
  if (field.integer || (field.taper === 'linear' && field.max - field.min >= LONG_RANGE)) {
    return roundValue(field, clamp(from + steps, field.min, field.max));
  }
  // A step too small for the readout to show is taken again until it does.
  const start = toNormalized(field, from);
  for (let taken = steps; ; taken += Math.sign(steps)) {
    const position = start + taken / STEPS_PER_SWEEP;
    const next = roundValue(field, fromNormalized(field, position));
    // The whole numbers are the ratios that are wanted, so a single step stops at each.
    const whole = steps > 0 ? Math.floor(from) + 1 : Math.ceil(from) - 1;
    if (field.unit === 'ratio' && Math.abs(steps) === 1 && (next - whole) * steps > 0) return whole;
    if (next !== from || position <= 0 || position >= 1) return next;
  }
}
