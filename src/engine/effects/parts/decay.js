/** The natural logarithm of −60 dB: after `t` of a decay time `T`, the gain is exp(this × t / T). */
export const DECAY_EXPONENT = Math.log(0.001);
