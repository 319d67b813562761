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

const probes = createFilters(48000);

/** The small-signal response of a preset's filter, as `{ real, imaginary }`, for the displays. */
export function filterResponse(filter, hz) {
  probes[filter.type].update({ ...filter, cutoffHz: filter.cutoff }, null, true);
  return probes[filter.type].response(hz);
}
