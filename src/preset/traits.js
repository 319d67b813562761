import { EFFECT_FAMILIES } from './effectCatalog.js';

const SEARCHED_FAMILIES = ['echoes', 'reverbs'];

/** What a search can find a patch by: its methods, its ways of playing and its effects. */
export function readTraits({ layers, layerMode, effects }) {
  const layersOn = layers.filter(({ enabled }) => enabled);
  const algorithms = effects
    .filter(({ algorithm, bypass, mix }) => algorithm !== 'empty' && !bypass && mix > 0)
    .map(({ algorithm }) => algorithm);
  const traits = [
    ...layersOn.map(({ engine }) => engine),
    layersOn.some(({ voiceMode }) => voiceMode !== 'poly') && 'mono',
    layersOn.some(({ unison }) => unison !== 'off') && 'unison',
    layersOn.length > 1 && layerMode === 'split' && 'split',
    ...algorithms,
    ...SEARCHED_FAMILIES.filter((family) =>
      algorithms.some((algorithm) => EFFECT_FAMILIES[family].includes(algorithm))
    ),
  ];
  return [...new Set(traits.filter(Boolean))];
}
