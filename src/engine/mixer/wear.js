import { Ramp } from '../dsp/ramp.js';
import { nextNoiseState, NOISE_SCALE } from '../dsp/random.js';
import { REFERENCE_RATE, whiteNoiseGain } from '../dsp/rates.js';

const DULLEST_HZ = 2200;
const DULLEST_KEEP = Math.exp((-2 * Math.PI * DULLEST_HZ) / REFERENCE_RATE);
const LOUDEST_HISS = 0.006;

/** Worn components: treble loss, and hiss while the voices sound. Set `amount` and `hissGate`. */
export class Wear {
  constructor(sampleRate, seed) {
    this.rateRatio = REFERENCE_RATE / sampleRate;
    this.loudestHiss = LOUDEST_HISS * whiteNoiseGain(sampleRate);
    this.amount = 0;
    this.hissGate = 0;
    this.keep = new Ramp();
    this.hiss = new Ramp();
    this.noise = Int32Array.of(Math.imul(seed, 0x9e3779b1) | 1);
    this.leftState = 0;
    this.rightState = 0;
    this.isActive = false;
  }

  reset() {
    this.leftState = 0;
    this.rightState = 0;
  }

  update(timing, jump) {
    this.isActive = this.amount > 0 || this.keep.value > 1e-9;
    if (!this.isActive) return;
    this.keep.target = (DULLEST_KEEP * this.amount * (1.5 - 0.5 * this.amount)) ** this.rateRatio;
    this.hiss.target = this.loudestHiss * this.amount * this.hissGate;
    this.keep.aim(timing, jump);
    this.hiss.aim(timing, jump);
    if (Math.abs(this.leftState) + Math.abs(this.rightState) < 1e-12) this.reset();
  }

  process(left, right, frames) {
    let keep = this.keep.value;
    let hiss = this.hiss.value;
    let noise = this.noise[0];
    let { leftState, rightState } = this;
    for (let frame = 0; frame < frames; frame++) {
      leftState = left[frame] + keep * (leftState - left[frame]);
      rightState = right[frame] + keep * (rightState - right[frame]);
      noise = nextNoiseState(noise);
      left[frame] = leftState + hiss * noise * NOISE_SCALE;
      noise = nextNoiseState(noise);
      right[frame] = rightState + hiss * noise * NOISE_SCALE;
      keep += this.keep.step;
      hiss += this.hiss.step;
    }
    this.keep.value = keep;
    this.hiss.value = hiss;
    this.noise[0] = noise;
    this.leftState = leftState;
    this.rightState = rightState;
  }
}
