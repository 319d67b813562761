import { i18n } from '../../services/translation.js';
import { showToast } from '../../store/interfaceStore.js';
import { redo, undo } from '../../store/patchStore.js';
import { followReturnedPreset, usePresetFlowStore } from '../../store/presetFlow.js';
import { describeChange } from './describeChange.js';

/** Undoes or redoes, and says what. `direction` is 'undo' or 'redo'. */
export function travel(direction) {
  // The question on screen is about the patch as it is.
  if (usePresetFlowStore.getState().prompt) return;
  const change = { undo, redo }[direction]();
  if (!change) return;
  showToast(`history.done.${direction}`, { what: describeChange(i18n.t, change) });
  if (change.isLoad) followReturnedPreset();
}
