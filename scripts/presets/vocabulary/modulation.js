// Modulation sources. Each takes a map of target (see cables.js) to how far it moves it.
import { envelopeOf } from './shaping.js';
import { layerPart } from './recipe.js';

const from =
  (source) =>
  (targets) =>
  ({ cables, layerIndex }) => {
    for (const [target, reach] of Object.entries(targets)) {
      cables.push({ source, layerIndex, target, reach });
    }
  };

/** The recipe's own values are those heard at velocity 100; the reach spans 0 to 127. */
export const velocity = from('velocity');
export const wheel = from('modWheel');
export const pressure = from('pressure');
export const slide = from('slide');
/** Release velocity: 0 while the key is down, and half from a controller that sends none. */
export const lift = from('releaseVelocity');
export const key = from('key');
export const perNote = from('random');
export const fromFilterEnv = from('filterEnv');

export function modEnv(times, targets) {
  return [layerPart({ modEnv: envelopeOf(...times) }), from('modEnv')(targets)];
}

/** `shape` is a name or the list of a stepped LFO's values; `rate` is hertz or a division. */
const lfo = (source) => (shape, rate, targets, options) => [
  ({ layer }) =>
    Object.assign(
      layer[source],
      Array.isArray(shape) ? { shape: 'stepped', steps: shape } : { shape },
      typeof rate === 'string' ? { sync: true, syncDivision: rate } : { rateHz: rate },
      options
    ),
  from(source)(targets),
];

export const voiceLfo = lfo('voiceLfo');
export const globalLfo = lfo('globalLfo');

/** A vibrato that rests until a cable to `lfoDepth` brings it in. */
export function restingVibrato(rateHz, cents) {
  return voiceLfo('sine', rateHz, { pitch: cents / 100 }, { depth: 0 });
}

export function wheelVibrato(rateHz, cents) {
  return [restingVibrato(rateHz, cents), wheel({ lfoDepth: 1 })];
}

/** A vibrato that grows as the note is held, as a singer's does. Takes the mod envelope. */
export function lateVibrato(rateHz, cents, afterMs) {
  return [restingVibrato(rateHz, cents), modEnv([afterMs, 1000, 1, 1000], { lfoDepth: 1 })];
}
