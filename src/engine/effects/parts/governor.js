import { amplify } from './buffers.js';
import { DECAY_EXPONENT } from './decay.js';

const AVERAGING_SECONDS = 0.04;
const NEGLIGIBLE_POWER = 1e-20;

class PowerMeter {
  constructor(context) {
    this.smoothing = context.periodSeconds / AVERAGING_SECONDS;
    this.energy = 0;
    this.power = 0;
  }

  measure(left, right, from, to) {
    let energy = this.energy;
    for (let i = from; i < to; i++) energy += left[i] * left[i] + right[i] * right[i];
    this.energy = energy;
  }

  control() {
    this.power += (this.energy + NEGLIGIBLE_POWER - this.power) * this.smoothing;
    this.energy = 0;
  }
}

/**
 * Keeps a sound under `powerRatio` times the input's recent power, which is forgotten over
 * `decayMs`. So what an effect makes by itself can neither blast nor outlast the playing.
 */
export class Governor {
  constructor(context, powerRatio) {
    this.periodMs = 1000 * context.periodSeconds;
    this.powerRatio = powerRatio;
    this.decayMs = 1000;
    this.input = new PowerMeter(context);
    this.governed = new PowerMeter(context);
    this.ceiling = 0;
    this.gain = context.createRamp();
  }

  control() {
    this.input.control();
    this.governed.control();
    const kept = Math.exp((2 * DECAY_EXPONENT * this.periodMs) / this.decayMs);
    this.ceiling = Math.max(this.input.power * this.powerRatio, this.ceiling * kept);
    this.gain.target = Math.sqrt(this.ceiling / (this.ceiling + this.governed.power));
  }

  listen(left, right, from, to) {
    this.input.measure(left, right, from, to);
  }

  restrain(left, right, from, to) {
    this.governed.measure(left, right, from, to);
    amplify(left, this.gain, from, to);
    amplify(right, this.gain, from, to);
  }
}
