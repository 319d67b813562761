// JSON text by key: async-storage on phones, and IndexedDB on the web. A write that has resolved
// is on disk, and writes land in the order of their calls.
import * as database from './database';
import { KEY_PREFIX } from './keyPrefix.js';

const withPrefix = (key) => KEY_PREFIX + key;
const withoutPrefix = (key) => key.slice(KEY_PREFIX.length);

/** For each key, as from `Promise.allSettled`, its text or null. */
export const readTexts = (keys) => database.readTexts(keys.map(withPrefix));

/** The text stored under a key, or null. */
export async function readText(key) {
  const [{ status, value, reason }] = await readTexts([key]);
  if (status === 'rejected') throw reason;
  return value;
}

/** Writes `[key, text]` pairs, and removes a key whose text is null. No key is left half written. */
export const writeTexts = (entries) =>
  database.writeTexts(entries.map(([key, text]) => [withPrefix(key), text]));

export const writeText = (key, text) => writeTexts([[key, text]]);

export const removeKey = (key) => writeText(key, null);

/** Replaces a key's text with `change(text)`, and lets no other write come in between. */
export const updateText = (key, change) => database.updateText(withPrefix(key), change);

/** Covers a write that a closing page may not live to finish. Call it just before that write. */
export const leaveText = (key, text) => database.leaveText(withPrefix(key), text);

/** The keys that begin with `start`, each with a stamp that changes whenever it is written. */
export async function listStamps(start) {
  const stamps = await database.listStamps(withPrefix(start));
  return new Map(stamps.map(([key, stamp]) => [withoutPrefix(key), stamp]));
}

/** Calls back when another tab changes a key that begins with `start`. Returns how to stop. */
export const subscribeToKeys = (start, listener) =>
  database.subscribeToWrites((keys) => {
    if (keys.some((key) => key.startsWith(withPrefix(start)))) listener();
  });

/** Browsers throw QuotaExceededError; SQLite on Android and files on iOS say it in words. */
export function isStorageFull(error) {
  return /quota|is full|SQLITE_FULL|space/i.test(`${error?.name} ${error?.message}`);
}
