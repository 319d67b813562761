/** A phase is a 32-bit integer, so it wraps for free. This is one cycle of it. */
export const PHASE_CYCLE = 2 ** 32;
