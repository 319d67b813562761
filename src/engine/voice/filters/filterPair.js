import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { SIGNALS } from '../scratch.js';
import { FilterStage } from './filterStage.js';

const signals = SIGNALS;
// Holds one branch of parallel filters while the other is computed.
const waiting = new Float64Array(CONTROL_FRAMES);

/** The two filters of a voice, or of one side of a wide voice, in series or in parallel. */
export class FilterPair {
  constructor(sampleRate) {
    this.stages = [new FilterStage(0, sampleRate), new FilterStage(1, sampleRate)];
  }

  reset({ filters }) {
    for (let order = 0; order < filters.length; order++)
      this.stages[filters[order].index].reset(filters[order]);
  }

  /** Carries on from where another pair is. */
  takeOver(other, { filters }) {
    for (let order = 0; order < filters.length; order++) {
      const { index } = filters[order];
      this.stages[index].takeOver(other.stages[index], filters[order]);
    }
  }

  update(voice, timing, jump) {
    const { filters } = voice.structure;
    for (let order = 0; order < filters.length; order++)
      this.stages[filters[order].index].update(voice, timing, jump);
  }

  isSlow({ filters }) {
    for (let order = 0; order < filters.length; order++)
      if (!this.stages[filters[order].index].isSlow) return false;
    return true;
  }

  /** How many drives the signal goes through, one after the other. */
  countDrives({ filters, isParallel }) {
    let drives = 0;
    for (let order = 0; order < filters.length; order++)
      if (this.stages[filters[order].index].saturator.isActive) drives++;
    return isParallel ? Math.min(1, drives) : drives;
  }

  process(frames, { filters, isParallel }) {
    if (isParallel) {
      this.processInParallel(frames);
    } else {
      for (let order = 0; order < filters.length; order++)
        this.stages[filters[order].index].process(frames);
    }
  }

  /** Filters the signal and has `amplifier` add it to the mix, in one pass where it can. */
  mix(amplifier, structure, from, frames) {
    if (structure.endsInLowPass && amplifier.isCentred) {
      const { filters } = structure;
      if (filters.length === 2) this.stages[0].process(frames);
      this.stages[filters[filters.length - 1].index].mixLowPass(amplifier, from, frames);
    } else {
      this.process(frames, structure);
      amplifier.mix(from, frames);
    }
  }

  processInParallel(frames) {
    for (let frame = 0; frame < frames; frame++) waiting[frame] = signals[frame];
    this.stages[0].process(frames);
    for (let frame = 0; frame < frames; frame++) {
      const filtered = signals[frame];
      signals[frame] = waiting[frame];
      waiting[frame] = filtered;
    }
    this.stages[1].process(frames);
    for (let frame = 0; frame < frames; frame++)
      signals[frame] = 0.5 * (signals[frame] + waiting[frame]);
  }
}
