import assert from 'node:assert/strict';
import { test } from 'node:test';
import { oncePerFrame } from './oncePerFrame.js';

test('the first change shows at once, the rest at the next frame, and then it rests', () => {
  const frames = [];
  globalThis.requestAnimationFrame = (callback) => frames.push(callback);
  let updates = 0;
  const request = oncePerFrame(() => updates++);
  for (let change = 0; change < 50; change++) request();
  assert.equal(updates, 1);
  frames.shift()();
  assert.equal(updates, 2);
  frames.shift()();
  assert.deepEqual([updates, frames.length], [2, 0]);
  request();
  assert.equal(updates, 3);
});
