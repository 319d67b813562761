import { CombFilter } from './comb.js';
import { DiodeFilter } from './diode.js';
import { FormantFilter } from './formant.js';
import { LadderFilter } from './ladder.js';
import { StateVariableFilter } from './stateVariable.js';

/**
 * Each filter has `reset()`, `update({ cutoffHz, resonance, mode }, timing, jump)`,
 * `process(frames)`, which filters the voice's lane in place, and `response(hz)`.
 */
export const FILTERS = {
  svf: StateVariableFilter,
  ladder: LadderFilter,
  diode: DiodeFilter,
  comb: CombFilter,
  formant: FormantFilter,
};

export const createFilters = (sampleRate) =>
  Object.fromEntries(
    Object.entries(FILTERS).map(([type, Filter]) => [type, new Filter(sampleRate)])
  );

const probes = createFilters(48000);

/** The small-signal response of a preset's filter, as `{ real, imaginary }`, for the displays. */
export function filterResponse({ type, mode, cutoff, resonance }, hz) {
  // Past the point of oscillation there is no steady response, so the sharpest one stands for it.
  const shown = type === 'ladder' || type === 'diode' ? Math.min(resonance, 0.92) : resonance;
  probes[type].update({ cutoffHz: cutoff, resonance: shown, mode }, null, true);
  return probes[type].response(hz);
}
