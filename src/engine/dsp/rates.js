/** Envelopes, LFOs and coefficients are computed this often. Levels ramp in between. */
export const CONTROL_FRAMES = 64;

/** As a share of the sample rate. A bilinear filter's coefficients blow up at a half. */
export const HIGHEST_CUTOFF_SHARE = 0.47;

/** Noise and wear are voiced at this rate, and scaled to sound the same at any other. */
export const REFERENCE_RATE = 48000;

/** White noise spreads its power over all that the rate can hold, so a higher rate needs more. */
export const whiteNoiseGain = (sampleRate) => Math.sqrt(sampleRate / REFERENCE_RATE);

/** The share of the way that a one-pole smoother moves in each control period. */
export function smoothingPerControl(timeConstantMs, sampleRate) {
  return 1 - Math.exp((-1000 * CONTROL_FRAMES) / (timeConstantMs * sampleRate));
}
