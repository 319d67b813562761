import { copy, mixInto } from '../parts/buffers.js';
import { DelayLine } from '../parts/delayLine.js';
import { AllPass } from '../parts/diffuser.js';
import { MAX_DELAY_STEP } from '../parts/readHead.js';
import { createHighPass } from '../parts/stereoFilter.js';

/**
 * A widener. Spread makes a side signal from a delayed, smeared copy of the middle, and Width
 * scales all of the side. The middle is left alone, so the mono sum is exactly the dry one.
 */
export class StereoWidener {
  static mixesLinearly = true;

  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.line = new DelayLine(context, 31);
    this.frames = context.createRamp(MAX_DELAY_STEP);
    this.smear = new AllPass(context, 3.7, 0.5);
    this.lowCut = createHighPass(context, 0);
    this.width = context.createRamp();
    this.spread = context.createRamp();
    this.side = context.createBuffer();
    this.madeSide = context.createBuffer();
  }

  control(settings) {
    this.width.target = settings.width.value;
    this.spread.target = settings.spread.value;
    this.frames.target = Math.round(settings.delay.value * this.framesPerMs);
    this.lowCut.hz = settings.monoBelow.value;
  }

  process(left, right, from, to) {
    const { side, madeSide } = this;
    for (let i = from; i < to; i++) {
      side[i] = 0.5 * (left[i] - right[i]);
      left[i] = 0.5 * (left[i] + right[i]);
    }
    copy(left, right, from, to);
    this.line.write(left, from, to);
    this.line.read(madeSide, this.frames, from, to);
    this.smear.process(madeSide, from, to);
    this.lowCut.process(side, madeSide, from, to);
    mixInto(madeSide, side, this.spread, from, to);

    const { start, step } = this.width;
    for (let i = from; i < to; i++) {
      const widened = (start + step * i) * side[i];
      left[i] += widened;
      right[i] -= widened;
    }
  }
}
