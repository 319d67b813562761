import { FACTORY_INDEX } from '../src/preset/factory.js';
import { openProfile, openTab } from './support/browserProfile.js';
import { expect, test } from './support/fixtures.js';
import {
  CUTOFF,
  cutoffOf,
  launchWith,
  openUserTab,
  presetRow,
  readDraftCutoffs,
  readStoredPresets,
  relaunch,
  saveAs,
  submitSave,
  typeCutoff,
  userPreset,
  waitForMove,
  WITH_DARK_PAD_LOADED,
} from './support/library.js';
import { leaveRecords } from './support/storedPreset.js';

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
  await expect.poll(() => readDraftCutoffs(page)).toEqual([]);
});

test('a corrupt record is reported, skipped and left untouched', async ({ app, page }) => {
  const corrupt = JSON.stringify(userPreset('bad', 'Bad')).slice(0, 900);
  await launchWith(app, {
    'preset:dark': userPreset('dark', 'Dark Pad'),
    'preset:bad': corrupt,
    draft: corrupt,
  });
  await expect(page.getByTestId('preset-name')).toHaveText(FACTORY_INDEX[0].name);
  await expect(page.getByTestId('toast')).toContainText('An unsaved sound was damaged');
  await openUserTab(app);
  await expect(page.getByTestId('unreadable-notice')).toHaveText('1 preset could not be read');
  await saveAs(app, 'Bad');
  await expect(page.getByTestId('preset-count')).toHaveText('2 presets');
  expect((await readStoredPresets(page))['preset:bad']).toBe(corrupt);
});

/** Runs in the page: takes all the room that the site has, with bytes that can't be compressed. */
async function fillStorage() {
  const opening = indexedDB.open('filler');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('noise', { autoIncrement: true });
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const add = (size) =>
    new Promise((resolve) => {
      const transaction = opening.result.transaction('noise', 'readwrite');
      transaction.objectStore('noise').add(crypto.getRandomValues(new Uint8Array(size)));
      transaction.oncomplete = transaction.onabort = () => resolve(!transaction.error);
    });
  for (const size of [32_000, 1000]) while (await add(size));
}

test('full storage shows an error, and keeps the patch and the typed name', async ({
  app,
  page,
  site,
}) => {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: new URL(site.url).origin, quotaSize });
  await setQuota(500_000);
  await launchWith(app, WITH_DARK_PAD_LOADED);
  await waitForMove(page);
  await page.evaluate(fillStorage);
  await setQuota(1);
  await typeCutoff(app, 640);
  await app.tap('save');
  await submitSave(app, 'Second');
  await expect(page.getByRole('alert').filter({ hasText: 'storage is full' })).toBeVisible();
  await expect(page.getByTestId('dirty')).toBeVisible();

  await setQuota(undefined);
  await app.tap('save-confirm');
  await expect(page.getByTestId('preset-name')).toHaveText('Second');
  const stored = Object.values(await readStoredPresets(page));
  expect(stored.map(cutoffOf).sort()).toEqual([20000, 640]);
});

for (const [moment, storedCutoff] of [
  ['before', 20000],
  ['after', 640],
]) {
  test(`a reload just ${moment} a save’s write loses nothing, and saving goes on`, async ({
    app,
    page,
  }) => {
    await launchWith(app, WITH_DARK_PAD_LOADED);
    await typeCutoff(app, 640);
    await waitForMove(page);
    // From the preset's write onward nothing more reaches storage, as if the page had died.
    await page.evaluate((isWritten) => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function dieAtPreset(text, key) {
        const request = put.call(this, text, key);
        if (this.name !== 'stamps' || !key.startsWith('preset:')) return request;
        if (!isWritten) this.transaction.abort();
        IDBDatabase.prototype.transaction = Storage.prototype.setItem = null;
        window.hasDied = true;
        return request;
      };
    }, moment === 'after');
    await app.tap('save');
    await app.tap('save-confirm');
    await page.waitForFunction(() => window.hasDied);

    await relaunch(app);
    await app.tap('tile-filters');
    await expect(page.getByTestId(`${CUTOFF}-value`)).toHaveText('640 Hz');
    expect(Object.values(await readStoredPresets(page)).map(cutoffOf)).toEqual([storedCutoff]);
    await saveAs(app, 'Dark Pad');
  });
}

test('a kill of the whole browser loses neither a save just confirmed nor an edit', async ({
  site,
}, testInfo) => {
  const folder = testInfo.outputPath('profile');
  const first = await openProfile(folder, site.url, (page) =>
    leaveRecords(page, WITH_DARK_PAD_LOADED)
  );
  const editing = await openTab(first.context, site.url);
  await typeCutoff(editing, 300);
  await expect.poll(() => readDraftCutoffs(editing.page)).toEqual([300]);

  await first.page.bringToFront();
  await typeCutoff(first, 640);
  await first.tap('save');
  await submitSave(first, 'Kept');
  await first.page.waitForFunction(() => document.body.textContent.includes('Saved “Kept”'));
  await first.kill();

  const second = await openProfile(folder, site.url);
  try {
    await openUserTab(second);
    await expect(presetRow(second.page, 'Kept')).toBeVisible();
    const kept = Object.values(await readStoredPresets(second.page)).filter((text) =>
      text.includes('"Kept"')
    );
    expect(kept.map(cutoffOf)).toEqual([640]);
    await expect(second.page.getByTestId('dirty')).toBeVisible();
    expect(await readDraftCutoffs(second.page)).toContain(300);
  } finally {
    await second.context.close();
  }
});

test('a setting that is changed as the page closes is kept', async ({ app, page }) => {
  await launchWith(app);
  await app.tap('settings');
  await page.evaluate(async () => {
    // A transaction that never ends stands in for a slow disk.
    const request = indexedDB.open('twinlayer');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const records = request.result.transaction('records', 'readwrite').objectStore('records');
    const keepBusy = () => (records.get('settings').onsuccess = keepBusy);
    keepBusy();
  });
  await app.tap(page.getByRole('radio', { name: 'Español' }));
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await relaunch(app);
  await expect(page.getByTestId('tile-filters')).toContainText('Filtros');
  await expect(page.getByTestId('tour-card')).toHaveCount(0);
});
