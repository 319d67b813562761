import chunk from 'lodash/chunk.js';
import { parsePreset } from '../../preset/schema.js';
import { listStamps, readText, readTexts, subscribeToKeys, writeTexts } from './keyValueStorage.js';
import { requestPersistentStorage } from './storageLifecycle';

const KEY_START = 'preset:';

// Enough to spread a transaction's cost, and few enough to arrive between two frames.
const KEYS_PER_READ = 100;

/** A stored preset's text as `{ preset, notices }`. Throws if it is unreadable. */
export function parsePresetRecord(id, text) {
  const { preset, notices } = parsePreset(text);
  // The key decides, so that a copied record can never be saved over the one it was copied from.
  return { preset: { ...preset, id, origin: 'user' }, notices };
}

export const readPresetText = (id) => readText(KEY_START + id);

/** One user preset as `{ preset, notices }`, or null if there is none. Throws if unreadable. */
export async function readPresetRecord(id) {
  const text = await readPresetText(id);
  return text === null ? null : parsePresetRecord(id, text);
}

/** The id of each stored preset, with a stamp that changes whenever it is written. */
export async function listPresetStamps() {
  const stamps = [...(await listStamps(KEY_START))];
  return new Map(stamps.map(([key, stamp]) => [key.slice(KEY_START.length), stamp]));
}

/** `{ id, text }` for each of these that still exists. `text` is null if storage refuses it. */
export async function readPresetTexts(ids) {
  const batches = [];
  for (const some of chunk(ids, KEYS_PER_READ)) {
    batches.push(await readTexts(some.map((id) => KEY_START + id)));
  }
  return batches
    .flat()
    .flatMap(({ value }, index) => (value === null ? [] : { id: ids[index], text: value ?? null }));
}

/** Stores records as they are, each under its id. */
export async function writePresetRecords(records) {
  await writeTexts(records.map((record) => [KEY_START + record.id, JSON.stringify(record)]));
  requestPersistentStorage();
}

export const removePresetRecords = (ids) => writeTexts(ids.map((id) => [KEY_START + id, null]));

/** Calls back when another tab saves or deletes a preset. */
export const subscribeToPresetRecords = (listener) => subscribeToKeys(KEY_START, listener);
