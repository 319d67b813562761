import { DelayLine } from './delayLine.js';
import { ReadHead } from './readHead.js';

/** Two delay lines with a read head each. Aim `leftFrames` and `rightFrames` in control(). */
export class StereoDelay {
  constructor(context, maxMs) {
    this.left = new DelayLine(context, maxMs);
    this.right = new DelayLine(context, maxMs);
    this.leftHead = new ReadHead(context, this.left);
    this.rightHead = new ReadHead(context, this.right);
    this.leftFrames = this.leftHead.frames;
    this.rightFrames = this.rightHead.frames;
  }

  write(left, right, from, to) {
    this.left.write(left, from, to);
    this.right.write(right, from, to);
  }

  read(left, right, from, to) {
    this.leftHead.read(left, from, to);
    this.rightHead.read(right, from, to);
  }

  process(left, right, from, to) {
    this.write(left, right, from, to);
    this.read(left, right, from, to);
  }
}
