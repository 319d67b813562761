import { DelayLine } from './delayLine.js';

/** In frames per frame. A new delay time is reached by bending the pitch, as on tape. */
export const MAX_DELAY_STEP = 0.5;

/** Two delay lines with a read head each. Aim `leftFrames` and `rightFrames` in control(). */
export class StereoDelay {
  constructor(context, maxMs) {
    this.left = new DelayLine(context, maxMs);
    this.right = new DelayLine(context, maxMs);
    this.leftFrames = context.createRamp(MAX_DELAY_STEP);
    this.rightFrames = context.createRamp(MAX_DELAY_STEP);
  }

  write(left, right, from, to) {
    this.left.write(left, from, to);
    this.right.write(right, from, to);
  }

  read(left, right, from, to) {
    this.left.read(left, this.leftFrames, from, to);
    this.right.read(right, this.rightFrames, from, to);
  }

  process(left, right, from, to) {
    this.write(left, right, from, to);
    this.read(left, right, from, to);
  }
}
