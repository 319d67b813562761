import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARAMETERS } from './parameters.js';
import { fromNormalized, toNormalized } from './taper.js';

const assertClose = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 1e-9, `${actual} is not ${expected}`);

test('frequencies are logarithmic: each third of the cutoff is a decade', () => {
  const cutoff = PARAMETERS.get('layers.0.filters.0.cutoff');
  assertClose(fromNormalized(cutoff, 1 / 3), 200);
  assertClose(toNormalized(cutoff, 2000), 2 / 3);
});

test('times are tapered from 1 ms, and still reach 0', () => {
  const attack = PARAMETERS.get('layers.0.ampEnv.attack');
  assertClose(fromNormalized(attack, 0.5), Math.sqrt(20000));
  assert.deepEqual([toNormalized(attack, 0), toNormalized(attack, 1)], [0, 0]);
  assert.equal(fromNormalized(attack, 0), 0);
});

test('whole numbers snap', () => {
  assert.equal(fromNormalized(PARAMETERS.get('layers.0.osc.0.octave'), 0.7), 1);
});

test('every continuous row round-trips, and stops at its ends', () => {
  for (const field of PARAMETERS.values()) {
    if (field.kind !== 'number' || field.integer) continue;
    for (const position of [0, 0.01, 0.37, 0.99, 1]) {
      assertClose(toNormalized(field, fromNormalized(field, position)), position);
    }
    assert.deepEqual([fromNormalized(field, -1), fromNormalized(field, 2)], [field.min, field.max]);
  }
});
