import { create } from 'zustand';
import { usePatchValue } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { oncePerFrame } from '../../utils/oncePerFrame.js';

const readMorph = () => ({ liveMorph: usePerformanceStore.getState().liveMorph });
const useShownMorph = create(readMorph);
const showMorph = oncePerFrame(() => useShownMorph.setState(readMorph));

usePerformanceStore.subscribe(
  ({ liveMorph }, before) => liveMorph === before.liveMorph || showMorph()
);

/** The morph as it sounds: the patch's amount, until its controller moves. */
export default function useHeardMorph() {
  const morphAmount = usePatchValue('morphAmount');
  const liveMorph = useShownMorph((shown) => shown.liveMorph);
  return { amount: liveMorph ?? morphAmount, isLive: liveMorph !== null };
}
