import { FACTORY_INDEX } from '../src/preset/factory.js';
import { expect, test } from './support/fixtures.js';
import {
  CUTOFF,
  cutoffOf,
  launchWith,
  openUserTab,
  readStoredPresets,
  relaunch,
  saveAs,
  submitSave,
  typeCutoff,
  userPreset,
  WITH_DARK_PAD_LOADED,
} from './support/library.js';

test('an unsaved patch survives a relaunch, and asks before it is replaced', async ({
  app,
  page,
}) => {
  await launchWith(app, WITH_DARK_PAD_LOADED);
  await typeCutoff(app, 640);
  await relaunch(app);
  await expect(page.getByTestId('dirty')).toBeVisible();

  await app.tap('browse');
  await app.tap('new');
  await app.tap('prompt-cancel');
  await expect(page.getByTestId('preset-name')).toHaveText('Dark Pad');
  await app.tap('new');
  await app.tap('prompt-save');
  await app.tap('save-confirm');
  await expect(page.getByTestId('preset-name')).toHaveText('Init');
  expect(cutoffOf((await readStoredPresets(page))['preset:dark'])).toBe(640);

  await expect(page.getByTestId('browser')).toHaveCount(0);
  await typeCutoff(app, 300);
  await app.tap('preset-next');
  await app.tap('prompt-discard');
  await expect(page.getByTestId('preset-name')).toHaveText('Dark Pad');
  await expect(page.getByTestId(`${CUTOFF}-value`)).toHaveText('640 Hz');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('draft'))).toBeNull();
});

test('a corrupt record is reported, skipped and left untouched', async ({ app, page }) => {
  const corrupt = JSON.stringify(userPreset('bad', 'Bad')).slice(0, 900);
  await launchWith(app, {
    'preset:dark': userPreset('dark', 'Dark Pad'),
    'preset:bad': corrupt,
    draft: corrupt,
  });
  await expect(page.getByTestId('preset-name')).toHaveText(FACTORY_INDEX[0].name);
  await openUserTab(app);
  await expect(page.getByTestId('unreadable-notice')).toHaveText('1 preset could not be read');
  await saveAs(app, 'Bad');
  await expect(page.getByTestId('preset-count')).toHaveText('2 presets');
  expect((await readStoredPresets(page))['preset:bad']).toBe(corrupt);
});

test('full storage shows an error, and keeps the patch and the typed name', async ({
  app,
  page,
}) => {
  await launchWith(app, WITH_DARK_PAD_LOADED);
  await typeCutoff(app, 640);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // Too large for what is left: try half.
      }
    }
  });
  await app.tap('save');
  await submitSave(app, 'Second');
  await expect(page.getByRole('alert').filter({ hasText: 'storage is full' })).toBeVisible();
  await expect(page.getByTestId('dirty')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem(`filler-${2 ** 22}`));
  await app.tap('save-confirm');
  await expect(page.getByTestId('preset-name')).toHaveText('Second');
  const stored = Object.values(await readStoredPresets(page));
  expect(stored.map(cutoffOf).sort()).toEqual([20000, 640]);
});

for (const [moment, storedCutoff] of [
  ['before', 20000],
  ['after', 640],
]) {
  test(`a reload just ${moment} a save’s write loses nothing`, async ({ app, page }) => {
    await launchWith(app, WITH_DARK_PAD_LOADED);
    await typeCutoff(app, 640);
    await page.waitForFunction(() => localStorage.getItem('draft'));
    // From the preset's write onward nothing more reaches storage, as if the page had died.
    await page.evaluate((isWritten) => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function dieAtPreset(key, text) {
        const isPreset = key.startsWith('preset:');
        if (!isPreset || isWritten) setItem.call(this, key, text);
        if (!isPreset) return;
        Storage.prototype.setItem = Storage.prototype.removeItem = () => {};
        window.hasDied = true;
      };
    }, moment === 'after');
    await app.tap('save');
    await app.tap('save-confirm');
    await page.waitForFunction(() => window.hasDied);

    await relaunch(app);
    await app.tap('tile-filters');
    await expect(page.getByTestId(`${CUTOFF}-value`)).toHaveText('640 Hz');
    expect(Object.values(await readStoredPresets(page)).map(cutoffOf)).toEqual([storedCutoff]);
  });
}
