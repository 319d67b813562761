import { Mutex } from 'async-mutex';
import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { readRecord } from '../../preset/schema.js';
import { readText, writeText } from './keyValueStorage.js';

const KEY = 'settings';

const writing = new Mutex();

/** The stored fields, unchecked. A missing or damaged record has none. */
export async function readSettingsRecord() {
  const record = attempt(readRecord, await readText(KEY));
  return isPlainObject(record) ? record : {};
}

/** Changes only the given fields, and so keeps what another tab or a newer version stored. */
export function writeSettingsRecord(changes) {
  return writing.runExclusive(async () => {
    await writeText(KEY, JSON.stringify({ ...(await readSettingsRecord()), ...changes }));
  });
}
