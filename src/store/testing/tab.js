import omitBy from 'lodash/omitBy.js';
import uniqueId from 'lodash/uniqueId.js';
import { createEngine } from '../../engine/index.js';
import { createSignal } from '../../utils/signal.js';

export const CUTOFF = 'layers.0.filters.0.cutoff';

// These hold no state of a tab's own, and are slow to load again.
const SHARED_MODULES = [
  '../../preset/factory.js',
  '../../preset/schema.js',
  '../../services/files/fileText.js',
  '../../services/storage/writeStamps.js',
  '../../services/translation.js',
  'valibot',
  'zustand',
].map((path) => [path, jest.requireActual(path)]);

const openTabs = [];

/** Waits for every storage call that is under way. */
export const settle = () => new Promise(jest.requireActual('timers').setImmediate);

/**
 * Launches a fresh copy of all the stores over `disk`, as a new tab or a relaunch does. `memory` is
 * what outlasts the tab's reloads.
 */
export async function openTab(disk, { pluginHost = null, memory = {} } = {}) {
  const leaving = createSignal();
  const savedFiles = [];

  jest.resetModules();
  for (const [path, exported] of SHARED_MODULES) jest.doMock(path, () => exported);
  jest.doMock('@react-native-async-storage/async-storage', () => disk.asyncStorage);
  jest.doMock('../../services/pluginHost', () => ({ pluginHost }));
  jest.doMock('../../services/storage/storageLifecycle', () => ({
    requestPersistentStorage: () => {},
    subscribeToLeaving: leaving.subscribe,
  }));
  jest.doMock('../../services/storage/tabs', () => ({
    withStorageLock: (operation) => disk.lock.runExclusive(operation),
    claimKey: async (key) => (disk.claims[key] ??= tab) === tab,
    createTabId: uniqueId,
    recallForTab: (name) => memory[name] ?? null,
    rememberForTab: (name, text) => (memory[name] = text),
  }));
  jest.doMock('../../services/files/files', () => ({
    saveFile: async (file) => savedFiles.push(file),
    subscribeToDrops: () => () => {},
  }));
  const tab = {
    ...require('../../services/audio/synthEngine.js'),
    ...require('../browsingStore.js'),
    ...require('../interfaceStore.js'),
    ...require('../launch.js'),
    ...require('../libraryStore.js'),
    ...require('../patchStore.js'),
    ...require('../performanceStore.js'),
    ...require('../presetExport.js'),
    ...require('../presetFlow.js'),
    ...require('../presetImport.js'),
    ...require('../presetSaving.js'),
    ...require('../settingsStore.js'),
    ...require('../starStore.js'),
    ...require('../transferStore.js'),
    savedFiles,
    patch: () => tab.usePatchStore.getState().patch,
    isDirty: () => tab.usePatchStore.getState().dirty,
    toast: () => tab.useInterfaceStore.getState().toast?.key,
    prompt: () => tab.usePresetFlowStore.getState().prompt,
    library: () => tab.useLibraryStore.getState(),
    save: (name, options) => tab.savePreset({ name, category: 'pad', ...options }),
    /** The app goes to the background. */
    async leave() {
      leaving.emit();
      await settle();
    },
    /** Ends the tab with no warning. */
    kill() {
      tab.shutDown();
      disk.claims = omitBy(disk.claims, (claimant) => claimant === tab);
    },
    async reload() {
      await tab.leave();
      tab.kill();
      return openTab(disk, { memory });
    },
  };
  tab.synthEngine.startEngine(createEngine);
  tab.synthEngine.calls.length = 0;
  openTabs.push(tab);
  await tab.launch();
  return tab;
}

afterEach(() => {
  for (const tab of openTabs.splice(0)) tab.shutDown();
});
