import { Ramps } from '../dsp/ramps.js';
import { nextNoiseState, NOISE_SCALE } from '../dsp/random.js';

const KEEP = 0;
const HISS = 1;
const DULLEST_HZ = 2200;
const LOUDEST_HISS = 0.006;

/** Worn components: treble loss, and hiss while the voices sound. Set `amount` and `hissGate`. */
export class Wear {
  constructor(sampleRate, seed) {
    this.dullestKeep = Math.exp((-2 * Math.PI * DULLEST_HZ) / sampleRate);
    this.amount = 0;
    this.hissGate = 0;
    this.coefficients = new Ramps(2);
    this.noise = Int32Array.of(Math.imul(seed, 0x9e3779b1) | 1);
    this.leftState = 0;
    this.rightState = 0;
    this.isActive = false;
  }

  reset() {
    this.leftState = 0;
    this.rightState = 0;
  }

  update(frames, jump) {
    const { target, value } = this.coefficients;
    this.isActive = this.amount > 0 || value[KEEP] > 1e-9;
    if (!this.isActive) return;
    target[KEEP] = this.dullestKeep * this.amount * (1.5 - 0.5 * this.amount);
    target[HISS] = LOUDEST_HISS * this.amount * this.hissGate;
    this.coefficients.aim(frames, jump);
    if (Math.abs(this.leftState) + Math.abs(this.rightState) < 1e-12) this.reset();
  }

  process(left, right, frames) {
    const { value, step } = this.coefficients;
    let keep = value[KEEP];
    let hiss = value[HISS];
    let noise = this.noise[0];
    let { leftState, rightState } = this;
    for (let frame = 0; frame < frames; frame++) {
      leftState = left[frame] + keep * (leftState - left[frame]);
      rightState = right[frame] + keep * (rightState - right[frame]);
      noise = nextNoiseState(noise);
      left[frame] = leftState + hiss * noise * NOISE_SCALE;
      noise = nextNoiseState(noise);
      right[frame] = rightState + hiss * noise * NOISE_SCALE;
      keep += step[KEEP];
      hiss += step[HISS];
    }
    value[KEEP] = keep;
    value[HISS] = hiss;
    this.noise[0] = noise;
    this.leftState = leftState;
    this.rightState = rightState;
  }
}
