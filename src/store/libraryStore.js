import { Mutex } from 'async-mutex';
import pick from 'lodash/pick.js';
import { create } from 'zustand';
import { FACTORY_INDEX, loadFactoryPreset } from '../preset/factory.js';
import { readPresetRecord, readPresetRecords } from '../services/storage/presetRecords.js';
import { shareUnchanged } from '../session/patchValues.js';
import { markPatchUnsaved, usePatchStore } from './patchStore.js';
import { compareNames, filterPresets } from './presetSearch.js';

export const useLibraryStore = create(() => ({
  /** `{ id, name, category, origin }` of each readable user preset, by name. */
  userPresets: [],
  unreadableCount: 0,
  oversizedCount: 0,
  /** 'reading' until storage first answers, then 'ready' or 'failed'. */
  status: 'reading',
  /** What the browser lists. Previous and next walk the same list. */
  filter: { origin: 'factory', category: null, query: '' },
}));

const { getState, setState } = useLibraryStore;

const reading = new Mutex();

const summarize = ({ preset }) => pick(preset, ['id', 'name', 'category', 'origin']);

/** Reads the user presets from storage, shows them and returns their records. Can reject. */
export function readLibrary() {
  return reading.runExclusive(async () => {
    const { records, ...counts } = await readPresetRecords();
    const summaries = records.map(summarize).sort(compareNames);
    const userPresets = shareUnchanged(getState().userPresets, summaries);
    setState({ ...counts, userPresets, status: 'ready' });
    return records;
  });
}

/** Brings the lists up to date with storage. Never rejects. */
export async function refreshLibrary() {
  try {
    await readLibrary();
    await noticeLostBaseline();
  } catch {
    setState({ status: 'failed' });
  }
}

/** If the loaded preset has left storage, its sound now exists only here. */
async function noticeLostBaseline() {
  const { baseline } = usePatchStore.getState();
  if (baseline?.origin !== 'user') return;
  if (getState().userPresets.some((preset) => preset.id === baseline.id)) return;
  const record = await readPresetRecord(baseline.id).catch(() => null);
  if (!record && usePatchStore.getState().baseline === baseline) markPatchUnsaved(baseline.id);
}

/** A user or factory preset as `{ preset, notices }`, or null. Rejects if it is unreadable. */
export async function findPreset(id) {
  const preset = loadFactoryPreset(id);
  return preset ? { preset, notices: [] } : readPresetRecord(id);
}

export function listPresets({ origin, category, query }, userPresets) {
  return filterPresets(origin === 'user' ? userPresets : FACTORY_INDEX, category, query);
}

export function setFilter(changes) {
  setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

/** The browser's filter if it lists the loaded preset; otherwise that preset's whole tab. */
export function findFilterAroundPatch() {
  const { filter, userPresets, status } = getState();
  const { id, origin } = usePatchStore.getState().patch;
  const wholeTab = { origin, category: null, query: '' };
  const isListedBy = (candidate) =>
    listPresets(candidate, userPresets).some((preset) => preset.id === id);
  if (origin === 'user' && status === 'reading') return wholeTab;
  return [filter, wholeTab].find(isListedBy) ?? filter;
}

/** Makes the browser list the loaded preset. */
export function revealPatch() {
  setFilter(findFilterAroundPatch());
}
