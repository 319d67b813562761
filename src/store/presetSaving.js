import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import { coerceValue } from '../preset/coerce.js';
import { TEMPO } from '../preset/parameters.js';
import { cleanName, findNameFault } from '../preset/schema.js';
import { createRecordId, isStorageFull } from '../services/storage/keyValueStorage.js';
import { removePresetRecord, writePresetRecord } from '../services/storage/presetRecords.js';
import { withStorageLock } from '../services/storage/storageLock';
import { roundValue } from '../utils/valueText.js';
import { showHomeScreenHintOnce } from './homeScreenHint.js';
import { showToast } from './interfaceStore.js';
import { readLibrary, refreshLibrary, revealPatch } from './libraryStore.js';
import { markPatchSaved, markPatchUnsaved, usePatchStore } from './patchStore.js';
import { usePerformanceStore } from './performanceStore.js';
import { presetOperations, usePresetFlowStore } from './presetFlow.js';
import { findNamesake } from './presetSearch.js';
import { updateSettings } from './settingsStore.js';

/** Why saving over a record needs the user's word, or null if it is simply the loaded preset. */
function findCollision({ preset, notices }, { patch, baseline }) {
  if (preset.id !== patch.id) return 'nameTaken';
  if (!isEqual(preset, baseline)) return 'changedElsewhere';
  return notices.length ? 'newerVersion' : null;
}

/** The tempo belongs to the line. A host's or a clock's may lie outside a preset's range. */
function tempoToSave({ playMode }) {
  if (playMode === 'off') return null;
  return roundValue(TEMPO, coerceValue(TEMPO, usePerformanceStore.getState().tempo));
}

/** Checks for a collision and writes: `{ saved }` with the stored preset, or `{ collision }`. */
async function writeUnlessColliding(source, { name, category, overwriteId }) {
  const records = await readLibrary();
  const target = findNamesake(map(records, 'preset'), name, source.patch.id);
  if (target && target.id !== overwriteId) {
    const reason = findCollision(
      records.find(({ preset }) => preset === target),
      source
    );
    if (reason) return { collision: { reason, id: target.id, name: target.name } };
  }
  const now = new Date().toISOString();
  const saved = await writePresetRecord({
    ...source.patch,
    id: target?.id ?? createRecordId(),
    name,
    category,
    origin: 'user',
    createdAt: target?.createdAt ?? now,
    updatedAt: now,
    tempo: tempoToSave(source.patch),
  });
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

/**
 * Saves the patch as a user preset, and never rejects. The result's `outcome` is 'saved',
 * 'badName', 'failed' or 'collision', and all but the first have a `reason`. To overwrite, call
 * again with the collision's `id` as `overwriteId`.
 */
export async function savePreset({ name: typedName, category, overwriteId = null }) {
  const name = cleanName(typedName);
  const nameFault = findNameFault(name);
  if (nameFault) return { outcome: 'badName', reason: nameFault };
  try {
    return await presetOperations.runExclusive(() => save({ name, category, overwriteId }));
  } catch (error) {
    usePresetFlowStore.setState({ pendingId: null });
    return { outcome: 'failed', reason: isStorageFull(error) ? 'storageFull' : 'writeFailed' };
  }
}

/** Deletes a user preset. If it is the loaded one, its sound stays in place, unsaved. */
export function deletePreset(id) {
  return presetOperations.runExclusive(async () => {
    try {
      await withStorageLock(() => removePresetRecord(id));
    } catch {
      showToast('library.deleteFailed');
      return;
    }
    markPatchUnsaved(id);
    await refreshLibrary();
  });
}
