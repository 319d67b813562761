import { FACTORY_INDEX } from '../src/preset/factory.js';
import { expect, test } from './support/fixtures.js';
import {
  launchWith,
  leaveBrowser,
  loadInitialPatch,
  openUserTab,
  presetRow,
  readStoredPresets,
  relaunch,
  saveAs,
  submitSave,
  typeCutoff,
  userPreset,
} from './support/library.js';
import { AUDIBLE_LEVEL } from './support/listen.js';

const DARK_PAD = { 'preset:dark': userPreset('dark', 'Dark Pad') };
const CUTOFF_READOUT = 'layers.0.filters.0.cutoff-value';

test('acceptance 1: Empty start', async ({ app, page }) => {
  await app.launch();
  await openUserTab(app);
  await expect(page.getByTestId('library-empty')).toContainText('Save your first sound');
  await app.tap('tab-factory');
  await expect(page.getByTestId('preset-count')).toHaveText('287 presets');
  await expect(presetRow(page, FACTORY_INDEX[0].name)).toHaveAttribute('aria-current', 'true');

  // Stepping back from the first preset reaches the last, and the list follows.
  await app.tap('preset-previous');
  await expect(presetRow(page, FACTORY_INDEX.at(-1).name)).toBeInViewport();
});

test('acceptance 2: Save and reload', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.hasAskedToPersist = true);
  });
  await app.launch();
  await loadInitialPatch(app);
  await typeCutoff(app, 800);
  await saveAs(app, 'Dark Pad', 'pad');
  await expect(page.getByTestId('dirty')).toBeHidden();
  expect(await page.evaluate(() => window.hasAskedToPersist)).toBe(true);

  await app.relaunch();
  await expect(page.getByTestId('preset-name')).toHaveText('Dark Pad');
  await loadInitialPatch(app);
  await openUserTab(app);
  await app.tap('category-bass');
  await expect(page.getByTestId('library-empty')).toContainText('No presets match');
  await app.tap('category-pad');
  await app.tap(presetRow(page, 'Dark Pad'));
  await leaveBrowser(app);
  await app.tap('tile-filters');
  await expect(page.getByTestId(CUTOFF_READOUT)).toHaveText('800 Hz');
});

test('acceptance 3: Duplicate name', async ({ app, page }) => {
  await launchWith(app, DARK_PAD);
  const before = await readStoredPresets(page);
  await app.tap('save');
  const cancelSpot = await app.pointOf('save-cancel');
  await submitSave(app, 'dark pad');
  await expect(page.getByRole('button', { name: 'Overwrite' })).toBeVisible();
  expect(await app.pointOf('save-cancel')).toEqual(cancelSpot);
  await app.tap(page.getByRole('button', { name: 'Rename' }));
  await expect(page.getByTestId('save-name')).toBeFocused();
  expect(await readStoredPresets(page)).toEqual(before);

  // A stray tap outside closes the sheet, and keeps what was typed.
  await app.tap({ x: 20, y: 300 });
  await expect(page.getByTestId('save-sheet')).toBeHidden();
  await app.tap('save');
  await expect(page.getByTestId('save-name')).toHaveValue('dark pad');
  await page.getByTestId('save-name').press('Enter');
  await app.tap('save-overwrite');
  await expect(page.getByTestId('preset-name')).toHaveText('dark pad');
  const after = await readStoredPresets(page);
  expect(Object.keys(after)).toEqual(['preset:dark']);
  expect(JSON.parse(after['preset:dark']).name).toBe('dark pad');
});

test('acceptance 4: Delete', async ({ app, page }) => {
  await launchWith(app, { ...DARK_PAD, 'preset:other': userPreset('other', 'Other') });
  await app.tap('browse');
  await app.dragBy(presetRow(page, FACTORY_INDEX[1].name), -110, 0);
  await expect(page.getByRole('button', { name: /Delete/ })).toHaveCount(0);

  await app.tap('tab-user');
  await app.dragBy(presetRow(page, 'Dark Pad'), -110, 0);
  await app.tap('delete');
  await app.tap('delete-confirm');
  await expect(presetRow(page, 'Dark Pad')).toBeHidden();
  await expect(page.getByTestId('preset-name')).toHaveText(FACTORY_INDEX[0].name);

  await relaunch(app);
  await openUserTab(app);
  await expect(page.getByTestId('preset-count')).toHaveText('1 preset');
  await expect(presetRow(page, 'Dark Pad')).toBeHidden();

  // The same without a swipe, from a computer keyboard.
  await page.getByRole('button', { name: 'Delete Other' }).press('Enter');
  await page.getByTestId('delete-confirm').press('Enter');
  await expect.poll(() => readStoredPresets(page)).toEqual({});
});

test('a long list opens at the loaded preset, scrolls, searches and plays', async ({
  app,
  page,
}) => {
  const presets = Array.from({ length: 300 }, (_, n) => userPreset(`u${n}`, `Étude ${n}`));
  await launchWith(app, {
    ...Object.fromEntries(presets.map((preset) => [`preset:${preset.id}`, preset])),
    settings: { tourDone: true, lastPresetId: 'u200' },
  });
  await app.tap('browse');
  await expect(presetRow(page, 'Étude 200')).toBeInViewport();
  await app.dragBy(presetRow(page, 'Étude 202'), 0, -120);
  await expect(presetRow(page, 'Étude 200')).not.toBeInViewport();
  await expect(page.getByTestId('preset-name')).toHaveText('Étude 200');

  await page.getByTestId('search').fill('ETUDE 47');
  await expect(page.getByTestId('preset-count')).toHaveText('3 presets');
  await app.holdKeys([60]);
  await app.tap(presetRow(page, 'Étude 147'));
  await expect(presetRow(page, 'Étude 147')).toHaveAttribute('aria-current', 'true');
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
});

test('Play auditions in the browser, and the picker takes a sound as one undo', async ({
  app,
  page,
}) => {
  const ending = (last) =>
    userPreset(last, `${'Wide warm evolving strings'.padEnd(38, ' pad')} ${last}`);
  await launchWith(app, { 'preset:1': ending('1'), 'preset:2': ending('2') });
  await app.tap('browse');
  await app.tap('play');
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  await expect(page.getByTestId('audition')).toBeChecked();
  await expect(page.getByTestId('dirty')).toBeHidden();

  await app.tap('load');
  await app.tap('load-sound');
  await app.tap('category-bass');
  await expect(presetRow(page, FACTORY_INDEX[0].name)).toBeHidden();
  await app.tap(presetRow(page, 'Foundation'));
  await app.tap(presetRow(page, 'Rubber Band'));
  await expect(presetRow(page, 'Rubber Band')).toHaveAttribute('aria-current', 'true');
  await expect(page.getByTestId('preset-name')).toHaveText(FACTORY_INDEX[0].name);
  await app.tap('undo');
  await expect(page.getByTestId('toast')).toHaveText('Undone: Sound of “Rubber Band”');
  await expect(presetRow(page, 'Foundation')).toHaveAttribute('aria-current', 'true');
  await app.tap('undo');

  await leaveBrowser(app);
  await openUserTab(app);
  await expect(page.getByTestId('load')).toContainText('Everything');
  await app.tap('preset-2');
  // Long names keep their ends, in the list and in the header.
  for (const place of ['preset-2', 'preset-name']) {
    await expect(page.getByTestId(place).getByText(/^.{0,8}2$/)).toBeInViewport({ ratio: 1 });
  }
});
