import { effectiveWave } from '../../preset/enumerations.js';

// At 0, all but the analog waves start from a plain sine.
const FIRST_POSITIONS = { va: 0, wavetable: 0.67, additive: 0.25, pd: 0.6 };

// FM keeps the analog waves, for Osc 2.
const familyOf = (method) => (method === 'fm' ? 'va' : method);

/**
 * The `edits` that change a layer's method. `setAside` holds the waves and positions that each
 * method was left with, and comes back with the present ones added.
 */
export function changeMethod(patch, layerIndex, method, setAside = {}) {
  const { engine, osc } = patch.layers[layerIndex];
  const family = familyOf(method);
  const kept = {
    ...setAside,
    [familyOf(engine)]: osc.map(({ wave, tablePos }) => ({ wave, tablePos })),
  };
  const waves =
    kept[family] ??
    osc.map(({ wave }) => ({
      wave: effectiveWave(method, wave),
      tablePos: FIRST_POSITIONS[family],
    }));
  const path = `layers.${layerIndex}`;
  return { edits: { [`${path}.engine`]: method, [`${path}.osc`]: waves }, setAside: kept };
}
