// Which parameters can't be heard in a patch as it stands. Their knobs, jacks and cables are greyed.
import { effectiveWave, WAVES } from '../../preset/enumerations.js';
import { isCableLive } from '../../preset/polyphony.js';
import { readPath } from '../../session/patchValues.js';

/** Whether the level at `path` is 0, with no cable to raise it. */
const isSilent = (patch, path) =>
  readPath(patch, path) === 0 &&
  !patch.matrix.some((slot) => isCableLive(slot) && slot.destination === path);

/** The analog sine has no position, and nor have the FM operators that take Osc 1's place. */
export function hasPosition({ engine, osc }, index) {
  if (engine === 'fm' && index === 0) return false;
  return WAVES[engine] !== WAVES.va || effectiveWave(engine, osc[index].wave) !== 'sine';
}

function isOperatorIdle({ operators, operatorCount }, index, name) {
  if (index >= operatorCount) return true;
  return name === (operators[index].mode === 'fixed' ? 'ratio' : 'fixedHz');
}

function isIdleInLayer(patch, layerIndex, [part, key, ...rest]) {
  const layer = patch.layers[layerIndex];
  const isLevelSilent = (path) => isSilent(patch, `layers.${layerIndex}.${path}`);
  if (!layer.enabled) return true;
  switch (part) {
    case 'osc':
      if (rest[0] === 'tablePos' && !hasPosition(layer, Number(key))) return true;
      return rest[0] !== 'level' && isLevelSilent(`osc.${key}.level`);
    case 'noiseColor':
      return isLevelSilent('noiseLevel');
    case 'fm':
      if (layer.engine !== 'fm' || isLevelSilent('osc.0.level')) return true;
      return key === 'operators' && isOperatorIdle(layer.fm, Number(rest[0]), rest[1]);
    case 'unisonDetune':
    case 'unisonWidth':
      return layer.unison === 'off';
    case 'filters':
      if (rest[0] === 'squelch' && layer.filters[key].type !== 'diode') return true;
      return !layer.filters[key].enabled;
    case 'voiceLfo':
    case 'globalLfo':
      return key === 'rateHz' && layer[part].sync && layer[part].syncDivision !== null;
    default:
      return false;
  }
}

export function isParameterIdle(patch, path) {
  const [root, index, ...keys] = path.split('.');
  if (root === 'layers') return isIdleInLayer(patch, index, keys);
  if (root !== 'effects') return false;
  return patch.effects[index].algorithm === 'empty' || patch.effects[index].bypass;
}
