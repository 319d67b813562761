import { VELOCITY } from './inputs.js';

// Soft reaches a loud note with a light touch; hard needs a firm one.
const EXPONENTS = { linear: 1, soft: 0.6, hard: 1.7 };

export function applyVelocityCurve(curve, velocity) {
  if (curve === 'fixed') return VELOCITY.initial;
  return Math.max(1, Math.round(127 * (velocity / 127) ** EXPONENTS[curve]));
}
