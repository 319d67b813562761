import { complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramps } from '../../dsp/ramps.js';

const BAND_KEEP = 0;
const COUPLING = 1;
const LOW_FOLLOW = 2;
const BAND_GAIN = 3;

/**
 * Two trapezoidal integrators in a loop: the bilinear state-variable filter. Set `warped`
 * (tan πf/fs), `damping` (1/Q) and the three output gains, then call `aim`.
 */
export class TwoPole {
  constructor() {
    this.warped = 1;
    this.damping = 1;
    this.inputGain = 0;
    this.bandGain = 0;
    this.lowGain = 0;
    this.coefficients = new Ramps(4);
    this.band = 0;
    this.low = 0;
  }

  reset() {
    this.band = 0;
    this.low = 0;
  }

  aim(frames, jump) {
    const { warped } = this;
    const { target } = this.coefficients;
    const scale = 2 / (1 + warped * (warped + this.damping));
    target[BAND_KEEP] = scale - 1;
    target[COUPLING] = scale * warped;
    target[LOW_FOLLOW] = scale * warped * warped;
    target[BAND_GAIN] = 0.5 * this.bandGain;
    this.coefficients.aim(frames, jump);
  }

  /** The states are solved for directly, which keeps each sample three operations from the next. */
  process(input, output, frames) {
    const { value, step } = this.coefficients;
    const { inputGain } = this;
    const lowGain = 0.5 * this.lowGain;
    const bandKeepStep = step[BAND_KEEP];
    const couplingStep = step[COUPLING];
    const lowFollowStep = step[LOW_FOLLOW];
    const bandGainStep = step[BAND_GAIN];
    let bandKeep = value[BAND_KEEP];
    let coupling = value[COUPLING];
    let lowFollow = value[LOW_FOLLOW];
    let bandGain = value[BAND_GAIN];
    let { band, low } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = input[frame];
      const error = sample - low;
      const nextBand = bandKeep * band + coupling * error;
      const nextLow = low + coupling * band + lowFollow * error;
      output[frame] = inputGain * sample + bandGain * (band + nextBand) + lowGain * (low + nextLow);
      band = nextBand;
      low = nextLow;
      bandKeep += bandKeepStep;
      coupling += couplingStep;
      lowFollow += lowFollowStep;
      bandGain += bandGainStep;
    }
    value[BAND_KEEP] = bandKeep;
    value[COUPLING] = coupling;
    value[LOW_FOLLOW] = lowFollow;
    value[BAND_GAIN] = bandGain;
    this.band = band;
    this.low = low;
  }

  /** The response at the frequency whose tan πf/fs is `warpedProbe`. */
  response(warpedProbe) {
    const { inputGain, damping } = this;
    const s = complex(0, warpedProbe / this.warped);
    const numerator = [inputGain, inputGain * damping + this.bandGain, inputGain + this.lowGain];
    return divide(polynomial(numerator, s), polynomial([1, damping, 1], s));
  }
}
