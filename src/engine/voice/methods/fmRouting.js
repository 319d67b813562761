import { FM_ALGORITHMS } from '../../../preset/enumerations.js';
import { CONTROL_FRAMES } from '../../dsp/rates.js';

// Scratch space, which every voice uses in its turn.
const SILENCE = new Float64Array(CONTROL_FRAMES);
const BUSES = Array.from({ length: 6 }, () => new Float64Array(CONTROL_FRAMES));

/**
 * How the active operators connect, highest first, which is the order that they run in. Each reads
 * its phase offset from `input` and writes `base` plus its own signal to `output`. A carrier has
 * no `output`: it adds to the voice.
 */
export function routeOperators({ operatorCount, algorithm, operators }) {
  const links = FM_ALGORITHMS[algorithm - 1].filter(([modulator]) => modulator <= operatorCount);
  // A modulator with several targets writes one bus, which they all read.
  const busOf = (modulator) => BUSES[links.find(([from]) => from === modulator)?.[1] - 1] ?? null;
  const written = new Set();
  return Array.from({ length: operatorCount }, (_, order) => {
    const number = operatorCount - order;
    const output = busOf(number);
    const base = written.has(output) ? output : SILENCE;
    written.add(output);
    const modulator = links.find(([, to]) => to === number)?.[0];
    return {
      index: number - 1,
      isFixed: operators[number - 1].mode === 'fixed',
      input: modulator ? busOf(modulator) : SILENCE,
      base,
      output,
    };
  });
}
