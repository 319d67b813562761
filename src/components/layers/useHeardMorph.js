import { usePatchValue } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';

/** The morph as it sounds: the patch's amount, until its controller moves. */
export default function useHeardMorph() {
  const morphAmount = usePatchValue('morphAmount');
  return usePerformanceStore((state) => state.liveMorph) ?? morphAmount;
}
