import { Smoother } from '../dsp/smoother.js';
import { NO_EXPRESSION, readControllers } from '../voice/modulators.js';
import { SOURCE, SOURCE_COUNT, valueIndexOf } from '../voice/valueIndices.js';
import { CableSet } from './cableSet.js';

// In the order of the effect rack's `modulation`, with the morph after them.
const PATHS = [0, 1, 2]
  .flatMap((slot) =>
    ['mix', 'params.0', 'params.1', 'params.2', 'params.3'].map((key) => `effects.${slot}.${key}`)
  )
  .concat('morphAmount');
const INDICES = new Map(PATHS.map((path, index) => [path, index]));
const MORPH = PATHS.length - 1;
const MORPH_SMOOTHING_MS = 6;
const GLOBAL_DEPTH_INDEX = valueIndexOf('globalLfo.depth');

/** The morph and the effects' modulation, which belong to neither layer. */
export class GlobalModulation {
  constructor(patch, layers, controls, sampleRate) {
    this.patch = patch;
    this.layers = layers;
    this.controls = controls;
    this.cables = new CableSet(INDICES);
    this.sources = new Float64Array(SOURCE_COUNT);
    this.offsets = new Float64Array(PATHS.length);
    this.morph = new Smoother(MORPH_SMOOTHING_MS, sampleRate);
  }

  update(effectOffsets, jump) {
    const { offsets, controls } = this;
    for (let index = 0; index <= MORPH; index++) offsets[index] = 0;
    if (this.cables.count > 0) {
      this.readSources();
      this.cables.addTo(offsets, this.sources);
    }
    for (let index = 0; index < MORPH; index++) effectOffsets[index] = offsets[index];
    const position =
      (controls.morph < 0 ? this.patch.morphAmount : controls.morph) + offsets[MORPH];
    this.morph.target = position < 0 ? 0 : position > 1 ? 1 : position;
    this.morph.advance(jump);
  }

  /** The newest voice of either layer speaks for all. Its last values stay once it has ended. */
  readSources() {
    const { sources, layers } = this;
    const first = layers[0].newestVoice;
    const second = layers[1].newestVoice;
    const newest =
      first === null || (second !== null && second.startOrder > first.startOrder) ? second : first;
    if (newest === null) {
      readControllers(sources, this.controls, NO_EXPRESSION);
    } else {
      if (newest.isNew) newest.modulate(true);
      sources.set(newest.modulators.sources);
    }
    const { values } = first === null || first.isNew || first.isDying ? layers[0].settings : first;
    sources[SOURCE.globalLfo] = layers[0].globalLfo.value * values[GLOBAL_DEPTH_INDEX];
  }
}
