import { NOISE_SCALE, nextNoiseState } from '../../dsp/random.js';
import { createLowPass } from '../parts/stereoFilter.js';

/** The span that the bits divide: about that of one note. Louder sounds just use more steps. */
const FULL_SPAN = 0.5;
/** A trace of the input, so that the slot's guard against denormals gets past the rounding. */
const LEAK = 1e-6;

/** An early sampler's converter: few bits and a slow, unsteady clock, with no filter before it. */
export class Bitcrusher {
  static mixesLinearly = true;

  constructor(context) {
    this.sampleRate = context.sampleRate;
    this.stepSize = 1;
    this.periodFrames = 1;
    this.jitter = 0;
    this.framesLeft = 0;
    this.heldLeft = 0;
    this.heldRight = 0;
    this.lastLeft = 0;
    this.lastRight = 0;
    this.noise = Int32Array.of(context.random.state);
    this.tone = createLowPass(context);
  }

  control(settings) {
    this.stepSize = FULL_SPAN * Math.exp(-Math.LN2 * settings.bits.value);
    this.periodFrames = this.sampleRate / settings.rate.value;
    this.tone.hz = settings.tone.value;
    this.jitter = 0.8 * settings.jitter.value * NOISE_SCALE;
  }

  process(left, right, from, to) {
    const { stepSize, periodFrames, jitter } = this;
    const stepsPerUnit = 1 / stepSize;
    let { framesLeft, heldLeft, heldRight, lastLeft, lastRight } = this;
    let noise = this.noise[0];
    for (let i = from; i < to; i++) {
      const inLeft = left[i];
      const inRight = right[i];
      let outLeft = heldLeft;
      let outRight = heldRight;
      framesLeft -= 1;
      if (framesLeft < 0) {
        // The clock ticks between frames. Honouring that leaves only its own aliases, not ours.
        const late = -framesLeft;
        const sampleLeft = inLeft + late * (lastLeft - inLeft);
        const sampleRight = inRight + late * (lastRight - inRight);
        heldLeft = stepSize * Math.floor(sampleLeft * stepsPerUnit + 0.5) + LEAK * sampleLeft;
        heldRight = stepSize * Math.floor(sampleRight * stepsPerUnit + 0.5) + LEAK * sampleRight;
        outLeft += late * (heldLeft - outLeft);
        outRight += late * (heldRight - outRight);
        noise = nextNoiseState(noise);
        framesLeft += Math.max(1, periodFrames * (1 + jitter * noise));
      }
      lastLeft = inLeft;
      lastRight = inRight;
      left[i] = outLeft;
      right[i] = outRight;
    }
    this.framesLeft = framesLeft;
    this.heldLeft = heldLeft;
    this.heldRight = heldRight;
    this.lastLeft = lastLeft;
    this.lastRight = lastRight;
    this.noise[0] = noise;
    this.tone.process(left, right, from, to);
  }
}
