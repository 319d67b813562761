import throttle from 'lodash/throttle.js';
import { clearDraft, writeDraft } from '../services/storage/draftRecord.js';
import { subscribeToLeaving } from '../services/storage/storageLifecycle';
import { showToast } from './interfaceStore.js';
import { usePatchStore } from './patchStore.js';

const DRAFT_INTERVAL_MILLISECONDS = 500;

/** Keeps a stored copy of the patch for as long as it is dirty. Returns a function that stops. */
export function keepDraft() {
  let failing = false;

  async function store() {
    const { patch, baseline, dirty } = usePatchStore.getState();
    try {
      await (dirty ? writeDraft(patch, baseline) : clearDraft());
      failing = false;
    } catch {
      if (dirty && !failing) showToast('library.draftNotStored');
      failing = true;
    }
  }

  const storeSoon = throttle(store, DRAFT_INTERVAL_MILLISECONDS, { leading: false });

  function storeNow() {
    storeSoon.cancel();
    store();
  }

  const stopWatching = usePatchStore.subscribe((state, previous) => {
    if (state.dirty && state.baseline === previous.baseline) storeSoon();
    // A save, a load or a deletion must not be undone by a draft from just before it.
    else if (state.dirty || previous.dirty) storeNow();
  });
  const stopListening = subscribeToLeaving(() => usePatchStore.getState().dirty && storeNow());

  return () => {
    stopWatching();
    stopListening();
    storeSoon.cancel();
  };
}
