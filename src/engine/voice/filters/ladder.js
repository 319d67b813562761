/** The transistor ladder: four equal stages, buffered so that none loads the one before it. */
export const LADDER = {
  oscillatingGain: 4,
  bassMakeUp: 0.5,
  cornerRatio: 1,
  denominator: [1, 4, 6, 4],

  couple({ warped, keeps, follows }) {
    const keep = 1 / (1 + warped);
    for (let stage = 0; stage < 4; stage++) {
      keeps[stage] = keep;
      follows[stage] = 1 - keep;
    }
  },
};
