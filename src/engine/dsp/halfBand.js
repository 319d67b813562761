import { CONTROL_FRAMES } from './rates.js';

/** Where a voice's signal lies while it is at two or four times the rate. */
export const OVERSAMPLED = new Float64Array(4 * CONTROL_FRAMES);
const samples = OVERSAMPLED;

// An elliptic half-band low-pass as two chains of three all-passes. It is flat up to 0.227 of the
// higher rate and 78 dB down from 0.273, which are 20 and 24.1 kHz when the lower one is 44.1.
// V8 would build a plain constant afresh at every sample, and keeps one from an array in a register.
const EARLY = Float64Array.of(0.06319327958321388, 0.4260976525644256, 0.7831855503912604);
const LATE = Float64Array.of(0.2249535927711701, 0.6183013368481751, 0.9279914781100463);

/** How late low frequencies come out of `downsample`. The early chain starts half a frame ahead. */
export const HALF_BAND_DELAY_FRAMES = EARLY.reduce(
  (frames, coefficient) => frames + (1 - coefficient) / (1 + coefficient),
  -0.5
);

/** Doubles or halves the rate of what is in `OVERSAMPLED`. `frames` counts at the lower rate. */
export class HalfBand {
  constructor() {
    this.states = new Float64Array(8);
  }

  reset() {
    for (let index = 0; index < this.states.length; index++) this.states[index] = 0;
  }

  /** Takes each frame written twice in a row, and leaves the smooth signal through them. */
  interpolate(frames) {
    this.filterPairs(frames, false);
  }

  /** Leaves the frames at the front. */
  downsample(frames) {
    this.filterPairs(frames, true);
  }

  filterPairs(frames, halves) {
    const { states } = this;
    const earlyOffset = halves ? 1 : 0;
    const lateOffset = earlyOffset ^ 1;
    const { 0: earlyGain1, 1: earlyGain2, 2: earlyGain3 } = EARLY;
    const { 0: lateGain1, 1: lateGain2, 2: lateGain3 } = LATE;
    // Each chain's last input, and the last output of each of its all-passes.
    let { 0: early0, 1: early1, 2: early2, 3: early3 } = states;
    let { 4: late0, 5: late1, 6: late2, 7: late3 } = states;
    for (let frame = 0; frame < frames; frame++) {
      const pair = frame << 1;
      const earlyIn = samples[pair | earlyOffset];
      const lateIn = samples[pair | lateOffset];
      const earlyOut1 = early0 + earlyGain1 * (earlyIn - early1);
      const earlyOut2 = early1 + earlyGain2 * (earlyOut1 - early2);
      early3 = early2 + earlyGain3 * (earlyOut2 - early3);
      early0 = earlyIn;
      early1 = earlyOut1;
      early2 = earlyOut2;
      const lateOut1 = late0 + lateGain1 * (lateIn - late1);
      const lateOut2 = late1 + lateGain2 * (lateOut1 - late2);
      late3 = late2 + lateGain3 * (lateOut2 - late3);
      late0 = lateIn;
      late1 = lateOut1;
      late2 = lateOut2;
      if (earlyOffset === 1) {
        samples[frame] = 0.5 * (early3 + late3);
      } else {
        samples[pair] = early3;
        samples[pair | 1] = late3;
      }
    }
    states[0] = early0;
    states[1] = early1;
    states[2] = early2;
    states[3] = early3;
    states[4] = late0;
    states[5] = late1;
    states[6] = late2;
    states[7] = late3;
  }
}
