import { add } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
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
      const hz = size * (from.hz + share * (to.hz - from.hz));
      const band = this.bands[index];
      band.warped = Math.tan(Math.min(hz, this.highestHz) * this.radiansPerHz);
      band.damping = damping;
      band.aim(timing, jump);
      // Opposite signs keep neighbouring bands from cancelling between their peaks.
      this.gains[index].target =
        (index === 1 ? -1.4 : 1 + 0.3 * index) *
        makeUp *
        (from.gain + share * (to.gain - from.gain));
      this.gains[index].aim(timing, jump);
    }
  }

  /** One loop runs all three bands, because each would mostly wait on its own last sample. */
  process(from, to) {
    const { 0: poles1, 1: poles2, 2: poles3 } = this.bands;
    const { 0: level1, 1: level2, 2: level3 } = this.gains;
    const keepStep1 = poles1.bandKeep.step;
    const couplingStep1 = poles1.coupling.step;
    const followStep1 = poles1.lowFollow.step;
    const gainStep1 = level1.step;
    const keepStep2 = poles2.bandKeep.step;
    const couplingStep2 = poles2.coupling.step;
    const followStep2 = poles2.lowFollow.step;
    const gainStep2 = level2.step;
    const keepStep3 = poles3.bandKeep.step;
    const couplingStep3 = poles3.coupling.step;
    const followStep3 = poles3.lowFollow.step;
    const gainStep3 = level3.step;
    let keep1 = poles1.bandKeep.value;
    let coupling1 = poles1.coupling.value;
    let follow1 = poles1.lowFollow.value;
    let gain1 = level1.value;
    let { band: band1, low: low1 } = poles1;
    let keep2 = poles2.bandKeep.value;
    let coupling2 = poles2.coupling.value;
    let follow2 = poles2.lowFollow.value;
    let gain2 = level2.value;
    let { band: band2, low: low2 } = poles2;
    let keep3 = poles3.bandKeep.value;
    let coupling3 = poles3.coupling.value;
    let follow3 = poles3.lowFollow.value;
    let gain3 = level3.value;
    let { band: band3, low: low3 } = poles3;
    for (let frame = from | 0; frame < to; frame++) {
      const sample = 0.5 * signals[frame];
      const error1 = gain1 * sample - low1;
      const next1 = keep1 * band1 + coupling1 * error1;
      low1 += coupling1 * band1 + follow1 * error1;
      const error2 = gain2 * sample - low2;
      const next2 = keep2 * band2 + coupling2 * error2;
      low2 += coupling2 * band2 + follow2 * error2;
      const error3 = gain3 * sample - low3;
      const next3 = keep3 * band3 + coupling3 * error3;
      low3 += coupling3 * band3 + follow3 * error3;
      signals[frame] = band1 + next1 + (band2 + next2) + (band3 + next3);
      band1 = next1;
      keep1 += keepStep1;
      coupling1 += couplingStep1;
      follow1 += followStep1;
      gain1 += gainStep1;
      band2 = next2;
      keep2 += keepStep2;
      coupling2 += couplingStep2;
      follow2 += followStep2;
      gain2 += gainStep2;
      band3 = next3;
      keep3 += keepStep3;
      coupling3 += couplingStep3;
      follow3 += followStep3;
      gain3 += gainStep3;
    }
    poles1.bandKeep.value = keep1;
    poles1.coupling.value = coupling1;
    poles1.lowFollow.value = follow1;
    level1.value = gain1;
    poles1.band = band1;
    poles1.low = low1;
    poles2.bandKeep.value = keep2;
    poles2.coupling.value = coupling2;
    poles2.lowFollow.value = follow2;
    level2.value = gain2;
    poles2.band = band2;
    poles2.low = low2;
    poles3.bandKeep.value = keep3;
    poles3.coupling.value = coupling3;
    poles3.lowFollow.value = follow3;
    level3.value = gain3;
    poles3.band = band3;
    poles3.low = low3;
  }

  response(hz) {
    const warpedProbe = Math.tan(hz * this.radiansPerHz);
    return this.bands
      .map((band, index) => band.response(warpedProbe, { bandGain: this.gains[index].target }))
      .reduce(add);
  }
}
