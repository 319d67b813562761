import { CONTROL_FRAMES } from '../dsp/rates.js';
import { Amplifier, NEAR_SILENCE } from './amplifier.js';
import { FilterStage } from './filters/filterStage.js';
import { Sources } from './sources.js';

// Scratch space, which every voice uses in its turn.
const BUFFER = new Float64Array(CONTROL_FRAMES).fill(NEAR_SILENCE);
const BRANCH = new Float64Array(CONTROL_FRAMES);

/** The audio-rate half of a voice: sources, then filters, then the amplifier. */
export class SignalPath {
  constructor(sampleRate) {
    this.sources = new Sources(sampleRate);
    this.stages = [new FilterStage(0, sampleRate), new FilterStage(1, sampleRate)];
    this.amplifier = new Amplifier();
  }

  reset({ filters }, random) {
    this.sources.reset(random);
    this.amplifier.reset();
    for (let order = 0; order < filters.length; order++)
      this.stages[filters[order].index].reset(filters[order]);
  }

  update(voice, timing, jump) {
    const { filters } = voice.structure;
    this.amplifier.update(voice.values, timing.framesLeft);
    this.sources.update(voice, timing, jump);
    for (let order = 0; order < filters.length; order++) {
      this.stages[filters[order].index].update(voice, timing.framesLeft, jump);
    }
  }

  render(structure, left, right, frames) {
    if (this.amplifier.isClosed) return;
    const { filters } = structure;
    this.sources.addTo(BUFFER, frames, structure);
    if (structure.isParallel) {
      this.filterInParallel(BUFFER, BRANCH, frames);
    } else {
      for (let order = 0; order < filters.length; order++)
        this.stages[filters[order].index].process(BUFFER, frames);
    }
    this.amplifier.mix(BUFFER, left, right, frames);
  }

  filterInParallel(buffer, branch, frames) {
    for (let frame = 0; frame < frames; frame++) branch[frame] = buffer[frame];
    this.stages[0].process(buffer, frames);
    this.stages[1].process(branch, frames);
    for (let frame = 0; frame < frames; frame++)
      buffer[frame] = 0.5 * (buffer[frame] + branch[frame]);
  }
}
