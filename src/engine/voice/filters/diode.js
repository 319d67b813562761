/**
 * The diode ladder of acid basslines. Its four stages are not buffered, so each loads the one
 * before it. That spreads the poles: a gentle slope that starts early, and a rubbery resonance.
 */
export const DIODE = {
  oscillatingGain: 17,
  bassMakeUp: 0.55,
  // This ladder rings half an octave below its stages' corner, so they are tuned that far up.
  cornerRatio: Math.SQRT2,
  denominator: [8, 32, 40, 16],

  couple({ warped, keeps, follows, loads }) {
    let nextFollow = 0;
    for (let stage = 3; stage >= 0; stage--) {
      // The first stage's capacitor is half the size of the others.
      const coupling = stage === 0 ? warped : warped / 2;
      keeps[stage] = 1 / (1 + warped - coupling * nextFollow);
      nextFollow = coupling * keeps[stage];
      follows[stage] = nextFollow;
      if (stage < 3) loads[stage] = nextFollow;
    }
  },
};
