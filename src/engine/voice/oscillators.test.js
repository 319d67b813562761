import assert from 'node:assert/strict';
import { test } from 'node:test';
import { METHODS, WAVES } from '../../preset/enumerations.js';
import { assertNear } from '../effects/testing/assertNear.js';
import { cable, createLayerRig, steadyNote, UNFILTERED } from '../testing/layerRig.js';
import {
  aliasingDb,
  amplitudeAt,
  centsBetween,
  decibels,
  noteHz,
  peak,
  spectrum,
  strongestPartial,
} from '../testing/measure.js';

const TABLE_POSITIONS = [0, 0.3, 0.7, 0.91, 1];

function worstAliasingDb(engine, wave, notes) {
  const figures = notes.flatMap((note) =>
    TABLE_POSITIONS.map((tablePos) => {
      const layer = { ...UNFILTERED, engine, 'osc.0.wave': wave, 'osc.0.tablePos': tablePos };
      // Note 36's aliases fall 8 Hz from its harmonics, which only a long window tells apart.
      const samples = steadyNote(layer, { note, frames: note === 36 ? 65536 : 8192 });
      return aliasingDb(spectrum(samples), noteHz(note));
    })
  );
  return Math.max(...figures);
}

function aliasingLimitsDb(method, wave) {
  if (method === 'pd') return [-60, -60];
  return method === 'va' && wave === 'saw' ? [-85, -110] : [-70, -80];
}

for (const method of METHODS.filter((name) => name !== 'fm')) {
  for (const wave of WAVES[method]) {
    const [lowLimit, highLimit] = aliasingLimitsDb(method, wave);
    test(`${method} ${wave} aliases under ${lowLimit} dB low and ${highLimit} dB high`, (t) => {
      const low = worstAliasingDb(method, wave, [36]);
      const high = worstAliasingDb(method, wave, [84, 96, 108]);
      const figures = `note 36: ${low.toFixed(1)} dB; notes 84, 96, 108: ${high.toFixed(1)} dB`;
      t.diagnostic(figures);
      assert.ok(low <= lowLimit && high <= highLimit, figures);
    });
  }
}

function centsOff(layer, expectedHz, options) {
  const measured = spectrum(steadyNote(layer, options), options.sampleRate);
  return centsBetween(
    strongestPartial(measured, 0.8 * expectedHz, 1.2 * expectedHz).hz,
    expectedHz
  );
}

test('every method plays within half a cent, at 44.1 and 48 kHz', (t) => {
  const errors = METHODS.flatMap((engine) =>
    [36, 69, 108].flatMap((note) =>
      [44100, 48000].map((sampleRate) =>
        centsOff({ engine }, noteHz(note), { note, sampleRate, frames: 32768 })
      )
    )
  );
  t.diagnostic(`worst error: ${peak(errors).toFixed(4)} cents`);
  assertNear(peak(errors), 0, 0.5, 'the worst error in cents');
});

test('octave, semitone and fine tuning add up, on each oscillator', () => {
  for (const index of [0, 1]) {
    const layer = {
      'osc.0.level': 0,
      [`osc.${index}`]: { wave: 'sine', level: 0.8, octave: -1, semi: 7, fine: 25 },
    };
    assertNear(centsOff(layer, noteHz(69 - 12 + 7.25), { note: 69 }), 0, 0.5, `osc ${index}`);
  }
});

test('the sub is a square an octave down', () => {
  const measured = spectrum(steadyNote({ ...UNFILTERED, 'osc.0.level': 0, subLevel: 0.8 }));
  const fundamental = strongestPartial(measured);
  assertNear(centsBetween(fundamental.hz, 110), 0, 0.5, 'its pitch error in cents');
  for (let harmonic = 2; harmonic <= 9; harmonic++) {
    const share = amplitudeAt(measured, 110 * harmonic) / fundamental.amplitude;
    assertNear(share, (harmonic % 2) / harmonic, 0.002, `harmonic ${harmonic}`);
  }
});

/** Bessel's integral, by the midpoint rule. */
function bessel(order, index) {
  const points = 200;
  let sum = 0;
  for (let point = 0; point < points; point++) {
    const angle = (Math.PI * (point + 0.5)) / points;
    sum += Math.cos(order * angle - index * Math.sin(angle));
  }
  return sum / points;
}

test('two-operator sidebands follow the Bessel functions of 4π × level', (t) => {
  const [carrierHz, modulatorHz] = [noteHz(105), 150];
  const render = (level) => {
    const modulator = { mode: 'fixed', fixedHz: modulatorHz, level };
    const layer = { ...UNFILTERED, engine: 'fm', 'fm.operators.1': modulator };
    return spectrum(steadyNote(layer, { note: 105 }));
  };
  const unmodulated = amplitudeAt(render(0), carrierHz);
  const errors = [0.08, 0.19, 0.5, 1].flatMap((level) => {
    const measured = render(level);
    return Array.from({ length: 31 }, (_, index) => index - 15).map(
      (order) =>
        amplitudeAt(measured, carrierHz + order * modulatorHz) / unmodulated -
        Math.abs(bessel(order, 4 * Math.PI * level))
    );
  });
  t.diagnostic(`worst error: ${peak(errors).toFixed(5)} of the carrier`);
  assertNear(peak(errors), 0, 0.005, 'the worst sideband error');
});

const ALGORITHMS = [
  '6>5>4>3>2>1',
  '3>2>1, 6>5>4',
  '2>1, 4>3, 6>5',
  '2>1, 6>5>4>3',
  '2>1, 4>3>1, 6>5>1',
  '2>1, 6>3, 6>4, 6>5',
  '2>1, 3, 4, 5, 6',
  '1, 2, 3, 4, 5, 6',
];
const OPERATOR_RATIOS = [2, 3, 5, 7, 11, 13];
const OPERATOR_LEVEL = 0.08;

/** A chart such as `2>1, 4>3`, worked out directly with `Math.sin`. */
function playChart(chart, hz) {
  const chains = chart.split(', ').map((chain) => chain.split('>').map(Number));
  const feeds = (from, to) =>
    chains.some((chain) => chain.includes(from) && chain[chain.indexOf(from) + 1] === to);
  const modulators = [1, 2, 3, 4, 5, 6].map((to, _, all) => all.filter((from) => feeds(from, to)));
  const sum = (numbers, angle) =>
    numbers.reduce((total, number) => {
      const offset = 4 * Math.PI * sum(modulators[number - 1], angle);
      return total + OPERATOR_LEVEL * Math.sin(OPERATOR_RATIOS[number - 1] * angle + offset);
    }, 0);
  const carriers = [...new Set(chains.map((chain) => chain.at(-1)))];
  return Float64Array.from({ length: 8192 }, (_, frame) =>
    sum(carriers, (2 * Math.PI * hz * frame) / 48000)
  );
}

function harmonicShares(samples, hz) {
  const measured = spectrum(samples);
  const amplitudes = Array.from({ length: 60 }, (_, index) =>
    amplitudeAt(measured, hz * (index + 1))
  );
  return amplitudes.map((amplitude) => amplitude / Math.hypot(...amplitudes));
}

ALGORITHMS.forEach((chart, index) => {
  test(`FM algorithm ${index + 1} is ${chart}`, () => {
    const operators = OPERATOR_RATIOS.map((ratio) => ({ ratio, level: OPERATOR_LEVEL }));
    const fm = { operatorCount: 6, algorithm: index + 1, operators };
    const played = harmonicShares(steadyNote({ ...UNFILTERED, engine: 'fm', fm }), 220);
    harmonicShares(playChart(chart, 220), 220).forEach((share, harmonic) =>
      assertNear(played[harmonic], share, 0.003, `harmonic ${harmonic + 1}`)
    );
  });
});

test('a note of the initial patch peaks between −20 and −9 dBFS', (t) => {
  for (const note of [36, 60, 84]) {
    const rig = createLayerRig({});
    rig.engine.noteOn(null, note, 100);
    const peakDb = decibels(peak(rig.play(0.3).left));
    t.diagnostic(`note ${note}: ${peakDb.toFixed(1)} dBFS`);
    assertNear(peakDb, -14.5, 5.5, `the peak of note ${note}`);
  }
});

test('vibrato across the limit of a table stays on the poorer one', () => {
  // Just above note 87 the saw drops from 22 harmonics to 16, which end near 20 kHz.
  const layer = { ...UNFILTERED, voiceLfo: { shape: 'sine', rateHz: 5.5 } };
  const topAmplitude = (patch) =>
    strongestPartial(spectrum(steadyNote(layer, { note: 87, patch })), 22000, 24000).amplitude;
  assert.ok(decibels(topAmplitude(cable('voiceLfo', 'pitch', 0.012)) / topAmplitude({})) < -50);
});
