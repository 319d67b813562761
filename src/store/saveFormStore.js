import { create } from 'zustand';
import { usePatchStore } from './patchStore.js';

/** What has been entered in the save sheet. It outlives the sheet, so a stray tap loses nothing. */
export const useSaveFormStore = create(() => ({ name: null, category: null }));

export function editSaveForm(changes) {
  useSaveFormStore.setState(changes);
}

export function resetSaveForm() {
  useSaveFormStore.setState(useSaveFormStore.getInitialState());
}

usePatchStore.subscribe((state, previous) => {
  if (state.loadCount !== previous.loadCount) resetSaveForm();
});
