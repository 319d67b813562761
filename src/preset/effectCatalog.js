import { initialValue } from './fields.js';
import { PARAMETERS } from './parameters.js';

export function createEffectSlot(algorithm) {
  return { ...initialValue(PARAMETERS.get('effects.0')), algorithm };
}
