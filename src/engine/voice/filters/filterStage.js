import { PARAMETERS } from '../../../preset/parameters.js';
import { copyState } from '../../dsp/copyState.js';
import { HIGHEST_CUTOFF_SHARE } from '../../dsp/rates.js';
import { valueIndexOf } from '../valueIndices.js';
import { Drive } from './drive.js';
import { createFilters } from './index.js';
import { LARGEST_STEP } from './twoPole.js';

const { min: LOWEST_HZ, max: HIGHEST_HZ } = PARAMETERS.get('layers.0.filters.0.cutoff');
const RANGE_NEPERS = Math.log(HIGHEST_HZ / LOWEST_HZ);
const PIVOT_NOTE = 60;
// Twice this is still a step, with room for the warping of a high cutoff.
const SLOW_NEPERS = 0.4 * LARGEST_STEP;

/** One of a voice's two filters: works out its cutoff, and runs drive and then the chosen type. */
export class FilterStage {
  constructor(index, sampleRate) {
    this.cutoffIndex = valueIndexOf(`filters.${index}.cutoff`);
    this.resonanceIndex = valueIndexOf(`filters.${index}.resonance`);
    this.squelchIndex = valueIndexOf(`filters.${index}.squelch`);
    this.driveIndex = valueIndexOf(`filters.${index}.drive`);
    this.otherDriveIndex = valueIndexOf(`filters.${1 - index}.drive`);
    this.keyTrackIndex = valueIndexOf(`filters.${index}.keyTrack`);
    this.envAmountIndex = valueIndexOf(`filters.${index}.envAmount`);
    this.highestHz = Math.min(HIGHEST_HZ, HIGHEST_CUTOFF_SHARE * sampleRate);
    this.filters = createFilters(sampleRate);
    this.filter = this.filters.svf;
    this.saturator = new Drive(sampleRate);
    this.mode = 'lp';
    // How far the key and the envelope move the cutoff.
    this.nepers = 0;
    this.ratio = 1;
    this.isSlow = false;
    this.cutoffHz = HIGHEST_HZ;
    this.resonance = 0;
    this.squelch = 0;
    this.drive = 0;
  }

  reset({ type, mode }) {
    this.filter = this.filters[type];
    this.mode = mode;
    this.filter.reset();
    this.saturator.reset();
  }

  /** Carries on from where `other`, which has these `settings`, is. */
  takeOver(other, settings) {
    this.reset(settings);
    copyState(this.filter, other.filter);
    copyState(this.saturator, other.saturator);
  }

  update(voice, timing, jump) {
    const { values } = voice;
    const octaves =
      values[this.keyTrackIndex] * (voice.pitch - PIVOT_NOTE) * (1 / 12) +
      voice.tolerance * voice.card.cutoffOctaves;
    const nepers =
      octaves * Math.LN2 + values[this.envAmountIndex] * voice.filterEnvelope.level * RANGE_NEPERS;
    this.isSlow = Math.abs(nepers - this.nepers) < SLOW_NEPERS;
    if (nepers !== this.nepers) {
      this.nepers = nepers;
      this.findRatio();
    }
    const cutoffHz = values[this.cutoffIndex] * this.ratio;
    this.cutoffHz =
      cutoffHz < LOWEST_HZ ? LOWEST_HZ : cutoffHz > this.highestHz ? this.highestHz : cutoffHz;
    this.resonance = values[this.resonanceIndex];
    this.squelch = values[this.squelchIndex];
    this.drive = values[this.driveIndex];
    this.filter.update(this, timing, jump);
    // Parallel branches must be delayed alike, or their sum would have a notch.
    const keepsInStep = voice.structure.isParallel && values[this.otherDriveIndex] > 0;
    if (this.drive > 0 || keepsInStep || this.saturator.isActive)
      this.saturator.update(this, timing, jump);
  }

  /** A series for e to a sixteenth of `nepers`, squared four times. Math.exp takes twice as long. */
  findRatio() {
    const part = this.nepers * (1 / 16);
    const square = part * part;
    const high = 1 / 24 + part * (1 / 120) + square * (1 / 720 + part * (1 / 5040));
    let ratio = 1 + part + square * (1 / 2 + part * (1 / 6) + square * high);
    ratio *= ratio;
    ratio *= ratio;
    ratio *= ratio;
    this.ratio = ratio * ratio;
  }

  /** For the last stage of a voice, if it is the svf's low-pass. */
  mixLowPass(amplifier, from, frames) {
    if (this.saturator.isActive) this.saturator.process(frames);
    this.filters.svf.mixLowPass(amplifier, from, frames);
  }

  process(frames) {
    if (this.saturator.isActive) this.saturator.process(frames);
    this.filter.process(0, frames);
  }
}
