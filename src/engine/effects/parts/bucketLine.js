import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { readCubic } from './delayLine.js';

export const BUCKETS = 4096;

const formerSound = new Float64Array(CONTROL_FRAMES);

/**
 * A bucket-brigade chip: a fixed number of samples, handed along at the speed of a clock. A longer
 * delay is a slower clock, so it has less bandwidth. Set `bucketsPerFrame` and `tapBuckets`, then
 * call control().
 */
export class BucketLine {
  constructor(context, maxMs) {
    this.context = context;
    this.buckets = context.lendMemory(maxMs);
    this.mask = this.buckets.length - 1;
    this.bucketsPerFrame = 0;
    this.speed = 0;
    this.tapBuckets = BUCKETS;
    /** The tap, and the one that a synced time has leapt from. */
    this.taps = new Float64Array(2);
    /** The clock at frame 0 of this period, kept one lap on so that reads stay positive. */
    this.position = this.buckets.length;
    this.nextBucket = this.buckets.length + 1;
    this.lastInput = 0;
  }

  control() {
    const lap = this.mask + 1;
    this.position += this.speed * this.context.lastPeriodFrames;
    this.speed = this.bucketsPerFrame;
    if (this.context.sync.isLeaping) this.taps[1] = this.taps[0];
    this.taps[0] = this.tapBuckets;
    if (this.position >= 2 * lap) {
      this.position -= lap;
      this.nextBucket -= lap;
    }
  }

  read(output, from, to) {
    const { sync } = this.context;
    this.readTap(0, output, from, to);
    if (!sync.isFading) return;
    this.readTap(1, formerSound, from, to);
    sync.crossfade(formerSound, output, from, to);
  }

  readTap(tap, output, from, to) {
    const { buckets, mask, speed } = this;
    const start = this.position - this.taps[tap] + speed;
    for (let i = from; i < to; i++) output[i] = readCubic(buckets, mask, start + speed * i);
  }

  write(input, from, to) {
    const { buckets, mask, speed } = this;
    const start = this.position + speed;
    const framesPerBucket = 1 / speed;
    let { nextBucket, lastInput } = this;
    for (let i = from; i < to; i++) {
      const position = start + speed * i;
      const slope = (input[i] - lastInput) * framesPerBucket;
      lastInput = input[i];
      for (; nextBucket <= position; nextBucket++) {
        buckets[nextBucket & mask] = lastInput - slope * (position - nextBucket);
      }
    }
    this.nextBucket = nextBucket;
    this.lastInput = lastInput;
  }
}
