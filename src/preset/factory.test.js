import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { FACTORY_INDEX, loadFactoryPreset, loadFactoryPresets } from './factory.js';
import { parsePreset } from './index.js';

const presets = loadFactoryPresets();

test('acceptance 1: there are 287 factory presets, and each passes the schema unchanged', () => {
  assert.equal(presets.length, 287);
  for (const preset of presets) {
    assert.deepEqual(parsePreset(preset), { preset, notices: [] });
    assert.equal(preset.origin, 'factory');
  }
});

test('each has an id and a name of its own, and no name is numbered', () => {
  assert.equal(new Set(presets.map(({ id }) => id)).size, presets.length);
  assert.equal(new Set(presets.map(({ name }) => name.toLowerCase())).size, presets.length);
  for (const { name } of presets) assert.doesNotMatch(name, /\d|\b[IVX]+$/);
});

test('the index lists them in order, and each loads by its id', () => {
  assert.deepEqual(
    FACTORY_INDEX.map(({ id }) => loadFactoryPreset(id)),
    presets
  );
  assert.equal(loadFactoryPreset('no-such-preset'), null);
});

test('each has two to four character words, and each word has a use and a text', () => {
  for (const { name, words } of FACTORY_INDEX) {
    assert.ok(words.length >= 2 && words.length <= 4 && new Set(words).size === words.length, name);
  }
  const used = new Set(FACTORY_INDEX.flatMap(({ words, tone }) => [...words, tone ?? []].flat()));
  for (const language of ['en', 'es']) {
    const file = new URL(`../constants/translations/${language}/character.json`, import.meta.url);
    assert.deepEqual(new Set(Object.keys(JSON.parse(readFileSync(file)))), used);
  }
});

test('there are several warm pads, dark basses and FM bells', () => {
  const count = (category, isWanted) =>
    FACTORY_INDEX.filter((entry) => entry.category === category && isWanted(entry)).length;
  assert.ok(count('pad', ({ words }) => words.includes('warm')) >= 5);
  assert.ok(count('bass', ({ tone }) => tone === 'dark') >= 5);
  assert.ok(count('bell', ({ id }) => loadFactoryPreset(id).layers[0].engine === 'fm') >= 5);
});

test('editing a loaded preset leaves the bundled one as it was', () => {
  const { id } = presets.find(({ layers }) => layers[0].voiceLfo.shape === 'stepped');
  const untouched = structuredClone(loadFactoryPreset(id));
  const edited = loadFactoryPreset(id);
  edited.layers[0].voiceLfo.steps.fill(0);
  edited.layers[0].filters[0].cutoff = 20;
  assert.deepEqual(loadFactoryPreset(id), untouched);
});
