import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import set from 'lodash/set.js';
import unset from 'lodash/unset.js';
import { createInitPreset } from './initialPreset.js';
import { PARAMETERS } from './parameters.js';
import { MAX_RECORD_BYTES, parsePreset, PresetError } from './schema.js';

const readFixture = (name) =>
  readFileSync(new URL(`fixtures/format-1/${name}.json`, import.meta.url), 'utf8');

const presetWith = (path, value) => set(createInitPreset(), path, value);

for (const name of ['preset', 'hostState']) {
  test(`the ${name} of format 1 opens whole`, () => {
    const text = readFixture(name);
    assert.deepEqual(parsePreset(text), { preset: JSON.parse(text), notices: [] });
  });
}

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
  ]) {
    assert.throws(() => parsePreset(presetWith(path, value)), {
      code: 'invalidField',
      field: path,
      message: new RegExp(`^${path}: `),
    });
  }
});

test('the three optional fields have defaults', () => {
  const preset = createInitPreset();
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

test('a newer version opens with its unknown fields dropped, and a notice', () => {
  const newer = presetWith('layers.0.osc.0.warp', 0.3);
  const { preset, notices } = parsePreset({ ...newer, schemaVersion: 2, macros: [1] });
  assert.deepEqual(preset, createInitPreset());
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
