// Records that wait in localStorage: those of release 1.0.0, and what closing pages left.
// Each moves into IndexedDB with a receipt, and is removed only then. Chromium may take a minute to
// put that removal on disk, so a kill can bring the record back: its receipt then says to ignore it.
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { KEY_PREFIX } from './keyPrefix.js';

const KINDS = new RegExp(`^${KEY_PREFIX}(?:(preset):|(draft)(?::|$)|(settings)$)`);

const kindOf = (key) => key.match(KINDS)?.slice(1).find(Boolean);

/** A browser may forbid localStorage, and then nothing is left in it. */
function unlessForbidden(read) {
  const entries = attempt(read);
  return isError(entries) ? [] : entries;
}

export const listLeftoverKeys = () =>
  unlessForbidden(() => Object.keys(localStorage)).filter(kindOf);

/** `[key, text]` for each of these keys that has a leftover. */
export const readLeftovers = (keys) =>
  unlessForbidden(() => keys.filter(kindOf).map((key) => [key, localStorage.getItem(key)])).filter(
    ([, text]) => text !== null
  );

export const writeLeftover = (key, text) =>
  attempt(() => {
    const left = kindOf(key) === 'settings' ? mergeFields(localStorage.getItem(key), text) : text;
    localStorage.setItem(key, left);
  });

/** Leaves any that has been written again since it was read. */
export function removeLeftovers(leftovers) {
  for (const [key, text] of leftovers) {
    if (localStorage.getItem(key) === text) localStorage.removeItem(key);
  }
}

/** 1.0.0 counted its tabs' turns under this key. */
export const removeTurnCount = () => attempt(() => localStorage.removeItem(`${KEY_PREFIX}turn`));

function parseFields(text) {
  const record = attempt(JSON.parse, text);
  return isPlainObject(record) ? record : {};
}

const mergeFields = (older, newer) =>
  JSON.stringify({ ...parseFields(older), ...parseFields(newer) });

/**
 * What moving a leftover would write, as `{ key, text, receipts }`, or null if it has moved before.
 * `transaction` spans the stores `records` and `receipts`.
 */
export async function planMove(transaction, key, text) {
  const [stored, earlier = []] = await Promise.all(
    ['records', 'receipts'].map((store) => transaction.objectStore(store).get(key))
  );
  const kind = kindOf(key);
  // Drafts keep coming, so theirs is the short one.
  const receipt = (kind === 'draft' && parseFields(text).revision) || text;
  if (earlier.includes(receipt)) return null;
  const move = { key, text, receipts: [...earlier, receipt] };
  if (stored === undefined || stored === text || kind === 'draft') return move;
  // A closing page, or a 1.0.0 tab after the move, has left only the settings that it changed.
  if (kind === 'settings') return { ...move, text: mergeFields(stored, text) };
  // If both releases have changed a preset, both versions stay.
  return earlier.includes(stored) ? move : { ...move, key: `${key}-old${earlier.length}` };
}
