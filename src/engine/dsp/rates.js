/** Envelopes, LFOs and coefficients are computed this often, and ramped in between. */
export const CONTROL_FRAMES = 32;
