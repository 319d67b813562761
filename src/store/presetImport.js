import chunk from 'lodash/chunk.js';
import map from 'lodash/map.js';
import { FACTORY_INDEX } from '../preset/factory.js';
import { createInitPreset } from '../preset/initialPreset.js';
import { pickFiles } from '../services/files/files';
import { isStorageFull } from '../services/storage/keyValueStorage.js';
import {
  listPresetStamps,
  readPresetTexts,
  writePresetRecords,
} from '../services/storage/presetRecords.js';
import { withStorageLock } from '../services/storage/tabs';
import { createImportPlanner } from '../services/transfer/importPlanner.js';
import { readPresetFile } from '../services/transfer/presetFiles.js';
import { mapInSlices } from '../utils/mapInSlices.js';
import { showToast } from './interfaceStore.js';
import { refreshLibrary, setFilter } from './libraryStore.js';
import { addStars } from './starStore.js';
import { useTransferStore } from './transferStore.js';

const FACTORY_IDS = map(FACTORY_INDEX, 'id');

// Each write waits for the disk, so it takes several presets along.
const PRESETS_PER_WRITE = 50;

/** Counts each preset once it is stored, so that the report holds if storage gives out. */
async function store(plans, report) {
  try {
    await writePresetRecords(map(plans, 'record'));
  } catch (error) {
    if (plans.length === 1) throw error;
    for (const plan of plans) await store([plan], report);
    return;
  }
  report.addedCount += plans.length;
  for (const { given, record } of plans) {
    if (record.name !== given.name) report.renamed.push({ from: given.name, to: record.name });
  }
}

async function importFile(file, { planner, report, onProgress }) {
  const { entries, stars, fault } = await readPresetFile(file);
  if (fault) return void report.unreadable.push({ file: file.name, fault });
  const idsHere = new Map(FACTORY_IDS.map((id) => [id, id]));
  const batches = chunk(entries, PRESETS_PER_WRITE);
  for (const [index, batch] of batches.entries()) {
    const plans = await mapInSlices(batch, planner.plan);
    for (const { given, id, record, ...refusal } of plans) {
      if (refusal.fault) report.unreadable.push({ file: file.name, ...refusal });
      else idsHere.set(given.id, id);
      if (id && !record) report.skippedCount += 1;
    }
    const additions = plans.filter(({ record }) => record);
    await (additions.length ? store(additions, report) : new Promise((go) => setTimeout(go)));
    onProgress((index + 1) / batches.length);
  }
  const starsHere = stars.map((id) => idsHere.get(id)).filter(Boolean);
  if (starsHere.length > 0) await addStars(starsHere);
}

async function importAll(files, report) {
  const planner = createImportPlanner([...FACTORY_IDS, createInitPreset().id]);
  const stored = await readPresetTexts([...(await listPresetStamps()).keys()]);
  await mapInSlices(stored, planner.addStored);
  for (const [index, file] of files.entries()) {
    const onProgress = (share) =>
      useTransferStore.setState({ percent: Math.floor((100 * (index + share)) / files.length) });
    await importFile(file, { planner, report, onProgress });
  }
}

/** Adds the presets of these files to the library, and shows a report. Never rejects. */
export async function importFiles(files) {
  if (files.length === 0) return;
  if (useTransferStore.getState().view === 'importing') return showToast('library.import.busy');
  useTransferStore.setState({ view: 'importing', percent: 0 });
  const report = {
    addedCount: 0,
    skippedCount: 0,
    /** `{ from, to }` for each added preset whose name was taken. */
    renamed: [],
    /** `{ file, fault }`, with `name` and `field` where one entry is at fault. */
    unreadable: [],
    /** 'storageFull' or 'writeFailed' if it did not get to the end. */
    stoppedBy: null,
  };
  try {
    await withStorageLock(() => importAll(files, report));
  } catch (error) {
    report.stoppedBy = isStorageFull(error) ? 'storageFull' : 'writeFailed';
  }
  if (report.addedCount > 0) setFilter({ origin: 'user', category: null, query: '' });
  useTransferStore.setState({ view: 'report', report });
  await refreshLibrary();
}

export const chooseAndImport = () =>
  pickFiles().then(importFiles, () => showToast('library.import.notOpened'));
