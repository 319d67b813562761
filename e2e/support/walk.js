import { loadFactoryPresets } from '../../src/preset/factory.js';
import { expect } from './fixtures.js';
import { attachMidi } from './midi.js';
import { leaveRecords } from './storedPreset.js';

// One walk through the app. Each stop is the controls that lead there, then what must be on show.
const STOPS = [
  [['power'], 'tour-card'],
  [['tour-skip'], 'tile-layers'],
  [['tile-layers'], 'learn'],
  [['morphSource'], 'options-close'],
  [['morphSource-cc', 'back', 'tile-oscillators'], 'layers.0.subLevel'],
  [['layers.0.engine-fm'], 'operator-1'],
  [['operator-1-envelope'], 'envelope-graph'],
  [['section'], 'section-Filters'],
  [['section-Filters'], 'filter-graph'],
  [['layers.0.filters.0.type', 'layers.0.filters.0.type-diode'], 'layers.0.filters.0.squelch'],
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
  [['effects.2.algorithm'], 'effects.2.algorithm-resonator'],
  [['options-close', 'back', 'tile-tweaks'], 'tweaks.wear-value'],
  [['settings', 'midi-connect'], 'midi-input-keys'],
  [['preset-next'], 'prompt-discard'],
  [['prompt-save'], 'save-name'],
  [['save-cancel', 'browse', 'tab-user'], 'bin-mine'],
  [['load'], 'load-sound'],
  [['options-close', 'rename-mine'], 'rename-sheet'],
  [['save-cancel', 'share'], 'export-backup'],
  [['transfer-close', 'unreadable-open'], 'unreadable-export'],
  [['transfer-close', 'bin-mine'], 'delete-confirm'],
];

/** Visits every screen, page and dialog, and awaits `check(shown)` at each. */
export async function walkThroughApp({ page, site, touch }, check) {
  const midi = await attachMidi(page);
  const preset = { ...loadFactoryPresets()[0], id: 'mine', origin: 'user' };
  await leaveRecords(page, {
    'preset:mine': preset,
    'preset:damaged': '{',
    settings: { lastPresetId: 'mine' },
  });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(site.url);
  await midi.plug('keys', 'Keys');

  for (const [taps, shown] of [[[], 'power'], ...STOPS]) {
    for (const control of taps) await touch.tap(control);
    await expect(page.getByTestId(shown)).toBeVisible({ timeout: 30_000 });
    await check(shown);
  }
}
