// The interface's way to the session's patch.
import { synthEngine } from '../services/audio/synthEngine.js';
import { readPath } from '../session/patchValues.js';
import { hookOnto } from './hookOnto.js';

const { session } = synthEngine;

/** `{ patch, baseline, dirty }`. */
export const usePatchStore = hookOnto(session.patchStore);

export const useTimeline = hookOnto(session.timeline);

export const { beginEdit, endEdit, undo, redo, compare, clearHistory } = session;

export const setPatchValues = session.edit;

/** Replaces the patch with no question asked. The interface goes through presetFlow.js. */
export const loadPatch = session.load;

export const borrowIntoPatch = session.borrow;

export const markPatchSaved = session.markSaved;
export const markPatchUnsaved = session.markUnsaved;

export function usePatchValue(path) {
  return usePatchStore((state) => readPath(state.patch, path));
}

export function getPatchValue(path) {
  return readPath(usePatchStore.getState().patch, path);
}

export function setPatchValue(path, value) {
  setPatchValues({ [path]: value });
}

/** Calls back when another sound takes the patch's place: by a load, its undoing, or a host. */
export function onLoad(listener) {
  return usePatchStore.subscribe((version, before) => {
    if (version.lineage !== before.lineage) listener(version);
  });
}
