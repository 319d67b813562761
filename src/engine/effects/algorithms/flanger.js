import { Comb } from '../parts/comb.js';
import { MIN_DELAY_FRAMES } from '../parts/delayLine.js';
import { Lfo } from '../parts/lfo.js';

/** At full depth, the delay sweeps two octaves down and one and a half up. */
const SWEEP_OCTAVES = 1.75;
const CENTER_OCTAVES = -0.25;
const STEREO_RADIANS = 0.6;

/** A short delay with feedback, swept in octaves so that its comb moves evenly to the ear. */
export class Flanger {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.combs = [new Comb(context, 23), new Comb(context, 23)];
    this.lfo = new Lfo(context);
  }

  control(settings) {
    const depth = settings.depth.value;
    const centerFrames = settings.delay.value * this.framesPerMs;
    this.lfo.hz = settings.rate.value;
    this.lfo.advance();
    for (let side = 0; side < 2; side++) {
      const comb = this.combs[side];
      const sweep = Math.sin(this.lfo.phase + side * STEREO_RADIANS);
      const ratio = Math.exp(Math.LN2 * depth * (CENTER_OCTAVES + SWEEP_OCTAVES * sweep));
      comb.frames.target = Math.max(MIN_DELAY_FRAMES, centerFrames * ratio);
      comb.feedback.target = settings.feedback.value;
      comb.control();
    }
  }

  process(left, right, from, to) {
    this.combs[0].process(left, left, from, to);
    this.combs[1].process(right, right, from, to);
  }
}
