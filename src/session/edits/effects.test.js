import assert from 'node:assert/strict';
import { test } from 'node:test';
import get from 'lodash/get.js';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { moveEffectEdit, replaceEffect } from './effects.js';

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

test('a new effect keeps the cables that mean the same to it, and the others are removed', () => {
  const replace = (from, to, keys) => {
    const patch = createInitPreset();
    patch.effects[1] = createEffectSlot(from);
    const ends = [...keys.map((key) => `effects.1.${key}`), 'effects.0.params.0', 'morphAmount'];
    ends.forEach((destination, index) =>
      Object.assign(patch.matrix[index], { source: 'modWheel', destination, amount: 0.4 })
    );
    const { edits, removedCables } = replaceEffect(patch, 1, to);
    const { 'effects.1': slot, ...cables } = edits;
    assert.deepEqual(slot, createEffectSlot(to));
    const removed = Object.values(cables).filter(({ destination }) => destination === null);
    assert.equal(removed.length, removedCables);
    for (const cable of removed) assert.deepEqual(cable, createInitPreset().matrix[cable.index]);
    return Object.values(cables).map(({ destination }) => destination);
  };
  // Mix, Feedback, Tone and Wow.
  const tapeKeys = ['mix', 'params.1', 'params.2', 'params.3'];
  assert.deepEqual(replace('tapeDelay', 'pitchEcho', tapeKeys), [
    'effects.1.mix',
    'effects.1.params.1',
    'effects.1.params.3',
    null,
  ]);
  assert.deepEqual(replace('tapeDelay', 'empty', tapeKeys), [null, null, null, null]);
  assert.deepEqual(replace('chorus', 'bitcrusher', ['params.0']), [null]);
  assert.deepEqual(replace('empty', 'hall', ['params.0', 'mix']), [null, 'effects.1.mix']);
});
