import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures.js';

const CUTOFF = 'layers.0.filters.0.cutoff';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

test('a rotary is typed, dragged, stepped by keys and reset', async ({ app, page }) => {
  await app.launch();
  await app.tap('tile-filters');
  const knob = page.getByTestId(CUTOFF);
  const readout = page.getByTestId(`${CUTOFF}-value`);
  const input = page.getByTestId('value-input');

  await app.tap(readout);
  await expect(input).toBeFocused();
  await input.fill('5 ms');
  await input.press('Enter');
  await expect(page.getByTestId('value-error')).toContainText('“ms” is not a unit');
  // A phone's keyboard leaves about a third of the height.
  const dialog = await page.getByTestId('value-entry').boundingBox();
  expect(dialog.y + dialog.height).toBeLessThan(125);
  await expectAccessible(page);
  await input.fill('0,8k');
  await app.tap('value-confirm');
  await expect(readout).toHaveText('800 Hz');
  await expect(page.getByTestId('dirty')).toBeVisible();

  await app.dragBy(knob, 0, -40);
  await expect(readout).toHaveText(/^[23]\.\d+ kHz$/);

  await knob.press('Home');
  await knob.press('ArrowUp');
  await expect(knob).toHaveAttribute('aria-valuetext', '21.4 Hz');

  await knob.press('Enter');
  await input.press('Enter');
  await expect(knob).toBeFocused();

  const centre = await app.pointOf(knob);
  await app.tap(knob);
  await expect(input).toHaveValue('21.4 Hz');
  await expect(async () => {
    // On a busy machine two taps can be too far apart, and then they open the dialog.
    await page.keyboard.press('Escape');
    await expect(input).toBeHidden({ timeout: 500 });
    await app.tap(centre);
    await app.tap(centre);
    await expect(readout).toHaveText('20 kHz', { timeout: 500 });
  }).toPass();
});

test('a section zooms out of its tile, and puts the main panel out of reach', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.launch();
  await expectAccessible(page);
  const tile = await page.getByTestId('tile-tweaks').boundingBox();
  await page.evaluate(() => {
    new MutationObserver(() => {
      const screen = document.querySelector('[data-testid=screen-Tweaks]');
      window.firstBox ??= screen?.getBoundingClientRect().toJSON();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await page.getByTestId('tile-tweaks').press('Enter');
  await expect(page.getByTestId('tile-tweaks')).toBeHidden();
  const firstBox = await page.evaluate(() => window.firstBox);
  for (const side of ['x', 'y', 'width', 'height'])
    expect(firstBox[side]).toBeCloseTo(tile[side], 0);

  await page.getByTestId('back').click();
  await expect(page.getByTestId('screen-Tweaks')).toHaveCount(0);
  await app.tap('tile-layers');
  await expect(page.getByTestId('screen-Layers')).toBeVisible();
});

test('the header fits a small phone in Spanish, and its tempo is clamped', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'languages', { value: ['es'] }));
  await page.setViewportSize({ width: 667, height: 375 });
  await app.launch();
  await app.tap('tile-oscillators');
  await expect(page.getByTestId('section')).toHaveText('Osciladores');
  let rightEdge = 0;
  for (const control of await page.getByRole('banner').locator('[tabindex="0"]').all()) {
    const { x, width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x).toBeGreaterThanOrEqual(rightEdge);
    rightEdge = x + width;
  }
  expect(rightEdge).toBeGreaterThan(600);
  expect(rightEdge).toBeLessThanOrEqual(667);

  await app.tap('tempo');
  await page.getByTestId('value-input').fill('999');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('tempo')).toHaveAttribute('aria-valuetext', '300 BPM');

  await page.setViewportSize({ width: 375, height: 667 });
  await expect(page.getByTestId('turn-notice')).toBeVisible();
});
