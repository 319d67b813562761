import isEqual from 'lodash/isEqual.js';
import { coerceValue } from '../preset/coerce.js';
import { TEMPO } from '../preset/parameters.js';
import { cleanName, findNameFault, parsePreset, readRecord } from '../preset/schema.js';
import { isStorageFull } from '../services/storage/keyValueStorage.js';
import {
  parsePresetRecord,
  readPresetRecord,
  readPresetText,
  removePresetRecords,
  writePresetRecords,
} from '../services/storage/presetRecords.js';
import { createRecordId } from '../services/storage/recordId.js';
import { withStorageLock } from '../services/storage/tabs';
import { roundValue } from '../utils/valueText.js';
import { saveOverDraft } from './draftKeeper.js';
import { showHomeScreenHintOnce } from './homeScreenHint.js';
import { showToast } from './interfaceStore.js';
import { readLibrary, refreshLibrary, revealPatch } from './libraryStore.js';
import { markPatchSaved, markPatchUnsaved, usePatchStore } from './patchStore.js';
import { usePerformanceStore } from './performanceStore.js';
import { presetOperations, usePresetFlowStore } from './presetFlow.js';
import { findNamesake } from './presetSearch.js';
import { updateSettings } from './settingsStore.js';
import { removeStar } from './starStore.js';

/** Why saving over a record needs the user's word, or null if it is simply the loaded preset. */
function findCollision({ preset, notices }, { patch, baseline }) {
  if (preset.id !== patch.id) return 'nameTaken';
  if (!isEqual(preset, baseline)) return 'changedElsewhere';
  return notices.length ? 'newerVersion' : null;
}

/** The tempo belongs to the line. A host's or a clock's may lie outside a preset's range. */
export function tempoToSave({ playMode }) {
  if (playMode === 'off') return null;
  return roundValue(TEMPO, coerceValue(TEMPO, usePerformanceStore.getState().tempo));
}

/** Checks for a collision and writes: `{ saved }` with the stored preset, or `{ collision }`. */
async function writeUnlessColliding(source, { name, category, overwriteId }) {
  const namesake = findNamesake(await readLibrary(), name, source.patch.id);
  const record = namesake && (await readPresetRecord(namesake.id));
  const target = record?.preset;
  const reason = target && target.id !== overwriteId && findCollision(record, source);
  if (reason) return { collision: { reason, id: target.id, name: target.name } };
  const now = new Date().toISOString();
  const { preset: saved } = parsePreset({
    ...source.patch,
    id: target?.id ?? createRecordId(),
    name,
    category,
    origin: 'user',
    createdAt: target?.createdAt ?? now,
    updatedAt: now,
    tempo: tempoToSave(source.patch),
  });
  await saveOverDraft(() => writePresetRecords([saved]));
  return { saved };
}

async function save(request) {
  // Taken first: a host can replace the patch while storage answers.
  const source = usePatchStore.getState();
  const { saved, collision } = await withStorageLock(() => writeUnlessColliding(source, request));
  if (collision) return { outcome: 'collision', ...collision };
  markPatchSaved(saved, source);
  showToast('library.saved', { name: saved.name });
  await updateSettings({ lastPresetId: saved.id });
  await refreshLibrary();
  // On the way to another preset, the list in which that one was found stays.
  if (!usePresetFlowStore.getState().pendingId) revealPatch();
  showHomeScreenHintOnce();
  return { outcome: 'saved', id: saved.id };
}

/** Runs `write` with the name cleaned, and turns whatever goes wrong into an outcome. */
async function writeNamed(write, request) {
  const name = cleanName(request.name);
  const nameFault = findNameFault(name);
  if (nameFault) return { outcome: 'badName', reason: nameFault };
  try {
    return await presetOperations.runExclusive(() => write({ ...request, name }));
  } catch (error) {
    usePresetFlowStore.setState({ pendingId: null });
    return { outcome: 'failed', reason: isStorageFull(error) ? 'storageFull' : 'writeFailed' };
  }
}

/**
 * Saves the patch as a user preset, given `{ name, category }`, and never rejects. The result's
 * `outcome` is 'saved', 'badName', 'failed' or 'collision', and all but the first have a `reason`.
 * To overwrite, call again with the collision's `id` as `overwriteId`.
 */
export const savePreset = (request) => writeNamed(save, request);

async function remove(ids) {
  await removePresetRecords(ids);
  for (const id of ids) {
    markPatchUnsaved(id);
    // A star without its preset is listed nowhere.
    await removeStar(id).catch(() => {});
  }
}

async function rename(id, { name, category, overwriteId }) {
  const namesake = findNamesake(await readLibrary(), name, id);
  const text = await readPresetText(id);
  if (text === null) return { outcome: 'failed', reason: 'presetGone' };
  const isTaken = namesake && namesake.id !== id;
  if (isTaken && namesake.id !== overwriteId) {
    return { outcome: 'collision', reason: 'nameTaken', id: namesake.id, name: namesake.name };
  }
  const { preset } = parsePresetRecord(id, text);
  // The record keeps its format and all else in it, even a category that only a newer version has.
  const record = { ...readRecord(text), id, name, updatedAt: new Date().toISOString() };
  if (category && category !== preset.category) record.category = category;
  parsePreset(record);
  await writePresetRecords([record]);
  if (isTaken) await remove([namesake.id]);
  return { outcome: 'saved', id };
}

/**
 * Gives a user preset another name or category, and changes no sound. It takes and returns what
 * `savePreset` does, and can also fail with the reason 'presetGone'.
 */
export async function renamePreset(id, request) {
  const result = await writeNamed((named) => withStorageLock(() => rename(id, named)), request);
  await refreshLibrary();
  return result;
}

const runDeletion = (operation) =>
  presetOperations.runExclusive(async () => {
    await withStorageLock(operation).catch(() => showToast('library.deleteFailed'));
    await refreshLibrary();
  });

/** Deletes a user preset. If it is the loaded one, its sound stays in place, unsaved. */
export const deletePreset = (id) => runDeletion(() => remove([id]));

/** Deletes those of these records that still can't be read. */
export const deleteUnreadable = (ids) =>
  runDeletion(async () => {
    const reads = await Promise.allSettled(ids.map(readPresetRecord));
    await remove(ids.filter((_, index) => reads[index].status === 'rejected'));
  });
