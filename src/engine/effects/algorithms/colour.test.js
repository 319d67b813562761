import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  amplitudeAt,
  centsBetween,
  decibels,
  MAIN_LOBE_BINS,
  noteHz,
  peak,
  rms,
  spectrum,
  strongestPartial,
} from '../../testing/measure.js';
import { decaySeconds, pitchTrack } from '../testing/analysis.js';
import { assertNear } from '../testing/assertNear.js';
import { between, impulse, renderWet, signal, sine } from '../testing/rackRig.js';

const steady = (algorithm, settings, hz, level) =>
  between(renderWet(algorithm, settings, signal(sine(hz, level), 1)).left, 0.3, 0.99);

/** The strongest component below 20 kHz that is no harmonic of `hz`, relative to `hz`. */
function aliasingDb(samples, hz) {
  const measured = spectrum(samples);
  const strays = measured.amplitudes.filter((_, bin) => {
    const binHz = bin * measured.binHz;
    const offsetHz = Math.abs(binHz - hz * Math.round(binHz / hz));
    return binHz < 20000 && offsetHz > 2 * MAIN_LOBE_BINS * measured.binHz;
  });
  return decibels(peak(strays) / amplitudeAt(measured, hz));
}

test('cassette wavers, dulls, and hisses only around the playing', () => {
  const bends = pitchTrack(steady('cassette', { wow: 1, age: 0 }, 1000), 20);
  assert.ok(peak(bends.map((hz) => centsBetween(hz, 1000))) > 10);
  assert.ok(rms(steady('cassette', {}, 14000)) < 0.2 * rms(steady('cassette', {}, 1000)));

  const hissOf = (samples) => strongestPartial(spectrum(samples), 3000, 5000).amplitude;
  const aged = renderWet('cassette', { age: 1, drive: 0 }, signal(sine(200), 2.5, 0.5)).left;
  assert.ok(
    hissOf(between(aged, 0.1, 0.45)) > 100 * hissOf(steady('cassette', { age: 0, drive: 0 }, 200))
  );
  assert.ok(peak(between(aged, 2.3, 2.5)) < 1e-5);
});

test('bitcrusher mirrors a tone round its rate, and gains 6 dB of noise for each bit less', () => {
  const mirrored = spectrum(steady('bitcrusher', { bits: 12, rate: 5000 }, 1000));
  assertNear(amplitudeAt(mirrored, 4000) / amplitudeAt(mirrored, 1000), 1 / 4, 0.02);
  const noiseDb = (bits) => {
    const { amplitudes, binHz } = spectrum(steady('bitcrusher', { bits, rate: 22000 }, 313));
    return decibels(rms(amplitudes.subarray(500 / binHz, 10000 / binHz)));
  };
  assertNear(noiseDb(4) - noiseDb(7), 18, 2);
});

test('saturation adds odd harmonics, and with Bias even ones, but no offset', () => {
  const even = spectrum(steady('saturation', { bias: 0 }, 500));
  assert.ok(amplitudeAt(even, 1500) > 0.05 * amplitudeAt(even, 500));
  assert.ok(amplitudeAt(even, 1000) < 1e-6);
  const biased = steady('saturation', { bias: 1 }, 500);
  assert.ok(amplitudeAt(spectrum(biased), 1000) > 0.1 * amplitudeAt(spectrum(biased), 500));
  assertNear(biased.reduce((sum, sample) => sum + sample) / biased.length, 0, 1e-4);
});

test('saturation keeps its aliasing low on a high note', () => {
  const hz = noteHz(96);
  const atDefault = aliasingDb(steady('saturation', { tone: 18000 }, hz), hz);
  const atFull = aliasingDb(steady('saturation', { tone: 18000, drive: 36 }, hz), hz);
  assert.ok(atDefault < -90, `${atDefault} dB`);
  assert.ok(atFull < -60, `${atFull} dB`);
});

test('the resonator rings in tune at its pitch and interval, for its decay time', () => {
  for (const pitch of [45, 72]) {
    const settings = { pitch, interval: 4, decay: 3000, tone: 3000 };
    const measured = spectrum(renderWet('resonator', settings, impulse(0.7)).left);
    for (const hz of [noteHz(pitch), noteHz(pitch + 4)]) {
      assertNear(centsBetween(strongestPartial(measured, 0.9 * hz, 1.1 * hz).hz, hz), 0, 2);
    }
  }
  const struck = signal(sine(220), 1.5, 0.03);
  const { left } = renderWet('resonator', { pitch: 57, decay: 1000 }, struck);
  assertNear(decaySeconds(left.subarray(2400)), 1, 0.1);
});

test('the resonator does not blast on a note held at its own pitch', () => {
  const held = steady('resonator', { pitch: 69, decay: 8000 }, 440, 0.2);
  assertNear(peak(held), 0.2, 0.06);
});

test('cassette hiss is as loud at any sample rate, under soft playing as under loud', () => {
  for (const level of [0.01, 0.3]) {
    const [reference, ...others] = [48000, 22050, 44100, 96000, 192000].map((sampleRate) => {
      const input = signal(sine(100, level), 1.2, 1.2, sampleRate);
      const { left, right } = renderWet(
        'cassette',
        { age: 1, wow: 0, tone: 3000 },
        input,
        sampleRate
      );
      // The two sides differ only by their hiss.
      return rms(left.map((sample, index) => sample - right[index]));
    });
    for (const hiss of others) assertNear(decibels(hiss / reference), 0, 0.5, `dB at ${level}`);
  }
});
