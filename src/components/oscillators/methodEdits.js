import { effectiveWave } from '../../preset/enumerations.js';

/** The edits that change a layer's method, and move its waves to ones that the method has. */
export function methodEdits(layerPath, layer, method) {
  return {
    [`${layerPath}.engine`]: method,
    [`${layerPath}.osc`]: layer.osc.map((each) => ({ wave: effectiveWave(method, each.wave) })),
  };
}
