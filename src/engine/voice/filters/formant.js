import { add } from '../../dsp/complex.js';

import { VOWELS } from '../vowels.js';
import { TwoPole } from './twoPole.js';
import { LANES, SIGNALS } from '../scratch.js';

const signals = SIGNALS;
const [SECOND_LANE, THIRD_LANE] = LANES.formants;

const FIRST_VOWEL_HZ = 150;
const LAST_VOWEL_HZ = 5000;
const LAST_VOWEL = VOWELS.length - 1;
const VOWELS_PER_NEPER = LAST_VOWEL / Math.log(LAST_VOWEL_HZ / FIRST_VOWEL_HZ);
// Past either end the vowel stays, and the throat that sings it grows or shrinks.
const SIZE_NEPERS_PER_VOWEL = 0.2;

/** Three band-passes side by side. Cutoff moves through u, o, a, e, i; resonance narrows them. */
export class FormantFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.bands = [new TwoPole(), new TwoPole(), new TwoPole()];
  }

  reset() {
    for (let index = 0; index < this.bands.length; index++) this.bands[index].reset();
  }

  update({ cutoffHz, resonance }, timing, jump) {
    const position = Math.log(cutoffHz / FIRST_VOWEL_HZ) * VOWELS_PER_NEPER;
    const vowel = Math.max(0, Math.min(LAST_VOWEL, position));
    const size = vowel === position ? 1 : Math.exp((position - vowel) * SIZE_NEPERS_PER_VOWEL);
    const below = Math.min(LAST_VOWEL - 1, vowel | 0);
    const share = vowel - below;
    const damping = 1 / (3.5 + 14 * resonance * resonance + 4 * resonance);
    // Narrower bands pass less, and the higher ones meet a source that has rolled off.
    const makeUp = 1.1 * Math.sqrt(damping);
    for (let index = 0; index < this.bands.length; index++) {
      const from = VOWELS[below][index];
      const to = VOWELS[below + 1][index];
      const band = this.bands[index];
      band.warped = Math.tan(size * (from.hz + share * (to.hz - from.hz)) * this.radiansPerHz);
      band.damping = damping;
      // Opposite signs keep neighbouring bands from cancelling between their peaks.
      band.bandGain =
        (index === 1 ? -1.4 : 1 + 0.3 * index) *
        makeUp *
        (from.gain + share * (to.gain - from.gain));
      band.aim(timing, jump);
    }
  }

  process(frames) {
    this.bands[2].process(frames, THIRD_LANE);
    this.bands[1].process(frames, SECOND_LANE);
    this.bands[0].process(frames, 0);
    for (let frame = 0; frame < frames; frame++)
      signals[frame] += signals[SECOND_LANE + frame] + signals[THIRD_LANE + frame];
  }

  response(hz) {
    return this.bands.map((band) => band.response(Math.tan(hz * this.radiansPerHz))).reduce(add);
  }
}
