import { expect, test } from './support/fixtures.js';
import { CUTOFF } from './support/library.js';

test('the browser’s Back closes a dialog, then each view, then leaves', async ({ app, page }) => {
  async function expectBackToClose(testID) {
    await expect(page.getByTestId(testID)).toBeVisible();
    await page.evaluate(() => void setTimeout(() => history.back()));
    await expect(page.getByTestId(testID)).toHaveCount(0);
  }
  await app.launch();
  await app.tap('tile-filters');
  await app.tap(`${CUTOFF}-value`);
  await expectBackToClose('value-input');
  await app.tap('settings');
  await expectBackToClose('screen-Settings');
  await expect(page.getByTestId('screen-Filters')).toBeVisible();

  // A view that the panel's own button closed costs no extra press.
  await app.tap('back');
  await expect(page.getByTestId('screen-Filters')).toHaveCount(0);
  await expectBackToClose('screen-MainPanel');
  await expect(page).toHaveURL('about:blank');
});

test('the screen is kept on, and an upright phone is asked to turn', async ({ app, page }) => {
  await page.addInitScript(() => {
    WakeLock.prototype.request = async (type) => void (window.wakeLock = type);
  });
  await app.launch();
  expect(await page.evaluate(() => window.wakeLock)).toBe('screen');
  await page.setViewportSize({ width: 390, height: 664 });
  await expect(page.getByTestId('turn-notice')).toBeVisible();
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(page.getByTestId('turn-notice')).toBeHidden();
});
