import { Ramp } from '../../dsp/ramp.js';
import { MIX_CENTRE, NEAR_SILENCE, SIGNALS } from '../scratch.js';
import { LARGEST_STEP, TwoPole } from './twoPole.js';

const signals = SIGNALS;
const mixCentre = MIX_CENTRE;

// Q runs from 0.707 to thirty times that.
const Q_RANGE_NEPERS = Math.log(30);

/** A clean 12 dB an octave: low-pass, band-pass, high-pass or notch. */
export class StateVariableFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.poles = new TwoPole();
    this.resonance = -1;
    this.isSteady = false;
    this.inputGain = 0;
    this.lowGain = 0;
    this.bandGain = new Ramp();
  }

  reset() {
    this.poles.reset();
  }

  update({ cutoffHz, resonance, mode }, timing, jump) {
    const { poles } = this;
    const resonanceMoves = resonance !== this.resonance;
    if (resonanceMoves) {
      this.resonance = resonance;
      poles.damping = Math.SQRT2 * Math.exp(-Q_RANGE_NEPERS * resonance);
    }
    // The tangent as a Padé fraction, which saves a call and is within 0.05% at the highest cutoff.
    const angle = cutoffHz * this.radiansPerHz;
    const square = angle * angle;
    const warped = (angle * (945 + square * (square - 105))) / (945 + square * (15 * square - 420));
    const isNear = Math.abs(warped - poles.warped) < LARGEST_STEP * warped;
    this.isSteady = jump || (mode === 'lp' && timing.onGrid && isNear && !resonanceMoves);
    poles.warped = warped;
    poles.aim(timing, this.isSteady);
    // A low-pass's mix doesn't depend on its resonance.
    if (mode === 'lp' && !jump) return;
    // High-pass and notch are what is left of the input once other outputs are taken from it.
    const subtracts = mode === 'hp' || mode === 'notch';
    this.inputGain = subtracts ? 1 : 0;
    this.lowGain = mode === 'lp' ? 1 : mode === 'hp' ? -1 : 0;
    this.bandGain.target = subtracts ? -poles.damping : mode === 'bp' ? 1 : 0;
    this.bandGain.aim(timing, jump);
  }

  process(from, to) {
    const { poles, inputGain } = this;
    const lowMix = 0.5 * this.lowGain;
    const bandMixStep = 0.5 * this.bandGain.step;
    const bandKeepStep = poles.bandKeep.step;
    const couplingStep = poles.coupling.step;
    const lowFollowStep = poles.lowFollow.step;
    let bandMix = 0.5 * this.bandGain.value;
    let bandKeep = poles.bandKeep.value;
    let coupling = poles.coupling.value;
    let lowFollow = poles.lowFollow.value;
    let { band, low } = poles;
    for (let frame = from; frame < to; frame++) {
      const sample = signals[frame];
      const error = sample - low;
      const nextBand = bandKeep * band + coupling * error;
      const nextLow = low + coupling * band + lowFollow * error;
      signals[frame] = inputGain * sample + bandMix * (band + nextBand) + lowMix * (low + nextLow);
      band = nextBand;
      low = nextLow;
      bandMix += bandMixStep;
      bandKeep += bandKeepStep;
      coupling += couplingStep;
      lowFollow += lowFollowStep;
    }
    this.bandGain.value = 2 * bandMix;
    poles.bandKeep.value = bandKeep;
    poles.coupling.value = coupling;
    poles.lowFollow.value = lowFollow;
    poles.band = band;
    poles.low = low;
  }

  /**
   * Does a low-pass's `process` and the amplifier's `mixCentred` at once. The filter mostly waits
   * on its own last sample, so the mixing comes free.
   */
  mixLowPass(amplifier, from, frames) {
    const nearSilence = NEAR_SILENCE;
    const { poles } = this;
    const bandKeepStep = poles.bandKeep.step;
    const couplingStep = poles.coupling.step;
    const lowFollowStep = poles.lowFollow.step;
    const halfGainStep = 0.5 * amplifier.left.step;
    let bandKeep = poles.bandKeep.value;
    let coupling = poles.coupling.value;
    let lowFollow = poles.lowFollow.value;
    let halfGain = 0.5 * amplifier.left.value;
    let { band, low } = poles;
    for (let frame = 0; frame < frames; frame++) {
      const error = signals[frame] - low;
      const nextLow = low + coupling * band + lowFollow * error;
      halfGain += halfGainStep;
      mixCentre[from + frame] += halfGain * (low + nextLow);
      signals[frame] = nearSilence;
      band = bandKeep * band + coupling * error;
      low = nextLow;
      bandKeep += bandKeepStep;
      coupling += couplingStep;
      lowFollow += lowFollowStep;
    }
    poles.bandKeep.value = bandKeep;
    poles.coupling.value = coupling;
    poles.lowFollow.value = lowFollow;
    poles.band = band;
    poles.low = low;
    amplifier.left.value = amplifier.right.value = 2 * halfGain;
  }

  response(hz) {
    const gains = {
      inputGain: this.inputGain,
      bandGain: this.bandGain.target,
      lowGain: this.lowGain,
    };
    return this.poles.response(Math.tan(hz * this.radiansPerHz), gains);
  }
}
