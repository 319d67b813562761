import { countPlayableVoices } from '../../preset/polyphony.js';
import { describeLfo } from '../voice/lfo.js';
import { placeValue, VALUE_PATHS, VALUE_TAPERS } from '../voice/valueIndices.js';
import { describeStructure, structureKey } from '../voice/structure.js';
import { CableSet } from './cableSet.js';

const VALUE_COUNT = VALUE_PATHS.length;
const VALUE_KEYS = VALUE_PATHS.map((path) => path.split('.'));
const MODULATED_POSITIONS = new Float64Array(VALUE_COUNT);

/** A layer's part of the patch, as its voices read it, with every knob smoothed. */
export class LayerSettings {
  constructor(patch, index) {
    this.path = `layers.${index}`;
    this.indicesByPath = new Map(
      VALUE_PATHS.map((path, valueIndex) => [`${this.path}.${path}`, valueIndex])
    );
    this.patch = patch;
    this.index = index;
    this.values = new Float64Array(VALUE_COUNT);
    this.positions = new Float64Array(VALUE_COUNT);
    this.targetValues = new Float64Array(VALUE_COUNT);
    this.targetPositions = new Float64Array(VALUE_COUNT);
    this.cables = new CableSet(this.indicesByPath);
    // More than a knob has changed, so the whole layer must be read again, which allocates.
    this.isStale = true;
    // Goes up whenever `values` changes, so that voices copy them only then.
    this.revision = 0;
    this.isMoving = false;
    this.structure = null;
    this.voiceLfo = null;
    this.globalLfo = null;
    this.voiceMode = 'poly';
    this.voiceLimit = 1;
    this.enabled = false;
    this.read(true);
  }

  takeEdit(path, value) {
    const valueIndex = this.indicesByPath.get(path);
    if (valueIndex !== undefined) this.setTarget(valueIndex, value);
    else if (path === 'layers' || path.startsWith(this.path)) this.isStale = true;
  }

  read(immediate) {
    const { patch } = this;
    const layer = patch.layers[this.index];
    if (this.isStale) this.readLayer(layer);
    if (immediate) {
      this.values.set(this.targetValues);
      this.positions.set(this.targetPositions);
    }
    this.cables.read(patch.matrix, immediate);
    this.voiceLfo.swing = layer.voiceLfo.followSwing ? patch.seq.swing : 0;
    this.globalLfo.swing = layer.globalLfo.followSwing ? patch.seq.swing : 0;
    this.voiceLimit = countPlayableVoices(patch, this.index);
    this.isMoving = true;
    this.revision++;
  }

  setTarget(valueIndex, value) {
    const taper = VALUE_TAPERS[valueIndex];
    taper.value = value;
    taper.findPosition();
    this.targetValues[valueIndex] = value;
    this.targetPositions[valueIndex] = taper.position;
  }

  readLayer(layer) {
    // Pitch is the one value that the patch doesn't store.
    VALUE_KEYS.forEach((keys, valueIndex) =>
      this.setTarget(valueIndex, keys.reduce((branch, key) => branch[key], layer) ?? 0)
    );
    if (structureKey(layer) !== this.structure?.key) this.structure = describeStructure(layer);
    this.voiceLfo = describeLfo(layer.voiceLfo);
    this.globalLfo = describeLfo(layer.globalLfo);
    this.voiceMode = layer.voiceMode;
    this.enabled = layer.enabled;
    this.isStale = false;
  }

  smooth(timing) {
    const { values, positions, targetPositions } = this;
    this.cables.smooth(timing);
    this.isMoving = this.cables.isMoving;
    this.revision = (this.revision + 1) & 0xfffffff;
    for (let valueIndex = 0; valueIndex < VALUE_COUNT; valueIndex++) {
      const distance = targetPositions[valueIndex] - positions[valueIndex];
      if (Math.abs(distance) < 1e-5) {
        positions[valueIndex] = targetPositions[valueIndex];
        values[valueIndex] = this.targetValues[valueIndex];
      } else {
        positions[valueIndex] += distance * timing.knobSmoothing;
        placeValue(values, positions, valueIndex);
        this.isMoving = true;
      }
    }
  }

  /** Sets each modulated one of `values`: cables sum onto the parameter's 0–1 position. */
  modulate(values, sources) {
    const { count, destinations } = this.cables;
    const positions = MODULATED_POSITIONS;
    for (let cable = 0; cable < count; cable++)
      positions[destinations[cable]] = this.positions[destinations[cable]];
    this.cables.addTo(positions, sources);
    for (let cable = 0; cable < count; cable++) placeValue(values, positions, destinations[cable]);
  }
}
