import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  amplitudeAt,
  centsBetween,
  decibels,
  peak,
  rms,
  spectrum,
  strongestPartial,
} from '../../testing/measure.js';
import { correlation, envelope, pitchTrack } from '../testing/analysis.js';
import { assertNear } from '../testing/assertNear.js';
import { between, impulse, noise, renderWet, signal, sine } from '../testing/rackRig.js';

const tone = signal(sine(1000), 1.5);
const gainDb = (algorithm, settings, hz) => {
  const input = signal(sine(hz), 0.2);
  const { left } = renderWet(algorithm, settings, input);
  return decibels(rms(between(left, 0.1, 0.19)) / rms(between(input, 0.1, 0.19)));
};
/** The strongest rate in a level's movement. */
function pulseHz(samples) {
  const levels = envelope(samples, 0.005);
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  return strongestPartial(
    spectrum(
      levels.map((level) => level - mean),
      200
    ),
    2,
    50
  ).hz;
}

test('chorus bends its two sides in opposite directions', () => {
  const { left, right } = renderWet('chorus', { rate: 2, depth: 1 }, tone);
  const [leftCents, rightCents] = [left, right].map((side) =>
    pitchTrack(between(side, 0.1, 1.2), 10)
      .slice(0, 100)
      .map((hz) => centsBetween(hz, 1000))
  );
  assertNear(peak(leftCents), 54, 5);
  assert.ok(correlation(leftCents, rightCents) < -0.95);
});

test('ensemble has three voices a side, and a fast vibrato', () => {
  const { left } = renderWet('ensemble', { depth: 0, vibrato: 0, tone: 18000 }, impulse(0.05));
  for (const ms of [6.1, 8.9, 12.7]) {
    assert.ok(peak(between(left, (ms - 0.2) / 1000, (ms + 0.2) / 1000)) > 0.1, `${ms} ms`);
  }
  const shaken = spectrum(renderWet('ensemble', { depth: 0 }, signal(sine(1000), 3)).left);
  assert.ok(amplitudeAt(shaken, 1006.1) > 20 * amplitudeAt(shaken, 1003));
});

test('flanger notches the odd multiples of half its delay, and feedback raises the peaks', () => {
  const still = { mix: 0.5, depth: 0, delay: 1, feedback: 0 };
  for (const hz of [500, 1500, 2500]) assert.ok(gainDb('flanger', still, hz) < -30);
  assertNear(gainDb('flanger', still, 1000), 3, 0.2);
  assert.ok(gainDb('flanger', { ...still, feedback: 0.9 }, 1000) > 10);
  assert.ok(gainDb('flanger', { ...still, feedback: -0.9 }, 500) > 6);
});

test('phaser cuts three unevenly spaced notches, from a wet sound that is flat', () => {
  const still = { mix: 0.5, depth: 0, center: 500, feedback: 0 };
  for (const degrees of [15, 45, 75]) {
    const hz = 500 * Math.tan((degrees * Math.PI) / 180);
    assert.ok(gainDb('phaser', still, hz) < -30, `${hz} Hz`);
    assertNear(gainDb('phaser', { ...still, mix: 1 }, hz), 0, 0.2);
  }
});

test('rotary turns the treble at its speed with Doppler, and the bass more slowly', () => {
  const horn = renderWet('rotary', { speed: 7 }, signal(sine(4000), 3)).left;
  const drum = renderWet('rotary', { speed: 7 }, signal(sine(200), 3)).left;
  const bends = pitchTrack(between(horn, 0.1, 1), 40).map((hz) => centsBetween(hz, 4000));
  assert.ok(peak(bends) > 15);
  assertNear(pulseHz(horn), 7, 0.15);
  assertNear(pulseHz(drum), 6, 0.15);
});

test('tremolo pulses at its rate and depth, and pans at a spread of 180°', () => {
  const { left, right } = renderWet('tremolo', { rate: 8, depth: 0.5, spread: 180 }, tone);
  const [leftLevels, rightLevels] = [left, right].map((side) =>
    envelope(between(side, 0.1, 1.4), 0.002)
  );
  assertNear(pulseHz(left), 8, 0.1);
  assertNear(Math.min(...leftLevels) / Math.max(...leftLevels), 0.5, 0.01);
  const sums = leftLevels.map((level, index) => level + rightLevels[index]);
  assertNear(Math.min(...sums) / Math.max(...sums), 1, 0.01);
});

test('ring modulation leaves the sum and the difference, and Shape adds the odd pairs', () => {
  const pure = spectrum(renderWet('ringMod', { frequency: 130 }, tone).left);
  for (const hz of [870, 1130]) assertNear(amplitudeAt(pure, hz), 0.2 / Math.SQRT2, 0.003);
  for (const hz of [130, 1000, 1390]) assert.ok(amplitudeAt(pure, hz) < 1e-5);
  const square = spectrum(renderWet('ringMod', { frequency: 130, shape: 1 }, tone).left);
  assertNear(amplitudeAt(square, 1390) / amplitudeAt(square, 1130), 1 / 3, 0.01);
  assertNear(amplitudeAt(square, 1650) / amplitudeAt(square, 1130), 1 / 5, 0.01);
});

test('stereo widens a mono sound, but not its bass or its mono sum', () => {
  const input = signal(noise(), 0.3);
  const { left, right } = renderWet('stereo', { width: 2, monoBelow: 500 }, input);
  assertNear(correlation(left, right), 0, 0.1);
  assert.ok(peak(input.map((sample, index) => (left[index] + right[index]) / 2 - sample)) < 1e-12);
  const bass = renderWet('stereo', { width: 2, monoBelow: 500 }, signal(sine(55), 0.3));
  assert.ok(correlation(bass.left, bass.right) > 0.99);
});
