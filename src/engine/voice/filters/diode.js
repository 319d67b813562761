/**
 * The diode ladder of acid basslines. Its four stages are not buffered, so each loads the one
 * before it. That spreads the poles: a gentle slope that starts early, and a rubbery resonance.
 * With `squelch` its feedback loses its bass, so the resonance is thin low down and bites higher up.
 */
export const DIODE = {
  // 8u⁴ − 8u² + 1: from the output back, each node's voltage is 2u times the next one's, less the
  // one after that.
  chain: { quartic: 8, quadratic: -8, constant: 1 },
  oscillatingGain: 17,
  bassMakeUp: 0.55,
  // This ladder rings half an octave below its stages' corner, so they are tuned that far up.
  cornerRatio: Math.SQRT2,
  squelches: true,
};
