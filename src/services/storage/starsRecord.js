import attempt from 'lodash/attempt.js';
import isString from 'lodash/isString.js';
import { readRecord } from '../../preset/schema.js';
import { readText, subscribeToKeys, updateText } from './keyValueStorage.js';

const KEY = 'stars';

function parseStars(text) {
  const record = attempt(readRecord, text);
  return Array.isArray(record) ? record.filter(isString) : [];
}

export const readStarsRecord = async () => parseStars(await readText(KEY));

/** Stores `change(ids)` of the ids that are stored, and so keeps another tab's stars. */
export const updateStarsRecord = (change) =>
  updateText(KEY, (text) => JSON.stringify(change(parseStars(text))));

export const subscribeToStarsRecord = (listener) => subscribeToKeys(KEY, listener);
