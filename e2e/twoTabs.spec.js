import { bundle } from '../scripts/steps/bundle.js';
import { expect, test } from './support/fixtures.js';
import {
  cutoffOf,
  launchWith,
  presetRow,
  readStoredPresets,
  saveAs,
  typeCutoff,
  WITH_DARK_PAD_LOADED,
} from './support/library.js';
import { attachTouch } from './support/touch.js';

async function openSecondTab({ page }) {
  const secondPage = await page.context().newPage();
  const second = { page: secondPage, ...(await attachTouch(secondPage)) };
  await secondPage.goto(page.url());
  await second.tap('power');
  await expect(secondPage.getByTestId('audio-gate')).toBeHidden();
  return second;
}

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

test('whoever takes the storage lock sees all that was written under it', async ({
  context,
  page,
  site,
}) => {
  // Under a Web Lock alone, Chromium loses about one of these increments in six.
  const turns = 150;
  const content = await bundle('src/services/storage/storageLock.web.js', { globalName: 'lock' });
  const pages = [page, await context.newPage()];
  for (const each of pages) {
    await each.route(site.url, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await each.goto(site.url);
    await each.addScriptTag({ content });
  }

  async function countUp(times) {
    const increment = () => (localStorage.count = Number(localStorage.count ?? 0) + 1);
    const counts = [];
    while (counts.length < times) counts.push(await window.lock.withStorageLock(increment));
    return counts;
  }
  const counts = await Promise.all(pages.map((each) => each.evaluate(countUp, turns)));
  expect(new Set(counts.flat()).size).toBe(2 * turns);
});
