// What the lists need of each stored preset. A record is read again only once it has been written.
import pick from 'lodash/pick.js';
import { estimateTone } from '../preset/tone.js';
import { readTraits } from '../preset/traits.js';
import { readOutline, writeOutline } from '../services/storage/outlineRecord.js';
import {
  listPresetStamps,
  parsePresetRecord,
  readPresetTexts,
} from '../services/storage/presetRecords.js';
import { mapInSlices } from '../utils/mapInSlices.js';

// More than these take long enough to read that their outline is shown first.
const MOST_READ_FIRST = 100;

/** By id: `{ id, stamp }`, and a readable preset's `summary` or another's `fault`. */
const entries = new Map();

const summarize = (preset) => ({
  ...pick(preset, ['id', 'name', 'category', 'origin']),
  tone: estimateTone(preset),
  traits: readTraits(preset),
});

function check({ id, text }) {
  if (text === null) return { id, fault: 'refused' };
  try {
    return { id, summary: summarize(parsePresetRecord(id, text).preset) };
  } catch (error) {
    return { id, fault: error.code ?? 'invalidField' };
  }
}

async function glance(stamps) {
  const outline = (await readOutline()).filter(({ id }) => stamps.has(id));
  return outline.map((preset) => ({ id: preset.id, summary: { ...preset, origin: 'user' } }));
}

/** An entry for each stored record. `onGlance` may be given likely ones sooner. */
export async function readIndex(onGlance) {
  const stamps = await listPresetStamps();
  const isLarge = stamps.size > MOST_READ_FIRST;
  const likely = isLarge && entries.size === 0 ? await glance(stamps) : [];
  if (likely.length > 0) onGlance(likely);
  for (const [id, { stamp, fault }] of entries) {
    if (!stamps.has(id) || stamps.get(id) !== stamp || fault === 'refused') entries.delete(id);
  }
  const changed = await readPresetTexts([...stamps.keys()].filter((id) => !entries.has(id)));
  for (const entry of await mapInSlices(changed, check)) {
    entries.set(entry.id, { ...entry, stamp: stamps.get(entry.id) });
  }
  if (isLarge) writeOutline([...stamps.keys()].flatMap((id) => entries.get(id)?.summary ?? []));
  return [...entries.values()];
}
