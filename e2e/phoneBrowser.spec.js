import { expect, test } from './support/fixtures.js';
import { CUTOFF, saveAs } from './support/library.js';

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

test.describe('in an iPhone’s browser', () => {
  test.use({ userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Safari/604.1' });

  test('it stays awake, tells once of the Home Screen, and asks to be turned', async ({
    app,
    page,
  }) => {
    await page.addInitScript(() => {
      WakeLock.prototype.request = async (type) => void (window.wakeLock = type);
    });
    await app.launch();
    expect(await page.evaluate(() => window.wakeLock)).toBe('screen');

    await saveAs(app, 'First');
    await expect(page.getByTestId('home-screen-hint')).toContainText('Add to Home Screen');
    await app.tap('home-screen-close');
    await app.relaunch();
    await saveAs(app, 'Second');
    await expect(page.getByTestId('home-screen-hint')).toBeHidden();

    await page.setViewportSize({ width: 390, height: 664 });
    await expect(page.getByTestId('turn-notice')).toBeVisible();
    await page.setViewportSize({ width: 820, height: 1180 });
    await expect(page.getByTestId('turn-notice')).toBeHidden();
  });
});
