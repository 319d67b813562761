import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import get from 'lodash/get.js';
import * as v from 'valibot';
import { coerceValue } from './coerce.js';
import { createInitPreset } from './initialPreset.js';
import { PARAMETERS } from './parameters.js';
import { fieldSchema } from './schema.js';

const initial = createInitPreset();

const coerceAt = (path, value) => coerceValue(PARAMETERS.get(path), value, get(initial, path));

test('numbers are clamped, and whole numbers rounded', () => {
  assert.equal(coerceAt('layers.0.filters.0.cutoff', 3), 20);
  assert.equal(coerceAt('layers.0.volume', Infinity), 12);
  assert.equal(coerceAt('layers.0.fm.operatorCount', 7), 6);
  assert.equal(coerceAt('seq.length', 7.6), 8);
});

test('a value of the wrong kind keeps the current one', () => {
  for (const value of [NaN, '800', null, undefined, {}]) {
    assert.equal(coerceAt('layers.0.filters.0.cutoff', value), 20000);
  }
  assert.equal(coerceAt('layers.0.engine', 'granular'), 'va');
  assert.equal(coerceAt('seq.steps.0.note', null), null);
});

test('a branch takes the fields that are given, keeps the others and drops unknown ones', () => {
  assert.deepEqual(coerceAt('seq.steps.3', { velocity: 500, tie: true, colour: 'red' }), {
    ...initial.seq.steps[3],
    velocity: 127,
    tie: true,
  });
});

test('a series changes length only within its limits', () => {
  const path = 'layers.0.voiceLfo.steps';
  assert.deepEqual(coerceAt(path, [2, -2, 0.5]), [1, -1, 0.5]);
  assert.deepEqual(coerceAt(path, [0]), get(initial, path));
  assert.equal(coerceAt(path, Array(40).fill(0)).length, 16);
});

test('whatever is given, the result passes the schema, so an edited patch can be saved', () => {
  const anyValue = fc.oneof(fc.double(), fc.array(fc.double()), fc.anything());
  fc.assert(
    fc.property(fc.constantFrom(...PARAMETERS.keys()), anyValue, (path, value) =>
      v.is(fieldSchema(PARAMETERS.get(path)), coerceAt(path, value))
    ),
    { seed: 1, numRuns: 2000 }
  );
});
