import { Mutex } from 'async-mutex';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import { readRecord } from '../preset/schema.js';
import { saveFile } from '../services/files/files';
import { readPresetText, readPresetTexts } from '../services/storage/presetRecords.js';
import { readStarsRecord } from '../services/storage/starsRecord.js';
import { writeBackups } from '../services/transfer/presetFiles.js';
import { i18n } from '../services/translation.js';
import { mapInSlices } from '../utils/mapInSlices.js';
import { showToast } from './interfaceStore.js';
import { readLibrary, useLibraryStore } from './libraryStore.js';
import { usePatchStore } from './patchStore.js';
import { tempoToSave } from './presetSaving.js';
import { closeTransfer } from './transferStore.js';

const exporting = new Mutex();

const saveJson = (name, contents) =>
  saveFile({ name, extension: 'json', mimeType: 'application/json', contents });

/** The key decides a record's id. All else stays as it is stored, in whichever format. */
const toFileText = ({ id, text }) =>
  text.includes(`"id":${JSON.stringify(id)},`)
    ? text.trim()
    : JSON.stringify({ ...readRecord(text), id });

/** Never rejects, and takes a double tap for one. */
async function runExport(save) {
  if (exporting.isLocked()) return;
  // The dialog closes last: iOS can't show the share sheet over one that is going.
  await exporting.runExclusive(save).catch(() => showToast('library.export.failed'));
  closeTransfer();
}

async function saveBackups(titleKey, contents) {
  const now = new Date();
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  for (const [index, text] of writeBackups(contents).entries()) {
    await saveJson(`${i18n.t(titleKey)} ${day}${index > 0 ? ` (${index + 1})` : ''}`, text);
  }
}

async function readUnreadable() {
  const records = await readPresetTexts(useLibraryStore.getState().unreadableIds);
  const [refused, unreadable] = partition(records, { text: null });
  if (refused.length > 0) showToast('library.export.leftOut', { count: refused.length });
  return unreadable;
}

/** Exports the loaded preset as it sounds, with its unsaved edits. */
export const exportPreset = () =>
  runExport(async () => {
    const { patch, dirty } = usePatchStore.getState();
    const text = !dirty && patch.origin === 'user' ? await readPresetText(patch.id) : null;
    const heard = dirty ? { ...patch, tempo: tempoToSave(patch) } : patch;
    await saveJson(patch.name, text ? toFileText({ id: patch.id, text }) : JSON.stringify(heard));
  });

export const exportBackup = () =>
  runExport(async () => {
    const stored = await readPresetTexts(map(await readLibrary(), 'id'));
    await saveBackups('library.export.backupFile', {
      presets: await mapInSlices(stored, toFileText),
      stars: await readStarsRecord(),
      unreadable: await readUnreadable(),
    });
  });

export const exportUnreadable = () =>
  runExport(async () => {
    const unreadable = await readUnreadable();
    await saveBackups('library.export.unreadableFile', { presets: [], stars: [], unreadable });
  });
