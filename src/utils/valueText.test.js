import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { PARAMETERS, TEMPO } from '../preset/parameters.js';
import { fromNormalized } from '../preset/taper.js';
import { formatValue, readValue, roundValue } from './valueText.js';

const parseValue = (field, text) => readValue(field, text).value ?? null;
const inLayer = (path) => PARAMETERS.get(`layers.0.${path}`);
const CUTOFF = inLayer('filters.0.cutoff');
const ATTACK = inLayer('ampEnv.attack');
const LEVEL = inLayer('subLevel');
const AMOUNT = inLayer('filters.0.envAmount');
const SEMITONES = inLayer('osc.0.semi');
const VOLUME = inLayer('volume');
const PAN = inLayer('pan');
const RATE = inLayer('voiceLfo.rateHz');
const RATIO = inLayer('fm.operators.0.ratio');
const OPERATORS = inLayer('fm.operatorCount');
const NOTE = PARAMETERS.get('splitNote');
const ROOT = PARAMETERS.get('seq.root');
const CHANCE = PARAMETERS.get('seq.steps.0.probability');

const anyField = fc.constantFrom(
  TEMPO,
  ...[...PARAMETERS.values()].filter((field) => field.kind === 'number')
);

test('values show their unit', () => {
  for (const [field, value, text] of [
    [CUTOFF, 800, '800 Hz'],
    [CUTOFF, 1234, '1.23 kHz'],
    [CUTOFF, 999.7, '1 kHz'],
    [RATE, 0.01, '0.01 Hz'],
    [ATTACK, 0, '0 ms'],
    [ATTACK, 1500, '1.5 s'],
    [LEVEL, 0.7, '70%'],
    [AMOUNT, 0.29, '+29%'],
    [AMOUNT, -0.001, '0%'],
    [SEMITONES, -3, '−3 st'],
    [VOLUME, -6.04, '−6 dB'],
    [PAN, -0.3, 'L 30'],
    [PAN, 0, 'C'],
    [RATIO, 1.5, '×1.5'],
    [NOTE, 48, 'C3'],
    [NOTE, null, '—'],
    [ROOT, 6, 'F#'],
    [TEMPO, 126.25, '126.25 BPM'],
  ]) {
    assert.equal(formatValue(field, value), text);
  }
});

test('values are read as people type them', () => {
  for (const [field, text, value] of [
    [CUTOFF, '800', 800],
    [CUTOFF, ' 800 Hz ', 800],
    [CUTOFF, '1.2k', 1200],
    [CUTOFF, '1,2 kHz', 1200],
    [CUTOFF, '1,200', 1200],
    [CUTOFF, '12.000', 12000],
    [CUTOFF, '12 000 hz', 12000],
    [CUTOFF, '1.200k', 1200],
    [RATE, '0,5', 0.5],
    [RATE, '.5', 0.5],
    [RATE, '1.250', 1.25],
    [ATTACK, '1.5 s', 1500],
    [ATTACK, '250', 250],
    [LEVEL, '70%', 0.7],
    [LEVEL, '70', 0.7],
    [LEVEL, '0,5', 0.5],
    [LEVEL, '0.5%', 0.005],
    [LEVEL, '1', 0.01],
    [CHANCE, '70 %', 70],
    [CHANCE, '0,5', 50],
    [AMOUNT, '-0', 0],
    [SEMITONES, '−3', -3],
    [SEMITONES, '+7 st', 7],
    [VOLUME, '-6db', -6],
    [PAN, 'L30', -0.3],
    [PAN, '30 r', 0.3],
    [PAN, '-30', -0.3],
    [PAN, 'c', 0],
    [RATIO, 'x2', 2],
    [NOTE, 'C3', 48],
    [NOTE, 'bb2', 46],
    [NOTE, 'c#-1', 1],
    [NOTE, 'Sol 3', 55],
    [NOTE, '60', 60],
    [ROOT, 'Cb', 11],
  ]) {
    assert.equal(parseValue(field, text), value, text);
  }
});

test('a bare number is in the unit on show, unless it only fits the smaller one', () => {
  const decay = { ...ATTACK, min: 500 };
  for (const [field, shown, text, reading] of [
    [decay, 2800, '5', { value: 5000 }],
    [decay, 2800, '1,5', { value: 1500 }],
    [decay, 2800, '900', { value: 900 }],
    [decay, 2800, '30', { value: 20000, outOfRange: '30 s' }],
    [decay, 2800, '250', { value: 500, outOfRange: '250 ms' }],
    [decay, 800, '5', { value: 500, outOfRange: '5 ms' }],
    [ATTACK, 2800, '250', { value: 250 }],
    [ATTACK, 2800, '5 ms', { value: 5 }],
    [ATTACK, 2800, '0', { value: 0 }],
    [ATTACK, 2, '5', { value: 5 }],
    [CUTOFF, 20000, '2.5', { value: 2500 }],
    [CUTOFF, 20000, '440', { value: 440 }],
    [CUTOFF, 20000, '1.200', { value: 1200 }],
    [ROOT, 0, '14', { value: 11, outOfRange: '14' }],
  ]) {
    assert.deepEqual(readValue(field, text, shown), reading, `${text} over ${shown}`);
  }
});

test('a number out of range is clamped', () => {
  assert.equal(parseValue(OPERATORS, '7'), 6);
  assert.equal(parseValue(CUTOFF, '-5'), 20);
  assert.equal(parseValue(CUTOFF, '9'.repeat(400)), 20000);
  assert.equal(parseValue(NOTE, 'C12'), 127);
});

test('text that is no value names its fault', () => {
  assert.deepEqual(readValue(CUTOFF, '  '), { fault: 'empty' });
  assert.deepEqual(readValue(CUTOFF, 'dark'), { fault: 'notNumber' });
  assert.deepEqual(readValue(CUTOFF, '1.2.3'), { fault: 'notNumber' });
  assert.deepEqual(readValue(CUTOFF, '5 ms'), { fault: 'wrongUnit', symbol: 'ms' });
  assert.deepEqual(readValue(NOTE, 'H3'), { fault: 'notNote' });
  assert.deepEqual(readValue(NOTE, 'C'), { fault: 'noOctave' });
  assert.equal(parseValue(CUTOFF, '5 constructor'), null);
});

test('what a knob stores is what its readout reads back as', () => {
  const position = fc.double({ min: 0, max: 1, noNaN: true });
  const readsBack = (field, turn) => {
    const value = roundValue(field, fromNormalized(field, turn));
    assert.equal(parseValue(field, formatValue(field, value)), value);
  };
  fc.assert(fc.property(anyField, position, readsBack), { seed: 1, numRuns: 5000 });
});

test('any text gives a value in range, or none', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ ks%c#lx'), maxLength: 6 });
  const isSafe = (field, typed) => {
    const value = parseValue(field, typed);
    return value === null || (value >= field.min && value <= field.max);
  };
  fc.assert(fc.property(anyField, text, isSafe), { seed: 2, numRuns: 5000 });
});
