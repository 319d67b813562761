// What keyValueStorage.js stands on, on phones.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createRecordId } from './recordId.js';
import { writeStamps } from './writeStamps.js';

const writing = new Mutex();

// One read for each key: on Android, a single oversized row fails a whole multiGet.
export const readTexts = (keys) => Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));

async function write(key, text) {
  await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
  writeStamps.set(key, createRecordId());
}

export const writeTexts = (entries) =>
  writing.runExclusive(async () => {
    for (const [key, text] of entries) await write(key, text);
  });

export const updateText = (key, change) =>
  writing.runExclusive(async () => write(key, change(await AsyncStorage.getItem(key))));

/** An app that goes to the background is given the time to finish a write. */
export function leaveText() {}

export async function listStamps(start) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(start)).map((key) => [key, writeStamps.get(key)]);
}

export function subscribeToWrites() {
  return () => {};
}
