import { CONTROL_FRAMES } from './rates.js';

/** Where a voice's signal lies while it is at two or four times the rate. */
export const OVERSAMPLED = new Float64Array(4 * CONTROL_FRAMES);
const samples = OVERSAMPLED;

// An elliptic half-band low-pass as two chains of three all-passes. It is flat up to 0.227 of the
// higher rate and 78 dB down from 0.273, which are 20 and 24.1 kHz when the lower one is 44.1.
const EARLY_1 = 0.06319327958321388;
const EARLY_2 = 0.4260976525644256;
const EARLY_3 = 0.7831855503912604;
const LATE_1 = 0.2249535927711701;
const LATE_2 = 0.6183013368481751;
const LATE_3 = 0.9279914781100463;

/** How late low frequencies come out of `downsample`. The early chain starts half a frame ahead. */
export const HALF_BAND_DELAY_FRAMES = [EARLY_1, EARLY_2, EARLY_3].reduce(
  (frames, coefficient) => frames + (1 - coefficient) / (1 + coefficient),
  -0.5
);

/** Doubles or halves the rate of what is in `OVERSAMPLED`. `frames` counts at the lower rate. */
export class HalfBand {
  constructor() {
    this.states = new Float64Array(6);
  }

  reset() {
    for (let index = 0; index < this.states.length; index++) this.states[index] = 0;
  }

  /** Takes each frame written twice in a row, and leaves the smooth signal through them. */
  interpolate(frames) {
    this.filterPairs(frames, 0);
  }

  /** Leaves the frames at the front. */
  downsample(frames) {
    this.filterPairs(frames, 1);
    for (let frame = 0; frame < frames; frame++)
      samples[frame] = 0.5 * (samples[2 * frame] + samples[2 * frame + 1]);
  }

  filterPairs(frames, earlyOffset) {
    const { states } = this;
    const lateOffset = 1 - earlyOffset;
    let early1 = states[0];
    let early2 = states[1];
    let early3 = states[2];
    let late1 = states[3];
    let late2 = states[4];
    let late3 = states[5];
    for (let pair = 0; pair < 2 * frames; pair += 2) {
      const earlyIn = samples[pair + earlyOffset];
      const lateIn = samples[pair + lateOffset];
      const earlyOut1 = EARLY_1 * earlyIn + early1;
      const earlyOut2 = EARLY_2 * earlyOut1 + early2;
      const earlyOut3 = EARLY_3 * earlyOut2 + early3;
      const lateOut1 = LATE_1 * lateIn + late1;
      const lateOut2 = LATE_2 * lateOut1 + late2;
      const lateOut3 = LATE_3 * lateOut2 + late3;
      early1 = earlyIn - EARLY_1 * earlyOut1;
      early2 = earlyOut1 - EARLY_2 * earlyOut2;
      early3 = earlyOut2 - EARLY_3 * earlyOut3;
      late1 = lateIn - LATE_1 * lateOut1;
      late2 = lateOut1 - LATE_2 * lateOut2;
      late3 = lateOut2 - LATE_3 * lateOut3;
      samples[pair + earlyOffset] = earlyOut3;
      samples[pair + lateOffset] = lateOut3;
    }
    states[0] = early1;
    states[1] = early2;
    states[2] = early3;
    states[3] = late1;
    states[4] = late2;
    states[5] = late3;
  }
}
