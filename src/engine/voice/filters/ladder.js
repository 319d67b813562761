/**
 * The transistor ladder: four equal stages, buffered so that none loads the one before it. Their
 * poles coincide, which gives a sharp knee and then 24 dB an octave.
 */
export const LADDER = {
  // u⁴: each stage divides by u.
  chain: { quartic: 1, quadratic: 0, constant: 0 },
  oscillatingGain: 4,
  bassMakeUp: 0.5,
  cornerRatio: 1,
  squelches: false,
};
