// Stars belong to no preset's record, so factory presets can have them and no patch turns dirty.
import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';
import { create } from 'zustand';
import { readStarsRecord, updateStarsRecord } from '../services/storage/starsRecord.js';
import { showToast } from './interfaceStore.js';

/** `stars` is a Set of preset ids, which is empty until the library is first read. */
export const useStarStore = create(() => ({ stars: new Set() }));

export const useIsStarred = (id) => useStarStore((state) => state.stars.has(id));

const turns = new Mutex();

/** Taps that are on show and not stored yet, oldest first. */
const pendingChanges = [];

function show(storedIds) {
  const stars = new Set(pendingChanges.reduce((ids, change) => change(ids), storedIds));
  if (!isEqual(stars, useStarStore.getState().stars)) useStarStore.setState({ stars });
}

/** Brings the stars up to date with storage. Never rejects. */
export const refreshStars = () => turns.runExclusive(() => readStarsRecord().then(show, () => {}));

/** Shows `change(ids)` at once, and takes it back if it can't be stored. Can reject. */
async function changeStars(change) {
  pendingChanges.push(change);
  show([...useStarStore.getState().stars]);
  try {
    await turns.runExclusive(() => updateStarsRecord(change).finally(() => pendingChanges.shift()));
  } finally {
    await refreshStars();
  }
}

export const addStars = (added) => changeStars((ids) => union(ids, added));

export const removeStar = (removed) => changeStars((ids) => ids.filter((id) => id !== removed));

/** Never rejects. */
export function toggleStar(id) {
  const changing = useStarStore.getState().stars.has(id) ? removeStar(id) : addStars([id]);
  return changing.catch(() => showToast('library.starNotStored'));
}
