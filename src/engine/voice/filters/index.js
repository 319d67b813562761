import { CombFilter } from './comb.js';
import { DIODE } from './diode.js';
import { FormantFilter } from './formant.js';
import { FourPoleFilter } from './fourPole.js';
import { LADDER } from './ladder.js';
import { StateVariableFilter } from './stateVariable.js';

/**
 * One filter of each type. Each has `reset()`, `update({ cutoffHz, resonance, mode }, timing, jump)`,
 * `process(from, to)`, which filters the voice's signal in place, and `response(hz)`. One that
 * doesn't ramp its coefficients also has `retune`, for a `Staircase`.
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
export function filterResponse({ type, mode, cutoff, resonance }, hz) {
  // Past the point of oscillation there is no steady response, so the sharpest one stands for it.
  const shown = type === 'ladder' || type === 'diode' ? Math.min(resonance, 0.92) : resonance;
  probes[type].update({ cutoffHz: cutoff, resonance: shown, mode }, null, true);
  probes[type].retune?.({ share: 1 });
  return probes[type].response(hz);
}
