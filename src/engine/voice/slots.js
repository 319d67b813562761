// A layer's continuous parameters sit in one Float64Array. This file says which slot holds which.
import { MODULATION_SOURCES } from '../../preset/enumerations.js';
import { DESTINATIONS } from '../../preset/parameters.js';
import { taperFloor } from '../../preset/taper.js';

const PREFIX = 'layers.0.';

/** Paths within a layer, such as `osc.0.level`, in slot order. */
export const SLOT_PATHS = [...DESTINATIONS.keys()]
  .filter((path) => path.startsWith(PREFIX))
  .map((path) => path.slice(PREFIX.length));

export const SLOT_FIELDS = SLOT_PATHS.map((path) => DESTINATIONS.get(PREFIX + path));

const SLOTS = new Map(SLOT_PATHS.map((path, slot) => [path, slot]));

export const slotOf = (path) => SLOTS.get(path);

export const SOURCE = Object.fromEntries(MODULATION_SOURCES.map((name, index) => [name, index]));
export const SOURCE_COUNT = MODULATION_SOURCES.length;

// Each slot's taper, worked out ahead, as every cable of every voice needs it at control rate.
const TAPERS = SLOT_FIELDS.map((field) => {
  const logarithmic = field.taper === 'logarithmic';
  const floor = logarithmic ? taperFloor(field) : field.min;
  const span = logarithmic ? Math.log(field.max / floor) : field.max - floor;
  return { logarithmic, min: field.min, floor, span };
});

/** Sets a slot of `values`, in the parameter's unit, from its 0–1 position. */
export function placeValue(values, positions, slot) {
  const taper = TAPERS[slot];
  const position = positions[slot] < 1 ? positions[slot] : 1;
  if (position <= 0) values[slot] = taper.min;
  else if (taper.logarithmic) values[slot] = taper.floor * Math.exp(position * taper.span);
  else values[slot] = taper.floor + position * taper.span;
}
