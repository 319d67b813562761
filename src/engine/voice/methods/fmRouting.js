import { activeLinks, isCarrier } from '../../../preset/fmLinks.js';

export const OPERATOR_COUNT = 6;

/** Each operator's frequency and level, for the voice that is being updated. */
export const OPERATOR_HZ = new Float64Array(OPERATOR_COUNT);
export const OPERATOR_LEVELS = new Float64Array(OPERATOR_COUNT);

/**
 * How each active operator is wired, from operator 1 up. `modulators` are the indexes of those that
 * feed it, which are always higher. Linked operators are neighbours, and make up a stack that runs
 * from a carrier to that carrier's `stackTop`.
 */
export function routeOperators({ operatorCount, algorithm, operators }) {
  const links = activeLinks(algorithm, operatorCount);
  const modulatorsOf = (index) =>
    links.filter(([, target]) => target === index + 1).map(([modulator]) => modulator - 1);
  const topOver = (index) => Math.max(index, ...modulatorsOf(index).map(topOver));
  return operators.slice(0, operatorCount).map(({ mode }, index) => ({
    isFixed: mode === 'fixed',
    isCarrier: isCarrier(algorithm, index + 1),
    modulators: Int32Array.from(modulatorsOf(index)),
    stackTop: topOver(index),
  }));
}
