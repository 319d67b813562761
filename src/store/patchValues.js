// Reading, replacing and comparing the values of a patch, which is never changed in place.
import clone from 'lodash/clone.js';
import isEqualWith from 'lodash/isEqualWith.js';
import isObject from 'lodash/isObject.js';
import memoize from 'lodash/memoize.js';

// Far finer than any control or readout, and far coarser than a taper's rounding.
const ROUNDING_TOLERANCE = 1e-6;

// Every mounted control reads its path at each step of a drag.
const splitPath = memoize((path) => path.split('.'));

export function readPath(patch, path) {
  return splitPath(path).reduce((branch, key) => branch?.[key], patch);
}

/** `next`, but made of the objects of `current` wherever they hold the same values. */
export function shareUnchanged(current, next) {
  if (!isObject(current) || !isObject(next)) return next;
  const shared = clone(next);
  const keys = Object.keys(next);
  for (const key of keys) shared[key] = shareUnchanged(current[key], next[key]);
  const unchanged =
    keys.length === Object.keys(current).length &&
    keys.every((key) => shared[key] === current[key]);
  return unchanged ? current : shared;
}

function replaceAt(branch, [key, ...deeper], value) {
  const copy = clone(branch);
  copy[key] = deeper.length ? replaceAt(branch[key], deeper, value) : value;
  return copy;
}

/** A patch with one value replaced. Only the branches above that value are copied. */
export function replacePath(patch, path, value) {
  return replaceAt(patch, splitPath(path), value);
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
