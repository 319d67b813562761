import { create } from 'zustand';
import { onLoad } from './patchStore.js';

/** What has been entered in the save sheet. It outlives the sheet, so a stray tap loses nothing. */
export const useSaveFormStore = create(() => ({ name: null, category: null }));

export function editSaveForm(changes) {
  useSaveFormStore.setState(changes);
}

export function resetSaveForm() {
  useSaveFormStore.setState(useSaveFormStore.getInitialState());
}

onLoad(resetSaveForm);
