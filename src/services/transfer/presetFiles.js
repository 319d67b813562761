// The two files that presets travel in: one stored preset, and a backup of many.
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import isPlainObject from 'lodash/isPlainObject.js';
import isString from 'lodash/isString.js';
import { decodeText } from '../files/fileText.js';

export const MAX_FILE_BYTES = 50_000_000;

// Leaves room for letters of several bytes, so that no backup is too large to import.
const MAX_BACKUP_CHARACTERS = 0.8 * MAX_FILE_BYTES;

// More than a file of real presets could hold, and few enough to get through.
const MAX_ENTRIES = 20_000;

const isPreset = (value) => isPlainObject(value) && ('schemaVersion' in value || 'layers' in value);

const listOf = (value) => (Array.isArray(value) ? value : []);

/**
 * The text of a backup, or of several for a library that one could not hold. `presets` are JSON
 * texts, and `unreadable` are `{ id, text }`.
 */
export function writeBackups({ presets, stars, unreadable }) {
  const parts = [{ presets: [], unreadable: [], length: 0 }];
  function add(list, text) {
    if (parts.at(-1).length > 0 && parts.at(-1).length + text.length > MAX_BACKUP_CHARACTERS) {
      parts.push({ presets: [], unreadable: [], length: 0 });
    }
    parts.at(-1)[list].push(text);
    parts.at(-1).length += text.length;
  }
  for (const text of presets) add('presets', text);
  for (const record of unreadable) add('unreadable', JSON.stringify(record));
  return parts.map(
    (part) =>
      `{"twinlayerBackup":1,"stars":${JSON.stringify(stars)},` +
      `"presets":[\n${part.presets.join(',\n')}\n],` +
      `"unreadable":[\n${part.unreadable.join(',\n')}\n]}\n`
  );
}

function parseFile(text) {
  if (text === '') return { fault: 'empty' };
  const value = attempt(JSON.parse, text);
  if (isError(value))
    return { fault: /"(schemaVersion|twinlayerBackup)"/.test(text) ? 'notJson' : 'notPreset' };
  if (isPreset(value)) return { entries: [value], stars: [] };
  const presets = listOf(value?.presets);
  // What an older version could not read, this one may.
  const entries = presets.concat(listOf(value?.unreadable).map((record) => record?.text));
  const isBackup = value?.twinlayerBackup || presets.some(isPreset);
  if (!isBackup || entries.length > MAX_ENTRIES) return { fault: 'notPreset' };
  return { entries, stars: listOf(value.stars).filter(isString) };
}

/** A picked or dropped file as `{ entries, stars }`, with its entries unchecked, or `{ fault }`. */
export async function readPresetFile({ byteCount, readBytes }) {
  if (byteCount > MAX_FILE_BYTES) return { fault: 'fileTooLarge' };
  const bytes = await readBytes().catch(() => null);
  if (!bytes) return { fault: 'notOpened' };
  const text = attempt(decodeText, bytes);
  return isError(text) ? { fault: 'notText' } : parseFile(text.trim());
}
