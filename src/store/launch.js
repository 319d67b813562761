import { subscribeToDrops } from '../services/files/files';
import { pluginHost } from '../services/pluginHost';
import { claimDraft } from '../services/storage/draftRecord.js';
import { subscribeToPresetRecords } from '../services/storage/presetRecords.js';
import { leavePendingSettings } from '../services/storage/settingsRecord.js';
import { subscribeToStarsRecord } from '../services/storage/starsRecord.js';
import { subscribeToLeaving } from '../services/storage/storageLifecycle';
import { keepDraft } from './draftKeeper.js';
import { showToast, useInterfaceStore } from './interfaceStore.js';
import { followOtherTab } from './libraryStore.js';
import { startMidi } from './midiStore.js';
import { rememberTabPreset, restorePatch } from './patchRestoring.js';
import { clearHistory, onLoad } from './patchStore.js';
import { cancelPrompt } from './presetFlow.js';
import { importFiles } from './presetImport.js';
import { restoreSettings } from './settingsStore.js';
import { refreshStars } from './starStore.js';

const subscriptions = [];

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
  const [claimed] = await Promise.all([pluginHost ? null : claimDraft(), restoreSettings()]);
  if (!pluginHost) {
    await restorePatch(claimed);
    clearHistory();
    subscriptions.push(rememberTabPreset());
    startMidi();
  }
  subscriptions.push(
    pluginHost ? pluginHost.subscribeNotices(showToast) : keepDraft(),
    // A host's word is final, also while the user is being asked about the patch.
    onLoad(cancelPrompt),
    subscribeToLeaving(leavePendingSettings),
    subscribeToPresetRecords(followOtherTab),
    subscribeToStarsRecord(refreshStars),
    subscribeToDrops(importFiles)
  );
  useInterfaceStore.setState({ launched: true });
}
