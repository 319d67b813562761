// Shortcuts for tests of one layer's voices.
import mapKeys from 'lodash/mapKeys.js';
import { SAMPLE_RATE } from './measure.js';
import { createRig } from './rig.js';

/** Long enough for the initial patch's attack, and a filter's ringing, to have passed. */
const SETTLING_FRAMES = 4800;

/** A rig whose `layer` settings are paths within layer A. `patch` holds any whole paths. */
export function createLayerRig(layer, patch = {}, options = {}) {
  return createRig({ ...mapKeys(layer, (_, path) => `layers.0.${path}`), ...patch }, options);
}

/** The left channel of a held note, once it has settled. */
export function steadyNote(
  layer,
  { note = 57, frames = 16384, patch = {}, sampleRate = SAMPLE_RATE } = {}
) {
  const rig = createLayerRig(layer, patch, { sampleRate });
  rig.engine.noteOn(null, note, 100);
  rig.playFrames(SETTLING_FRAMES);
  return rig.playFrames(frames).left;
}

/** Settings for one matrix cable, which ends at a path within layer A. */
export const cable = (source, destination, amount, index = 0) => ({
  [`matrix.${index}`]: { source, destination: `layers.0.${destination}`, amount },
});

/** A moving cable that changes no sound, but keeps a voice from lengthening its ramps. */
export const RESTLESS = {
  ...cable('voiceLfo', 'modEnv.release', 0.1),
  'layers.0.voiceLfo.depth': 1,
};

export const UNFILTERED = { 'filters.0.enabled': false };

export const BARE_SINE = { ...UNFILTERED, 'osc.0.wave': 'sine' };
