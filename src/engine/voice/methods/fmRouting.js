import { FM_ALGORITHMS } from '../../../preset/enumerations.js';
import { LANES } from '../scratch.js';

/**
 * How the active operators connect, highest first, which is the order that they run in. Each reads
 * its phase offset from the lane `input`, and writes the lane `base` plus its own signal to `output`.
 */
export function routeOperators({ operatorCount, algorithm, operators }) {
  const links = FM_ALGORITHMS[algorithm - 1].filter(([modulator]) => modulator <= operatorCount);
  // A modulator with several targets writes one lane, which they all read.
  const outputOf = (number) =>
    LANES.operators[links.find(([from]) => from === number)?.[1] - 1] ?? LANES.voice;
  const written = new Set([LANES.voice]);
  return Array.from({ length: operatorCount }, (_, order) => {
    const number = operatorCount - order;
    const output = outputOf(number);
    const base = written.has(output) ? output : LANES.silence;
    written.add(output);
    const modulator = links.find(([, to]) => to === number)?.[0];
    return {
      index: number - 1,
      isFixed: operators[number - 1].mode === 'fixed',
      isCarrier: output === LANES.voice,
      input: modulator ? outputOf(modulator) : LANES.silence,
      base,
      output,
    };
  });
}
