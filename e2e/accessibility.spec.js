import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';
import { walkThroughApp } from './support/walk.js';

async function findSeriousFaults(page) {
  // Loading axe takes longer than running it, so it is loaded once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // The other mode opens a second page for each run, to reach frames, and the app has none.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('axe finds no serious fault on any screen or dialog', async ({ page, site, touch }) => {
  const check = async (shown) => expect.soft(await findSeriousFaults(page), shown).toEqual([]);
  await walkThroughApp({ page, site, touch }, check);
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId('turn-notice')).toBeVisible();
  await check('turn-notice');
});
