/** The natural logarithm of −60 dB: after `t` of a decay time `T`, the gain is exp(this × t / T). */
export const DECAY_EXPONENT = Math.log(0.001);

/** Designs a loop's one-pole low-pass, whose gain at `hz` is exp(`exponent`). */
export class Damping {
  constructor(context) {
    this.sampleRate = context.sampleRate;
    this.hz = 0;
    this.exponent = 0;
    this.pole = 0;
  }

  tune() {
    const keptPower = Math.exp(2 * this.exponent);
    const angle = 2 * Math.PI * Math.min(0.45, this.hz / this.sampleRate);
    const middle = (1 - keptPower * Math.cos(angle)) / (1 - keptPower);
    this.pole = middle - Math.sqrt(middle * middle - 1);
  }
}
