import { CombFilter } from './comb.js';
import { DIODE } from './diode.js';
import { FormantFilter } from './formant.js';
import { FourPoleFilter } from './fourPole.js';
import { LADDER } from './ladder.js';
import { StateVariableFilter } from './stateVariable.js';

/**
 * One filter of each type. Each has `reset()`, `response(hz)`, `process(from, to)`, which filters
 * the voice's signal in place, and `update({ cutoffHz, resonance, mode, squelch }, timing, jump)`,
 * from which it ramps to those settings by the next control point.
 */
export const createFilters = (sampleRate) => ({
  svf: new StateVariableFilter(sampleRate),
  ladder: new FourPoleFilter(sampleRate, LADDER),
  diode: new FourPoleFilter(sampleRate, DIODE),
  comb: new CombFilter(sampleRate),
  formant: new FormantFilter(sampleRate),
});

const probes = [createFilters(48000), createFilters(48000)];

/**
 * For the displays: the small-signal response of a layer's filter, as a function from hertz to
 * `{ real, imaginary }`. It holds until the next call with the same `index`.
 */
export function filterResponse(filter, index) {
  const probe = probes[index][filter.type];
  probe.update({ ...filter, cutoffHz: filter.cutoff }, null, true);
  return (hz) => probe.response(hz);
}
