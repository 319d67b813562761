import { PARAMETERS } from '../../preset/parameters.js';
import { roundValue } from '../../utils/valueText.js';

export const STEPS = PARAMETERS.get('layers.0.voiceLfo.steps');

/** More steps repeat the pattern, so that a new bar is never an invisible zero. */
export function resizeSteps(steps, count) {
  return Array.from({ length: count }, (_, index) => steps[index % steps.length]);
}

/** The bars after each `{ column, value }` has been set. */
export function paintSteps(steps, painted) {
  const next = [...steps];
  for (const { column, value } of painted) next[column] = roundValue(STEPS.item, value);
  return next;
}
