import { MIN_DELAY_FRAMES } from './delayLine.js';
import { StereoDelay } from './stereoDelay.js';
import { createHighPass, createLowPass } from './stereoFilter.js';

const MAX_PRE_DELAY_MS = 201;

/** What a sound passes on its way into a reverb: a pre-delay, a low cut and a high cut. */
export class ReverbInput {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.preDelayMs = 0;
    this.delay = new StereoDelay(context, MAX_PRE_DELAY_MS);
    this.lowCut = createHighPass(context, 50);
    this.highCut = createLowPass(context, 20000, 0.6);
  }

  control() {
    const frames = Math.max(MIN_DELAY_FRAMES, Math.round(this.preDelayMs * this.framesPerMs));
    this.delay.leftFrames.target = frames;
    this.delay.rightFrames.target = frames;
  }

  process(left, right, from, to) {
    this.delay.process(left, right, from, to);
    this.lowCut.process(left, right, from, to);
    this.highCut.process(left, right, from, to);
  }
}
