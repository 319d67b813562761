import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

const MOST_GAIN = 14;
// The saturated signal takes over during the first part of the knob's travel.
const FULLY_WET_DRIVE = 0.2;

/**
 * Saturation ahead of a filter, by x/√(1+x²). Each output is that curve's mean between two input
 * samples (antiderivative anti-aliasing), which for this curve needs no special case.
 */
export class Drive {
  constructor() {
    this.gain = new Ramp();
    this.wet = new Ramp();
    this.dry = new Ramp();
    this.previous = 0;
    this.isActive = false;
  }

  reset() {
    this.previous = 0;
    this.isActive = false;
  }

  update({ drive }, timing, jump) {
    if (!this.isActive) {
      this.gain.value = 1;
      this.wet.value = 0;
      this.dry.value = 1;
    }
    this.isActive = drive > 0 || this.wet.value > 1e-9;
    const gain = 1 + (MOST_GAIN - 1) * drive * drive;
    const wet = Math.min(1, drive / FULLY_WET_DRIVE);
    this.gain.target = gain;
    // A signal of about one oscillator's size keeps its loudness.
    this.wet.target = wet * Math.sqrt(1 / (gain * gain) + 0.45);
    this.dry.target = 1 - wet;
    this.gain.aim(timing, jump);
    this.wet.aim(timing, jump);
    this.dry.aim(timing, jump);
  }

  process(frames) {
    const gainStep = this.gain.step;
    const wetStep = this.wet.step;
    const dryStep = this.dry.step;
    let gain = this.gain.value;
    let wet = this.wet.value;
    let dry = this.dry.value;
    let { previous } = this;
    let previousRoot = Math.sqrt(1 + previous * previous);
    for (let frame = 0; frame < frames; frame++) {
      const driven = gain * signals[frame];
      const root = Math.sqrt(1 + driven * driven);
      signals[frame] = dry * signals[frame] + (wet * (driven + previous)) / (root + previousRoot);
      previous = driven;
      previousRoot = root;
      gain += gainStep;
      wet += wetStep;
      dry += dryStep;
    }
    this.gain.value = gain;
    this.wet.value = wet;
    this.dry.value = dry;
    this.previous = previous;
  }
}
