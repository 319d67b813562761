// A large library's names and categories, to show while its records are read. Never relied on.
import attempt from 'lodash/attempt.js';
import * as v from 'valibot';
import { CATEGORIES } from '../../preset/enumerations.js';
import { readRecord } from '../../preset/schema.js';
import { readText, writeText } from './keyValueStorage.js';

const KEY = 'outline';

const outlineSchema = v.fallback(
  v.array(v.tuple([v.string(), v.string(), v.picklist(CATEGORIES)])),
  []
);

/** What this tab last read or wrote. */
let knownText = null;

/** `{ id, name, category }` of the presets that were there when it was written. Never rejects. */
export async function readOutline() {
  knownText = await readText(KEY).catch(() => null);
  const rows = v.parse(outlineSchema, attempt(readRecord, knownText));
  return rows.map(([id, name, category]) => ({ id, name, category }));
}

/** Never rejects. */
export async function writeOutline(presets) {
  const text = JSON.stringify(presets.map(({ id, name, category }) => [id, name, category]));
  if (text === knownText) return;
  knownText = text;
  await writeText(KEY, text).catch(() => {});
}
