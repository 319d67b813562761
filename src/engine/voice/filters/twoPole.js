import { complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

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
    this.bandKeep = new Ramp();
    this.coupling = new Ramp();
    this.lowFollow = new Ramp();
    this.bandMix = new Ramp();
    this.band = 0;
    this.low = 0;
  }

  reset() {
    this.band = 0;
    this.low = 0;
  }

  aim(timing, jump) {
    const { warped } = this;
    const scale = 2 / (1 + warped * (warped + this.damping));
    this.bandKeep.target = scale - 1;
    this.coupling.target = scale * warped;
    this.lowFollow.target = scale * warped * warped;
    this.bandMix.target = 0.5 * this.bandGain;
    this.bandKeep.aim(timing, jump);
    this.coupling.aim(timing, jump);
    this.lowFollow.aim(timing, jump);
    this.bandMix.aim(timing, jump);
  }

  /** The states are solved for directly, which keeps each sample three operations from the next. */
  process(frames, outputLane) {
    const { inputGain } = this;
    const lowGain = 0.5 * this.lowGain;
    const bandKeepStep = this.bandKeep.step;
    const couplingStep = this.coupling.step;
    const lowFollowStep = this.lowFollow.step;
    const bandGainStep = this.bandMix.step;
    let bandKeep = this.bandKeep.value;
    let coupling = this.coupling.value;
    let lowFollow = this.lowFollow.value;
    let bandGain = this.bandMix.value;
    let { band, low } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = signals[frame];
      const error = sample - low;
      const nextBand = bandKeep * band + coupling * error;
      const nextLow = low + coupling * band + lowFollow * error;
      signals[(outputLane + frame) | 0] =
        inputGain * sample + bandGain * (band + nextBand) + lowGain * (low + nextLow);
      band = nextBand;
      low = nextLow;
      bandKeep += bandKeepStep;
      coupling += couplingStep;
      lowFollow += lowFollowStep;
      bandGain += bandGainStep;
    }
    this.bandKeep.value = bandKeep;
    this.coupling.value = coupling;
    this.lowFollow.value = lowFollow;
    this.bandMix.value = bandGain;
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
