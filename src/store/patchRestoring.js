// Which sound a launch opens with.
import { FACTORY_INDEX } from '../preset/factory.js';
import { clearDraft } from '../services/storage/draftRecord.js';
import { recallForTab, rememberForTab } from '../services/storage/tabs';
import { showToast } from './interfaceStore.js';
import { followStoredPreset } from './libraryStore.js';
import { loadPatch, usePatchStore } from './patchStore.js';
import { fetchPreset, showNotices } from './presetFlow.js';
import { updateSettings, useSettingsStore } from './settingsStore.js';

const TAB_PRESET = 'preset';

async function restoreDraft({ patch, baseline, notices, isBehind }) {
  loadPatch(patch, baseline);
  // The app may have been killed between a save and the clearing of its draft.
  await followStoredPreset();
  if (!usePatchStore.getState().dirty) {
    await updateSettings({ lastPresetId: patch.id });
    return clearDraft().catch(() => {});
  }
  showToast(isBehind ? 'library.draftBehind' : 'library.draftRestored');
  showNotices(notices);
}

async function restorePreset() {
  const { lastPresetId } = useSettingsStore.getState();
  const id = recallForTab(TAB_PRESET) ?? lastPresetId ?? FACTORY_INDEX[0].id;
  const record = await fetchPreset(id);
  const { preset, notices } = record ?? (await fetchPreset(FACTORY_INDEX[0].id));
  loadPatch(preset);
  showNotices(notices);
  // The user has been told, and is not told again.
  if (!record && id === lastPresetId) await updateSettings({ lastPresetId: null });
}

/** Loads the claimed draft, or else this tab's preset from before a reload, or else the last one loaded. */
export async function restorePatch({ draft, wasDamaged }) {
  await (draft ? restoreDraft(draft) : restorePreset());
  if (wasDamaged) showToast('library.draftDamaged');
}

/** Notes the loaded preset for a reload of this tab, from now on. Returns a function that stops. */
export function rememberTabPreset() {
  const remember = ({ patch }) => rememberForTab(TAB_PRESET, patch.id);
  remember(usePatchStore.getState());
  return usePatchStore.subscribe(
    (now, before) => now.patch.id === before.patch.id || remember(now)
  );
}
