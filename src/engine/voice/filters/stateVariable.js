import { TwoPole } from './twoPole.js';

// Q runs from 0.707 to thirty times that.
const Q_RANGE_NEPERS = Math.log(30);

/** A clean 12 dB an octave: low-pass, band-pass, high-pass or notch. */
export class StateVariableFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.poles = new TwoPole();
    this.resonance = -1;
  }

  reset() {
    this.poles.reset();
  }

  update({ cutoffHz, resonance, mode }, timing, jump) {
    const { poles } = this;
    if (resonance !== this.resonance) {
      this.resonance = resonance;
      poles.damping = Math.SQRT2 * Math.exp(-Q_RANGE_NEPERS * resonance);
    }
    poles.warped = Math.tan(cutoffHz * this.radiansPerHz);
    // High-pass and notch are what is left of the input once other outputs are taken from it.
    const subtracts = mode === 'hp' || mode === 'notch';
    poles.inputGain = subtracts ? 1 : 0;
    poles.bandGain = subtracts ? -poles.damping : mode === 'bp' ? 1 : 0;
    poles.lowGain = mode === 'lp' ? 1 : mode === 'hp' ? -1 : 0;
    poles.aim(timing, jump);
  }

  process(frames) {
    this.poles.process(frames, 0);
  }

  response(hz) {
    return this.poles.response(Math.tan(hz * this.radiansPerHz));
  }
}
