import { createHighPass, createLowPass } from '../parts/stereoFilter.js';

/** The carrier's harmonics fade out on their way up to this share of the sample rate. */
const HIGHEST_HARMONIC = 0.3;

/** Multiplies by a carrier, which Shape takes from a sine towards a band-limited square. */
export class RingMod {
  constructor(context) {
    this.sampleRate = context.sampleRate;
    this.sine = 0;
    this.cosine = 1;
    this.stepSine = 0;
    this.stepCosine = 1;
    this.spreadSine = context.createRamp();
    this.spreadCosine = context.createRamp();
    // The carrier is a polynomial in its sine, which yields the odd harmonics and no others.
    this.linear = context.createRamp();
    this.cubic = context.createRamp();
    this.quintic = context.createRamp();
    this.tone = createLowPass(context);
    // A note at the carrier's own pitch would leave a constant offset.
    this.offsetCut = createHighPass(context, 15);
  }

  control(settings) {
    const cycles = settings.frequency.value / this.sampleRate;
    const shape = settings.shape.value;
    const spread = settings.spread.value * (Math.PI / 180);
    this.tone.hz = settings.tone.value;

    this.stepSine = Math.sin(2 * Math.PI * cycles);
    this.stepCosine = Math.cos(2 * Math.PI * cycles);
    this.spreadSine.target = Math.sin(spread);
    this.spreadCosine.target = Math.cos(spread);
    const correction = 1.5 - 0.5 * (this.sine * this.sine + this.cosine * this.cosine);
    this.sine *= correction;
    this.cosine *= correction;

    const third = (shape / 3) * Math.max(0, Math.min(1, HIGHEST_HARMONIC / cycles - 2));
    const fifth = (shape / 5) * Math.max(0, Math.min(1, HIGHEST_HARMONIC / cycles - 4));
    const level = Math.sqrt(2 / (1 + third * third + fifth * fifth));
    this.linear.target = level * (1 + 3 * third + 5 * fifth);
    this.cubic.target = level * (-4 * third - 20 * fifth);
    this.quintic.target = level * 16 * fifth;
  }

  process(left, right, from, to) {
    const { stepSine, stepCosine, spreadSine, spreadCosine, linear, cubic, quintic } = this;
    let { sine, cosine } = this;
    for (let i = from; i < to; i++) {
      const turned = sine * stepCosine + cosine * stepSine;
      cosine = cosine * stepCosine - sine * stepSine;
      sine = turned;
      const shifted =
        sine * (spreadCosine.start + spreadCosine.step * i) +
        cosine * (spreadSine.start + spreadSine.step * i);
      const first = linear.start + linear.step * i;
      const third = cubic.start + cubic.step * i;
      const fifth = quintic.start + quintic.step * i;
      left[i] *= sine * (first + sine * sine * (third + sine * sine * fifth));
      right[i] *= shifted * (first + shifted * shifted * (third + shifted * shifted * fifth));
    }
    this.sine = sine;
    this.cosine = cosine;
    this.offsetCut.process(left, right, from, to);
    this.tone.process(left, right, from, to);
  }
}
