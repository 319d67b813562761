/** Seeded xorshift noise, so that the same seed always gives the same sound. */
export class Random {
  constructor(seed) {
    this.state = 1;
    this.reseed(seed);
  }

  reseed(seed) {
    // Neighbouring seeds must not start neighbouring sequences.
    let mixed = Math.imul((seed | 0) ^ 0x2545f491, 0x9e3779b1);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
    this.state = (mixed ^ (mixed >>> 13)) | 1;
  }

  /** From −1 up to 1. */
  bipolar() {
    this.state = nextNoiseState(this.state | 0);
    return this.state * NOISE_SCALE;
  }

  /** From 0 up to 1. */
  unipolar() {
    return 0.5 + 0.5 * this.bipolar();
  }
}

/** Turns a noise state into a sample from −1 up to 1. */
export const NOISE_SCALE = 2 ** -31;

/** One xorshift step, for loops that keep the state in a local. */
export function nextNoiseState(state) {
  state ^= state << 13;
  state ^= state >>> 17;
  return state ^ (state << 5);
}
