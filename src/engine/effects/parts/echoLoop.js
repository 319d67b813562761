/** Far enough above a loud chord to stay clean, while still bounding the loop. */
export const CLEAN_CEILING = 6;

/**
 * An echo's feedback path. Read the echo into `left` and `right`, call exchange(), then write
 * `left` and `right` to the delay.
 */
export class EchoLoop {
  /** What goes back into the delay saturates softly towards `ceiling`. */
  constructor(context, ceiling) {
    this.left = context.createBuffer();
    this.right = context.createBuffer();
    this.feedback = context.createRamp();
    this.softness = 1 / (ceiling * ceiling);
  }

  /** Puts the echo in the caller's buffers, and keeps their input plus the feedback. */
  exchange(left, right, from, to) {
    this.exchangeChannel(left, this.left, from, to);
    this.exchangeChannel(right, this.right, from, to);
  }

  exchangeChannel(outside, inside, from, to) {
    const { softness } = this;
    const { start, step } = this.feedback;
    for (let i = from; i < to; i++) {
      const echo = inside[i];
      const sum = outside[i] + (start + step * i) * echo;
      inside[i] = sum / Math.sqrt(1 + softness * sum * sum);
      outside[i] = echo;
    }
  }
}
