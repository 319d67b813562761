import { FACTORY_INDEX } from '../src/preset/factory.js';
import {
  launchWith,
  openUserTab,
  presetRow,
  readStored,
  readStoredPresets,
  userPreset,
} from './support/library.js';
import { expect } from './support/fixtures.js';
import { test } from './support/pluginFixtures.js';
import {
  asFile,
  chooseFiles,
  createLibrary,
  exportFile,
  takeCounts,
} from './support/presetFiles.js';

test('300 presets and their stars come back from a backup, once', async ({ app, page, site }) => {
  const presets = createLibrary(300);
  const stars = ['user-7', FACTORY_INDEX[3].id, 'user-299'];
  await launchWith(app, Object.fromEntries(presets.map((each) => [`preset:${each.id}`, each])));
  await app.tap('browse');
  await chooseFiles(app, [asFile('stars.json', { presets: [presets[7], presets[299]], stars })]);
  expect(await takeCounts(app)).toEqual([0, 2, 0]);
  const stored = await readStoredPresets(page);
  expect(Object.keys(stored)).toHaveLength(300);
  const backup = await exportFile(app, 'export-backup');
  expect(backup.name).toMatch(/^Twinlayer backup \d{4}-\d\d-\d\d\.json$/);

  // With the app still open, which has to find its database again.
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(site.url).origin,
    storageTypes: 'all',
  });
  await chooseFiles(app, [backup]);
  expect(await takeCounts(app)).toEqual([300, 0, 0]);
  await expect(page.getByTestId('preset-count')).toHaveText('300 presets');

  await chooseFiles(app, [backup]);
  expect(await takeCounts(app)).toEqual([0, 300, 0]);
  expect(await readStoredPresets(page)).toEqual(stored);
  expect(await readStored(page, 'stars')).toEqual({ stars: JSON.stringify(stars) });
});

test('files that are dropped on the page are imported, each on its own', async ({ app, page }) => {
  await launchWith(app);
  const dataTransfer = await page.evaluateHandle(
    (text) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text.slice(0, 500)], 'cut.json'));
      transfer.items.add(new File([`\ufeff${text}`], 'Dropped.txt'));
      return transfer;
    },
    JSON.stringify(userPreset('dropped', 'Dropped'))
  );
  await page.getByTestId('key-60').dispatchEvent('drop', { dataTransfer });
  await expect(page.getByTestId('import-reasons')).toContainText('cut.json: the text is cut short');
  expect(await takeCounts(app)).toEqual([1, 0, 1]);
  await openUserTab(app);
  await expect(presetRow(page, 'Dropped')).toBeVisible();
});

test('the plug-in moves its old presets, imports a host’s state and exports it', async ({
  page,
  host,
  touch,
}) => {
  const old = JSON.stringify(userPreset('old', 'Old'));
  await page.evaluate(
    (text) =>
      Object.assign(localStorage, { 'twinlayer:preset:old': text, 'preset:theirs': text }) && null,
    old
  );
  await page.reload();
  const plugin = { page, tap: touch.tap, panel: host.panel };
  await touch.tap(host.panel.getByTestId('browse'));
  const { instance, ...preset } = { ...(await host.getState()), name: 'From/Host' };
  await chooseFiles(plugin, [asFile('state.json', { ...preset, instance })]);
  expect(await takeCounts(plugin)).toEqual([1, 0, 0]);

  await touch.tap(presetRow(host.panel, 'From/Host'));
  await expect(host.panel.getByTestId('preset-name')).toHaveText('From/Host');
  const file = await exportFile(plugin, 'export-preset');
  expect(file.name).toBe('From_Host.json');
  expect(JSON.parse(file.buffer)).toEqual({ ...preset, id: expect.any(String), origin: 'user' });

  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(['preset:theirs']);
  expect(await readStored(page, 'twinlayer:preset:old')).toEqual({ 'twinlayer:preset:old': old });
});
