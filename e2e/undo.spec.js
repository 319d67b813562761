import { centroidHz, spectrum } from '../src/engine/testing/measure.js';
import { FACTORY_INDEX } from '../src/preset/factory.js';
import { expect, test } from './support/fixtures.js';
import {
  launchWith,
  leaveBrowser,
  presetRow,
  typeCutoff,
  WITH_DARK_PAD_LOADED,
} from './support/library.js';

/** The brightness of whatever sounds, to the nearest third of an octave. */
const hearing = (app) => async () =>
  Math.round(3 * Math.log2(centroidHz(spectrum(await app.audio.capture(0.2)))));

test('three undos take back a load, a cable and a knob, in picture and in sound', async ({
  app,
  page,
}) => {
  const brightness = hearing(app);
  const toast = page.getByTestId('toast');
  const cableCount = page.getByTestId('matrix-page-slots');
  await launchWith(app, WITH_DARK_PAD_LOADED);
  await expect(page.getByTestId('undo')).toBeDisabled();
  await app.tap('hold');
  await app.tap('key-48', { y: 0.8 });
  await expect.poll(app.audio.level).toBeGreaterThan(0.01);
  const open = await brightness();

  await typeCutoff(app, 150);
  await expect.poll(brightness).toBeLessThan(open - 4);
  const dark = await brightness();
  await app.tap('back');
  await app.tap('tile-matrix');
  await app.drag('jack-ampEnv', 'jack-layers.0.filters.0.cutoff');
  await expect.poll(brightness).toBeGreaterThan(dark + 2);
  const patched = await brightness();

  await app.tap('browse');
  await app.tap('tab-factory');
  await app.tap(presetRow(page, FACTORY_INDEX[0].name));
  await app.tap('prompt-discard');
  await expect(page.getByTestId('preset-name')).toHaveText(FACTORY_INDEX[0].name);
  await leaveBrowser(app);
  await expect(cableCount).not.toHaveText('Slots 1/16');

  await app.tap('undo');
  await expect(toast).toContainText('Undone: Loading');
  await expect(page.getByTestId('preset-name')).toHaveText('Dark Pad');
  await expect(page.getByTestId('dirty')).toBeVisible();
  await expect(cableCount).toHaveText('Slots 1/16');
  await expect.poll(brightness).toBe(patched);

  await page.keyboard.press('Control+z');
  await expect(toast).toHaveText('Undone: Cable 1');
  await expect(cableCount).toHaveText('Slots 0/16');
  await expect.poll(brightness).toBe(dark);

  await app.tap('undo');
  await expect(toast).toContainText('Undone: Cutoff, layer A');
  await expect(page.getByTestId('dirty')).toBeHidden();
  await expect.poll(brightness).toBe(open);

  await page.keyboard.press('Control+Shift+z');
  await expect.poll(brightness).toBe(dark);

  await test.step('holding the name plays the saved version, and so does the keyboard', async () => {
    const finger = await app.down('browse');
    await expect.poll(brightness).toBe(open);
    await finger.up();
    await expect.poll(brightness).toBe(dark);
    await expect(page.getByTestId('browser')).toHaveCount(0);
    for (const heard of [open, dark]) {
      await page.getByTestId('browse').press('Shift+Enter');
      await expect.poll(brightness).toBe(heard);
    }
  });
});
