import throttle from 'lodash/throttle.js';
import { clearDraft, writeDraft } from '../services/storage/draftRecord.js';
import { isStorageFull } from '../services/storage/keyValueStorage.js';
import { subscribeToLeaving } from '../services/storage/storageLifecycle';
import { showToast } from './interfaceStore.js';
import { usePatchStore } from './patchStore.js';

const DRAFT_INTERVAL_MILLISECONDS = 500;

let isKeeping = false;
let isFailing = false;

const storeSoon = throttle(() => storeDraft(), DRAFT_INTERVAL_MILLISECONDS, { leading: false });

/** Brings the draft up to date now. Never rejects. */
async function storeDraft(options) {
  storeSoon.cancel();
  if (!isKeeping) return;
  const { patch, baseline, dirty } = usePatchStore.getState();
  try {
    await (dirty ? writeDraft(patch, baseline, options) : clearDraft());
    isFailing = false;
  } catch {
    if (dirty && !isFailing) showToast('library.draftNotStored');
    isFailing = true;
  }
}

/**
 * Runs `save`, which stores the patch. If the app is killed just after it, the draft holds the same
 * sound, and the next launch sees that it was saved. In a full storage the draft gives up its room.
 */
export async function saveOverDraft(save) {
  if (usePatchStore.getState().dirty) await storeDraft();
  try {
    return await save();
  } catch (error) {
    if (!isKeeping || !isStorageFull(error)) throw error;
  }
  storeSoon.cancel();
  try {
    await clearDraft();
    return await save();
  } catch (error) {
    await storeDraft();
    throw error;
  }
}

/** Keeps a stored copy of the patch for as long as it is dirty. Returns a function that stops. */
export function keepDraft() {
  isKeeping = true;
  const stopWatching = usePatchStore.subscribe((state, previous) => {
    if (state.dirty && state.baseline === previous.baseline) storeSoon();
    // A save, a load or a deletion must not be undone by a draft from just before it.
    else if (state.dirty || previous.dirty) storeDraft();
  });
  const stopListening = subscribeToLeaving(
    () => usePatchStore.getState().dirty && storeDraft({ isLeaving: true })
  );
  return () => {
    stopWatching();
    stopListening();
    storeSoon.cancel();
    isKeeping = false;
  };
}
