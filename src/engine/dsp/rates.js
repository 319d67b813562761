/** Envelopes, LFOs and coefficients are computed this often. Levels ramp in between. */
export const CONTROL_FRAMES = 64;

/** As a share of the sample rate. A bilinear filter's coefficients blow up at a half. */
export const HIGHEST_CUTOFF_SHARE = 0.47;

/** The share of the way that a one-pole smoother moves in each control period. */
export function smoothingPerControl(timeConstantMs, sampleRate) {
  return 1 - Math.exp((-1000 * CONTROL_FRAMES) / (timeConstantMs * sampleRate));
}
