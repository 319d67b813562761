import { complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { CONTROL_FRAMES } from '../../dsp/rates.js';

// Feedback as a share of what makes the filter oscillate, which it does above resonance 0.93.
const FULL_SHARE = 1.075;
// Only the feedback above this share gives way, so the filter is linear at lower resonance.
const LINEAR_SHARE = 0.75;
// Past the point of oscillation there is no steady response, so this sharp one is drawn for it.
const SHARPEST_DRAWN_SHARE = 0.99;
// Stands in for the noise that starts a real circuit ringing when nothing is played through it.
const STARTING_KICK = 0.01;

const SQUELCH_HZ = 150;
// The high-pass turns the feedback's phase, and each radian of that takes this much more to ring.
const SHARE_PER_RADIAN = 1.45;

/**
 * The resonance loop of a four-pole filter. The filter's poles hold the plain part of the feedback,
 * `linearGain`. The rest goes around them at each sample, while `isNeeded`:
 *
 * - `excess`, which gives way as the output grows, as it does when transistors saturate. It follows
 *   the power, not the waveform, so an oscillation is a steady sine. It follows at every sample,
 *   because at control rate the power's ripple would fold back as inharmonic tones.
 * - `squelch`, the share of the feedback's bass that a one-pole high-pass takes out.
 */
export class FeedbackLoop {
  constructor(sampleRate, circuit) {
    this.circuit = circuit;
    this.squelchWarped = Math.tan((Math.PI * SQUELCH_HZ) / sampleRate);
    this.bassFollowing = this.squelchWarped / (1 + this.squelchWarped);
    this.share = 0;
    this.oscillatingShare = 1;
    this.linearGain = 0;
    this.excess = new Ramp();
    this.squelch = new Ramp();
    this.powerFollowing = 0;
    this.isNeeded = false;
    this.isSteady = true;
    this.square = 0;
    this.power = 0;
    this.bass = 0;
    this.kick = 0;
  }

  reset() {
    this.square = 0;
    this.power = 0;
    this.bass = 0;
  }

  /** Also sets `kick`, which the filter adds to its ringing poles. */
  update({ warped }, settings, timing, jump) {
    const { circuit, excess, squelch } = this;
    const share = FULL_SHARE * settings.resonance;
    const linearShare = Math.min(share, LINEAR_SHARE);
    this.share = share;
    this.linearGain = circuit.oscillatingGain * linearShare;
    // The poles pass DC at 1, which is 1 + linearGain times what the circuit does.
    excess.target = (circuit.oscillatingGain * (share - linearShare)) / (1 + this.linearGain);
    squelch.target = circuit.squelches ? settings.squelch : 0;
    excess.aim(timing, jump);
    squelch.aim(timing, jump);
    this.isNeeded = excess.value + excess.target + squelch.value + squelch.target > 0;
    this.isSteady = excess.value + excess.target === 0 && squelch.step === 0;
    if (!this.isNeeded) this.bass = 0;
    if (this.isSteady) this.square = this.power = 0;
    this.powerFollowing = Math.min(1, 2 * warped) / CONTROL_FRAMES;
    const leadRadians = (squelch.target * this.squelchWarped * circuit.cornerRatio) / warped;
    this.oscillatingShare = 1 + SHARE_PER_RADIAN * leadRadians;
    this.kick = share > this.oscillatingShare && this.power < 1e-12 ? STARTING_KICK : 0;
  }

  /** The gain of all the feedback for a faint signal, where tan πf/fs is `warpedProbe`. */
  response(warpedProbe) {
    const share = Math.min(this.share, SHARPEST_DRAWN_SHARE * this.oscillatingShare);
    const gain = this.circuit.oscillatingGain * share;
    const s = complex(0, warpedProbe / this.squelchWarped);
    return divide(polynomial([gain, gain * (1 - this.squelch.target)], s), polynomial([1, 1], s));
  }
}
