import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  centroidHz,
  centsBetween,
  peak,
  rms,
  spectrum,
  strongestPartial,
} from '../../testing/measure.js';
import { envelope, findEchoes, pitchTrack } from '../testing/analysis.js';
import { assertNear } from '../testing/assertNear.js';
import { between, impulse, noise, renderWet, signal, sine } from '../testing/rackRig.js';

function assertEchoesAt(samples, times, toleranceMs, sampleRate) {
  const echoes = findEchoes(samples, 0.03, sampleRate);
  assert.equal(echoes.length, times.length);
  times.forEach((ms, index) => assertNear(echoes[index].ms, ms, toleranceMs, 'echo time'));
}

test('tape delay repeats on time at any sample rate, each time darker', () => {
  const settings = { time: 200, feedback: 0.7, wow: 0 };
  for (const sampleRate of [22050, 48000, 96000]) {
    const { left } = renderWet('tapeDelay', settings, impulse(0.7, sampleRate), sampleRate);
    assertEchoesAt(left, [200, 400, 600], 0.5, sampleRate);
  }
  const { left } = renderWet('tapeDelay', settings, signal(noise(), 0.8, 0.19));
  const brightness = (seconds) => centroidHz(spectrum(between(left, seconds, seconds + 0.18)));
  assert.ok(brightness(0.6) < 0.7 * brightness(0.2));
});

test('tape delay wavers in pitch with Wow, and not without', () => {
  const waver = (wow) => {
    const { left } = renderWet(
      'tapeDelay',
      { time: 20, feedback: 0, wow },
      signal(sine(1000), 1.5)
    );
    return peak(pitchTrack(between(left, 0.1, 1.4), 10).map((hz) => centsBetween(hz, 1000)));
  };
  assert.ok(waver(0) < 0.1);
  assertNear(waver(1), 25, 12);
});

test('BBD delay repeats on time, and a longer time is darker', () => {
  const { left } = renderWet('bbdDelay', { time: 150, feedback: 0.7, depth: 0 }, impulse(0.5));
  assertEchoesAt(left, [150, 300, 450], 0.6);
  const brightness = (time) =>
    centroidHz(spectrum(renderWet('bbdDelay', { time, feedback: 0 }, signal(noise(), 1)).left));
  assertNear(brightness(150) / brightness(600), 4, 0.8);
});

test('multitap spreads four echoes over its time, from side to side, and Skew moves them', () => {
  const settings = { time: 400, feedback: 0, width: 0.8 };
  const { left, right } = renderWet('multitap', settings, impulse(0.9));
  assertEchoesAt(left, [100, 200, 300, 400], 0.1);
  const rightEchoes = findEchoes(right);
  const isLeft = findEchoes(left).map((echo, index) => echo.level > rightEchoes[index].level);
  assert.deepEqual(isLeft, [true, false, true, false]);
  const skewed = renderWet('multitap', { ...settings, skew: -1 }, impulse(0.9));
  assertEchoesAt(skewed.left, [25, 100, 225, 400], 0.1);
});

test('reverse echo turns a pluck into a swell, in every repeat', () => {
  const pluck = (time) => (time < 0.1 ? 0 : sine(1000)(time) * Math.exp(-20 * (time - 0.1)));
  const settings = { time: 400, feedback: 0.5, smooth: 0 };
  const levels = envelope(renderWet('reverseEcho', settings, signal(pluck, 1.3, 0.35)).left, 0.01);
  // The attack, 300 ms before the slice's end, comes 300 ms after it.
  for (const attack of [69, 109]) {
    assert.ok(levels[attack] > 2 * levels[attack - 5]);
    assert.ok(levels[attack - 5] > 2 * levels[attack - 10]);
    assert.ok(levels[attack + 2] < 0.01 * levels[attack]);
  }
});

test('pitch echo moves each repeat by its shift, in tune and at a steady level', () => {
  for (const shift of [7, -12]) {
    const settings = { time: 400, feedback: 0.7, shift };
    const { left } = renderWet('pitchEcho', settings, signal(sine(443), 1.2, 0.3));
    assert.ok(rms(between(left, 0, 0.36)) < 1e-6);
    for (const repeat of [1, 2]) {
      const echo = between(left, 0.4 * repeat + 0.06, 0.4 * repeat + 0.24);
      const cents = centsBetween(strongestPartial(spectrum(echo)).hz, 443);
      assertNear(cents, 100 * shift * repeat, 3, 'pitch');
      const levels = envelope(echo, 0.03);
      assert.ok(Math.min(...levels) > 0.9 * Math.max(...levels));
    }
  }
});
