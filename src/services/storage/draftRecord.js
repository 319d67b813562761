// Each tab keeps its unsaved patch under a key that it claims for as long as it lives. So no tab
// touches another's draft, and a draft whose tab has gone is there for the next launch.
import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import isError from 'lodash/isError.js';
import orderBy from 'lodash/orderBy.js';
import { parsePreset, readRecord } from '../../preset/schema.js';
import {
  leaveText,
  listStamps,
  readText,
  removeKey,
  updateText,
  writeText,
  writeTexts,
} from './keyValueStorage.js';
import { createRecordId } from './recordId.js';
import { claimKey, createTabId, recallForTab, rememberForTab } from './tabs';

const KEY_START = 'draft';

let ownKey = KEY_START;

/** What this tab last tried to store. `isStored` once that is on disk. */
let latest = null;

function parseDraft(text) {
  const { patch, baseline, behind } = readRecord(text);
  const { preset, notices } = parsePreset(patch);
  return {
    patch: preset,
    // Without its baseline the patch is still worth having: it is simply unsaved.
    baseline: attempt(parsePreset, baseline).preset ?? null,
    notices,
    isBehind: behind === 1,
  };
}

const readOrNull = (key) => readText(key).catch(() => null);

/** The stored drafts' keys: this tab's from before a reload, then the newest. */
async function listCandidates(recalledKey) {
  const keys = [...(await listStamps(KEY_START)).keys()];
  const texts = await Promise.all(keys.map(readOrNull));
  const revisionOf = (key) => String(attempt(readRecord, texts[keys.indexOf(key)])?.revision ?? '');
  return orderBy(keys, [(key) => key === recalledKey, revisionOf], ['desc', 'desc']);
}

function takeKey(key) {
  ownKey = key;
  rememberForTab(KEY_START, key);
}

/**
 * Takes a draft that no living tab has, and never rejects. `draft` is
 * `{ patch, baseline, notices, isBehind }` or null; `wasDamaged` says that one had to be removed.
 */
export async function claimDraft() {
  const recalledKey = recallForTab(KEY_START);
  const tabId = createTabId();
  latest = null;
  takeKey(tabId ? `${KEY_START}:${tabId}` : KEY_START);
  // No other tab knows a new key, so the launch need not wait for it.
  claimKey(ownKey);
  let wasDamaged = false;
  for (const key of await listCandidates(recalledKey).catch(() => [])) {
    // Read again once claimed, since its tab may have written as it closed.
    const text = (await claimKey(key)) ? await readOrNull(key) : null;
    if (text === null) continue;
    const draft = attempt(parseDraft, text);
    if (isError(draft)) {
      wasDamaged = true;
      await removeKey(key).catch(() => {});
      continue;
    }
    if (key === KEY_START && tabId) {
      // A 1.0.0 tab, which claims nothing, may still write to this key.
      const move = Object.entries({ [ownKey]: text, [key]: null });
      await writeTexts(move).catch(() => takeKey(key));
    } else {
      takeKey(key);
    }
    latest = { ...draft, isStored: true };
    return { draft, wasDamaged };
  }
  return { draft: null, wasDamaged };
}

/** `behind` is a digit, so that marking a draft takes no room in a storage that has none. */
const markBehind = (text) => text && JSON.stringify({ ...JSON.parse(text), behind: 1 });

export async function writeDraft(patch, baseline, { isLeaving = false } = {}) {
  if (latest?.isStored && isEqual([patch, baseline], [latest.patch, latest.baseline])) return;
  const draft = { patch, baseline, isStored: false };
  latest = draft;
  const text = JSON.stringify({ revision: createRecordId(), behind: 0, patch, baseline });
  if (isLeaving) leaveText(ownKey, text);
  try {
    await writeText(ownKey, text);
    draft.isStored = true;
  } catch (error) {
    // The older draft is better than none, but must not come back as the latest edit.
    if (latest === draft)
      await updateText(ownKey, (stored) => (stored === text ? text : markBehind(stored))).catch(
        () => {}
      );
    // Where a closing page writes, there may be room yet.
    if (latest === draft) leaveText(ownKey, text);
    throw error;
  }
}

export function clearDraft() {
  latest = null;
  return removeKey(ownKey);
}
