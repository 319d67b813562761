// What the matrix calls each destination: the part of the instrument, then the parameter.
import { LAYER_LETTERS } from '../../constants/theme.js';
import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { ENVELOPES, LFOS } from '../../preset/enumerations.js';

const NUMBERED_PARTS = { osc: 'osc', filters: 'filter', operators: 'operator' };
const SOURCE_PARTS = [...ENVELOPES, ...LFOS];

function describeEffect(t, [, slot, key, parameter], algorithms) {
  const algorithm = algorithms[slot];
  const row = EFFECT_CATALOG[algorithm]?.params[parameter];
  const unnamed = t('modulation.matrix.effectParameter', { number: Number(parameter) + 1 });
  const parameterName = row ? t(`effects.params.${row.name}`) : unnamed;
  return {
    partId: `effects.${slot}`,
    part: `${t('modulation.parts.effect', { number: Number(slot) + 1 })} ${t(`effects.algorithms.${algorithm}`)}`,
    name: key === 'mix' ? t('effects.mix') : parameterName,
  };
}

function describeLayerPart(t, keys) {
  const numberedAt = keys.findIndex((key) => key in NUMBERED_PARTS);
  if (numberedAt >= 0) {
    const [key, index] = keys.slice(numberedAt);
    const part = t(`modulation.parts.${NUMBERED_PARTS[key]}`, { number: Number(index) + 1 });
    return { id: `${key}.${index}`, part };
  }
  const [key] = keys;
  if (SOURCE_PARTS.includes(key)) return { id: key, part: t(`parameters.source.${key}`) };
  const id = key === 'fm' ? key : /^(sub|noise)/.test(key) ? 'extras' : 'voice';
  return { id, part: t(`modulation.parts.${id}`) };
}

/**
 * `{ letter, partId, part, name }`. `letter` is the layer's, or null for what both share.
 * `algorithms` are those of the three slots.
 */
export function describeDestination(t, destination, algorithms) {
  const keys = destination.split('.');
  if (keys[0] === 'effects') return { letter: null, ...describeEffect(t, keys, algorithms) };
  const name = t(`parameters.names.${keys.at(-1)}`);
  if (keys[0] !== 'layers') {
    return { letter: null, partId: 'morph', part: t('common.screen.Layers'), name };
  }
  const { id, part } = describeLayerPart(t, keys.slice(2));
  const partId = `layers.${keys[1]}.${id}`;
  return { letter: LAYER_LETTERS[keys[1]], partId, part, name };
}
