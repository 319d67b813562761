// What an edit has pushed out of the patch, kept until another sound loads so that it can come back.
import { onLoad, setPatchValues, usePatchStore } from './patchStore.js';

const shelf = new Map();
onLoad(() => shelf.clear());

/** Makes the edit of `rule(patch, setAside)`, which returns `{ edits, setAside }`. */
export function editSettingAside(key, rule) {
  const { edits, setAside } = rule(usePatchStore.getState().patch, shelf.get(key));
  shelf.set(key, setAside);
  setPatchValues(edits);
}
