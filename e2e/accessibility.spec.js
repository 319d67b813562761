import { AxeBuilder } from '@axe-core/playwright';
import { loadFactoryPresets } from '../src/preset/factory.js';
import { expect, test } from './support/fixtures.js';
import { attachMidi } from './support/midi.js';
import { startWithPreset } from './support/storedPreset.js';

// One walk through the app. Each stop is the controls that lead there, then what must be on show.
const STOPS = [
  [['power'], 'tour-card'],
  [['tour-skip'], 'tile-layers'],
  [['tile-layers'], 'learn'],
  [['morphSource'], 'options-close'],
  [['morphSource-cc', 'back', 'tile-oscillators'], 'layers.0.subLevel'],
  [['layers.0.engine-fm'], 'operator-1'],
  [['operator-1-envelope'], 'envelope-graph'],
  [['back', 'tile-filters'], 'filter-graph'],
  [['layers.0.filters.0.cutoff-value'], 'value-entry'],
  [['value-cancel', 'back', 'tile-envelopes'], 'envelope-graph'],
  [['back', 'tile-lfos', 'layers.0.voiceLfo.shape-stepped'], 'lfo-steps'],
  [['back', 'tile-matrix'], 'patch-bay'],
  [['matrix-page-slots'], 'matrix-slots'],
  [['matrix.0.destination'], 'destination-part-morph'],
  [['options-close', 'back', 'tile-sequencer'], 'playMode'],
  [['playMode-arp'], 'arp.mode-up'],
  [['playMode-seq'], 'pads'],
  [['pattern-settings'], 'seq.root'],
  [['back', 'tile-effects'], 'effects.0.mix'],
  [['back', 'tile-tweaks'], 'tweaks.wear-value'],
  [['settings', 'midi-connect'], 'midi-input-keys'],
  [['preset-next'], 'prompt-discard'],
  [['prompt-save'], 'save-name'],
  [['save-cancel', 'browse', 'tab-user'], 'bin-mine'],
  [['bin-mine'], 'delete-confirm'],
];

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
  const check = async (shown) => {
    await expect(page.getByTestId(shown)).toBeVisible({ timeout: 30_000 });
    expect.soft(await findSeriousFaults(page), shown).toEqual([]);
  };
  const midi = await attachMidi(page);
  const preset = { ...loadFactoryPresets()[0], id: 'mine', origin: 'user' };
  await startWithPreset(page, preset, { tourDone: false });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(site.url);
  await midi.plug('keys', 'Keys');
  await check('power');

  for (const [taps, shown] of STOPS) {
    for (const control of taps) await touch.tap(control);
    await check(shown);
  }
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 390, height: 844 });
  await check('turn-notice');
});
