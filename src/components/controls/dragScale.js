import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';

const POINTS_PER_WHOLE = 24;
// A ratio rests on each whole number for this share of the way to the next.
const DETENT_SHARE = 0.4;
// From here up, fractions are no longer told apart by ear, and a drag takes whole numbers only.
const WHOLE_FROM = 8;
const POINTS_PER_HIGH_WHOLE = 8;

function ratioToPoints(ratio) {
  const whole = Math.round(Math.min(ratio, WHOLE_FROM));
  if (ratio >= WHOLE_FROM) {
    return whole * POINTS_PER_WHOLE + (ratio - whole) * POINTS_PER_HIGH_WHOLE;
  }
  const away = ratio - whole;
  const travel = (Math.sign(away) * DETENT_SHARE) / 2 + away * (1 - DETENT_SHARE);
  return (whole + travel) * POINTS_PER_WHOLE;
}

function pointsToRatio(points) {
  const beyond = points - WHOLE_FROM * POINTS_PER_WHOLE;
  if (beyond >= 0) return WHOLE_FROM + Math.round(beyond / POINTS_PER_HIGH_WHOLE);
  const whole = Math.round(points / POINTS_PER_WHOLE);
  const travel = points / POINTS_PER_WHOLE - whole;
  const past = Math.max(0, Math.abs(travel) - DETENT_SHARE / 2);
  return whole + (Math.sign(travel) * past) / (1 - DETENT_SHARE);
}

/**
 * A knob's travel under a finger, in points. Returns `turn(points)`, which moves on from `value`
 * and gives the value reached. Travel past an end is not counted, so turning back answers at once.
 */
export function startTurning(field, value, sweepPoints) {
  const [toPoints, toValue] =
    field.unit === 'ratio'
      ? [ratioToPoints, pointsToRatio]
      : [
          (each) => toNormalized(field, each) * sweepPoints,
          (points) => fromNormalized(field, points / sweepPoints),
        ];
  const [least, most] = [field.min, field.max].map(toPoints);
  let position = toPoints(value);
  return (points) => {
    position = clamp(position + points, least, most);
    return toValue(position);
  };
}
