import { DelayLine, readCubic } from './delayLine.js';
import { MAX_DELAY_STEP } from './readHead.js';

/** A delay with feedback that may be as short as MIN_DELAY_FRAMES. `pole` dulls each trip. */
export class Comb {
  constructor(context, maxMs) {
    this.line = new DelayLine(context, maxMs);
    this.frames = context.createRamp(MAX_DELAY_STEP);
    this.feedback = context.createRamp();
    this.inputGain = context.createRamp();
    this.pole = 0;
    this.lowPassed = 0;
  }

  /** Evens out the level: noise comes out as loud as it goes in, whatever the feedback. */
  control() {
    this.inputGain.target = Math.sqrt(1 - this.feedback.target * this.feedback.target);
  }

  process(input, output, from, to) {
    const { samples, mask } = this.line;
    const { pole } = this;
    const origin = this.line.origin();
    const start = origin - this.frames.start;
    const speed = 1 - this.frames.step;
    const { start: feedbackStart, step: feedbackStep } = this.feedback;
    const { start: gainStart, step: gainStep } = this.inputGain;
    let lowPassed = this.lowPassed;
    for (let i = from; i < to; i++) {
      lowPassed = (1 - pole) * readCubic(samples, mask, start + speed * i) + pole * lowPassed;
      samples[(origin + i) & mask] =
        (gainStart + gainStep * i) * input[i] + (feedbackStart + feedbackStep * i) * lowPassed;
      output[i] = lowPassed;
    }
    this.lowPassed = lowPassed;
  }
}
