import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deckHeight } from './deckHeight.js';
import { findKey, layOutKeys, LOWEST_NOTE, velocityAt } from './keyLayout.js';

const PHONE = { width: 700, height: 72 };

test('a phone shows B2 to C5, and a tablet an octave more', () => {
  assert.equal(LOWEST_NOTE + layOutKeys(PHONE).at(-1).offset, 72);
  assert.equal(LOWEST_NOTE + layOutKeys({ width: 1060, height: 188 }).at(-1).offset, 84);
});

test('the middle of each key plays that key', () => {
  const keys = layOutKeys(PHONE);
  for (const key of keys) {
    const { left, width, height } = key.frame;
    assert.equal(findKey(keys, { x: left + width / 2, y: height / 2 }), key);
  }
});

test('a finger off either end stays on the last key', () => {
  const keys = layOutKeys(PHONE);
  assert.equal(findKey(keys, { x: -30, y: 200 }), keys[0]);
  assert.equal(findKey(keys, { x: 900, y: -50 }), keys.at(-1));
});

test('white and black keys both reach the softest and the loudest velocity', () => {
  for (const key of layOutKeys(PHONE)) {
    assert.deepEqual([velocityAt(key, -5), velocityAt(key, key.frame.height)], [40, 127]);
  }
});

test('the keyboard gives way to a home bar, and grows on a tablet', () => {
  assert.deepEqual([375 - 21, 390 - 21, 375, 390, 820].map(deckHeight), [51, 66, 72, 72, 188]);
});

test('under a browser’s toolbars the keyboard stays as tall as a button', () => {
  assert.deepEqual([280, 300, 331].map(deckHeight), [44, 44, 50]);
});
