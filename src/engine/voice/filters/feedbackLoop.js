// Feedback as a share of what makes the filter oscillate, which it does above resonance 0.93.
const FULL_SHARE = 1.075;
// Only the feedback above this share gives way, so the filter is linear at lower resonance.
const LINEAR_SHARE = 0.75;
const COMPRESSION = 1.5;
// Stands in for the noise that starts a real circuit ringing when nothing is played through it.
const STARTING_KICK = 0.01;

/**
 * The resonance loop of a four-pole filter. Its gain falls as the output grows, as it does when
 * transistors saturate. Following the power, not the waveform, gives a steady oscillation with no
 * aliasing. The filter adds each output sample's square to `energy`.
 */
export class FeedbackLoop {
  constructor(oscillatingGain) {
    this.oscillatingGain = oscillatingGain;
    this.gain = 0;
    this.energy = 0;
    this.frames = 0;
    this.power = 0;
    this.kick = 0;
  }

  reset() {
    this.energy = 0;
    this.frames = 0;
    this.power = 0;
  }

  /** Sets `gain`, and `kick`, which the filter adds to its ringing poles. */
  update(filter, settings) {
    if (this.frames > 0) {
      this.power += (this.energy / this.frames - this.power) * Math.min(1, 2 * filter.warped);
      this.energy = 0;
      this.frames = 0;
    }
    const share = FULL_SHARE * settings.resonance;
    const squeeze = (COMPRESSION * this.power) / (1 + COMPRESSION * this.power);
    this.gain = this.oscillatingGain * (share - Math.max(0, share - LINEAR_SHARE) * squeeze);
    this.kick = share > 1 && this.power < 1e-12 ? STARTING_KICK : 0;
  }
}
