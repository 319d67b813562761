import { Amplifier } from './amplifier.js';
import { FilterStage } from './filters/filterStage.js';
import { SIGNALS } from './scratch.js';
import { Sources } from './sources.js';

const signals = SIGNALS;
// Holds one branch of parallel filters while the other is computed.
const waiting = new Float64Array(SIGNALS.length);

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
    this.amplifier.update(voice.values, timing);
    this.sources.update(voice, timing, jump);
    for (let order = 0; order < filters.length; order++) {
      this.stages[filters[order].index].update(voice, timing, jump);
    }
  }

  render(structure, frames) {
    if (this.amplifier.isClosed) return;
    const { filters } = structure;
    this.sources.render(frames, structure);
    if (structure.isParallel) {
      this.filterInParallel(frames);
    } else {
      for (let order = 0; order < filters.length; order++)
        this.stages[filters[order].index].process(frames);
    }
    this.amplifier.mix(frames);
  }

  filterInParallel(frames) {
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
