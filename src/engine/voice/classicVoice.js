// The classic patch in one loop: two steady analog oscillators, a slow or still svf low-pass and
// a centred amplifier. The filter mostly waits on its own last sample, so the rest fits in beside it.
import { TABLES } from './methods/tableBank.js';
import { MIX_CENTRE, NEAR_SILENCE, SIGNALS } from './scratch.js';

const signals = SIGNALS;
const mixCentre = MIX_CENTRE;
const tables = TABLES;

/** The filter of a signal path whose structure `isClassic`, if its settings fit too, or null. */
export function findClassicFilter({ sources, filters, amplifier }, structure) {
  const stage = filters.stages[structure.filters[0].index];
  const { oscillators } = sources;
  const areSteady = oscillators[0].isSteadyAnalog && oscillators[1].isSteadyAnalog;
  const isPlain = stage.filter.isSteady && !stage.saturator.isActive;
  return areSteady && isPlain && amplifier.isCentred ? stage.filter : null;
}

export function mixClassicVoice({ sources, classicFilter, amplifier }, from, frames) {
  sources.renderSubAndNoise(frames);
  const first = sources.oscillators[0];
  const second = sources.oscillators[1];
  const { poles } = classicFilter;
  const level = amplifier.left;
  const nearSilence = NEAR_SILENCE;
  const table1 = first.firstTable | 0;
  const table2 = second.firstTable | 0;
  const increment1 = first.increments[0];
  const increment2 = second.increments[0];
  const gain1 = first.gain.value;
  const gain2 = second.gain.value;
  const { fractionScale } = first;
  const halfLevelStep = 0.5 * level.step;
  let phase1 = first.phases[0];
  let phase2 = second.phases[0];
  const bandKeep = poles.bandKeep.value;
  const coupling = poles.coupling.value;
  const lowFollow = poles.lowFollow.value;
  let halfLevel = 0.5 * level.value;
  let { band, low } = poles;
  for (let frame = 0; frame < frames; frame++) {
    const index1 = (table1 + (phase1 >>> 20)) | 0;
    const index2 = (table2 + (phase2 >>> 20)) | 0;
    const before1 = tables[index1];
    const before2 = tables[index2];
    const rise1 = (phase1 & 0xfffff) * fractionScale * (tables[(index1 + 1) | 0] - before1);
    const rise2 = (phase2 & 0xfffff) * fractionScale * (tables[(index2 + 1) | 0] - before2);
    const error = signals[frame] + gain1 * (before1 + rise1) + gain2 * (before2 + rise2) - low;
    const nextLow = low + coupling * band + lowFollow * error;
    halfLevel += halfLevelStep;
    mixCentre[from + frame] += halfLevel * (low + nextLow);
    signals[frame] = nearSilence;
    band = bandKeep * band + coupling * error;
    low = nextLow;
    phase1 = (phase1 + increment1) | 0;
    phase2 = (phase2 + increment2) | 0;
  }
  first.phases[0] = phase1;
  second.phases[0] = phase2;
  poles.band = band;
  poles.low = low;
  level.value = amplifier.right.value = 2 * halfLevel;
}
