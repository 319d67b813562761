import { Ramp } from '../dsp/ramp.js';
import { FIRST_SHELF, NEAR_SILENCE, SECOND_SHELF, SIGNALS } from './scratch.js';
import { valueIndexOf } from './valueIndices.js';

const signals = SIGNALS;

const DETUNE_INDEX = valueIndexOf('unisonDetune');
const WIDTH_INDEX = valueIndexOf('unisonWidth');
const NEPERS_PER_CENT = Math.LN2 / 1200;

export const MOST_COPIES = 3;

/** The first copy always starts at zero, for an even attack. The others start anywhere. */
export const startPhase = (copy, random) => (copy === 0 ? 0 : (random.bipolar() * 2 ** 31) | 0);

/**
 * Tunes and places a voice's three copies: one on the note in the centre, a sharp one to the left
 * and a flat one to the right. They are only panned, so nothing cancels in mono.
 */
export class Unison {
  constructor() {
    // Each copy's frequency, relative to the note. Without unison, only the first plays.
    this.ratios = new Float64Array(MOST_COPIES).fill(1);
    this.detuneCents = 0;
    // A side copy's gain on its own side, and on the other.
    this.near = new Ramp();
    this.far = new Ramp();
    // From the first time that a note has any width, until it ends.
    this.isWide = false;
  }

  reset() {
    this.near.value = 1;
    this.far.value = 1;
    this.isWide = false;
  }

  update(values, timing, jump) {
    if (values[DETUNE_INDEX] !== this.detuneCents) {
      this.detuneCents = values[DETUNE_INDEX];
      this.ratios[1] = Math.exp(this.detuneCents * NEPERS_PER_CENT);
      this.ratios[2] = 1 / this.ratios[1];
    }
    const width = values[WIDTH_INDEX];
    if (width > 0) this.isWide = true;
    if (!this.isWide) return;
    this.near.target = Math.sqrt(1 + width);
    this.far.target = Math.sqrt(1 - width);
    this.near.aim(timing, jump);
    this.far.aim(timing, jump);
  }

  /**
   * Takes the centre from the first shelf, the sharp copy from the second and the flat one from
   * the signal. Leaves the left side as the signal, and the right on the first shelf.
   */
  spread(frames) {
    const nearSilence = NEAR_SILENCE;
    const firstShelf = FIRST_SHELF;
    const secondShelf = SECOND_SHELF;
    const nearStep = this.near.step;
    const farStep = this.far.step;
    let near = this.near.value;
    let far = this.far.value;
    for (let frame = 0; frame < frames; frame++) {
      const centre = signals[firstShelf + frame];
      const sharp = signals[secondShelf + frame];
      const flat = signals[frame];
      near += nearStep;
      far += farStep;
      signals[frame] = centre + near * sharp + far * flat;
      signals[firstShelf + frame] = centre + far * sharp + near * flat;
      signals[secondShelf + frame] = nearSilence;
    }
    this.near.value = near;
    this.far.value = far;
  }
}
