// The curve that is drawn must be the response that is heard.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';

import { steadyNote, UNFILTERED } from '../../engine/testing/layerRig.js';
import {
  amplitudeAt,
  COMMON_RATES,
  decibels,
  noteHz,
  peak,
  spectrum,
} from '../../engine/testing/measure.js';
import { filterResponse } from '../../engine/voice/filters/index.js';
import { createInitPreset } from '../../preset/index.js';
import { decibelsToY, hertzToX, responsePoints } from './responseGeometry.js';

const PROBE_NOTE = 33;
const HARMONICS_HZ = range(1, 280).map((harmonic) => harmonic * noteHz(PROBE_NOTE));
const SIZE = { width: 400, height: 144 };
const POINTS_PER_DB = decibelsToY(0, SIZE) - decibelsToY(1, SIZE);
const LOWEST_DB = -36;

const filtersOf = (settings) =>
  createInitPreset().layers[0].filters.map((filter, index) => ({
    ...filter,
    enabled: index < settings.length,
    ...settings[index],
  }));

// Faint, as the curve leaves out how resonance gives way to a loud sound.
function listen(layer, sampleRate, frames = 32768) {
  const samples = steadyNote(
    { 'osc.0.level': 0.01, ...layer },
    { note: PROBE_NOTE, sampleRate, frames }
  );
  return spectrum(samples.subarray(-16384), sampleRate);
}
const dryAt = memoize((sampleRate) => listen(UNFILTERED, sampleRate));

const heardDb = memoize(
  (filters, filterRouting, sampleRate) => {
    // A comb takes seconds to build up.
    const frames = filters[0].type === 'comb' ? 120000 : undefined;
    const wet = listen({ filters, filterRouting }, sampleRate, frames);
    return HARMONICS_HZ.map((hz) =>
      decibels(amplitudeAt(wet, hz) / amplitudeAt(dryAt(sampleRate), hz))
    );
  },
  (...settings) => JSON.stringify(settings)
);

/** How far a level is from the nearest part of the line, within a stroke's width of its place. */
function distanceDb(points, hz, levelDb) {
  const x = hertzToX(hz, SIZE, 0);
  const yAt = (place) => {
    const after = points.findIndex((point) => point.x > place);
    const [from, to] = [points[after - 1], points[after]];
    return from.y + ((to.y - from.y) * (place - from.x)) / (to.x - from.x);
  };
  const near = points.filter((point) => Math.abs(point.x - x) <= 2).map(({ y }) => y);
  const heights = [yAt(x - 2), yAt(x + 2), ...near];
  const y = decibelsToY(levelDb, SIZE);
  return Math.max(0, Math.min(...heights) - y, y - Math.max(...heights)) / POINTS_PER_DB;
}

const atEachSetting = (filter) =>
  [
    [220, 0.85],
    [990, 0.3],
    [3960, 0.88],
  ].map(([cutoff, resonance]) => [{ ...filter, cutoff, resonance }]);

const CASES = {
  svf: ['lp', 'bp', 'hp', 'notch'].flatMap((mode) => atEachSetting({ type: 'svf', mode })),
  ladder: atEachSetting({ type: 'ladder' }),
  diode: [0, 0.5, 1].flatMap((squelch) => atEachSetting({ type: 'diode', squelch })),
  comb: atEachSetting({ type: 'comb' }),
  formant: atEachSetting({ type: 'formant' }),
};

for (const [type, cases] of Object.entries(CASES)) {
  test(`the ${type} filter's formula is within 0.3 dB of its sound`, (t) => {
    const errors = cases.map(filtersOf).flatMap((filters) =>
      heardDb(filters, 'serial', 48000).flatMap((levelDb, index) => {
        const { real, imaginary } = filterResponse(filters[0], 0)(HARMONICS_HZ[index]);
        return levelDb > LOWEST_DB ? [decibels(Math.hypot(real, imaginary)) - levelDb] : [];
      })
    );
    t.diagnostic(`worst: ${peak(errors).toFixed(2)} dB`);
    assert.ok(peak(errors) <= 0.3, `${peak(errors)} dB`);
  });
}

function assertDrawnAsHeard(t, cases, routing, sampleRates) {
  const distances = cases.map(filtersOf).flatMap((filters) => {
    const points = responsePoints(filters, routing, SIZE, 0);
    return sampleRates.flatMap((sampleRate) =>
      heardDb(filters, routing, sampleRate).flatMap((levelDb, index) =>
        levelDb > LOWEST_DB ? [distanceDb(points, HARMONICS_HZ[index], levelDb)] : []
      )
    );
  });
  t.diagnostic(`worst: ${peak(distances).toFixed(2)} dB`);
  assert.ok(peak(distances) <= 1, `${peak(distances)} dB`);
}

for (const [type, cases] of Object.entries(CASES)) {
  test(`the ${type} filter's line is drawn within 1 dB of its sound`, (t) => {
    // It is drawn for 48 kHz, and the height of a comb's upper teeth depends on the rate.
    assertDrawnAsHeard(t, cases, 'serial', type === 'comb' ? [48000] : COMMON_RATES);
  });
}

for (const routing of ['serial', 'parallel']) {
  test(`the line of two filters in ${routing} is drawn within 1 dB of their sound`, (t) => {
    const ladder = { type: 'ladder', cutoff: 2000, resonance: 0.8 };
    const others = ['comb', 'formant', 'diode'].map((type) => ({
      type,
      cutoff: 440,
      resonance: 0.6,
    }));
    assertDrawnAsHeard(
      t,
      others.map((other) => [ladder, other]),
      routing,
      [48000]
    );
  });
}
