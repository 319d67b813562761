// The engine's patch is changed in place, so that its parts can keep references into it.
import { coerceValue } from '../preset/coerce.js';
import { createInitPreset } from '../preset/initialPreset.js';
import { migratePreset } from '../preset/migrate.js';
import { PARAMETERS, PATCH_FIELDS } from '../preset/parameters.js';

function writeField(parent, key, field, value, fallback) {
  if (field.children) writeBranch(parent[key], field, value, fallback);
  else parent[key] = coerceValue(field, value, fallback);
}

function writeBranch(branch, field, value, fallback) {
  for (const key in field.children) {
    writeField(branch, key, field.children[key], value?.[key], fallback[key]);
  }
}

// Split ahead, so that a knob's move allocates nothing on the audio thread.
const KEYS_BY_PATH = new Map([...PARAMETERS.keys()].map((path) => [path, path.split('.')]));

/** Sets a value or a whole branch, and returns what is stored. Undefined if nothing is. */
export function writePath(patch, path, value) {
  const keys = KEYS_BY_PATH.get(path);
  if (keys === undefined) return undefined;
  const last = keys.length - 1;
  let parent = patch;
  for (let depth = 0; depth < last; depth++) parent = parent[keys[depth]];
  const field = PARAMETERS.get(path);
  const key = keys[last];
  if (field.kind !== 'number') {
    writeField(parent, key, field, value, parent[key]);
    return parent[key];
  }
  // A number is never read back by its key, as V8 would allocate a copy of it.
  const number = coerceValue(field, value, undefined);
  if (number !== undefined) parent[key] = number;
  return number;
}

const FALLBACKS = createInitPreset();

/** Copies a preset in. Whatever is missing or invalid in it takes its default. */
export function writePreset(patch, preset) {
  writeBranch(patch, PATCH_FIELDS, migratePreset(preset), FALLBACKS);
}
