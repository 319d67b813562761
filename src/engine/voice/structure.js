import { countCopies } from '../../preset/polyphony.js';
import { routeOperators } from './methods/fmRouting.js';
import { bankOf } from './methods/tableBank.js';
import { SUB_WAVE } from './methods/virtualAnalog.js';
import { findWave } from './methods/waves.js';

/** The settings of a layer that can't be swept: a sounding voice fades through a change of them. */
export function structureKey({ engine, osc, fm, filters, filterRouting, unison }) {
  return JSON.stringify([
    engine,
    unison,
    filterRouting,
    osc.map(({ wave, octave, semi }) => [wave, octave, semi]),
    engine === 'fm' && [fm.operatorCount, fm.algorithm, fm.operators.map(({ mode }) => mode)],
    filters.map(({ enabled, type, mode }) => enabled && [type, mode]),
  ]);
}

/** Those settings, in the form that a voice plays from. It never changes once made. */
export function describeStructure(layer) {
  const copies = countCopies(layer.unison);
  const routes = layer.engine === 'fm' ? routeOperators(layer.fm) : null;
  const carriers = routes?.filter((route) => route.isCarrier).length ?? 1;
  const filters = layer.filters.flatMap(({ enabled, type, mode }, index) =>
    enabled ? [{ index, type, mode }] : []
  );
  const isParallel = layer.filterRouting === 'parallel' && filters.length === 2;
  const last = filters.at(-1);
  const endsInLowPass = !isParallel && last?.type === 'svf' && last.mode === 'lp';
  return {
    key: structureKey(layer),
    copies,
    banks: [...layer.osc.map(({ wave }) => findWave(layer.engine, wave)), SUB_WAVE].map(bankOf),
    transpositions: Float64Array.of(
      ...layer.osc.map(({ octave, semi }) => 12 * octave + semi),
      -12
    ),
    routes,
    carrierGain: 1 / Math.sqrt(carriers * copies),
    filters,
    isParallel,
    endsInLowPass,
    // It may fit the loop in classicVoice.js.
    isClassic: endsInLowPass && filters.length === 1 && copies === 1,
  };
}
