import { centroidHz, spectrum } from '../src/engine/testing/measure.js';
import { FACTORY_INDEX } from '../src/preset/factory.js';
import { expect, test } from './support/fixtures.js';
import {
  leaveBrowser,
  loadInitialPatch,
  openUserTab,
  presetRow,
  saveAs,
} from './support/library.js';
import { AUDIBLE_LEVEL, SILENT_LEVEL } from './support/listen.js';
import { typeValue } from './support/typeValue.js';

async function openOnInitialPatch(app, tile) {
  await app.launch();
  await loadInitialPatch(app);
  await app.tap(`tile-${tile}`);
}

const brightness = async (app) => centroidHz(spectrum(await app.audio.capture(0.2)));

test('acceptance 5: Learn split', async ({ app, page }) => {
  await openOnInitialPatch(app, 'layers');
  await app.tap('layerMode-split');
  await app.tap('learn');
  await app.tap('key-48', { y: 0.8 });
  await expect(page.getByTestId('splitNote-value')).toHaveText('C3');

  // With the layers panned apart, the side that sounds tells which one played.
  await typeValue(app, 'layers.0.pan', 'L 100');
  await typeValue(app, 'layers.1.pan', 'R 100');
  await app.tap('octave-down');
  for (const [note, side] of [
    [47, 0],
    [48, 1],
  ]) {
    const level = async (channel) => Math.max(...(await app.audio.capture(0.1, channel)));
    const lift = await app.holdKeys([note]);
    await expect.poll(() => level(side)).toBeGreaterThan(AUDIBLE_LEVEL);
    await expect.poll(() => level(1 - side)).toBeLessThan(SILENT_LEVEL);
    await lift();
  }
});

test('acceptance 6: Matrix full', async ({ app, page }) => {
  await openOnInitialPatch(app, 'matrix');
  for (const source of ['velocity', 'key', 'modWheel', 'modEnv']) {
    for (const destination of ['pitch', 'subLevel', 'pan', 'volume']) {
      await app.drag(`jack-${source}`, `jack-layers.0.${destination}`, { steps: 3 });
    }
  }
  await expect(page.getByTestId('matrix-page-slots')).toHaveText('Slots 16/16');
  await app.drag('jack-voiceLfo', 'jack-morphAmount');
  await expect(page.getByTestId('toast')).toContainText('Matrix full');
});

test('acceptance 7: FM limit', async ({ app, page }) => {
  await openOnInitialPatch(app, 'oscillators');
  await app.tap('layers.0.engine-fm');
  await typeValue(app, 'layers.0.fm.operatorCount', '7');
  await expect(page.getByTestId('layers.0.fm.operatorCount-value')).toHaveText('6');
  await typeValue(app, 'layers.0.fm.operatorCount', '2');
  for (const number of [1, 2, 3, 4, 5, 6]) {
    const opacity = number > 2 ? '0.5' : '1';
    await expect(page.getByTestId(`operator-${number}`)).toHaveCSS('opacity', opacity);
  }
  await app.tap('operator-2-envelope');
  await expect(page.getByTestId('layers.0.fm.operators.1.env.attack')).toBeVisible();
});

test('acceptance 10: Tweaks saved', async ({ app, page }) => {
  await openOnInitialPatch(app, 'tweaks');
  const wear = page.getByTestId('tweaks.wear-value');
  await typeValue(app, 'tweaks.wear', '70');
  await saveAs(app, 'Worn', 'pad');
  await app.tap('browse');
  await app.tap('tab-factory');
  await app.tap(`preset-${FACTORY_INDEX[0].id}`);
  await leaveBrowser(app);
  await expect(wear).not.toHaveText('70%');
  await openUserTab(app);
  await app.tap(presetRow(page, 'Worn'));
  await leaveBrowser(app);
  await expect(page.getByTestId('preset-name')).toHaveText('Worn');
  await expect(wear).toHaveText('70%');
});

test('dragging the response curve down the spectrum darkens a chord', async ({ app }) => {
  await openOnInitialPatch(app, 'filters');
  await app.holdKeys([60, 64, 67]);
  await expect.poll(() => app.audio.level()).toBeGreaterThan(AUDIBLE_LEVEL);
  const open = await brightness(app);
  await app.dragBy('filter-graph', -370, 0, { at: { x: 0.95 } });
  await expect.poll(() => brightness(app)).toBeLessThan(open / 2);
});

test('dragging the sustain to the floor lets a held note die away', async ({ app }) => {
  await openOnInitialPatch(app, 'envelopes');
  await app.holdKeys([60]);
  await expect.poll(() => app.audio.level()).toBeGreaterThan(AUDIBLE_LEVEL);
  await app.dragBy('envelope-handle-decay', 0, 170);
  await expect.poll(() => app.audio.level()).toBeLessThan(SILENT_LEVEL);
});

test('a cable modulates the sound until a long press removes it', async ({ app, page }) => {
  await openOnInitialPatch(app, 'matrix');
  await app.holdKeys([60]);
  await expect.poll(() => app.audio.level()).toBeGreaterThan(AUDIBLE_LEVEL);
  const open = await brightness(app);
  await app.drag('jack-ampEnv', 'jack-layers.0.filters.0.cutoff');
  // The cutoff has made room, and the envelope opens it again.
  await expect(page.getByTestId('toast')).toContainText('Cutoff was moved');
  await expect.poll(() => brightness(app)).toBeGreaterThan(open * 0.9);
  await app.longPress(await app.pointOf('cable-0', { x: 0.375, y: 0.9 }));
  await expect(page.getByTestId('matrix-page-slots')).toHaveText('Slots 0/16');
  await expect.poll(() => brightness(app)).toBeLessThan(open * 0.7);
});
