import { HIGHEST_CUTOFF_SHARE } from '../../dsp/rates.js';

/** A two-pole state-variable filter on both channels, which stays calm while `hz` moves. */
class StereoFilter {
  constructor(context, hz, quality, isHighPass) {
    this.sampleRate = context.sampleRate;
    this.hz = hz;
    this.tunedHz = -1;
    this.damping = 1 / quality;
    this.isHighPass = isHighPass;
    this.warped = 0;
    this.scale = 0;
    this.states = new Float64Array(4);
  }

  tune() {
    this.tunedHz = this.hz;
    this.warped = Math.tan(Math.PI * Math.min(HIGHEST_CUTOFF_SHARE, this.hz / this.sampleRate));
    this.scale = 1 / (1 + this.warped * (this.warped + this.damping));
  }

  process(left, right, from, to) {
    if (this.hz !== this.tunedHz) this.tune();
    const { warped, scale, damping, isHighPass, states } = this;
    const inputScale = warped * scale;
    let bandStateLeft = states[0];
    let lowStateLeft = states[1];
    let bandStateRight = states[2];
    let lowStateRight = states[3];
    for (let i = from; i < to; i++) {
      const bandLeft = scale * bandStateLeft + inputScale * (left[i] - lowStateLeft);
      const bandRight = scale * bandStateRight + inputScale * (right[i] - lowStateRight);
      const lowLeft = lowStateLeft + warped * bandLeft;
      const lowRight = lowStateRight + warped * bandRight;
      bandStateLeft = 2 * bandLeft - bandStateLeft;
      bandStateRight = 2 * bandRight - bandStateRight;
      lowStateLeft = 2 * lowLeft - lowStateLeft;
      lowStateRight = 2 * lowRight - lowStateRight;
      left[i] = isHighPass ? left[i] - damping * bandLeft - lowLeft : lowLeft;
      right[i] = isHighPass ? right[i] - damping * bandRight - lowRight : lowRight;
    }
    states[0] = bandStateLeft;
    states[1] = lowStateLeft;
    states[2] = bandStateRight;
    states[3] = lowStateRight;
  }
}

export function createLowPass(context, hz = 20000, quality = Math.SQRT1_2) {
  return new StereoFilter(context, hz, quality, false);
}

export function createHighPass(context, hz, quality = Math.SQRT1_2) {
  return new StereoFilter(context, hz, quality, true);
}
