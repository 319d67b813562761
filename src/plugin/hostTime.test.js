import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dueSeconds, transportAt } from './hostTime.js';

const data = {
  playing: true,
  currentBar: 2,
  currentBarStarted: 10,
  tempo: 90,
  timeSigNumerator: 6,
  timeSigDenominator: 8,
};

test('the position counts quarter notes, in any meter and from the middle of a bar', () => {
  assert.deepEqual(transportAt(data, 11), { playing: true, beat: 7.5, bpm: 90 });
});

test('an event with no time is due now, but a bar that is announced ahead waits for its start', () => {
  assert.equal(dueSeconds({ type: 'wam-midi', data: {} }, 3), 3);
  assert.equal(dueSeconds({ type: 'wam-midi', time: 5, data: {} }, 3), 5);
  assert.equal(dueSeconds({ type: 'wam-transport', data }, 3), 10);
  assert.equal(dueSeconds({ type: 'wam-transport', time: 11, data }, 3), 11);
  assert.equal(dueSeconds({ type: 'wam-transport', data: { ...data, playing: false } }, 3), 3);
});
