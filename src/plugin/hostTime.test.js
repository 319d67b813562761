import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventTimer, transportAt } from './hostTime.js';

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

const transport = (changes, time) => ({
  type: 'wam-transport',
  time,
  data: { ...data, ...changes },
});

test('an event with no time is due now, but a bar that is announced ahead waits for its start', () => {
  const dueSeconds = (event) => createEventTimer(48000)(event, 3, false).time;
  assert.equal(dueSeconds({ type: 'wam-midi', data: {} }), 3);
  assert.equal(dueSeconds({ type: 'wam-midi', time: 5, data: {} }), 5);
  assert.equal(dueSeconds(transport()), 10);
  assert.equal(dueSeconds(transport({}, 11)), 11);
  assert.equal(dueSeconds(transport({ playing: false })), 3);
  assert.equal(dueSeconds(transport({ currentBarStarted: 900 })), 3, 'but not without limit');
  assert.equal(dueSeconds(transport({ currentBarStarted: 900 }, 899)), 900);
});

function beatOf(timeEvent, event, isFromProcessor) {
  const timed = timeEvent(event, 11, isFromProcessor);
  assert.equal(timed.time, 11);
  return transportAt(timed.data, 11).beat;
}

test('Simple Transport’s bar 1 is beat 0, also in an event from the middle of a block', () => {
  const timeEvent = createEventTimer(48000);
  assert.equal(beatOf(timeEvent, transport({ currentBar: 1, currentBarStarted: 11 }), true), 0);
  const fromFrame96 = transport({ currentBar: 3, currentBarStarted: 11 + 96 * 48000 - 1 });
  assert.ok(Math.abs(beatOf(timeEvent, fromFrame96, true) - (6 + 1.5 * 0.998)) < 1e-6);
});

test('a host counts from 0, and so does a processor that hands on its bar 0', () => {
  const barOne = transport({ currentBar: 1, currentBarStarted: 11 });
  assert.equal(beatOf(createEventTimer(48000), barOne, false), 3);
  const timeEvent = createEventTimer(48000);
  assert.equal(beatOf(timeEvent, transport({ currentBar: 0, currentBarStarted: 11 }), true), 0);
  assert.equal(beatOf(timeEvent, barOne, true), 3);
});
