import { openTab } from './support/browserProfile.js';
import { expect, test } from './support/fixtures.js';
import {
  CUTOFF,
  cutoffOf,
  launchWith,
  presetRow,
  readDraftCutoffs,
  readStoredPresets,
  relaunch,
  saveAs,
  typeCutoff,
  WITH_DARK_PAD_LOADED,
} from './support/library.js';

const openSecondTab = ({ page }) => openTab(page.context(), page.url());

/** Runs in the page. While it spins, it hears nothing of what the other tab writes. */
function pressEnterAt(field, instant) {
  while (Date.now() < instant);
  field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
}

test('of two tabs that save one preset at the same instant, one is asked first', async ({
  app,
}) => {
  await launchWith(app, WITH_DARK_PAD_LOADED);
  const tabs = [app, await openSecondTab(app)];
  const cutoffs = [640, 900];
  for (const [index, tab] of tabs.entries()) {
    await tab.page.bringToFront();
    await typeCutoff(tab, cutoffs[index]);
    await tab.tap('save');
    await expect(tab.page.getByTestId('save-name')).toBeFocused();
  }

  const instant = Date.now() + 300;
  await Promise.all(
    tabs.map(({ page }) => page.getByTestId('save-name').evaluate(pressEnterAt, instant))
  );
  const countInTabs = (testID) =>
    Promise.all(tabs.map(({ page }) => page.getByTestId(testID).count()));
  await expect.poll(() => countInTabs('save-confirm')).toEqual([0, 0]);
  const questions = await countInTabs('save-overwrite');
  expect(questions.toSorted()).toEqual([0, 1]);

  const [saved, asked] = [questions.indexOf(0), questions.indexOf(1)];
  await expect(tabs[asked].page.getByTestId('save-message')).toContainText('changed elsewhere');
  await expect(tabs[asked].page.getByTestId('dirty')).toBeVisible();
  const stored = await readStoredPresets(tabs[asked].page);
  expect(Object.values(stored).map(cutoffOf)).toEqual([cutoffs[saved]]);

  // A browser that is open lists what the other tab saves.
  await tabs[asked].page.bringToFront();
  await tabs[asked].tap('save-cancel');
  await tabs[asked].tap('browse');
  await tabs[saved].page.bringToFront();
  await saveAs(tabs[saved], 'Copy');
  await tabs[asked].page.bringToFront();
  await expect(presetRow(tabs[asked].page, 'Copy')).toBeVisible();
});

test('a tab keeps its sound through a reload, and its last edit outlives it', async ({
  app,
  page,
  context,
  site,
}) => {
  await launchWith(app, WITH_DARK_PAD_LOADED);
  const other = await openSecondTab(app);
  await typeCutoff(other, 900);
  await saveAs(other, 'Other');
  await page.bringToFront();
  await relaunch(app);
  await expect(page.getByTestId('preset-name')).toHaveText('Dark Pad');

  // From here on only what a closing page can write at once reaches storage.
  await page.evaluate(() => (IDBDatabase.prototype.transaction = null));
  await typeCutoff(app, 640);
  await page.evaluate(() => localStorage.clear());
  await page.goto('about:blank');
  const next = await openTab(context, site.url);
  await next.tap('tile-filters');
  await expect(next.page.getByTestId(`${CUTOFF}-value`)).toHaveText('640 Hz');

  // That tab lives, so its draft is not for another to take.
  await expect.poll(() => readDraftCutoffs(next.page)).toEqual([640]);
  await relaunch(app);
  await expect(page.getByTestId('dirty')).toBeHidden();
});
