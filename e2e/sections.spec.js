import sumBy from 'lodash/sumBy.js';
import { expect, test } from './support/fixtures.js';
import { leaveRecords } from './support/storedPreset.js';

test('the section’s name goes to any other, and leaves the preset its room', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 667, height: 331 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await leaveRecords(page, { settings: { language: 'es', tourDone: true } });
  await app.launch({ skipTour: false });
  await app.tap('tile-filters');
  await app.tap('settings');

  // These two have the longest names.
  for (const route of ['Oscillators', 'Envelopes']) {
    await app.tap('section');
    await app.tap(`section-${route}`);
    await expect(page.getByTestId(`screen-${route}`)).toBeVisible();
    expect((await page.getByTestId('browse').boundingBox()).width).toBeGreaterThan(96);
  }
  await app.tap('back');
  await expect(page.getByTestId('tile-layers')).toBeVisible();
  await expect(page.getByTestId('back')).toBeHidden();
});

test('on a tablet, pictures of all four sources fill the Oscillators view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  await app.tap('tile-oscillators');
  const view = page.getByTestId('screen-Oscillators');
  const areaOf = ({ width, height }) => width * height;
  await expect(async () => {
    const drawings = await view
      .locator('svg')
      .evaluateAll((all) => all.map((svg) => svg.getBoundingClientRect().toJSON()));
    const pictures = drawings.filter(({ width }) => width > 200);
    expect(pictures).toHaveLength(4);
    expect(sumBy(pictures, areaOf) / areaOf(await view.boundingBox())).toBeGreaterThan(0.35);
  }).toPass({ timeout: 10_000 });
});
