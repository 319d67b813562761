import pick from 'lodash/pick.js';
import { create } from 'zustand';
import { coerceValue } from '../preset/coerce.js';
import { createInitPreset } from '../preset/initialPreset.js';
import { PARAMETERS } from '../preset/parameters.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { isSamePatch, readPath, replacePath, shareUnchanged } from './patchValues.js';

const IDENTITY_FIELDS = ['id', 'name', 'category', 'origin', 'createdAt', 'updatedAt'];

const compared = (patch, baseline) => ({ patch, baseline, dirty: !isSamePatch(patch, baseline) });

/** A baseline made of the patch's own objects, so that comparing skips every untouched branch. */
const rebased = (patch, baseline) => compared(patch, shareUnchanged(patch, baseline));

const initialPatch = createInitPreset();

/** `baseline` is the preset as it was loaded or saved, or null if it is stored nowhere. */
export const usePatchStore = create(() => ({
  ...compared(initialPatch, initialPatch),
  loadCount: 0,
}));

export function usePatchValue(path) {
  return usePatchStore((state) => readPath(state.patch, path));
}

export function getPatchValue(path) {
  return readPath(usePatchStore.getState().patch, path);
}

/** Sets leaves or branches, by path. Numbers are clamped; unknown paths change nothing. */
export function setPatchValues(valuesByPath) {
  const { patch: before, baseline } = usePatchStore.getState();
  let patch = before;
  for (const [path, wanted] of Object.entries(valuesByPath)) {
    const field = PARAMETERS.get(path);
    if (!field) continue;
    const current = readPath(patch, path);
    const value = shareUnchanged(current, coerceValue(field, wanted, current));
    if (value === current) continue;
    synthEngine.setParam(path, value);
    patch = replacePath(patch, path, value);
  }
  if (patch !== before) usePatchStore.setState(compared(patch, baseline));
}

export function setPatchValue(path, value) {
  setPatchValues({ [path]: value });
}

/** Shows a patch that the engine already plays. */
export function adoptPatch(patch, baseline = patch) {
  usePatchStore.setState((state) => ({
    ...rebased(patch, baseline),
    loadCount: state.loadCount + 1,
  }));
}

/** Replaces the patch with no question asked. The interface goes through presetFlow.js. */
export function loadPatch(patch, baseline = patch) {
  synthEngine.loadPreset(patch);
  adoptPatch(patch, baseline);
}

/** Takes on a saved preset's identity. An edit made while it was being written stays dirty. */
export function markPatchSaved(preset) {
  usePatchStore.setState(({ patch }) =>
    rebased({ ...patch, ...pick(preset, IDENTITY_FIELDS) }, preset)
  );
}

export function markPatchUnsaved() {
  usePatchStore.setState(({ patch }) => compared(patch, null));
}
