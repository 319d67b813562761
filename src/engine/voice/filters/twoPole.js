import { complex, divide, polynomial } from '../../dsp/complex.js';

/**
 * Two trapezoidal integrators in a loop: the bilinear state-variable filter. Set `warped`
 * (tan πf/fs) and `damping` (1/Q), and `design` gives the coefficients of one sample's step:
 *
 *   error = input − low
 *   band, low = bandKeep × band + coupling × error, low + coupling × band + lowFollow × error
 *
 * Solved for directly like this, each sample is only three operations from the next. An output
 * is the mean of a state before and after the step.
 */
export class TwoPole {
  constructor() {
    this.warped = 1;
    this.damping = 1;
    this.bandKeep = 0;
    this.coupling = 0;
    this.lowFollow = 0;
    this.band = 0;
    this.low = 0;
  }

  reset() {
    this.band = 0;
    this.low = 0;
  }

  design() {
    const { warped } = this;
    const scale = 2 / (1 + warped * (warped + this.damping));
    this.bandKeep = scale - 1;
    this.coupling = scale * warped;
    this.lowFollow = scale * warped * warped;
  }

  /** The response of a mix of the outputs, at the frequency whose tan πf/fs is `warpedProbe`. */
  response(warpedProbe, { inputGain = 0, bandGain, lowGain = 0 }) {
    const { damping } = this;
    const s = complex(0, warpedProbe / this.warped);
    const numerator = [inputGain, inputGain * damping + bandGain, inputGain + lowGain];
    return divide(polynomial(numerator, s), polynomial([1, damping, 1], s));
  }
}
