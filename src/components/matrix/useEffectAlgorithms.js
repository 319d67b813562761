import { useShallow } from 'zustand/react/shallow';

import { usePatchStore } from '../../store/patchStore.js';

/** The algorithm in each effect slot, which names its destinations or greys them. */
export function useEffectAlgorithms() {
  return usePatchStore(useShallow(({ patch }) => patch.effects.map((slot) => slot.algorithm)));
}
