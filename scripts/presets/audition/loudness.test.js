import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_RATE } from '../../../src/engine/testing/measure.js';
import { highestMomentaryLoudness } from './loudness.js';

const silence = new Float32Array(SAMPLE_RATE);

function tone(hz, seconds = 1) {
  return silence.map((_, frame) =>
    frame < seconds * SAMPLE_RATE ? Math.sin((2 * Math.PI * hz * frame) / SAMPLE_RATE) : 0
  );
}

function assertLoudness(left, right, expected, tolerance) {
  const loudness = highestMomentaryLoudness({ left, right });
  assert.ok(Math.abs(loudness - expected) < tolerance, `${loudness} LUFS, not ${expected}`);
}

test('a full-scale 997 Hz sine in one channel reads −3.01 LUFS, as the standard says', () => {
  assertLoudness(tone(997), silence, -3.01, 0.01);
  assertLoudness(tone(997), tone(997), 0, 0.01);
});

test('the weighting lifts the treble by 4 dB and cuts the deep bass', () => {
  assertLoudness(tone(10000), tone(10000), 4 - 0.691, 0.1);
  assertLoudness(tone(38), tone(38), -6 - 0.691, 0.2);
});

test('the window is 400 ms', () => {
  assertLoudness(tone(997, 0.1), tone(997, 0.1), -6.02, 0.05);
});
