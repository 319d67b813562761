import assert from 'node:assert/strict';
import { test } from 'node:test';
import uniqBy from 'lodash/uniqBy.js';
import { PARAMETERS, TEMPO } from '../../preset/parameters.js';
import { stepValue } from './stepValue.js';

const FIELDS = uniqBy([TEMPO, ...PARAMETERS.values()], JSON.stringify).filter(
  (field) => field.kind === 'number' && field.max <= 20000
);

test('single steps cross every range both ways, and never stall', () => {
  for (const field of FIELDS) {
    for (const [from, to, direction] of [
      [field.min, field.max, 1],
      [field.max, field.min, -1],
    ]) {
      for (let value = from; value !== to;) {
        const next = stepValue(field, value, direction);
        assert.equal(Math.sign(next - value), direction, `${value} ${field.unit}`);
        value = next;
      }
      assert.equal(stepValue(field, to, direction), to);
      assert.equal(stepValue(field, from, direction * Infinity), to);
    }
  }
});

test('single steps of an FM ratio stop at every whole number', () => {
  const field = PARAMETERS.get('layers.0.fm.operators.0.ratio');
  const passed = [];
  for (let value = field.min; value < field.max; passed.push(value)) {
    value = stepValue(field, value, 1);
  }
  assert.equal(passed.filter(Number.isInteger).length, 32);
});
