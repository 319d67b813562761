import { complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';

/** A cutoff that moves by less than this share can step there, with its buzz 80 dB down. */
export const LARGEST_STEP = 0.002;

/**
 * Two trapezoidal integrators in a loop: the bilinear state-variable filter. Set `warped`
 * (tan πf/fs) and `damping` (1/Q), and `aim` ramps the coefficients of one sample's step to them:
 *
 *   error = input − low
 *   band, low = bandKeep × band + coupling × error, low + coupling × band + lowFollow × error
 *
 * Solved for directly like this, each sample is only three operations from the next, and a step
 * half way between two stable ones is stable too. An output is the mean of a state before and
 * after the step.
 */
export class TwoPole {
  constructor() {
    this.warped = 1;
    this.damping = 1;
    this.bandKeep = new Ramp();
    this.coupling = new Ramp();
    this.lowFollow = new Ramp();
    this.band = 0;
    this.low = 0;
  }

  reset() {
    this.band = 0;
    this.low = 0;
  }

  aim(timing, jump) {
    const { warped, bandKeep, coupling, lowFollow } = this;
    const scale = 2 / (1 + warped * (warped + this.damping));
    bandKeep.target = scale - 1;
    coupling.target = scale * warped;
    lowFollow.target = scale * warped * warped;
    bandKeep.aim(timing, jump);
    coupling.aim(timing, jump);
    lowFollow.aim(timing, jump);
  }

  /** The response of a mix of the outputs, at the frequency whose tan πf/fs is `warpedProbe`. */
  response(warpedProbe, { inputGain = 0, bandGain, lowGain = 0 }) {
    const { damping } = this;
    const s = complex(0, warpedProbe / this.warped);
    const numerator = [inputGain, inputGain * damping + bandGain, inputGain + lowGain];
    return divide(polynomial(numerator, s), polynomial([1, damping, 1], s));
  }
}
