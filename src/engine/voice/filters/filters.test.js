import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FILTER_TYPES } from '../../../preset/enumerations.js';
import { assertNear } from '../../effects/testing/assertNear.js';
import { cable, steadyNote, UNFILTERED } from '../../testing/layerRig.js';
import {
  aliasingDb,
  amplitudeAt,
  centsBetween,
  COMMON_RATES,
  decibels,
  noteHz,
  peak,
  relativeDifference,
  rms,
  SAMPLE_RATE,
  spectrum,
  strongestPartial,
} from '../../testing/measure.js';

const PROBE_NOTE = 45;
const HARMONICS_HZ = Array.from({ length: 170 }, (_, index) => noteHz(PROBE_NOTE) * (index + 1));

// Quiet, so that a resonant peak stays under the limiter.
const probe = (layer) => steadyNote({ volume: -18, ...layer }, { note: PROBE_NOTE });
const drySpectrum = spectrum(probe(UNFILTERED));

/** The gain of a layer's filters in dB, at each harmonic of a saw. */
function responseDb(layer) {
  const measured = spectrum(probe(layer));
  return HARMONICS_HZ.map((hz) =>
    decibels(amplitudeAt(measured, hz) / amplitudeAt(drySpectrum, hz))
  );
}

/** The two-pole bilinear filter with Q 0.707. */
function formulaDb(mode, cutoffHz, hz) {
  const ratio =
    Math.tan((Math.PI * hz) / SAMPLE_RATE) / Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
  const numerator = { lp: 1, bp: ratio, hp: ratio ** 2, notch: Math.abs(1 - ratio ** 2) }[mode];
  return decibels(numerator / Math.hypot(1 - ratio ** 2, Math.SQRT2 * ratio));
}

for (const mode of ['lp', 'bp', 'hp', 'notch']) {
  test(`the svf's ${mode} is within 0.5 dB of its formula`, (t) => {
    const errors = [200, 1000, 5000, 15000].flatMap((cutoff) =>
      responseDb({ 'filters.0': { mode, cutoff } }).flatMap((gainDb, index) => {
        const expectedDb = formulaDb(mode, cutoff, HARMONICS_HZ[index]);
        // Further down, the saw's top harmonics sink into the rounding of 32-bit samples.
        return expectedDb > -70 ? [gainDb - expectedDb] : [];
      })
    );
    t.diagnostic(`worst error: ${peak(errors).toFixed(4)} dB`);
    assertNear(peak(errors), 0, 0.5, 'the worst error in dB');
  });
}

test('resonance raises a peak at the cutoff of the svf', () => {
  const [flat, middle, full] = [0, 0.5, 1].map(
    (resonance) => responseDb({ 'filters.0': { cutoff: HARMONICS_HZ[9], resonance } })[9]
  );
  assertNear(flat, -3, 0.1, 'the gain at resonance 0');
  assert.ok(middle > flat + 6 && full > middle + 6, `${flat}, ${middle}, ${full} dB`);
});

test('the five types differ in the shape of their response, not just in level', () => {
  const responses = FILTER_TYPES.map((type) =>
    responseDb({ 'filters.0': { type, cutoff: 880, resonance: 0.4 } }).slice(0, 40)
  );
  FILTER_TYPES.forEach((type, index) => {
    for (let other = 0; other < index; other++) {
      const gaps = responses[index].map((gainDb, bin) => gainDb - responses[other][bin]);
      const spreadDb = Math.max(...gaps) - Math.min(...gaps);
      assert.ok(spreadDb > 4, `${type} and ${FILTER_TYPES[other]} are ${spreadDb} dB apart`);
    }
  });
});

for (const type of ['ladder', 'diode']) {
  const ring = (cutoff, resonance) =>
    steadyNote(
      { 'osc.0.level': 0, 'filters.0': { type, cutoff, resonance, squelch: 0 } },
      { frames: 48000 }
    );

  test(`the ${type} sings a steady tone at its cutoff at full resonance, with no input`, () => {
    for (const cutoff of [220, 1000, 5000, 12000]) {
      const samples = ring(cutoff, 1);
      const [earlier, later] = [rms(samples.subarray(24000, 36000)), rms(samples.subarray(36000))];
      assert.ok(decibels(later) > -40, `${decibels(later)} dBFS at ${cutoff} Hz`);
      assertNear(decibels(later / earlier), 0, 0.5, `the drift in dB at ${cutoff} Hz`);
      const tone = strongestPartial(spectrum(samples.subarray(24000)));
      assertNear(centsBetween(tone.hz, cutoff), 0, 10, `the error in cents at ${cutoff} Hz`);
      assertNear(tone.amplitude / Math.SQRT2 / later, 1, 0.02, `the tone's share at ${cutoff} Hz`);
    }
  });

  test(`the ${type} stays silent at lower resonance`, () => {
    assert.ok(peak(ring(1000, 0.8)) < 1e-6);
  });
}

function distortionDb(type, drive) {
  const filter = { type, cutoff: 2200, resonance: 0.2, drive };
  const measured = spectrum(
    steadyNote({ 'osc.0': { wave: 'sine', level: 1 }, 'filters.0': filter })
  );
  return decibels(strongestPartial(measured, 330).amplitude / amplitudeAt(measured, 220));
}

for (const type of FILTER_TYPES) {
  test(`the ${type} is clean at drive 0, and distorts when driven`, () => {
    const [clean, driven] = [distortionDb(type, 0), distortionDb(type, 0.7)];
    assert.ok(clean < -100, `${clean} dB at drive 0`);
    assert.ok(driven > -25, `${driven} dB when driven`);
  });
}

const LOW_PASS = { enabled: true, mode: 'lp', cutoff: 600 };
const HIGH_PASS = { enabled: true, mode: 'hp', cutoff: 2500 };
const BOTH = { 'filters.0': LOW_PASS, 'filters.1': HIGH_PASS };

test('filters in series multiply their responses', () => {
  responseDb({ ...BOTH, filterRouting: 'serial' }).forEach((gainDb, index) => {
    const hz = HARMONICS_HZ[index];
    assertNear(gainDb, formulaDb('lp', 600, hz) + formulaDb('hp', 2500, hz), 0.5, `${hz} Hz`);
  });
});

test('filters in parallel give the mean of their outputs', () => {
  const [low, high] = [LOW_PASS, HIGH_PASS].map((filter) => probe({ 'filters.0': filter }));
  const mean = low.map((sample, frame) => (sample + high[frame]) / 2);
  assert.ok(relativeDifference(probe({ ...BOTH, filterRouting: 'parallel' }), mean) < 1e-4);
});

test('a disabled filter is skipped, and with both disabled the sound is dry', () => {
  for (const filterRouting of ['serial', 'parallel']) {
    const secondOnly = { ...BOTH, filterRouting, 'filters.0.enabled': false };
    assert.ok(relativeDifference(probe(secondOnly), probe({ 'filters.0': HIGH_PASS })) < 1e-6);
    const neither = probe({ ...secondOnly, 'filters.1.enabled': false });
    assert.ok(relativeDifference(neither, probe(UNFILTERED)) < 1e-6);
  }
});

function assertCutoff(layer, note, cutoff) {
  const expected = steadyNote({ 'filters.0.cutoff': cutoff }, { note });
  assertNear(relativeDifference(steadyNote(layer, { note }), expected), 0, 1e-3, `${cutoff} Hz`);
}

test('key tracking pivots at note 60', () => {
  const layer = { 'filters.0': { cutoff: 800, keyTrack: 1 } };
  assertCutoff(layer, 48, 400);
  assertCutoff(layer, 60, 800);
  assertCutoff(layer, 84, 3200);
});

test('an envelope amount of ±1 spans the whole cutoff range', () => {
  const open = (cutoff, envAmount) => ({
    'filterEnv.sustain': 1,
    'filters.0': { cutoff, envAmount },
  });
  assertCutoff(open(20, 1), 48, 20000);
  assertCutoff(open(20, 0.5), 48, Math.sqrt(20 * 20000));
  assertCutoff(open(20000, -0.5), 48, Math.sqrt(20 * 20000));
});

/** The strongest buzz, in dB, when an LFO sweeps a setting of the filter over a sine at 523 Hz. */
function buzzDb(filter, setting, amount, { rateHz = 6, sampleRate = SAMPLE_RATE } = {}) {
  const voiceLfo = { shape: 'sine', rateHz };
  const layer = { volume: -18, 'osc.0.wave': 'sine', 'filters.0': filter, voiceLfo };
  const patch = cable('voiceLfo', `filters.0.${setting}`, amount);
  const measured = spectrum(steadyNote(layer, { note: 72, patch, sampleRate }), sampleRate);
  // The control rate's first sideband is above this, and what the sweep itself spreads is below.
  const lowestHz = setting === 'cutoff' ? 1800 : 1100;
  return decibels(
    strongestPartial(measured, lowestHz).amplitude / strongestPartial(measured).amplitude
  );
}

function assertBelow(t, figuresDb, limitDb) {
  t.diagnostic(`worst: ${Math.max(...figuresDb).toFixed(1)} dB`);
  assert.ok(Math.max(...figuresDb) <= limitDb, `${figuresDb.map(Math.round)} dB`);
}

for (const type of ['svf', 'ladder', 'diode', 'formant']) {
  test(`a slow or fast sweep of the ${type} filter adds no buzz to a sine`, (t) => {
    const filter = { type, cutoff: 860, resonance: 0.6, squelch: 0 };
    const figures = [0.15, 6].map((rateHz) => buzzDb(filter, 'cutoff', 0.25, { rateHz }));
    assertBelow(t, figures, -75);
  });
}

const VOICINGS = [
  ...FILTER_TYPES.map((type) => [type, { type, squelch: 0 }]),
  ['squelched diode', { type: 'diode', squelch: 1 }],
];

for (const [name, voicing] of VOICINGS) {
  test(`turning the resonance of the ${name} filter adds no buzz to a sine`, (t) => {
    // A comb that is tuned low still rings from the note's attack, at pitches of its own.
    const cutoffs = voicing.type === 'comb' ? [2400, 3000] : [523, 860, 3000];
    const figures = COMMON_RATES.flatMap((sampleRate) =>
      cutoffs.map((cutoff) =>
        buzzDb({ ...voicing, cutoff, resonance: 0.5 }, 'resonance', 0.4, { sampleRate })
      )
    );
    assertBelow(t, figures, -70);
  });
}

for (const [name, voicing] of VOICINGS.filter(([, { type }]) => /ladder|diode/.test(type))) {
  test(`the ${name} filter adds no inharmonic grit at high resonance`, (t) => {
    // Lower notes are left out: there the resonance lifts the saw's own spurs, at any level.
    const takes = [
      [57, 1200],
      [64, 2500],
      [72, 1000],
      [72, 7000],
      [84, 4000],
      [84, 12000],
    ];
    const figures = COMMON_RATES.flatMap((sampleRate) =>
      takes.flatMap(([note, cutoff]) =>
        [0.8, 0.9].map((resonance) => {
          const layer = { volume: -12, 'filters.0': { ...voicing, cutoff, resonance } };
          const samples = steadyNote(layer, { note, sampleRate, frames: 24000 });
          return aliasingDb(spectrum(samples, sampleRate), noteHz(note));
        })
      )
    );
    assertBelow(t, figures, -85);
  });
}

/** How far a faint saw's harmonics are lifted, at the most. */
function resonantPeakDb(filter, sampleRate) {
  const play = (layer) =>
    spectrum(steadyNote({ 'osc.0.level': 0.02, ...layer }, { note: 28, sampleRate }), sampleRate);
  const [dry, wet] = [play(UNFILTERED), play({ 'filters.0': filter })];
  const gains = Array.from({ length: 150 }, (_, index) => (index + 1) * noteHz(28))
    .filter((hz) => hz > filter.cutoff / 2)
    .map((hz) => amplitudeAt(wet, hz) / amplitudeAt(dry, hz));
  return decibels(Math.max(...gains));
}

test("squelch thins the diode's resonance low down, and leaves it biting higher up", (t) => {
  for (const sampleRate of COMMON_RATES) {
    for (const resonance of [0.8, 0.9]) {
      const [plain, half, full] = [0, 0.5, 1].map((squelch) =>
        [300, 1000, 4000].map((cutoff) =>
          resonantPeakDb({ type: 'diode', cutoff, resonance, squelch }, sampleRate)
        )
      );
      t.diagnostic(`peaks at resonance ${resonance}: ${full.map(Math.round)} dB`);
      assert.ok(full[2] - full[0] >= 10 && full[0] < full[1] && full[1] < full[2], `${full} dB`);
      assert.ok(full[0] < half[0] - 1 && half[0] < plain[0] - 1, `${[full, half, plain]} dB`);
    }
  }
});

test('squelch does nothing to the other filters', () => {
  for (const type of FILTER_TYPES.filter((name) => name !== 'diode')) {
    const [without, full] = [0, 1].map((squelch) =>
      probe({ 'filters.0': { type, cutoff: 400, resonance: 0.8, squelch } })
    );
    assert.deepEqual(full, without);
  }
});

test('a squelched diode that is too low to sing stays silent at full resonance', () => {
  const ring = (cutoff) =>
    peak(steadyNote({ 'osc.0.level': 0, 'filters.0': { type: 'diode', cutoff, resonance: 1 } }));
  assert.ok(ring(500) < 1e-6);
  assert.ok(ring(8000) > 0.01);
});
