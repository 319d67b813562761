// Why a parameter can't be heard in a patch as it stands. Each reason is a key in unheard.json.
import isEqual from 'lodash/isEqual.js';

import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { effectiveWave, WAVES } from '../../preset/enumerations.js';
import { activeLinks } from '../../preset/fmLinks.js';
import { isCableLive, isModulated } from '../../preset/polyphony.js';
import { isSourcePatched, takesFirstLayersLfo } from '../../session/edits/cables.js';
import { isLowPass, isWideOpen } from '../../session/edits/filters.js';
import { readPath } from '../../session/patchValues.js';

/** Whether the value at `path` is `value`, with no cable to move it. */
const restsAt = (patch, path, value) =>
  readPath(patch, path) === value && !isModulated(patch, path);

/** The analog sine has no position, and nor have the FM operators that take Osc 1's place. */
export function hasPosition({ engine, osc }, index) {
  if (engine === 'fm' && index === 0) return false;
  return WAVES[engine] !== WAVES.va || effectiveWave(engine, osc[index].wave) !== 'sine';
}

function whyOperatorIdle({ operators, operatorCount }, index, name) {
  if (index >= operatorCount) return 'operatorOff';
  return name === (operators[index].mode === 'fixed' ? 'ratio' : 'fixedHz') ? 'operatorMode' : null;
}

/** Why a layer's envelope or LFO moves nothing, or null if it does. */
export function whySourceIdle(patch, layerIndex, source) {
  if (source === 'ampEnv' || isSourcePatched(patch, layerIndex, source)) return null;
  if (source === 'globalLfo' && patch.matrix.some(isSharedLfoCable)) return 'otherLfo';
  if (source !== 'filterEnv') return 'notPatched';
  const isSwept = (filter, index) =>
    filter.enabled && !restsAt(patch, `layers.${layerIndex}.filters.${index}.envAmount`, 0);
  return patch.layers[layerIndex].filters.some(isSwept) ? null : 'noEnvelopeAmount';
}

const isSharedLfoCable = (slot) => isCableLive(slot) && takesFirstLayersLfo(slot);

function whyIdleInLayer(patch, layerIndex, [part, key, ...rest]) {
  const layer = patch.layers[layerIndex];
  const isSilent = (path) => restsAt(patch, `layers.${layerIndex}.${path}`, 0);
  const outlivesLayer =
    part === 'globalLfo' && layerIndex === 0 && patch.matrix.some(isSharedLfoCable);
  if (!layer.enabled && !outlivesLayer) return 'layerOff';
  switch (part) {
    case 'osc':
      if (rest[0] === 'tablePos' && !hasPosition(layer, Number(key))) return 'noPosition';
      return rest[0] !== 'level' && isSilent(`osc.${key}.level`) ? 'oscillatorSilent' : null;
    case 'noiseColor':
      return isSilent('noiseLevel') ? 'noiseSilent' : null;
    case 'fm':
      if (layer.engine !== 'fm') return 'notFm';
      if (isSilent('osc.0.level')) return 'operatorsSilent';
      return key === 'operators' ? whyOperatorIdle(layer.fm, Number(rest[0]), rest[1]) : null;
    case 'unisonDetune':
    case 'unisonWidth':
      return layer.unison === 'off' ? 'unisonOff' : null;
    case 'filters':
      if (!layer.filters[key].enabled) return 'filterOff';
      return rest[0] === 'squelch' && layer.filters[key].type !== 'diode' ? 'notDiode' : null;
    case 'filterRouting':
      return layer.filters.every((filter) => filter.enabled) ? null : 'oneFilter';
    case 'filterEnv':
    case 'modEnv':
      return whySourceIdle(patch, layerIndex, part);
    case 'voiceLfo':
    case 'globalLfo': {
      const isSynced = key === 'rateHz' && layer[part].sync && layer[part].syncDivision !== null;
      return whySourceIdle(patch, layerIndex, part) ?? (isSynced ? 'synced' : null);
    }
    default:
      return null;
  }
}

function whyIdleInEffect({ algorithm, bypass, sync }, [key, index]) {
  if (algorithm === 'empty') return 'noEffect';
  if (bypass) return 'bypassed';
  const { params, synced } = EFFECT_CATALOG[algorithm];
  return key === 'params' && sync !== null && params[index] === synced ? 'synced' : null;
}

function whyIdle(patch, path) {
  const [root, index, ...keys] = path.split('.');
  if (root === 'layers') return whyIdleInLayer(patch, Number(index), keys);
  return root === 'effects' ? whyIdleInEffect(patch.effects[index], keys) : null;
}

/** Whether a parameter changes nothing at all. Its knob, jack and cables are then grey. */
export const isParameterIdle = (patch, path) => whyIdle(patch, path) !== null;

/** Whether a filter is a low-pass that lets everything through, with nothing to close it. */
export function staysOpen(patch, path) {
  const filter = readPath(patch, path);
  const isMoved = filter.envAmount < 0 || isModulated(patch, `${path}.cutoff`);
  return filter.enabled && isLowPass(filter) && isWideOpen(filter) && !isMoved;
}

const NEEDS_CUTOFF = ['enabled', 'type', 'resonance', 'keyTrack', 'envAmount', 'squelch'];

/** Why a parameter that is not idle is still hardly heard. */
function whyFaint(patch, path) {
  const keys = path.split('.');
  const name = keys.pop();
  const owner = keys.join('.');
  if (keys[2] === 'filters')
    return NEEDS_CUTOFF.includes(name) && staysOpen(patch, owner) ? 'wideOpen' : null;
  if (name === 'decay') return restsAt(patch, `${owner}.sustain`, 1) ? 'fullSustain' : null;
  if (name === 'followSwing') return patch.seq.swing === 0 ? 'noSwing' : null;
  if (name !== 'algorithm' || keys[2] !== 'fm') return null;
  const { algorithm, operatorCount } = readPath(patch, owner);
  const linksOf = (number) => activeLinks(number, operatorCount);
  const isRepeat = algorithm > 1 && isEqual(linksOf(algorithm), linksOf(algorithm - 1));
  return isRepeat ? 'fewOperators' : null;
}

/** Why moving a parameter is not heard, or null if it is. */
export const whyUnheard = (patch, path) => whyIdle(patch, path) ?? whyFaint(patch, path);
