import { Ramps } from '../../dsp/ramps.js';

const GAIN = 0;
const WET = 1;
const DRY = 2;
const MOST_GAIN = 14;
// The saturated signal takes over during the first part of the knob's travel.
const FULLY_WET_DRIVE = 0.2;

/**
 * Saturation ahead of a filter, by x/√(1+x²). Each output is that curve's mean between two input
 * samples (antiderivative anti-aliasing), which for this curve needs no special case.
 */
export class Drive {
  constructor() {
    this.coefficients = new Ramps(3);
    this.previous = 0;
    this.isActive = false;
  }

  reset() {
    this.previous = 0;
    this.isActive = false;
  }

  update({ drive }, frames, jump) {
    const { value, target } = this.coefficients;
    if (!this.isActive) {
      value[GAIN] = 1;
      value[WET] = 0;
      value[DRY] = 1;
    }
    this.isActive = drive > 0 || value[WET] > 1e-9;
    const gain = 1 + (MOST_GAIN - 1) * drive * drive;
    const wet = Math.min(1, drive / FULLY_WET_DRIVE);
    target[GAIN] = gain;
    // A signal of about one oscillator's size keeps its loudness.
    target[WET] = wet * Math.sqrt(1 / (gain * gain) + 0.45);
    target[DRY] = 1 - wet;
    this.coefficients.aim(frames, jump);
  }

  process(buffer, frames) {
    const { value, step } = this.coefficients;
    const gainStep = step[GAIN];
    const wetStep = step[WET];
    const dryStep = step[DRY];
    let gain = value[GAIN];
    let wet = value[WET];
    let dry = value[DRY];
    let { previous } = this;
    let previousRoot = Math.sqrt(1 + previous * previous);
    for (let frame = 0; frame < frames; frame++) {
      const driven = gain * buffer[frame];
      const root = Math.sqrt(1 + driven * driven);
      buffer[frame] = dry * buffer[frame] + (wet * (driven + previous)) / (root + previousRoot);
      previous = driven;
      previousRoot = root;
      gain += gainStep;
      wet += wetStep;
      dry += dryStep;
    }
    value[GAIN] = gain;
    value[WET] = wet;
    value[DRY] = dry;
    this.previous = previous;
  }
}
