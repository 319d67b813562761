import attempt from 'lodash/attempt.js';
import isPlainObject from 'lodash/isPlainObject.js';
import { readRecord } from '../../preset/schema.js';
import { readText, updateText } from './keyValueStorage.js';

const KEY = 'settings';

function parseSettings(text) {
  const record = attempt(readRecord, text);
  return isPlainObject(record) ? record : {};
}

/** The stored fields, unchecked. A missing or damaged record has none. */
export const readSettingsRecord = async () => parseSettings(await readText(KEY));

/** Changes only the given fields, and so keeps what another tab or a newer version stored. */
export const writeSettingsRecord = (changes) =>
  updateText(KEY, (text) => JSON.stringify({ ...parseSettings(text), ...changes }));
