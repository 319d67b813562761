import assert from 'node:assert/strict';
import { test } from 'node:test';
import get from 'lodash/get.js';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { moveEffectEdit } from './slotOrder.js';

test('every move puts the effect in its place, and each cable keeps its effect', () => {
  const patch = createInitPreset();
  patch.effects = ['chorus', 'tapeDelay', 'hall'].map((algorithm) => createEffectSlot(algorithm));
  const ends = ['effects.0.mix', 'effects.1.params.1', 'effects.2.params.0', 'morphAmount'];
  ends.forEach((destination, index) => Object.assign(patch.matrix[index], { destination }));

  for (const from of [0, 1, 2]) {
    for (const to of [0, 1, 2]) {
      const moved = { ...patch, ...moveEffectEdit(patch, from, to) };
      assert.equal(moved.effects[to], patch.effects[from]);
      assert.deepEqual(
        moved.effects.filter((_, index) => index !== to),
        patch.effects.filter((_, index) => index !== from)
      );
      ends.forEach((end, index) =>
        assert.equal(get(moved, moved.matrix[index].destination), get(patch, end))
      );
      assert.equal(moved.matrix[4].destination, null);
    }
  }
});
