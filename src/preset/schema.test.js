import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import set from 'lodash/set.js';
import unset from 'lodash/unset.js';
import { createInitPreset } from './initialPreset.js';
import { PARAMETERS } from './parameters.js';
import { MAX_RECORD_BYTES, parsePreset, PresetError } from './schema.js';

const readFixture = (name, format = 2) =>
  readFileSync(new URL(`fixtures/format-${format}/${name}.json`, import.meta.url), 'utf8');

const presetWith = (path, value) => set(createInitPreset(), path, value);

test('a preset of format 2 opens whole', () => {
  const text = readFixture('preset');
  assert.deepEqual(parsePreset(text), { preset: JSON.parse(text), notices: [] });
});

for (const name of ['preset', 'hostState']) {
  test(`the ${name} of format 1 opens whole, with the new fields at their neutral values`, () => {
    const text = readFixture(name, 1);
    const expected = { ...JSON.parse(text), schemaVersion: 2, tempo: null, patternLayer: 'both' };
    for (const layer of expected.layers) {
      Object.assign(layer, { unisonDetune: 12, unisonWidth: 0 });
      for (const filter of layer.filters) filter.squelch = 0;
    }
    for (const effect of expected.effects) effect.sync = null;
    assert.deepEqual(parsePreset(text), { preset: expected, notices: [] });
  });
}

test('a damaged preset of format 1 is refused by the field at fault', () => {
  for (const path of ['layers', 'layers.1', 'layers.0.filters', 'effects.2', 'tweaks']) {
    const preset = set(JSON.parse(readFixture('preset', 1)), path, null);
    assert.throws(() => parsePreset(preset), { code: 'invalidField', field: path });
  }
});

test('an object is copied, not shared', () => {
  const original = createInitPreset();
  const { preset } = parsePreset(original);
  assert.deepEqual(preset, original);
  assert.notEqual(preset.layers[0].voiceLfo.steps, original.layers[0].voiceLfo.steps);
});

test('a byte order mark, indentation and Windows line ends change nothing', () => {
  const preset = JSON.parse(readFixture('preset'));
  const text = `\uFEFF${JSON.stringify(preset, null, '\t').replaceAll('\n', '\r\n')}\r\n`;
  assert.deepEqual(parsePreset(text).preset, preset);
});

test('every number is accepted at both ends of its range, and refused by name beyond them', () => {
  const numbers = [...PARAMETERS].filter(([, field]) => field.kind === 'number');
  for (const end of ['min', 'max']) {
    const preset = createInitPreset();
    for (const [path, field] of numbers) set(preset, path, field[end]);
    assert.deepEqual(parsePreset(preset).preset, preset);
  }
  // Lists repeat their rows, so the first item of each stands for the rest.
  for (const [path, field] of numbers.filter(([path]) => !/\.[1-9]/.test(path))) {
    for (const value of [field.min - 1, field.max + 1]) {
      assert.throws(() => parsePreset(presetWith(path, value)), { field: path });
    }
  }
});

test('a wrong value is refused with the name of its field', () => {
  for (const [path, value] of [
    ['layers.1.engine', 'granular'],
    ['layers.0.filters.0.cutoff', '800'],
    ['layers.0.filters.0.cutoff', NaN],
    ['layers.0.voices', 2.5],
    ['layers.0.voiceLfo.steps', [0]],
    ['matrix.2.destination', '__proto__.polluted'],
    ['seq', null],
    ['category', 'noise'],
    ['createdAt', 'yesterday'],
    ['schemaVersion', 0],
    ['tempo', 500],
    ['effects.0.sync', '1/5'],
  ]) {
    assert.throws(() => parsePreset(presetWith(path, value)), {
      code: 'invalidField',
      field: path,
      message: new RegExp(`^${path}: `),
    });
  }
});

test('the three fields that format 1 let be absent have defaults', () => {
  const preset = JSON.parse(readFixture('preset', 1));
  for (const path of ['layers.0.filters.1.enabled', 'layers.0.filters.1.mode', 'tweaks.seed']) {
    unset(preset, path);
  }
  const { layers, tweaks } = parsePreset(preset).preset;
  const { enabled, mode } = layers[0].filters[1];
  assert.deepEqual([enabled, mode, tweaks.seed], [true, 'lp', 1]);
});

test('names are trimmed, composed and counted in code points', () => {
  const nameOf = (name) => parsePreset(presetWith('name', name)).preset.name;
  assert.equal(nameOf('  Cafe\u0301\u00a0'), 'Café');
  assert.equal(nameOf('Dark\tPad\u00a0Two\0'), 'Dark Pad Two');
  assert.equal(nameOf('🎹'.repeat(40)), '🎹'.repeat(40));
  assert.equal(nameOf('e\u0301'.repeat(40)), 'é'.repeat(40));
  for (const name of ['', ' \t ', '\u200b', 'x'.repeat(41)]) {
    assert.throws(() => nameOf(name), { field: 'name' });
  }
});

test('a newer version opens with what is unknown dropped or at its default, and a notice', () => {
  const newer = presetWith('layers.0.filters.0.cutoff', 800);
  set(newer, 'layers.0.osc.0.warp', 0.3);
  set(newer, 'layers.0.osc.0.wave', 'supersaw');
  set(newer, 'layers.0.voices', 32);
  set(newer, 'effects.1.algorithm', 'granular');
  set(newer, 'matrix.3.destination', 'macros.0');
  newer.effects.push(newer.effects[0]);
  const { preset, notices } = parsePreset({
    ...newer,
    schemaVersion: 3,
    category: 'x',
    macros: [1],
  });
  assert.deepEqual(preset, presetWith('layers.0.filters.0.cutoff', 800));
  assert.deepEqual(
    notices.map((notice) => notice.code),
    ['newerVersion']
  );
});

test('a record over 1 MB is refused, counted in bytes', () => {
  for (const padding of ['x'.repeat(MAX_RECORD_BYTES), 'é'.repeat(MAX_RECORD_BYTES / 2)]) {
    const record = { ...createInitPreset(), padding };
    assert.throws(() => parsePreset(record), { code: 'tooLarge' });
    assert.throws(() => parsePreset(JSON.stringify(record)), { code: 'tooLarge' });
  }
});

test('whatever is not a preset throws a PresetError and nothing else', () => {
  const text = readFixture('preset').trim();
  const truncated = fc.nat(text.length - 1).map((length) => text.slice(0, length));
  const circular = createInitPreset();
  circular.self = circular;
  const anything = fc.oneof(fc.anything({ withBigInt: true }), fc.json(), truncated);
  fc.assert(
    fc.property(anything, (value) => assert.throws(() => parsePreset(value), PresetError)),
    { seed: 1, numRuns: 300, examples: [[undefined], [circular], [() => {}]] }
  );
});
