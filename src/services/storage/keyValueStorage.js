import AsyncStorage from '@react-native-async-storage/async-storage';
import { pluginHost } from '../pluginHost';

// A plug-in's storage belongs to its host's origin, where other keys are not ours.
export const KEY_PREFIX = pluginHost ? 'twinlayer:' : '';

/** The text stored under a key, or null. */
export const readText = (key) => AsyncStorage.getItem(KEY_PREFIX + key);

/** Writes one key in one step: it holds either its old record or the whole new one. */
export const writeText = (key, text) => AsyncStorage.setItem(KEY_PREFIX + key, text);

export const removeKey = (key) => AsyncStorage.removeItem(KEY_PREFIX + key);

export async function listKeys(start) {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX + start))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Browsers throw QuotaExceededError; SQLite on Android and files on iOS say it in words. */
export function isStorageFull(error) {
  return /quota|is full|SQLITE_FULL|space/i.test(`${error?.name} ${error?.message}`);
}

/** An id that no other record, tab or device will pick. */
export function createRecordId() {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 12)}`;
}
