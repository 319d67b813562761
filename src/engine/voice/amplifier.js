import { Ramps } from '../dsp/ramps.js';
import { slotOf } from './slots.js';

const VOLUME_SLOT = slotOf('volume');
const PAN_SLOT = slotOf('pan');
// Leaves room for a chord below the limiter: one note of the initial patch peaks near −15 dBFS.
const VOICE_GAIN = 0.5;

/** Far below hearing, but it keeps filters that have no input out of slow denormal numbers. */
export const NEAR_SILENCE = 1e-20;

/** Applies volume, pan and `level` (which the voice sets), and adds the voice to the mix. */
export class Amplifier {
  constructor() {
    this.level = 0;
    this.volume = NaN;
    this.pan = NaN;
    this.leftGain = 0;
    this.rightGain = 0;
    this.gains = new Ramps(2);
    this.isClosed = true;
  }

  reset() {
    this.gains.value.fill(0);
    this.isClosed = true;
  }

  update(values, frames) {
    if (values[VOLUME_SLOT] !== this.volume || values[PAN_SLOT] !== this.pan) {
      this.volume = values[VOLUME_SLOT];
      this.pan = values[PAN_SLOT];
      const gain = VOICE_GAIN * Math.exp((this.volume * Math.LN10) / 20);
      this.leftGain = gain * Math.sqrt(1 - this.pan);
      this.rightGain = gain * Math.sqrt(1 + this.pan);
    }
    const { gains } = this;
    gains.target[0] = this.level * this.leftGain;
    gains.target[1] = this.level * this.rightGain;
    gains.aim(frames, false);
    this.isClosed = this.level === 0 && gains.value[0] === 0 && gains.value[1] === 0;
  }

  /** Also empties `buffer` for the next voice. */
  mix(buffer, left, right, frames) {
    const { value, step } = this.gains;
    const nearSilence = NEAR_SILENCE;
    const leftStep = step[0];
    const rightStep = step[1];
    let leftGain = value[0];
    let rightGain = value[1];
    for (let frame = 0; frame < frames; frame++) {
      const sample = buffer[frame];
      buffer[frame] = nearSilence;
      leftGain += leftStep;
      rightGain += rightStep;
      left[frame] += leftGain * sample;
      right[frame] += rightGain * sample;
    }
    value[0] = leftGain;
    value[1] = rightGain;
  }
}
