import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createEffectSlot, EFFECT_CATALOG, EFFECT_FAMILIES } from './effectCatalog.js';
import { createInitPreset, parsePreset } from './index.js';
import { fromNormalized } from './taper.js';

test('every default slot is valid in a preset', () => {
  for (const algorithm of ['empty', ...Object.keys(EFFECT_CATALOG)]) {
    const effects = [0, 1, 2].map(() => createEffectSlot(algorithm));
    assert.deepEqual(parsePreset({ ...createInitPreset(), effects }).preset.effects, effects);
  }
});

test('settings are given by name in real units, and a bad one is named', () => {
  const slot = createEffectSlot('tapeDelay', { mix: 0.2, time: 250 });
  assert.equal(slot.mix, 0.2);
  assert.equal(Math.round(fromNormalized(EFFECT_CATALOG.tapeDelay.params[0], slot.params[0])), 250);
  assert.throws(() => createEffectSlot('spring'), /Unknown effect: spring/);
  assert.throws(() => createEffectSlot('hall', { wow: 1 }), /no parameter named wow/);
  assert.throws(() => createEffectSlot('hall', { decay: 3 }), /decay must be from 500 to 20000/);
});

test('a division is taken only by an effect that can follow it', () => {
  assert.equal(createEffectSlot('tremolo', { sync: '1/8D' }).sync, '1/8D');
  assert.equal(createEffectSlot('tremolo').sync, null);
  assert.throws(() => createEffectSlot('hall', { sync: '1/4' }), /hall cannot follow the tempo/);
  assert.throws(() => createEffectSlot('multitap', { sync: '1/5' }), /Unknown division: 1\/5/);
});

test('every effect is in one family', () => {
  assert.deepEqual(Object.values(EFFECT_FAMILIES).flat(), Object.keys(EFFECT_CATALOG));
});

test('every effect and parameter has a name in each language', () => {
  for (const language of ['en', 'es']) {
    const file = new URL(`../constants/translations/${language}/effects.json`, import.meta.url);
    const text = JSON.parse(readFileSync(file, 'utf8'));
    for (const [algorithm, { params }] of Object.entries(EFFECT_CATALOG)) {
      assert.ok(text.algorithms[algorithm], `${language}: ${algorithm}`);
      for (const { name } of params) assert.ok(text.params[name], `${language}: ${name}`);
    }
  }
});
