import { createInitPreset } from '../src/preset/initialPreset.js';
import { expect, test } from './support/fixtures.js';
import { startWithPreset } from './support/storedPreset.js';

const CUTOFF = 'layers.0.filters.0.cutoff';

const reading = (page, path) => page.getByTestId(`${path}-value`);

test.beforeEach(async ({ app, page }) => {
  const preset = { ...createInitPreset(), id: 'mine', name: 'Mine', origin: 'user' };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startWithPreset(page, preset);
  await app.launch({ skipTour: false });
});

test('a graph’s handle follows one finger, on the layer where it began', async ({ app, page }) => {
  await app.tap('tile-envelopes');
  const attack = reading(page, 'layers.0.ampEnv.attack');
  const initial = await attack.textContent();
  const finger = await app.down('envelope-handle-attack');
  await finger.moveBy(20, 0, { steps: 2 });
  await expect(attack).not.toHaveText(initial);
  const reached = await attack.textContent();
  await app.dragBy('envelope-graph', -20, 0, { at: { x: 0.95 }, steps: 2 });
  await finger.moveBy(0, 4, { steps: 2 });
  await expect(attack).toHaveText(reached);

  await app.tap('layer-b');
  await finger.moveBy(20, 0, { steps: 2 });
  await finger.up();
  await expect(reading(page, 'layers.1.ampEnv.attack')).toHaveText(initial);
  await app.tap('layer-a');
  await expect(attack).not.toHaveText(reached);

  await app.tap('back');
  await app.tap('tile-filters');
  await app.tap('layers.0.filters.1.enabled');
  await app.dragBy('filter-handle-1', -200, 0, { steps: 2 });
  await expect(reading(page, 'layers.0.filters.1.cutoff')).not.toHaveText('20 kHz');
  await expect(reading(page, CUTOFF)).toHaveText('20 kHz');
});

test('a cable goes where its own finger goes, and only a hold removes it', async ({
  app,
  page,
}) => {
  await app.tap('tile-matrix');
  const finger = await app.down('jack-modWheel');
  await finger.moveBy(60, 0, { steps: 2 });
  const other = await app.down('jack-effects.2.mix');
  await finger.moveTo('jack-layers.0.osc.0.level', { steps: 2 });
  await finger.up();
  await other.up();

  // That cable passes the label of this jack.
  const pausing = await app.down('jack-slide', { y: 0.2 });
  await page.waitForTimeout(700);
  await pausing.moveTo('jack-layers.0.pan', { steps: 2 });
  await pausing.up();

  await app.tap('matrix-page-slots');
  await expect(page.getByTestId('matrix.0.destination')).toContainText('Osc 1Level');
  await expect(page.getByTestId('matrix.1.destination')).toContainText('Pan');

  const amount = await reading(page, 'matrix.1.amount').textContent();
  await app.dragBy('matrix.1.amount', 40, -70, { at: { x: 0.2 }, steps: 14 });
  await expect
    .poll(() => page.getByTestId('matrix-slots').evaluate((list) => list.scrollTop))
    .toBeGreaterThan(0);
  await expect(reading(page, 'matrix.1.amount')).toHaveText(amount);
});

test('stray fingers neither leave the page nor zoom it', async ({ app, page }) => {
  await app.drag({ x: 3, y: 150 }, { x: 700, y: 150 });
  await page.waitForTimeout(500);
  await expect(page.getByTestId('tile-layers')).toBeVisible();

  const finger = await app.down('tile-filters');
  await app.dragBy('tile-envelopes', 200, 100);
  await finger.up();
  expect(await page.evaluate(() => window.visualViewport.scale)).toBe(1);
});

test('a knob’s dialog does not open on a screen that was left', async ({ app, page }) => {
  await app.tap('tile-filters');
  const [knob, settings] = [await app.pointOf(CUTOFF), await app.pointOf('settings')];
  await app.tapQuickly(knob, settings);
  await expect(page.getByTestId('screen-Settings')).toBeVisible();
  await page.waitForTimeout(500);
  await expect(page.getByTestId('value-entry')).toHaveCount(0);
  await app.tap('back');
  await expect(page.getByTestId(CUTOFF)).toBeVisible();
});

test('the second half of a double tap is not given to what the first uncovered', async ({
  app,
  page,
}) => {
  const doubleTap = async (target) => {
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
    const point = await app.pointOf(target);
    await app.tapQuickly(point, point);
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  };
  const type = page.getByTestId('layers.0.filters.0.type');

  await doubleTap('tile-filters');
  await doubleTap(type);
  await expect(page.getByTestId('options-close')).toBeVisible();
  await doubleTap('layers.0.filters.0.type-formant');
  await expect(type).toContainText('Formant');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await doubleTap('preset-next');
  await doubleTap('prompt-save');
  await expect(page.getByTestId('save-name')).toBeVisible();
  await page.keyboard.press('Escape');
  await doubleTap('tempo');
  await expect(page.getByTestId('value-input')).toBeFocused();
  // The scrim lies over the header's Back.
  await doubleTap('back');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(type).toBeVisible();

  // A lane, a preset's row and a tile take the places of these three.
  await app.tap('back');
  await app.tap('tile-sequencer');
  await doubleTap('begin-seq');
  await app.tap('undo');
  await expect(page.getByTestId('begin-seq')).toBeVisible();
  await app.tap('undo');
  await app.tap('browse');
  await page.getByTestId('search').fill('no such sound');
  const name = await page.getByTestId('preset-name').innerText();
  await doubleTap('empty-action');
  await expect(page.getByTestId('preset-name')).toHaveText(name);
  await doubleTap('new');
  await expect(page.getByTestId('tile-lfos')).toBeVisible();
  await app.tap('undo');
  await expect(page.getByTestId('preset-name')).toHaveText(name);
});

test('“Sound paused” comes above a dialog and the tour, which then return', async ({
  app,
  page,
}) => {
  const pauseAndResume = async () => {
    await page.evaluate(() => window.audioTap.context.suspend());
    await app.tap('power');
    await expect(page.getByTestId('audio-gate')).toBeHidden();
  };
  await app.tap('tempo');
  await page.getByTestId('value-input').fill('97');
  await pauseAndResume();
  await expect(page.getByTestId('value-input')).toHaveValue('97');
  await app.tap('value-cancel');

  await app.tap('settings');
  await app.tap('tour-restart');
  await expect(page.getByTestId('tour-card')).toBeVisible();
  await pauseAndResume();
  await expect(page.getByTestId('tour-card')).toBeVisible();
});
