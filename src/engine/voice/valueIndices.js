// A layer's continuous parameters sit in one Float64Array. This file gives each its index.
import { MODULATION_SOURCES } from '../../preset/enumerations.js';
import { DESTINATIONS } from '../../preset/parameters.js';
import { Taper } from '../../preset/taper.js';

const PREFIX = 'layers.0.';

/** Paths within a layer, such as `osc.0.level`, in the order of their values. */
export const VALUE_PATHS = [...DESTINATIONS.keys()]
  .filter((path) => path.startsWith(PREFIX))
  .map((path) => path.slice(PREFIX.length));

const INDICES = new Map(VALUE_PATHS.map((path, index) => [path, index]));

export const valueIndexOf = (path) => INDICES.get(path);

export const SOURCE = Object.fromEntries(MODULATION_SOURCES.map((name, index) => [name, index]));
export const SOURCE_COUNT = MODULATION_SOURCES.length;

export const VALUE_TAPERS = VALUE_PATHS.map((path) => new Taper(DESTINATIONS.get(PREFIX + path)));

/** Sets one of `values`, in the parameter's unit, from its 0–1 position. */
export function placeValue(values, positions, index) {
  const taper = VALUE_TAPERS[index];
  taper.position = positions[index];
  taper.findValue();
  values[index] = taper.value;
}
