// Working the preset flow, and looking at what it has stored.
import { expect } from '@playwright/test';
import { createInitPreset } from '../../src/preset/index.js';

export const userPreset = (id, name, category = 'pad') => ({
  ...createInitPreset(),
  id,
  name,
  category,
  origin: 'user',
});

/** Launches over storage that holds `records`, text or JSON by key, with the tour done. */
export async function launchWith(app, records = {}) {
  await app.page.addInitScript(
    (entries) => {
      if (window !== window.top || localStorage.length > 0) return;
      for (const [key, value] of entries) {
        localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
      }
    },
    Object.entries({ settings: { tourDone: true }, ...records })
  );
  await relaunch(app);
}

export const relaunch = (app) => app.launch({ skipTour: false });

/** The stored text of every user preset, by key. */
export const readStoredPresets = (page) =>
  page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith('preset:')))
  );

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
  await app.tap(`${CUTOFF}-value`);
  await app.page.getByTestId('value-input').fill(String(hertz));
  await app.tap('value-confirm');
  await expect(app.page.getByTestId('dirty')).toBeVisible();
}
