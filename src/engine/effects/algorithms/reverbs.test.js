import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEffectSlot } from '../../../preset/effectCatalog.js';
import {
  amplitudeAt,
  decibels,
  peak,
  rms,
  spectrum,
  strongestPartial,
} from '../../testing/measure.js';
import { correlation, decaySeconds, echoDensity, envelope } from '../testing/analysis.js';
import { assertNear } from '../testing/assertNear.js';
import {
  between,
  createRackRig,
  fillSlots,
  impulse,
  noise,
  renderWet,
  signal,
  sine,
} from '../testing/rackRig.js';

/** A short burst of the middle frequencies, where decay times are quoted. */
const thump = (seconds, sampleRate) =>
  signal((time) => 0.5 * Math.sin(2 * Math.PI * 600 * time), seconds, 0.004, sampleRate);

const DECAYS_MS = {
  hall: [800, 4000],
  plate: [600, 3000],
  room: [300, 1500],
  shimmer: [3000],
  dreamCloud: [4000],
};

const TAIL_ONLY = { room: { early: 0 }, shimmer: { shimmer: 0 } };

for (const [algorithm, decays] of Object.entries(DECAYS_MS)) {
  const plain = TAIL_ONLY[algorithm];

  test(`${algorithm} decays in the time that it shows`, () => {
    decays.forEach((decay, index) => {
      const sampleRate = [44100, 22050][index];
      const input = thump(decay / 1000 + 0.3, sampleRate);
      const { left } = renderWet(algorithm, { ...plain, decay }, input, sampleRate);
      assertNear(decaySeconds(left, sampleRate) * 1000, decay, 0.1 * decay, 'decay');
    });
  });

  test(`${algorithm} has a dense, even, wide tail in which nothing rings`, () => {
    const { left, right } = renderWet(algorithm, { ...plain, decay: 3000 }, impulse(1.6));
    const tail = between(left, 0.9, 1.6);
    assertNear(echoDensity(between(left, 0.9, 0.95)), 1, 0.1, 'echo density');
    assertNear(correlation(tail, between(right, 0.9, 1.6)), 0, 0.15, 'correlation');

    const levels = envelope(tail, 0.05).map(decibels);
    levels
      .slice(1)
      .forEach((level, index) => assertNear(level - levels[index], -1, 2.5, 'flutter'));

    // In plain noise, the strongest of this many bins stands about 8 dB over their RMS.
    const measured = spectrum(tail);
    const band = measured.amplitudes.subarray(200 / measured.binHz, 2000 / measured.binHz);
    assert.ok(decibels(peak(band) / rms(band)) < 12);
  });
}

test('turning Decay from its shortest to its longest does not blast', () => {
  for (const algorithm of Object.keys(DECAYS_MS)) {
    const slot = { ...createEffectSlot(algorithm), mix: 1, params: [0, 1, 1, 0] };
    const { rack, play } = createRackRig([slot]);
    const before = peak(play(signal(noise(), 0.6)).left);
    rack.setSlots(fillSlots({ ...slot, params: [1, 1, 1, 0] }), false);
    assert.ok(peak(play(signal(noise(), 0.4)).left) < 2 * before, algorithm);
  }
});

test('the plate is dense at once, while the hall waits for its pre-delay and swells', () => {
  const plate = renderWet('plate', { preDelay: 0 }, impulse(0.2)).left;
  const hall = renderWet('hall', { preDelay: 50 }, impulse(0.3)).left;
  assert.ok(echoDensity(between(plate, 0.04, 0.07)) > 0.7);
  assert.ok(peak(between(hall, 0, 0.05)) < 1e-9);
  assert.ok(rms(between(hall, 0.15, 0.25)) > 1.5 * rms(between(hall, 0.05, 0.1)));
});

test('the room starts with distinct reflections, which a larger room delays', () => {
  const response = (size) => renderWet('room', { size, early: 1 }, impulse(0.1)).left;
  const firstMs = (samples) => samples.findIndex((sample) => Math.abs(sample) > 0.01) / 48;
  assertNear(firstMs(response(1)), 7.9, 0.2);
  assertNear(firstMs(response(0)), 2.4, 0.2);
  assert.ok(echoDensity(between(response(1), 0, 0.04)) < 0.2);
});

test('Shimmer grows an octave, and the octave above that, out of a plain tone', () => {
  const tail = (settings) =>
    spectrum(renderWet('shimmer', settings, signal(sine(440), 2, 0.8)).left);
  const near = (measured, hz) => strongestPartial(measured, 0.99 * hz, 1.01 * hz).amplitude;
  const shimmering = tail({ shimmer: 1 });
  assert.ok(near(shimmering, 880) > 0.3 * near(shimmering, 440));
  assert.ok(near(shimmering, 1760) > 0.05 * near(shimmering, 440));
  assert.ok(near(shimmering, 660) < 0.05 * near(shimmering, 880));
  const plain = tail({ shimmer: 0 });
  assert.ok(near(plain, 880) < 0.01 * near(plain, 440));
});

test('Dream Cloud blurs a held pitch, more so with Drift', () => {
  const blur = (drift) => {
    const measured = spectrum(renderWet('dreamCloud', { drift }, signal(sine(2000), 1.8)).left);
    const offsets = [-26, -23, -20, -17, 17, 20, 23, 26];
    return rms(offsets.map((offset) => amplitudeAt(measured, 2000 + offset)));
  };
  assert.ok(blur(1) > 4 * blur(0));
});
