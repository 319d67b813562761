import assert from 'node:assert/strict';
import { test } from 'node:test';
import mean from 'lodash/mean.js';
import { assertNear } from '../../effects/testing/assertNear.js';
import { cable, createLayerRig, steadyNote } from '../../testing/layerRig.js';
import {
  aliasingDb,
  amplitudeAt,
  COMMON_RATES,
  decibels,
  largestStep,
  noteHz,
  rms,
  spectrum,
} from '../../testing/measure.js';

// 91 and 95 have a harmonic that the oscillator folds back to just above 20 kHz.
const NOTES = [72, 84, 91, 95, 96];
const LIMITS_DB = [
  [0.5, -60],
  [1, -54],
];

const inFirst = (drive) => ({ 'filters.0.drive': drive });
const inSecond = (drive) => ({ 'filters.1': { enabled: true, drive } });
const withWave = (engine, wave, tablePos) => (drive) => ({
  ...inFirst(drive),
  engine,
  'osc.0': { wave, tablePos },
});

const DRIVEN = {
  'a saw': inFirst,
  'a saw in the second filter': (drive) => ({ ...inSecond(drive), 'filters.0.mode': 'notch' }),
  'a saw in parallel': (drive) => ({ ...inSecond(drive), filterRouting: 'parallel' }),
  'a saw in both filters': (drive) => ({ ...inFirst(drive / 2), ...inSecond(drive / 2) }),
  'a square': withWave('va', 'pulse', 0),
  'a wavetable': withWave('wavetable', 'basic', 0.7),
  'an additive wave': withWave('additive', 'full', 1),
  'a distorted phase': withWave('pd', 'saw', 0.7),
  FM: (drive) => ({ ...inFirst(drive), engine: 'fm' }),
};

for (const sampleRate of COMMON_RATES) {
  for (const [name, layerAt] of Object.entries(DRIVEN)) {
    test(`driving ${name} adds no aliases to speak of, at ${sampleRate} Hz`, (t) => {
      for (const [drive, limitDb] of LIMITS_DB) {
        const figures = NOTES.map((note) => {
          const samples = steadyNote(layerAt(drive), { note, frames: 8192, sampleRate });
          return aliasingDb(spectrum(samples, sampleRate), noteHz(note));
        });
        const summary = `${name}, ${sampleRate} Hz, drive ${drive}: ${figures.map(Math.round)} dB`;
        t.diagnostic(summary);
        assert.ok(Math.max(...figures) <= limitDb, summary);
      }
    });
  }

  test(`drive passes 16 kHz as it does the middle, at ${sampleRate} Hz`, () => {
    const gainDb = (drive, note) => {
      const layer = { 'osc.0': { wave: 'sine', level: 0.01, octave: 1 } };
      const [clean, driven] = [{}, inFirst(drive)].map((filter) =>
        rms(steadyNote({ ...layer, ...filter }, { note, frames: 4096, sampleRate }))
      );
      return decibels(driven / clean);
    };
    for (const drive of [0.01, 0.1, 0.5, 1])
      // With the octave, 4, 8, 12 and 16 kHz.
      for (const note of [95, 107, 114, 119])
        assertNear(gainDb(drive, note), gainDb(drive, 69), 0.4, `note ${note} at ${drive}`);
  });

  test(`drive leaves no DC on a narrow pulse, at ${sampleRate} Hz`, (t) => {
    // These have a whole number of cycles in a fifth of a second.
    for (const note of [33, 57, 81]) {
      for (const drive of [0.2, 0.5, 1]) {
        const options = { note, frames: sampleRate / 5, sampleRate };
        const samples = steadyNote(withWave('va', 'pulse', 1)(drive), options);
        const offsetDb = decibels(Math.abs(mean(samples)) / rms(samples));
        if (drive === 1) t.diagnostic(`DC of note ${note}: ${offsetDb.toFixed(0)} dB`);
        assert.ok(offsetDb < -50, `${offsetDb} dB on note ${note} at ${drive}`);
      }
    }
  });
}

for (const filterRouting of ['serial', 'parallel']) {
  test(`a touch of drive in ${filterRouting} leaves every harmonic as it was`, () => {
    const [clean, touched] = [0, 0.001].map((drive) =>
      spectrum(steadyNote({ ...inSecond(drive), filterRouting }))
    );
    for (let hz = 220; hz < 16500; hz += 220)
      assertNear(decibels(amplitudeAt(touched, hz) / amplitudeAt(clean, hz)), 0, 0.4, `${hz} Hz`);
  });
}

test('a driven layer stays in phase with the same wave in the other layer', () => {
  const options = { patch: { 'layers.1.enabled': true } };
  const [clean, ...touched] = [
    inSecond(0),
    inSecond(0.001),
    { ...inFirst(0.001), ...inSecond(0.001) },
  ].map((layer) => spectrum(steadyNote(layer, options)));
  for (const measured of touched)
    for (let hz = 220; hz < 10000; hz += 220)
      assertNear(decibels(amplitudeAt(measured, hz) / amplitudeAt(clean, hz)), 0, 1, `${hz} Hz`);
});

const WAYS_UP = {
  turned: (engine) => engine.setParam('layers.0.filters.0.drive', 0.01),
  modulated: (engine) => engine.setModWheel(1),
};

for (const [way, raise] of Object.entries(WAYS_UP)) {
  test(`a note neither clicks nor steps in level when its drive is ${way} up from 0`, () => {
    for (const note of [45, 69, 93]) {
      const patch = cable('modWheel', 'filters.0.drive', 0.01);
      const { engine, playFrames } = createLayerRig({ 'osc.0.wave': 'sine' }, patch);
      engine.noteOn(null, note, 100);
      // Whole cycles, and about 9 ms of them.
      const frames = 436;
      const before = playFrames(4801).left.subarray(-frames);
      raise(engine);
      const after = playFrames(6 * frames).left;
      const across = Float32Array.of(before.at(-1), ...after);
      assert.ok(largestStep(across) < 1.05 * largestStep(before), `note ${note} clicks`);
      for (let start = 0; start < after.length; start += frames) {
        const changeDb = decibels(rms(after.subarray(start, start + frames)) / rms(before));
        assertNear(changeDb, 0, 0.5, `note ${note}, ${start} frames on`);
      }
    }
  });
}
