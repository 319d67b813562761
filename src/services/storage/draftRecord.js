// The newest unsaved patch is kept under `draft`. One that another tab left there is first moved
// to `draft:<its revision>`, and comes back at a later launch, so no tab destroys another's work.
// A closing page is granted no lock, so drafts are written without one.
import { Mutex } from 'async-mutex';
import attempt from 'lodash/attempt.js';
import isEqual from 'lodash/isEqual.js';
import isError from 'lodash/isError.js';
import { parsePreset, readRecord } from '../../preset/schema.js';
import { createRecordId, listKeys, readText, removeKey, writeText } from './keyValueStorage.js';

const KEY = 'draft';

const writing = new Mutex();

/** The revision that this tab last wrote or restored: the only one that it may replace. */
let ownRevision = null;

/** What that revision holds. */
let ownDraft = null;

const setAsideKey = (revision) => `${KEY}:${revision}`;

function readRevision(text) {
  const { revision } = attempt(readRecord, text) ?? {};
  return typeof revision === 'string' ? revision : null;
}

function parseDraft(text) {
  const { patch, baseline } = readRecord(text);
  const { preset, notices } = parsePreset(patch);
  // Without its baseline the patch is still worth having: it is simply unsaved.
  return { patch: preset, baseline: attempt(parsePreset, baseline).preset ?? null, notices };
}

/** The newest readable draft as `{ patch, baseline, notices }`, or null. It becomes this tab's. */
export async function claimDraft() {
  ownRevision = null;
  // Revisions start with their time, so they sort by age.
  const setAsideKeys = (await listKeys(setAsideKey(''))).sort().reverse();
  for (const key of [KEY, ...setAsideKeys]) {
    const text = await readText(key).catch(() => null);
    const draft = attempt(parseDraft, text);
    if (isError(draft)) continue;
    ownRevision = readRevision(text);
    ownDraft = draft;
    return draft;
  }
  return null;
}

async function isAlreadyStored(patch, baseline) {
  if (ownRevision === null || patch !== ownDraft.patch) return false;
  if (!isEqual(baseline, ownDraft.baseline)) return false;
  const texts = await Promise.all([KEY, setAsideKey(ownRevision)].map(readText));
  return texts.map(readRevision).includes(ownRevision);
}

export function writeDraft(patch, baseline) {
  return writing.runExclusive(async () => {
    // Tabs that close together would each write over what the other was moving.
    if (await isAlreadyStored(patch, baseline)) return;
    const storedText = await readText(KEY);
    const storedRevision = readRevision(storedText);
    if (storedRevision !== null && storedRevision !== ownRevision) {
      await writeText(setAsideKey(storedRevision), storedText);
    }
    const replacedRevision = ownRevision;
    const revision = createRecordId();
    await writeText(KEY, JSON.stringify({ revision, patch, baseline }));
    ownRevision = revision;
    ownDraft = { patch, baseline };
    if (replacedRevision !== null) await removeKey(setAsideKey(replacedRevision));
  });
}

/** Removes this tab's draft, wherever it now is. */
export function clearDraft() {
  return writing.runExclusive(async () => {
    if (readRevision(await readText(KEY)) === ownRevision) await removeKey(KEY);
    if (ownRevision !== null) await removeKey(setAsideKey(ownRevision));
    ownRevision = null;
  });
}
