import { smoothingPerControl } from './rates.js';

const SETTLED = 1e-5;

/** A value that eases toward `target`. Call `advance` once in each control period. */
export class Smoother {
  constructor(timeConstantMs, sampleRate) {
    this.share = smoothingPerControl(timeConstantMs, sampleRate);
    this.target = 0;
    this.value = 0;
  }

  advance(jump) {
    const distance = this.target - this.value;
    if (jump || Math.abs(distance) < SETTLED) this.value = this.target;
    else this.value += distance * this.share;
  }
}
