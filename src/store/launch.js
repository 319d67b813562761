import { FACTORY_INDEX } from '../preset/factory.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { pluginHost } from '../services/pluginHost';
import { claimDraft } from '../services/storage/draftRecord.js';
import { subscribeToPresetRecords } from '../services/storage/presetRecords.js';
import { keepDraft } from './draftKeeper.js';
import { showToast, useInterfaceStore } from './interfaceStore.js';
import { refreshLibrary } from './libraryStore.js';
import { startMidi } from './midiStore.js';
import { clearHistory, loadPatch, onLoad } from './patchStore.js';
import { cancelPrompt, fetchPreset, showNotices } from './presetFlow.js';
import { restoreSettings, useSettingsStore } from './settingsStore.js';

const subscriptions = [];

async function restorePatch() {
  const draft = await claimDraft().catch(() => null);
  if (draft) {
    loadPatch(draft.patch, draft.baseline);
    showToast('library.draftRestored');
    showNotices(draft.notices);
    return;
  }
  const { lastPresetId } = useSettingsStore.getState();
  const { preset, notices } =
    (lastPresetId && (await fetchPreset(lastPresetId))) || (await fetchPreset(FACTORY_INDEX[0].id));
  loadPatch(preset);
  showNotices(notices);
}

/** Stops what `launch` started. */
export function shutDown() {
  for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
}

/**
 * Restores the settings and the patch. Nothing stored can make it reject. It reads only the one
 * preset that it needs: the rest of the library is read when something first lists it.
 */
export async function launch() {
  shutDown();
  // The engine warms up on its own thread, while storage is read and the panel is drawn.
  synthEngine.prepare();
  await restoreSettings();
  if (!pluginHost) {
    await restorePatch();
    clearHistory();
    startMidi();
  }
  subscriptions.push(
    pluginHost ? pluginHost.subscribeNotices(showToast) : keepDraft(),
    // A host's word is final, also while the user is being asked about the patch.
    onLoad(cancelPrompt),
    subscribeToPresetRecords(refreshLibrary)
  );
  useInterfaceStore.setState({ launched: true });
}
