import assert from 'node:assert/strict';
import { test } from 'node:test';
import { watchClock } from './watchClock.js';

function watch({ mock }) {
  mock.timers.enable({ apis: ['setInterval'] });
  const clock = { seconds: 0, shouldMove: true, stalls: [] };
  watchClock({
    readSeconds: () => clock.seconds,
    shouldMove: () => clock.shouldMove,
    onStall: (count) => clock.stalls.push(count),
  });
  clock.pass = (halfSeconds, { isMoving = false } = {}) => {
    for (let half = 0; half < halfSeconds; half++) {
      if (isMoving) clock.seconds += 0.5;
      mock.timers.tick(500);
    }
  };
  return clock;
}

test('stalls are counted until the clock moves again', (context) => {
  const clock = watch(context);
  clock.pass(6);
  clock.pass(1, { isMoving: true });
  clock.pass(3);
  assert.deepEqual(clock.stalls, [1, 2, 1]);
});

test('a second’s pause is no stall, nor is a clock that was told to stop', (context) => {
  const clock = watch(context);
  clock.pass(2);
  clock.pass(20, { isMoving: true });
  clock.shouldMove = false;
  clock.pass(20);
  clock.shouldMove = true;
  clock.pass(2);
  assert.deepEqual(clock.stalls, []);
});
