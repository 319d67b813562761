// scripts/presets/sound.test.js holds the estimate against rendered audio.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import set from 'lodash/set.js';
import { createInitPreset } from './index.js';
import { estimateTone } from './tone.js';

function toneWith(settings) {
  const patch = createInitPreset();
  for (const [path, value] of Object.entries(settings)) set(patch, path, value);
  return estimateTone(patch);
}

test('an open saw is bright, and a filter or a sine makes it dark', () => {
  assert.equal(toneWith({}), 'bright');
  assert.equal(toneWith({ 'layers.0.filters.0.cutoff': 400 }), 'dark');
  assert.equal(toneWith({ 'layers.0.osc.0.wave': 'sine' }), 'dark');
});

test('a silent patch has no tone', () => {
  assert.equal(toneWith({ 'layers.0.enabled': false }), null);
  assert.equal(toneWith({ 'layers.0.osc.0.level': 0 }), null);
});

test('a line of rests, and envelopes with no length, still give a tone', () => {
  assert.equal(toneWith({ playMode: 'seq', 'seq.length': 1, 'seq.steps.0.note': null }), 'bright');
  const instant = { attack: 0, decay: 0, sustain: 0, release: 0 };
  const clicking = { ...createInitPreset().layers[0], ampEnv: instant, filterEnv: instant };
  assert.equal(toneWith({ 'layers.1': clicking }), 'bright');
});
