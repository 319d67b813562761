import { expect } from './support/fixtures.js';
import { test } from './support/pluginFixtures.js';

test('the panel leaves its host’s history and service workers alone', async ({
  host,
  page,
  touch,
}) => {
  const entries = await page.evaluate(() => history.length);
  await touch.tap(host.panel.getByTestId('tile-filters'));
  await expect(host.panel.getByTestId('screen-Filters')).toBeVisible();
  // The web app registers 1.5 s after its launch.
  await page.waitForTimeout(1600);
  // Playwright refuses a registration here, and says so.
  expect((await page.consoleMessages()).map((message) => message.text()).join()).not.toContain(
    'Service Worker'
  );
  expect(await page.evaluate(() => history.length)).toBe(entries);
});
