// Turns "move the cutoff by two octaves" into a matrix slot. A reach is in the target's own unit:
// octaves for frequencies and rates, doublings for times, semitones for pitch, and dB for volume.
import get from 'lodash/get.js';
import round from 'lodash/round.js';
import set from 'lodash/set.js';
import { EFFECT_CATALOG } from '../../../src/preset/effectCatalog.js';
import { DESTINATIONS, USUAL_VELOCITY } from '../../../src/preset/parameters.js';
import { fromNormalized, taperFloor, toNormalized } from '../../../src/preset/taper.js';

const LAYER_TARGETS = {
  pitch: 'pitch',
  volume: 'volume',
  pan: 'pan',
  detune: 'unisonDetune',
  width: 'unisonWidth',
  shape: 'osc.0.tablePos',
  shape2: 'osc.1.tablePos',
  level: 'osc.0.level',
  level2: 'osc.1.level',
  fine2: 'osc.1.fine',
  sub: 'subLevel',
  noise: 'noiseLevel',
  noiseColor: 'noiseColor',
  feedback: 'fm.feedback',
  op2: 'fm.operators.1.level',
  op3: 'fm.operators.2.level',
  op4: 'fm.operators.3.level',
  op5: 'fm.operators.4.level',
  op6: 'fm.operators.5.level',
  hertz1: 'fm.operators.0.fixedHz',
  ratio2: 'fm.operators.1.ratio',
  cutoff: 'filters.0.cutoff',
  cutoff2: 'filters.1.cutoff',
  resonance: 'filters.0.resonance',
  resonance2: 'filters.1.resonance',
  drive: 'filters.0.drive',
  attack: 'ampEnv.attack',
  decay: 'ampEnv.decay',
  release: 'ampEnv.release',
  filterDecay: 'filterEnv.decay',
  lfoDepth: 'voiceLfo.depth',
  lfoRate: 'voiceLfo.rateHz',
  globalDepth: 'globalLfo.depth',
  globalRate: 'globalLfo.rateHz',
};

/** Keeps the asset short, and the same on every machine. */
export const tidy = (value) => round(value, 5);

/** A row's whole range, in the unit of a reach. */
export function spanOf(field) {
  return field.taper === 'linear'
    ? field.max - field.min
    : Math.log2(field.max / taperFloor(field));
}

/** `hall.mix` or `tapeDelay.feedback`: a setting of an effect that the recipe has. */
function findEffectTarget(patch, target) {
  const [algorithm, name] = target.split('.');
  const slot = patch.effects.findIndex((effect) => effect.algorithm === algorithm);
  if (slot < 0) throw new Error(`${target} is not a target`);
  if (name === 'mix') return { destination: `effects.${slot}.mix` };
  const { params } = EFFECT_CATALOG[algorithm];
  const index = params.findIndex((row) => row.name === name);
  if (index < 0) throw new Error(`${algorithm} has no ${name}`);
  return { destination: `effects.${slot}.params.${index}`, span: spanOf(params[index]) };
}

function findTarget(patch, layerIndex, target) {
  if (target === 'morph') return { destination: 'morphAmount' };
  const path = LAYER_TARGETS[target];
  return path ? { destination: `layers.${layerIndex}.${path}` } : findEffectTarget(patch, target);
}

function lowerBy(patch, destination, offset) {
  const field = DESTINATIONS.get(destination);
  const position = toNormalized(field, get(patch, destination)) - offset;
  if (!(position >= 0 && position <= 1)) throw new Error(`${destination} has no room to move`);
  set(patch, destination, tidy(fromNormalized(field, position)));
}

export function connectCables(patch, cables) {
  if (cables.length > patch.matrix.length) throw new Error('the matrix is full');
  cables.forEach(({ source, layerIndex, target, reach }, index) => {
    const { destination, span } = findTarget(patch, layerIndex, target);
    const amount = tidy(reach / (span ?? spanOf(DESTINATIONS.get(destination))));
    Object.assign(patch.matrix[index], { source, destination, amount });
    // Nobody plays at velocity 0, so a recipe gives the values that are heard at the usual one.
    if (source === 'velocity') lowerBy(patch, destination, amount * USUAL_VELOCITY);
  });
}
