const FADE_SECONDS = 0.005;

/** Fades the whole output for an audio interruption. */
export class Mute {
  constructor(sampleRate) {
    this.stepPerFrame = 1 / (FADE_SECONDS * sampleRate);
    this.isOn = false;
    this.gain = 1;
  }

  process(left, right, frames) {
    if (!this.isOn && this.gain === 1) return;
    const step = this.isOn ? -this.stepPerFrame : this.stepPerFrame;
    for (let frame = 0; frame < frames; frame++) {
      this.gain = Math.max(0, Math.min(1, this.gain + step));
      left[frame] *= this.gain;
      right[frame] *= this.gain;
    }
  }
}
