// Reading, replacing and comparing the values of a patch, which is never changed in place.
import isEqualWith from 'lodash/isEqualWith.js';
import isObject from 'lodash/isObject.js';
import memoize from 'lodash/memoize.js';
import { coerceValue } from '../preset/coerce.js';
import { PARAMETERS, PATCH_FIELDS } from '../preset/parameters.js';

// Far finer than any control or readout, and far coarser than a taper's rounding.
const ROUNDING_TOLERANCE = 1e-6;

// Every mounted control reads its path at each step of a drag.
const splitPath = memoize((path) => path.split('.'));

// Not made from the original's prototype, which would keep a plug-in's closed panel in memory.
const copyOf = (branch) => (Array.isArray(branch) ? [...branch] : { ...branch });

export function readPath(patch, path) {
  const value = splitPath(path).reduce((branch, key) => branch?.[key], patch);
  if (value === undefined) throw new Error(`A patch has no ${path}`);
  return value;
}

/** A copy of `next`, made of the objects of `current` wherever they hold the same values. */
export function shareUnchanged(current, next) {
  if (!isObject(next) || next === current) return next;
  const shared = copyOf(next);
  const keys = Object.keys(next);
  for (const key of keys) shared[key] = shareUnchanged(current?.[key], next[key]);
  const unchanged =
    isObject(current) &&
    keys.length === Object.keys(current).length &&
    keys.every((key) => shared[key] === current[key]);
  return unchanged ? current : shared;
}

function replaceAt(branch, [key, ...deeper], value) {
  const copy = copyOf(branch);
  copy[key] = deeper.length ? replaceAt(branch[key], deeper, value) : value;
  return copy;
}

function withValue(patch, [path, wanted]) {
  const field = PARAMETERS.get(path);
  if (!field) throw new Error(`${path} is not a parameter`);
  const current = readPath(patch, path);
  const value = shareUnchanged(current, coerceValue(field, wanted, current));
  return value === current ? patch : replaceAt(patch, splitPath(path), value);
}

/** A patch with leaves or branches set, and numbers clamped. Only what holds a change is copied. */
export function withValues(patch, valuesByPath) {
  return Object.entries(valuesByPath).reduce(withValue, patch);
}

/** The parameters in which `after` differs from `before`, as [path, value]. */
export function listChanges(before, after, field = PATCH_FIELDS, prefix = '') {
  return Object.entries(field.children).flatMap(([key, child]) => {
    if (before[key] === after[key]) return [];
    if (child.children) return listChanges(before[key], after[key], child, `${prefix}${key}.`);
    return shareUnchanged(before[key], after[key]) === before[key]
      ? []
      : [[prefix + key, after[key]]];
  });
}

function compareUpToRounding(first, second) {
  if (first === second) return true;
  if (typeof first !== 'number' || typeof second !== 'number') return undefined;
  if (Number.isInteger(first) && Number.isInteger(second)) return false;
  return Math.abs(first - second) <= ROUNDING_TOLERANCE * Math.max(1, Math.abs(first));
}

/** Equality by value, in which a knob that was turned away and back has not moved. */
export function isSamePatch(first, second) {
  return isEqualWith(first, second, compareUpToRounding);
}
