import { LIMITER_THRESHOLD } from '../dsp/limiter.js';

export const METER_FLOOR_DECIBELS = -48;
const FALL_DECIBELS_PER_SECOND = 36;
// Long enough for the eye to catch a single peak.
const LIMITING_HOLD_SECONDS = 0.4;

/** The output's peak level, which rises at once and falls slowly, and whether it is being limited. */
export class Meter {
  constructor() {
    this.peak = 0;
    this.decibels = METER_FLOOR_DECIBELS;
    this.limitingSeconds = 0;
  }

  listen(left, right) {
    let { peak } = this;
    for (let frame = 0; frame < left.length; frame++) {
      const leftSize = Math.abs(left[frame]);
      const rightSize = Math.abs(right[frame]);
      if (leftSize > peak) peak = leftSize;
      if (rightSize > peak) peak = rightSize;
    }
    this.peak = peak;
  }

  /** Takes in `seconds` of listening. A peak over the threshold has been through the knee. */
  advance(seconds) {
    const fallen = this.decibels - FALL_DECIBELS_PER_SECOND * seconds;
    this.decibels = Math.max(METER_FLOOR_DECIBELS, fallen, 20 * Math.log10(this.peak));
    this.limitingSeconds =
      this.peak > LIMITER_THRESHOLD ? LIMITING_HOLD_SECONDS : this.limitingSeconds - seconds;
    this.peak = 0;
  }
}
