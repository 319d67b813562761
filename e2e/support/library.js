// Working the preset flow, and looking at what it has stored.
import { expect } from '@playwright/test';
import { createInitPreset } from '../../src/preset/index.js';
import { leaveRecords } from './storedPreset.js';
import { typeValue } from './typeValue.js';

export const userPreset = (id, name, category = 'pad') => ({
  ...createInitPreset(),
  id,
  name,
  category,
  origin: 'user',
});

/** Launches over storage that holds `records`, text or JSON by key, with the tour done. */
export async function launchWith(app, records = {}) {
  await leaveRecords(app.page, { settings: { tourDone: true }, ...records });
  await relaunch(app);
}

export const relaunch = (app) => app.launch({ skipTour: false });

/** The text in IndexedDB of every key that begins with `start`, by key. */
export const readStored = (page, start) =>
  page.evaluate(async (from) => {
    const settled = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await settled(indexedDB.open('twinlayer'));
    const store = database.transaction('records').objectStore('records');
    const range = IDBKeyRange.bound(from, `${from}\uffff`);
    const [keys, texts] = await Promise.all(
      [store.getAllKeys(range), store.getAll(range)].map(settled)
    );
    database.close();
    return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
  }, start);

export const waitForMove = (page) =>
  page.waitForFunction(
    () => !Object.keys(localStorage).some((key) => /^(preset:|settings)/.test(key))
  );

/** The stored text of every user preset, by key. */
export async function readStoredPresets(page) {
  await waitForMove(page);
  return readStored(page, 'preset:');
}

/** The cutoff in each draft that is on disk. */
export async function readDraftCutoffs(page) {
  const texts = Object.values(await readStored(page, 'draft'));
  return texts.map((text) => JSON.parse(text).patch.layers[0].filters[0].cutoff).sort();
}

export const presetRow = (page, name) =>
  page.getByTestId('preset-list').getByRole('button', { name: new RegExp(`^${name},`) });

export async function openUserTab(app) {
  await app.tap('browse');
  await app.tap('tab-user');
}

export async function leaveBrowser(app) {
  await app.tap('back');
  await expect(app.page.getByTestId('browser')).toHaveCount(0);
}

/** Presses New, which leads to the main panel. */
export async function loadInitialPatch(app) {
  await app.tap('browse');
  await app.tap('new');
  await expect(app.page.getByTestId('preset-name')).toHaveText('Init');
  await expect(app.page.getByTestId('browser')).toHaveCount(0);
}

export async function submitSave(app, name) {
  await app.page.getByTestId('save-name').fill(name);
  await app.tap('save-confirm');
}

export async function saveAs(app, name, category) {
  await app.tap('save');
  if (category) await app.tap(`save-category-${category}`);
  await submitSave(app, name);
  await expect(app.page.getByTestId('save-sheet')).toBeHidden();
}

export const WITH_DARK_PAD_LOADED = {
  'preset:dark': userPreset('dark', 'Dark Pad'),
  settings: { tourDone: true, lastPresetId: 'dark' },
};
export const CUTOFF = 'layers.0.filters.0.cutoff';

export const cutoffOf = (text) => JSON.parse(text).layers[0].filters[0].cutoff;

export async function typeCutoff(app, hertz) {
  await app.tap('tile-filters');
  await typeValue(app, CUTOFF, String(hertz));
  await expect(app.page.getByTestId('dirty')).toBeVisible();
}
