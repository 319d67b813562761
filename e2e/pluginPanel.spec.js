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

test('a view has its graphs in the first frame that shows it', async ({ host, touch }) => {
  for (const [tile, screen, graph] of [
    ['tile-filters', 'screen-Filters', 'filter-graph'],
    ['tile-effects', 'screen-Effects', 'effects.0.mix'],
  ]) {
    const body = host.panel.locator('body');
    await body.evaluate(
      (_, testIds) => {
        const find = (testId) => document.querySelector(`[data-testid="${testId}"]`);
        window.firstFrame = new Promise(function look(resolve) {
          if (find(testIds[0])) resolve(Boolean(find(testIds[1])?.querySelector('svg')));
          else requestAnimationFrame(() => look(resolve));
        });
      },
      [screen, graph]
    );
    await touch.tap(host.panel.getByTestId(tile));
    expect(await body.evaluate(() => window.firstFrame), screen).toBe(true);
    await touch.tap(host.panel.getByTestId('back'));
  }
});
