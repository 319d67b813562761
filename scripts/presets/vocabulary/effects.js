// Each effect is `name(mix, settings)`, in the catalog's units, and takes the next free slot.
// An echo takes a `time`, or a division as its `sync`.
import mapValues from 'lodash/mapValues.js';
import { createEffectSlot, EFFECT_CATALOG } from '../../../src/preset/effectCatalog.js';
import { TEMPO } from '../../../src/preset/parameters.js';
import { syncedValue } from '../../../src/preset/syncedTime.js';
import { tidy } from './cables.js';

/** The free time or rate that matches a division, so that turning Sync off changes nothing. */
function unsynced(algorithm, sync, bpm) {
  const { synced } = EFFECT_CATALOG[algorithm];
  return synced && sync ? { [synced.name]: syncedValue(synced, sync, bpm) } : {};
}

function effect(algorithm, mix, settings) {
  return ({ patch }) => {
    const free = patch.effects.findIndex((slot) => slot.algorithm === 'empty');
    if (free < 0) throw new Error(`there is no free slot for ${algorithm}`);
    const timing = unsynced(algorithm, settings?.sync, patch.tempo ?? TEMPO.initial);
    const slot = createEffectSlot(algorithm, { mix, ...timing, ...settings });
    patch.effects[free] = { ...slot, params: slot.params.map(tidy) };
  };
}

export const {
  chorus,
  ensemble,
  flanger,
  phaser,
  rotary,
  tremolo,
  ringMod,
  stereo,
  tapeDelay,
  bbdDelay,
  multitap,
  reverseEcho,
  pitchEcho,
  hall,
  plate,
  room,
  shimmer,
  dreamCloud,
  cassette,
  bitcrusher,
  saturation,
  resonator,
} = mapValues(
  EFFECT_CATALOG,
  (_, algorithm) => (mix, settings) => effect(algorithm, mix, settings)
);
