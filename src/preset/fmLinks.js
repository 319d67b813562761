import { FM_ALGORITHMS } from './enumerations.js';

/** How far a modulator at full level moves its target's phase. */
export const FULL_INDEX_RADIANS = 4 * Math.PI;

/** The [modulator, target] pairs of an algorithm that are left among the active operators. */
export function activeLinks(algorithm, operatorCount) {
  return FM_ALGORITHMS[algorithm - 1].filter(([modulator]) => modulator <= operatorCount);
}

/** Whether an operator, counted from 1, is heard rather than modulating another. */
export function isCarrier(algorithm, number) {
  return FM_ALGORITHMS[algorithm - 1].every(([modulator]) => modulator !== number);
}
