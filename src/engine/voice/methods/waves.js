import { effectiveWave } from '../../../preset/enumerations.js';
import { ADDITIVE_WAVES } from './additive.js';
import { PHASE_DISTORTION_WAVES } from './phaseDistortion.js';
import { ANALOG_WAVES } from './virtualAnalog.js';
import { WAVETABLES } from './wavetable.js';

/** The waves of each method. FM's operators are in fm.js; its Osc 2 is virtual analog. */
export const METHOD_WAVES = {
  va: ANALOG_WAVES,
  wavetable: WAVETABLES,
  fm: ANALOG_WAVES,
  additive: ADDITIVE_WAVES,
  pd: PHASE_DISTORTION_WAVES,
};

export const findWave = (method, name) => METHOD_WAVES[method][effectiveWave(method, name)];
