// Undo and redo of the pattern. Every change of it is one entry, wherever it comes from, except
// that all changes between openEntry() and closeEntry() are one entry together.
import isEqual from 'lodash/isEqual.js';
import { temporal } from 'zundo';
import { create, useStore } from 'zustand';
import { getPatchValue, setPatchValue, usePatchStore } from '../patchStore.js';

const MAX_ENTRIES = 200;

const current = () => ({ sequence: getPatchValue('seq') });
const useCheckpoint = create(temporal(current, { limit: MAX_ENTRIES, equality: isEqual }));
const timeline = useCheckpoint.temporal;
const checkpoint = () => useCheckpoint.setState(current());

// A set, since two thumbs and a recording can overlap.
const openers = new Set();

export function openEntry(opener) {
  openers.add(opener);
}

export function closeEntry(opener) {
  if (openers.delete(opener) && openers.size === 0) checkpoint();
}

/** Makes what `edit` changes a part of the newest entry. */
export function amendEntry(edit) {
  timeline.getState().pause();
  edit();
  timeline.getState().resume();
}

function travel(direction) {
  // Undo in the middle of a recording takes back what has been recorded so far.
  checkpoint();
  timeline.getState()[direction]();
  setPatchValue('seq', useCheckpoint.getState().sequence);
}

export const undoEdit = () => travel('undo');
export const redoEdit = () => travel('redo');

export function useHistory() {
  const saved = useCheckpoint((state) => state.sequence);
  const isOpen = usePatchStore((state) => !isEqual(state.patch.seq, saved));
  const hasPast = useStore(timeline, (state) => state.pastStates.length > 0);
  const hasFuture = useStore(timeline, (state) => state.futureStates.length > 0);
  return { canUndo: hasPast || isOpen, canRedo: hasFuture && !isOpen };
}

usePatchStore.subscribe((state, before) => {
  if (state.loadCount !== before.loadCount) {
    checkpoint();
    timeline.getState().clear();
  } else if (state.patch.seq !== before.patch.seq && openers.size === 0) {
    checkpoint();
  }
});
