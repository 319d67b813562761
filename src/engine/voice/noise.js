import { Ramp } from '../dsp/ramp.js';
import { nextNoiseState, NOISE_SCALE } from '../dsp/random.js';
import { REFERENCE_RATE, whiteNoiseGain } from '../dsp/rates.js';
import { valueIndexOf } from './valueIndices.js';
import { SIGNALS } from './scratch.js';

const signals = SIGNALS;

const LEVEL_INDEX = valueIndexOf('noiseLevel');
const COLOR_INDEX = valueIndexOf('noiseColor');
const DARKEST_HZ = 120;
const DARKEST_NEPERS = Math.log((2 * Math.PI * DARKEST_HZ) / REFERENCE_RATE);

/** Noise from a low rumble (colour 0) to white (colour 1), at the same power throughout. */
export class Noise {
  constructor(sampleRate) {
    this.rateRatio = REFERENCE_RATE / sampleRate;
    this.whiteGain = 0.8 * NOISE_SCALE * whiteNoiseGain(sampleRate);
    this.state = new Int32Array(1);
    this.gain = new Ramp();
    this.color = -1;
    this.keeping = 0;
    this.inputGain = 0;
    this.filtered = 0;
    this.isAudible = false;
  }

  reset(random) {
    this.state[0] = (random.bipolar() * 2 ** 31) | 1;
    this.filtered = 0;
    this.gain.value = 0;
  }

  update(values, timing, jump) {
    this.isAudible = values[LEVEL_INDEX] > 0 || this.gain.value > 1e-9;
    if (!this.isAudible) return;
    if (values[COLOR_INDEX] !== this.color) {
      this.color = values[COLOR_INDEX];
      // The low-pass has the corner and the gain that it has at the reference rate.
      const following = Math.exp(DARKEST_NEPERS * (1 - this.color));
      this.keeping = (1 - following) ** this.rateRatio;
      this.inputGain = this.whiteGain * Math.sqrt(2 / following - 1) * (1 - this.keeping);
    }
    this.gain.target = values[LEVEL_INDEX];
    this.gain.aim(timing, jump);
  }

  render(frames) {
    const { keeping, inputGain } = this;
    const gainStep = this.gain.step;
    let gain = this.gain.value;
    let state = this.state[0];
    let { filtered } = this;
    for (let frame = 0; frame < frames; frame++) {
      state = nextNoiseState(state);
      filtered = filtered * keeping + state * inputGain;
      signals[frame] += gain * filtered;
      gain += gainStep;
    }
    this.gain.value = gain;
    this.state[0] = state;
    this.filtered = filtered;
  }
}
