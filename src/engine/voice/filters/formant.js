import { add } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';
import { VOWELS } from '../vowels.js';
import { TwoPole } from './twoPole.js';

const signals = SIGNALS;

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
    this.fromWarped = new Float64Array(3);
    this.toWarped = new Float64Array(3);
    this.gains = [new Ramp(), new Ramp(), new Ramp()];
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
      this.fromWarped[index] = band.warped;
      band.warped = Math.tan(size * (from.hz + share * (to.hz - from.hz)) * this.radiansPerHz);
      this.toWarped[index] = band.warped;
      band.damping = damping;
      // Opposite signs keep neighbouring bands from cancelling between their peaks.
      this.gains[index].target =
        (index === 1 ? -1.4 : 1 + 0.3 * index) *
        makeUp *
        (from.gain + share * (to.gain - from.gain));
      this.gains[index].aim(timing, jump);
    }
  }

  retune({ shareLeft }) {
    const { bands, fromWarped, toWarped } = this;
    for (let index = 0; index < bands.length; index++) {
      bands[index].warped = toWarped[index] + (fromWarped[index] - toWarped[index]) * shareLeft;
      bands[index].design();
    }
  }

  /** One loop runs all three bands, because each would mostly wait on its own last sample. */
  process(from, to) {
    const { bands, gains } = this;
    const { bandKeep: keep1, coupling: coupling1, lowFollow: follow1 } = bands[0];
    const { bandKeep: keep2, coupling: coupling2, lowFollow: follow2 } = bands[1];
    const { bandKeep: keep3, coupling: coupling3, lowFollow: follow3 } = bands[2];
    const step1 = gains[0].step;
    const step2 = gains[1].step;
    const step3 = gains[2].step;
    let { band: band1, low: low1 } = bands[0];
    let { band: band2, low: low2 } = bands[1];
    let { band: band3, low: low3 } = bands[2];
    let gain1 = gains[0].value;
    let gain2 = gains[1].value;
    let gain3 = gains[2].value;
    for (let frame = from; frame < to; frame++) {
      const sample = signals[frame];
      const error1 = sample - low1;
      const next1 = keep1 * band1 + coupling1 * error1;
      low1 = low1 + coupling1 * band1 + follow1 * error1;
      let sum = gain1 * (band1 + next1);
      band1 = next1;
      const error2 = sample - low2;
      const next2 = keep2 * band2 + coupling2 * error2;
      low2 = low2 + coupling2 * band2 + follow2 * error2;
      sum += gain2 * (band2 + next2);
      band2 = next2;
      const error3 = sample - low3;
      const next3 = keep3 * band3 + coupling3 * error3;
      low3 = low3 + coupling3 * band3 + follow3 * error3;
      sum += gain3 * (band3 + next3);
      band3 = next3;
      signals[frame] = 0.5 * sum;
      gain1 += step1;
      gain2 += step2;
      gain3 += step3;
    }
    bands[0].band = band1;
    bands[1].band = band2;
    bands[2].band = band3;
    bands[0].low = low1;
    bands[1].low = low2;
    bands[2].low = low3;
    gains[0].value = gain1;
    gains[1].value = gain2;
    gains[2].value = gain3;
  }

  response(hz) {
    const warpedProbe = Math.tan(hz * this.radiansPerHz);
    return this.bands
      .map((band, index) => band.response(warpedProbe, { bandGain: this.gains[index].target }))
      .reduce(add);
  }
}
