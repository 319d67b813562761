// Each effect is `name(mix, settings)`, in the catalog's units, and takes the next free slot.
import mapValues from 'lodash/mapValues.js';
import { createEffectSlot, EFFECT_CATALOG } from '../../../src/preset/effectCatalog.js';
import { tidy } from './cables.js';

function effect(algorithm, mix, settings) {
  return ({ patch }) => {
    const free = patch.effects.findIndex((slot) => slot.algorithm === 'empty');
    if (free < 0) throw new Error(`there is no free slot for ${algorithm}`);
    const slot = createEffectSlot(algorithm, { mix, ...settings });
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
