import { Amplifier } from './amplifier.js';
import { findClassicFilter, mixClassicVoice } from './classicVoice.js';
import { FilterPair } from './filters/filterPair.js';
import { FIRST_SHELF, SECOND_SHELF, swapWithShelf } from './scratch.js';
import { Sources } from './sources.js';
import { Unison } from './unison.js';

/** The audio-rate half of a voice: sources, then filters, then the amplifier. */
export class SignalPath {
  constructor(sampleRate) {
    this.unison = new Unison();
    this.sources = new Sources(sampleRate, this.unison.ratios);
    this.filters = new FilterPair(sampleRate);
    // Runs only in a wide voice, whose left side goes through `filters`.
    this.rightFilters = new FilterPair(sampleRate);
    this.amplifier = new Amplifier();
    // The one filter, while the voice fits the loop in classicVoice.js.
    this.classicFilter = null;
  }

  reset(structure, random) {
    this.unison.reset();
    this.sources.reset(random);
    this.filters.reset(structure);
    this.amplifier.reset();
  }

  update(voice, timing, jump) {
    const { unison } = this;
    const { structure, values } = voice;
    this.amplifier.update(values, timing);
    if (structure.copies > 1) {
      const wasWide = unison.isWide;
      unison.update(values, timing, jump);
      if (unison.isWide) this.updateRightSide(voice, timing, jump, wasWide);
    }
    this.sources.update(voice, timing, jump);
    this.filters.update(voice, timing, jump);
    if (jump) this.sources.startEarly(this.filters.countDrives(structure));
    this.classicFilter = structure.isClassic ? findClassicFilter(this, structure) : null;
  }

  updateRightSide(voice, timing, jump, wasWide) {
    if (jump) this.rightFilters.reset(voice.structure);
    else if (!wasWide) this.rightFilters.takeOver(this.filters, voice.structure);
    this.rightFilters.update(voice, timing, jump);
  }

  /** Whether ramps twice as long as the last would do, if only the envelopes move. */
  isSlow(structure) {
    const { sources, filters } = this;
    const areOperatorsSlow = structure.routes === null || sources.fm.isSlow;
    return sources.isSettled && areOperatorsSlow && filters.isSlow(structure);
  }

  /** Adds `frames` frames to the mix, from its frame `from` on. */
  render(structure, from, frames) {
    if (this.amplifier.isClosed) return;
    if (this.unison.isWide) {
      this.renderWide(structure, from, frames);
    } else if (this.classicFilter !== null) {
      mixClassicVoice(this, from, frames);
    } else {
      for (let copy = 0; copy < structure.copies; copy++)
        this.sources.render(frames, structure, copy);
      this.filters.mix(this.amplifier, structure, from, frames);
    }
  }

  renderWide(structure, from, frames) {
    const { sources } = this;
    sources.render(frames, structure, 0);
    swapWithShelf(FIRST_SHELF, frames);
    sources.render(frames, structure, 1);
    swapWithShelf(SECOND_SHELF, frames);
    sources.render(frames, structure, 2);
    this.unison.spread(frames);
    this.filters.process(frames, structure);
    swapWithShelf(FIRST_SHELF, frames);
    this.rightFilters.process(frames, structure);
    this.amplifier.mixSides(from, frames, FIRST_SHELF);
  }
}
