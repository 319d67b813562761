import { isCarrier } from '../../preset/fmLinks.js';
import { usePatchValue } from '../../store/patchStore.js';

/** 'carrier', 'modulator' or 'inactive', for an operator counted from 1. */
export function useOperatorRole(layerPath, number) {
  const algorithm = usePatchValue(`${layerPath}.fm.algorithm`);
  const operatorCount = usePatchValue(`${layerPath}.fm.operatorCount`);
  if (number > operatorCount) return 'inactive';
  return isCarrier(algorithm, number) ? 'carrier' : 'modulator';
}
