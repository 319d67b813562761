import { i18n } from '../../services/translation.js';
import { dismissToast, showToast, useInterfaceStore } from '../../store/interfaceStore.js';
import { redo, undo, usePatchStore } from '../../store/patchStore.js';
import { followReturnedPreset, usePresetFlowStore } from '../../store/presetFlow.js';
import { describeChange } from './describeChange.js';

/** The message lies over controls, and is stale once the patch has changed again. */
function dismissAtNextEdit() {
  const { toast } = useInterfaceStore.getState();
  const stop = usePatchStore.subscribe(({ patch }, before) => {
    if (patch === before.patch) return;
    stop();
    if (useInterfaceStore.getState().toast === toast) dismissToast();
  });
}

/** Undoes or redoes, and says what. `direction` is 'undo' or 'redo'. */
export function travel(direction) {
  // The question on screen is about the patch as it is.
  if (usePresetFlowStore.getState().prompt) return;
  const change = { undo, redo }[direction]();
  if (!change) return;
  showToast(`history.done.${direction}`, { what: describeChange(i18n.t, change) });
  dismissAtNextEdit();
  if (change.isLoad) followReturnedPreset();
}
