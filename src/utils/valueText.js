// Turns a parameter's value into text with its unit, and typed text back into a value.
import round from 'lodash/round.js';
import { clamp } from '../preset/taper.js';
import { noteName, PITCH_CLASS_NAMES, readNoteName } from './noteNames.js';

const MINUS = '−';
const AMOUNT_PATTERN = /^([+-]?) ?(\d[\d., ]*|[.,]\d+) ?(\D*)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[., ]\d{3}([.,]\d+)?$/;

const threeFigures = (value) => Number(value.toPrecision(3));
const toPlaces = (places) => (value) => round(value, places);

const withSign = (number, field) =>
  number < 0 ? `${MINUS}${-number}` : `${number > 0 && field.min < 0 ? '+' : ''}${number}`;

/** A unit that is one number and one symbol. `spellings` are the other ways to type the symbol. */
const plainUnit = (symbol, places, spellings = []) => ({
  round: toPlaces(places),
  format: (value, field) => withSign(value, field) + symbol,
  factors: Object.fromEntries([symbol.trim(), ...spellings].map((word) => [word.toLowerCase(), 1])),
});

const UNITS = {
  hertz: {
    round: (value) => round(threeFigures(value), 3),
    format: (value) => (value < 1000 ? `${value} Hz` : `${threeFigures(value / 1000)} kHz`),
    hasKilo: true,
    factors: { hz: 1, k: 1000, khz: 1000 },
  },
  ms: {
    round: (value) => round(threeFigures(value), value < 10 ? 1 : 0),
    format: (value) => (value < 1000 ? `${value} ms` : `${threeFigures(value / 1000)} s`),
    hasKilo: true,
    factors: { ms: 1, k: 1000, s: 1000, sec: 1000, seg: 1000 },
  },
  fraction: {
    round: toPlaces(2),
    format: (value, field) => `${withSign(Math.round(value * 100), field)}%`,
    factors: { '%': 0.01 },
  },
  pan: {
    round: toPlaces(2),
    format: (value) =>
      value ? `${value < 0 ? 'L' : 'R'} ${Math.round(Math.abs(value) * 100)}` : 'C',
    factors: { '%': 0.01, l: -0.01, r: 0.01 },
  },
  note: { round: Math.round, format: (value) => noteName(value), factors: {} },
  pitchClass: { round: Math.round, format: (value) => PITCH_CLASS_NAMES[value], factors: {} },
  ratio: { round: toPlaces(2), format: (value) => `×${value}`, factors: { x: 1, '×': 1 } },
  percent: plainUnit('%', 0),
  octaves: plainUnit(' oct', 0),
  semitones: plainUnit(' st', 1, ['semi', 'semitones']),
  cents: plainUnit(' ct', 0, ['c', 'cent', 'cents']),
  degrees: plainUnit('°', 0, ['º', 'deg']),
  decibels: plainUnit(' dB', 1),
  bits: plainUnit(' bit', 1, ['bits']),
  bpm: plainUnit(' BPM', 2),
  count: plainUnit('', 2),
};

/** The value at the precision that its readout shows, so that what is read is what is stored. */
export function roundValue(field, value) {
  const rounded = field.integer ? Math.round(value) : UNITS[field.unit].round(value);
  // Adding 0 turns −0 into 0, which the dirty check would tell apart.
  return clamp(rounded, field.min, field.max) + 0;
}

export function formatValue(field, value) {
  if (value === null) return '—';
  const unit = UNITS[field.unit];
  return unit.format(unit.round(value), field);
}

function readPitch(field, text) {
  const name = readNoteName(text);
  if (!name) return { fault: 'notNote' };
  if (field.unit === 'pitchClass') return { value: (name.semitone + 12) % 12 };
  if (name.octave === null) return { fault: 'noOctave' };
  return { value: (name.octave + 1) * 12 + name.semitone };
}

/**
 * Whether a bare number is in kilohertz or seconds: it is if the field shows those, unless it fits
 * the range better as hertz or milliseconds. So on "2.8 s", 5 is 5 s and 250 is 250 ms.
 */
function isInKilo(field, number, shown) {
  const unit = UNITS[field.unit];
  if (!unit.hasKilo || unit.round(shown) < 1000) return false;
  return (number * 1000) / field.max <= Math.max(1, field.min / number || 1);
}

function readAmount(field, text, shown) {
  if (field.unit === 'pan' && text === 'c') return { value: 0 };
  // Pan and ratio are shown with their symbol first.
  const match = AMOUNT_PATTERN.exec(text.replace(/^([lrx×]) ?([\d.,]+)$/, '$2$1'));
  if (!match) return { fault: 'notNumber' };
  const [, sign, spacedDigits, symbol] = match;
  const factors = new Map(Object.entries(UNITS[field.unit].factors));
  if (symbol && !factors.has(symbol)) return { fault: 'wrongUnit', symbol };

  const digits = spacedDigits.trim();
  const factor = factors.get(symbol) ?? 1;
  const hasThousands = factor === 1 && field.max >= 1000 && THOUSANDS_PATTERN.test(digits);
  const decimal = (hasThousands ? digits.replace(/[., ]/, '') : digits).replace(',', '.');
  const number = Number(sign + decimal);
  if (Number.isNaN(number)) return { fault: 'notNumber' };
  if (!symbol && isInKilo(field, number, shown)) return { value: number * 1000 };
  if (symbol || !factors.has('%')) return { value: number * factor };
  // On a percentage, a bare 70 is 70% and a bare 0.7 is too.
  const isFraction = decimal.includes('.') && Math.abs(number) <= 1;
  return { value: number * (isFraction ? 100 : 1) * factors.get('%') };
}

/**
 * Reads text that was typed over the value `shown`. It gives `{ value }`, clamped to the field, with
 * `outOfRange` as the text of what was asked for if that is beyond it. Or it gives
 * `{ fault, symbol }`, where `fault` is 'empty', 'notNumber', 'wrongUnit', 'notNote' or 'noOctave'.
 */
export function readValue(field, typed, shown = 0) {
  const text = typed.trim().toLowerCase().replace(/[−–—]/g, '-').replace(/\s+/g, ' ');
  if (text === '') return { fault: 'empty' };
  const isPitch = ['note', 'pitchClass'].includes(field.unit);
  const reading =
    isPitch && !/^[-+\d]/.test(text) ? readPitch(field, text) : readAmount(field, text, shown);
  if (reading.fault) return reading;
  const asked = round(reading.value, field.integer ? 0 : 6) + 0;
  const value = clamp(asked, field.min, field.max);
  if (value === asked) return { value };
  return { value, outOfRange: isPitch ? typed.trim() : formatValue(field, asked) };
}
