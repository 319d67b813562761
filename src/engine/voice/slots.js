// A layer's continuous parameters sit in one Float64Array. This file says which slot holds which.
import { MODULATION_SOURCES } from '../../preset/enumerations.js';
import { DESTINATIONS } from '../../preset/parameters.js';
import { Taper } from '../../preset/taper.js';

const PREFIX = 'layers.0.';

/** Paths within a layer, such as `osc.0.level`, in slot order. */
export const SLOT_PATHS = [...DESTINATIONS.keys()]
  .filter((path) => path.startsWith(PREFIX))
  .map((path) => path.slice(PREFIX.length));

const SLOTS = new Map(SLOT_PATHS.map((path, slot) => [path, slot]));

export const slotOf = (path) => SLOTS.get(path);

export const SOURCE = Object.fromEntries(MODULATION_SOURCES.map((name, index) => [name, index]));
export const SOURCE_COUNT = MODULATION_SOURCES.length;

export const SLOT_TAPERS = SLOT_PATHS.map((path) => new Taper(DESTINATIONS.get(PREFIX + path)));

/** Sets a slot of `values`, in the parameter's unit, from its 0–1 position. */
export function placeValue(values, positions, slot) {
  const taper = SLOT_TAPERS[slot];
  taper.position = positions[slot];
  taper.findValue();
  values[slot] = taper.value;
}
