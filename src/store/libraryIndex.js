// What the lists need of each stored preset. A record is read again only once it has been written.
import attempt from 'lodash/attempt.js';
import isString from 'lodash/isString.js';
import pick from 'lodash/pick.js';
import { CATEGORIES } from '../preset/enumerations.js';
import { cleanName, readRecord } from '../preset/schema.js';
import {
  listPresetStamps,
  parsePresetRecord,
  readPresetTexts,
} from '../services/storage/presetRecords.js';
import { mapInSlices } from '../utils/mapInSlices.js';

// Checking a record takes ten times as long as reading it, so more than these are listed first.
const MOST_CHECKED_FIRST = 100;

/** By id: `{ id, stamp }`, and a readable preset's `summary` or another's `fault`. */
const entries = new Map();

const summarize = (preset) => pick(preset, ['id', 'name', 'category', 'origin']);

function check({ id, text }) {
  if (text === null) return { id, fault: 'refused' };
  try {
    return { id, summary: summarize(parsePresetRecord(id, text).preset) };
  } catch (error) {
    return { id, fault: error.code ?? 'invalidField' };
  }
}

function glance({ id, text }) {
  const { name, category } = attempt(readRecord, text) ?? {};
  if (!isString(name) || !CATEGORIES.includes(category)) return { id };
  return { id, summary: { id, name: cleanName(name), category, origin: 'user' } };
}

/** An entry for each stored record. `onGlance` may be given them sooner, not all checked yet. */
export async function readIndex(onGlance) {
  const stamps = await listPresetStamps();
  for (const [id, { stamp, fault }] of entries) {
    if (!stamps.has(id) || stamps.get(id) !== stamp || fault === 'refused') entries.delete(id);
  }
  const changed = await readPresetTexts([...stamps.keys()].filter((id) => !entries.has(id)));
  if (changed.length > MOST_CHECKED_FIRST) {
    onGlance([...entries.values(), ...(await mapInSlices(changed, glance))]);
  }
  for (const entry of await mapInSlices(changed, check)) {
    entries.set(entry.id, { ...entry, stamp: stamps.get(entry.id) });
  }
  return [...entries.values()];
}
