import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual.js';
import isError from 'lodash/isError.js';
import { create } from 'zustand';
import { FACTORY_INDEX, loadFactoryPreset } from '../preset/factory.js';
import { PresetError } from '../preset/schema.js';
import { readPresetRecord } from '../services/storage/presetRecords.js';
import { listChanges } from '../session/patchValues.js';
import { selectCurrentPreset } from './browsingStore.js';
import { readIndex } from './libraryIndex.js';
import { markPatchSaved, markPatchUnsaved, usePatchStore } from './patchStore.js';
import { compareNames, searchPresets } from './presetSearch.js';
import { refreshStars, useStarStore } from './starStore.js';

/** As a filter's category, this lists the starred presets of every category. */
export const STARRED = 'starred';

export const useLibraryStore = create(() => ({
  /** `{ id, name, category, origin, tone, traits }` of each readable user preset, by name. */
  userPresets: [],
  unreadableIds: [],
  oversizedCount: 0,
  /** 'reading' until storage first answers, then 'ready' or 'failed'. */
  status: 'reading',
  /** What the browser lists. Previous and next walk the same list. */
  filter: { origin: 'factory', category: null, query: '' },
}));

const { getState, setState } = useLibraryStore;

const reading = new Mutex();

function show(entries) {
  const { userPresets } = getState();
  const summaries = entries.flatMap(({ summary }) => summary ?? []).sort(compareNames);
  setState({
    userPresets: isEqual(summaries, userPresets) ? userPresets : summaries,
    unreadableIds: entries.flatMap(({ id, fault }) => (fault ? id : [])),
    oversizedCount: entries.filter(({ fault }) => fault === 'tooLarge').length,
    status: 'ready',
  });
}

/** Reads what has changed in storage, shows the user presets and returns them. Can reject. */
export function readLibrary() {
  return reading.runExclusive(async () => {
    show(await readIndex(show));
    return getState().userPresets;
  });
}

/** Brings the lists, the stars and the loaded preset up to date with storage. Never rejects. */
export async function refreshLibrary() {
  try {
    await Promise.all([readLibrary(), refreshStars()]);
    await followStoredPreset();
  } catch {
    setState({ status: 'failed' });
  }
}

/** Another tab has written presets. A library that nothing has listed yet can stay unread. */
export const followOtherTab = () =>
  getState().status === 'reading' && !reading.isLocked() ? followStoredPreset() : refreshLibrary();

const hasSameSound = (first, second) => listChanges(first, second).length === 0;

/** Has the loaded preset follow its record, where that was deleted, renamed or given its sound. */
export async function followStoredPreset() {
  const before = usePatchStore.getState();
  const { id, origin } = before.patch;
  if (origin !== 'user') return;
  const record = await readPresetRecord(id).catch((error) => error);
  // Storage that does not answer says nothing about the record.
  if (isError(record) && !(record instanceof PresetError)) return;
  const stored = record?.preset;
  const version = usePatchStore.getState();
  const { patch, baseline } = version;
  if (patch.id !== id || baseline !== before.baseline || isEqual(stored ?? null, baseline)) return;
  if (!stored) return markPatchUnsaved(id);
  const { name, category, tempo } = stored;
  const isRenamed = baseline && hasSameSound(stored, baseline) && tempo === baseline.tempo;
  if (isRenamed || hasSameSound(stored, patch)) return markPatchSaved(stored, version);
  // The baseline keeps the sound that was loaded, so that saving over the other one asks first.
  if (baseline && (name !== baseline.name || category !== baseline.category)) {
    markPatchSaved({ ...baseline, name, category });
  }
}

/** A user or factory preset as `{ preset, notices }`, or null. Rejects if it is unreadable. */
export async function findPreset(id) {
  const preset = loadFactoryPreset(id);
  return preset ? { preset, notices: [] } : readPresetRecord(id);
}

export function listPresets(
  { origin, category, query },
  userPresets = getState().userPresets,
  stars = useStarStore.getState().stars
) {
  const isShown = (preset) =>
    category === STARRED ? stars.has(preset.id) : category === null || preset.category === category;
  return searchPresets((origin === 'user' ? userPresets : FACTORY_INDEX).filter(isShown), query);
}

export function setFilter(changes) {
  setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
}

/** The browser's filter if it lists the current preset; otherwise that preset's whole tab. */
export function findFilterAroundPatch() {
  const { filter, status } = getState();
  const { id, origin } = selectCurrentPreset(usePatchStore.getState());
  const wholeTab = { origin, category: null, query: '' };
  const isListedBy = (candidate) => listPresets(candidate).some((preset) => preset.id === id);
  if (origin === 'user' && status === 'reading') return wholeTab;
  return [filter, wholeTab].find(isListedBy) ?? filter;
}

/** Makes the browser list the current preset. */
export function revealPatch() {
  setFilter(findFilterAroundPatch());
}
