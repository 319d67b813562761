// What tabs need in order to share one storage.
import attempt from 'lodash/attempt.js';
import isString from 'lodash/isString.js';
import { KEY_PREFIX } from './keyPrefix.js';

export { createRecordId as createTabId } from './recordId.js';

const nameOf = (name) => `${KEY_PREFIX}twinlayer-${name}`;

/**
 * Runs `operation` while no other tab runs one, for a check and a write that are too long for one
 * transaction. Not for launch or leaving: an insecure page has no locks, a closing one gets none.
 */
export const withStorageLock = (operation) => navigator.locks.request(nameOf('storage'), operation);

/** Makes a key this tab's for as long as it lives, unless a living tab has it. */
export function claimKey(key) {
  return new Promise((resolve) => {
    const hold = (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    };
    navigator.locks.request(nameOf(key), { ifAvailable: true }, hold).catch(() => resolve(true));
    // An insecure page has no locks. It has no sound either, so nobody edits there.
  }).catch(() => true);
}

/** Text that outlasts a reload of this tab, or null. */
export function recallForTab(name) {
  const text = attempt(() => sessionStorage.getItem(nameOf(name)));
  return isString(text) ? text : null;
}

export function rememberForTab(name, text) {
  attempt(() => sessionStorage.setItem(nameOf(name), text));
}
