import { add } from '../../dsp/complex.js';
import { HIGHEST_CUTOFF_SHARE } from '../../dsp/rates.js';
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
    this.highestHz = HIGHEST_CUTOFF_SHARE * sampleRate;
    this.bands = [new TwoPole(), new TwoPole(), new TwoPole()];
    this.gains = new Float64Array(3);
    this.targetGains = new Float64Array(3);
    this.targetWarped = new Float64Array(3);
  }

  reset() {
    for (let index = 0; index < this.bands.length; index++) this.bands[index].reset();
  }

  update({ cutoffHz, resonance }) {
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
      const hz = size * (from.hz + share * (to.hz - from.hz));
      this.targetWarped[index] = Math.tan(Math.min(hz, this.highestHz) * this.radiansPerHz);
      this.bands[index].damping = damping;
      // Opposite signs keep neighbouring bands from cancelling between their peaks.
      this.targetGains[index] =
        (index === 1 ? -1.4 : 1 + 0.3 * index) *
        makeUp *
        (from.gain + share * (to.gain - from.gain));
    }
  }

  retune({ share }) {
    const { bands, gains } = this;
    for (let index = 0; index < bands.length; index++) {
      gains[index] += share * (this.targetGains[index] - gains[index]);
      bands[index].warped += share * (this.targetWarped[index] - bands[index].warped);
      bands[index].design();
    }
  }

  /**
   * One loop runs all three bands, because each would mostly wait on its own last sample. A step
   * is written in terms of the band's output, which leaves few enough values to stay in registers.
   */
  process(from, to) {
    const { bands, gains } = this;
    const { warped: warped1, coupling: coupling1 } = bands[0];
    const { warped: warped2, coupling: coupling2 } = bands[1];
    const { warped: warped3, coupling: coupling3 } = bands[2];
    const keep1 = 1 + bands[0].bandKeep;
    const keep2 = 1 + bands[1].bandKeep;
    const keep3 = 1 + bands[2].bandKeep;
    const gain1 = 0.5 * gains[0];
    const gain2 = 0.5 * gains[1];
    const gain3 = 0.5 * gains[2];
    let { band: band1, low: low1 } = bands[0];
    let { band: band2, low: low2 } = bands[1];
    let { band: band3, low: low3 } = bands[2];
    for (let frame = from; frame < to; frame++) {
      const sample = signals[frame];
      const output1 = keep1 * band1 + coupling1 * (gain1 * sample - low1);
      const output2 = keep2 * band2 + coupling2 * (gain2 * sample - low2);
      const output3 = keep3 * band3 + coupling3 * (gain3 * sample - low3);
      signals[frame] = output1 + output2 + output3;
      band1 = output1 - band1;
      band2 = output2 - band2;
      band3 = output3 - band3;
      low1 += warped1 * output1;
      low2 += warped2 * output2;
      low3 += warped3 * output3;
    }
    bands[0].band = band1;
    bands[1].band = band2;
    bands[2].band = band3;
    bands[0].low = low1;
    bands[1].low = low2;
    bands[2].low = low3;
  }

  response(hz) {
    const warpedProbe = Math.tan(hz * this.radiansPerHz);
    return this.bands
      .map((band, index) => band.response(warpedProbe, { bandGain: this.gains[index] }))
      .reduce(add);
  }
}
