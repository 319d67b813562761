import { Ramp } from '../dsp/ramp.js';
import { valueIndexOf } from './valueIndices.js';
import { MIX_CENTRE, MIX_LEFT, MIX_RIGHT, NEAR_SILENCE, SIGNALS } from './scratch.js';

const signals = SIGNALS;
const mixCentre = MIX_CENTRE;
const mixLeft = MIX_LEFT;
const mixRight = MIX_RIGHT;

const VOLUME_INDEX = valueIndexOf('volume');
const PAN_INDEX = valueIndexOf('pan');
// Leaves room for a chord below the limiter: one note of the initial patch peaks near −15 dBFS.
const VOICE_GAIN = 0.5;

/** Applies volume, pan and `level` (which the voice sets), and adds the voice to the mix. */
export class Amplifier {
  constructor() {
    this.level = 0;
    this.volume = NaN;
    this.pan = NaN;
    this.leftGain = 0;
    this.rightGain = 0;
    this.left = new Ramp();
    this.right = new Ramp();
    this.isClosed = true;
    this.isCentred = true;
  }

  reset() {
    this.left.value = 0;
    this.right.value = 0;
    this.isClosed = true;
  }

  update(values, timing) {
    if (values[VOLUME_INDEX] !== this.volume || values[PAN_INDEX] !== this.pan) {
      this.volume = values[VOLUME_INDEX];
      this.pan = values[PAN_INDEX];
      const gain = VOICE_GAIN * Math.exp((this.volume * Math.LN10) / 20);
      this.leftGain = gain * Math.sqrt(1 - this.pan);
      this.rightGain = gain * Math.sqrt(1 + this.pan);
    }
    const { left, right } = this;
    left.target = this.level * this.leftGain;
    right.target = this.level * this.rightGain;
    left.aim(timing, false);
    right.aim(timing, false);
    this.isCentred = left.value === right.value && left.step === right.step;
    this.isClosed = this.level === 0 && left.value === 0 && right.value === 0;
  }

  /** Also empties the voice's signal for the next one. */
  mix(from, frames) {
    if (this.isCentred) this.mixCentred(from, frames);
    else this.mixSides(from, frames, 0);
  }

  mixCentred(from, frames) {
    const nearSilence = NEAR_SILENCE;
    const { step } = this.left;
    let gain = this.left.value;
    for (let frame = 0; frame < frames; frame++) {
      gain += step;
      mixCentre[from + frame] += gain * signals[frame];
      signals[frame] = nearSilence;
    }
    this.left.value = gain;
    this.right.value = gain;
  }

  /** The right side is the signal. The left is on `leftShelf`, or with 0 it is the signal too. */
  mixSides(from, frames, leftShelf) {
    const nearSilence = NEAR_SILENCE;
    const leftStep = this.left.step;
    const rightStep = this.right.step;
    let leftGain = this.left.value;
    let rightGain = this.right.value;
    for (let frame = 0; frame < frames; frame++) {
      leftGain += leftStep;
      rightGain += rightStep;
      mixLeft[from + frame] += leftGain * signals[leftShelf + frame];
      mixRight[from + frame] += rightGain * signals[frame];
      signals[leftShelf + frame] = nearSilence;
      signals[frame] = nearSilence;
    }
    this.left.value = leftGain;
    this.right.value = rightGain;
  }
}
