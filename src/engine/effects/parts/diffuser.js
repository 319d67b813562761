import { DelayLine } from './delayLine.js';

/** A Schroeder all-pass: it smears a sound in time and leaves its spectrum alone. */
export class AllPass {
  constructor(context, delayMs, gain) {
    this.line = new DelayLine(context, delayMs);
    this.frames = Math.round(delayMs * context.framesPerMs) | 1;
    this.gain = gain;
    /** What is left after one trip through the line. Inside a reverb, this keeps decay true. */
    this.retention = 1;
  }

  process(buffer, from, to) {
    const { samples, mask } = this.line;
    const { frames, gain, retention } = this;
    const origin = this.line.origin();
    for (let i = from; i < to; i++) {
      const delayed = retention * samples[(origin + i - frames) & mask];
      const stored = buffer[i] - gain * delayed;
      samples[(origin + i) & mask] = stored;
      buffer[i] = delayed + gain * stored;
    }
  }
}

/** A chain of all-passes on each channel. Unequal chains also turn a mono input into stereo. */
export class Diffuser {
  constructor(context, leftMs, rightMs, gain) {
    this.left = leftMs.map((delayMs) => new AllPass(context, delayMs, gain));
    this.right = rightMs.map((delayMs) => new AllPass(context, delayMs, gain));
  }

  process(left, right, from, to) {
    for (let stage = 0; stage < this.left.length; stage++) {
      this.left[stage].process(left, from, to);
      this.right[stage].process(right, from, to);
    }
  }
}
