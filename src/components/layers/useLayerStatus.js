import { morphShare } from '../../session/edits/layers.js';
import { usePatchStore } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { layerStatus } from './layerRules.js';

/** A layer's `layerStatus`. A sweep of the morph's controller renders nothing until it hits an end. */
export default function useLayerStatus(index) {
  const isFadedOut = usePerformanceStore(({ liveMorph }) =>
    liveMorph === null ? null : morphShare(liveMorph, index) === 0
  );
  return usePatchStore(({ patch }) => layerStatus(patch, index, isFadedOut));
}
