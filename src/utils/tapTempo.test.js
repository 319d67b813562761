import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addTap, tappedTempo } from './tapTempo.js';

const tempoAfter = (...timesMs) => tappedTempo(timesMs.reduce(addTap, []));

test('two taps give a tempo, and more average out an uneven hand, to a tenth', () => {
  assert.equal(tempoAfter(1000), null);
  assert.equal(tempoAfter(1000, 1500), 120);
  assert.equal(tempoAfter(0, 490, 935, 1440, 1897), 126.5);
});

test('a pause, a missed beat or a bounce starts a new count', () => {
  assert.equal(tempoAfter(0, 5000), null);
  assert.equal(tempoAfter(0, 500, 1000, 2000), null);
  assert.equal(tempoAfter(0, 500, 1000, 1040), null);
  assert.equal(tempoAfter(0, 500, 1000, 2000, 3000), 60);
});

test('the tempo stays within 20–300', () => {
  assert.equal(tempoAfter(0, 50), 300);
  assert.equal(tempoAfter(0, 3200), 20);
});
