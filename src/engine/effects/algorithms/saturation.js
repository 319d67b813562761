import { Oversampler, OVERSAMPLING } from '../parts/oversampler.js';
import { Saturator } from '../parts/saturator.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';

const EXPONENT_PER_DECIBEL = Math.LN10 / 20;

/** Oversampled soft clipping at a steady loudness. Bias makes it lopsided, for even harmonics. */
export class Saturation {
  static mixesLinearly = true;

  constructor(context) {
    this.saturator = new Saturator(context, OVERSAMPLING);
    this.left = new Oversampler();
    this.right = new Oversampler();
    this.tone = createLowPass(context);
    this.offsetCut = createHighPass(context, 10);
  }

  control(settings) {
    const { saturator } = this;
    saturator.drive = Math.exp(EXPONENT_PER_DECIBEL * settings.drive.value);
    // The bias grows with the drive, or a hot signal would drown it.
    saturator.bias = settings.bias.value * (0.4 + 0.05 * saturator.drive);
    this.tone.hz = settings.tone.value;
    saturator.trim = Math.exp(EXPONENT_PER_DECIBEL * settings.output.value);
    saturator.control();
  }

  process(left, right, from, to) {
    this.left.read(left, from, to);
    this.right.read(right, from, to);
    this.saturator.process(this.left.samples, this.right.samples, from, to);
    this.left.write(left, from, to);
    this.right.write(right, from, to);
    this.offsetCut.process(left, right, from, to);
    this.tone.process(left, right, from, to);
  }
}
