import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { readRecord } from '../../preset/schema.js';
import { leaveText, readText, updateText } from './keyValueStorage.js';
import { createRecordId } from './recordId.js';

const KEY = 'settings';

function parseSettings(text) {
  const record = attempt(readRecord, text);
  return isPlainObject(record) ? record : {};
}

/** The stored fields, unchecked. A missing or damaged record has none. */
export const readSettingsRecord = async () => parseSettings(await readText(KEY));

/** The changes that are on their way to disk. */
const pending = new Set();

/** Changes only the given fields, and so keeps what another tab or a newer version stored. */
export function writeSettingsRecord(changes) {
  pending.add(changes);
  const change = (text) => JSON.stringify({ ...parseSettings(text), ...changes });
  return updateText(KEY, change).finally(() => pending.delete(changes));
}

/** Covers the writes that a closing page may not live to finish. */
export function leavePendingSettings() {
  if (pending.size === 0) return;
  // The revision tells it from the same changes left before, which have moved already.
  leaveText(KEY, JSON.stringify(Object.assign({ revision: createRecordId() }, ...pending)));
}
