/** Envelopes, LFOs and coefficients are computed this often. Levels ramp in between. */
export const CONTROL_FRAMES = 64;

/** The share of the way that a one-pole smoother moves in each control period. */
export function smoothingPerControl(timeConstantMs, sampleRate) {
  return 1 - Math.exp((-1000 * CONTROL_FRAMES) / (timeConstantMs * sampleRate));
}
