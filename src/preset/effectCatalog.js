// What each effect's four stored 0–1 values mean. The DSP and the controls both map them through
// these rows, so changing a range or an order changes the sound of saved presets.
import { LFO_DIVISIONS } from './enumerations.js';
import { continuous, initialValue, logarithmic, whole } from './fields.js';
import { PARAMETERS } from './parameters.js';
import { toNormalized } from './taper.js';

const fraction = (initial, max = 1) => continuous(0, max, initial, 'fraction');
const bipolar = (initial, max = 1) => continuous(-max, max, initial, 'fraction');
const hertz = (min, max, initial) => logarithmic(min, max, initial, 'hertz');
const milliseconds = (min, max, initial) => logarithmic(min, max, initial, 'ms');
const semitones = (min, max, initial) => whole(min, max, initial, 'semitones');
const feedback = (initial) => fraction(initial, 0.95);
const tone = (initial) => hertz(800, 18000, initial);
const preDelay = (initial) => continuous(0, 200, initial, 'ms');

const effect = (mix, rows) => ({
  mix,
  params: Object.entries(rows).map(([name, field]) => ({ name, ...field })),
});

/** An effect whose first parameter, a time or a rate, gives way to the slot's `sync`. */
function syncable(mix, rows) {
  const entry = effect(mix, rows);
  return { ...entry, synced: entry.params[0] };
}

/**
 * For each algorithm, its default `mix` and its `params`: rows of the table, each with a `name`.
 * One that can follow the tempo has `synced`, the row that a division stands in for.
 */
export const EFFECT_CATALOG = {
  chorus: effect(0.5, {
    rate: hertz(0.05, 8, 0.6),
    depth: fraction(0.5),
    delay: milliseconds(4, 30, 9),
    width: fraction(1),
  }),
  ensemble: effect(0.7, {
    rate: hertz(0.1, 3, 0.6),
    depth: fraction(0.6),
    vibrato: fraction(0.4),
    tone: tone(9000),
  }),
  flanger: effect(0.5, {
    rate: hertz(0.03, 8, 0.25),
    depth: fraction(0.7),
    delay: milliseconds(0.4, 8, 2),
    feedback: bipolar(0.6, 0.95),
  }),
  phaser: effect(0.5, {
    rate: hertz(0.03, 8, 0.4),
    depth: fraction(0.7),
    center: hertz(150, 4000, 900),
    feedback: fraction(0.5, 0.9),
  }),
  rotary: effect(1, {
    speed: hertz(0.4, 8, 6.4),
    depth: fraction(0.7),
    drive: fraction(0.2),
    balance: bipolar(0),
  }),
  tremolo: syncable(1, {
    rate: hertz(0.1, 20, 5),
    depth: fraction(0.6),
    shape: fraction(0),
    spread: continuous(0, 180, 0, 'degrees'),
  }),
  ringMod: effect(0.6, {
    frequency: hertz(10, 4000, 310),
    shape: fraction(0),
    spread: continuous(0, 90, 30, 'degrees'),
    tone: tone(12000),
  }),
  stereo: effect(1, {
    width: fraction(1.2, 2),
    spread: fraction(0.5),
    delay: milliseconds(2, 30, 11),
    monoBelow: hertz(20, 1000, 140),
  }),
  tapeDelay: syncable(0.3, {
    time: milliseconds(20, 1500, 375),
    feedback: feedback(0.45),
    tone: tone(4500),
    wow: fraction(0.3),
  }),
  bbdDelay: syncable(0.3, {
    time: milliseconds(30, 800, 250),
    feedback: feedback(0.45),
    rate: hertz(0.1, 8, 0.9),
    depth: fraction(0.3),
  }),
  multitap: syncable(0.35, {
    time: milliseconds(80, 1500, 500),
    feedback: feedback(0.3),
    skew: bipolar(0),
    width: fraction(0.8),
  }),
  reverseEcho: syncable(0.4, {
    time: milliseconds(80, 1000, 500),
    feedback: feedback(0.3),
    tone: tone(7000),
    smooth: fraction(0.5),
  }),
  pitchEcho: syncable(0.3, {
    time: milliseconds(60, 1500, 375),
    feedback: feedback(0.4),
    shift: semitones(-12, 12, 7),
    tone: tone(6000),
  }),
  hall: effect(0.3, {
    decay: milliseconds(500, 20000, 2800),
    size: fraction(0.7),
    tone: tone(6000),
    preDelay: preDelay(20),
  }),
  plate: effect(0.3, {
    decay: milliseconds(400, 12000, 2000),
    lowCut: hertz(20, 1000, 120),
    tone: tone(10000),
    preDelay: preDelay(5),
  }),
  room: effect(0.3, {
    decay: milliseconds(150, 3000, 700),
    size: fraction(0.5),
    tone: tone(7000),
    early: fraction(0.5),
  }),
  shimmer: effect(0.4, {
    decay: milliseconds(1000, 20000, 6000),
    shimmer: fraction(0.6),
    tone: tone(8000),
    shift: semitones(-12, 24, 12),
  }),
  dreamCloud: effect(0.5, {
    decay: milliseconds(1000, 30000, 8000),
    grain: milliseconds(40, 500, 200),
    tone: tone(5500),
    drift: fraction(0.4),
  }),
  cassette: effect(1, {
    wow: fraction(0.4),
    drive: fraction(0.35),
    tone: tone(6500),
    age: fraction(0.3),
  }),
  bitcrusher: effect(1, {
    bits: whole(2, 12, 6, 'bits'),
    rate: hertz(500, 22000, 8000),
    tone: tone(14000),
    jitter: fraction(0),
  }),
  saturation: effect(1, {
    drive: continuous(0, 36, 18, 'decibels'),
    bias: fraction(0.25),
    tone: tone(12000),
    output: continuous(-12, 6, 0, 'decibels'),
  }),
  resonator: effect(0.5, {
    pitch: whole(24, 84, 48, 'note'),
    decay: milliseconds(50, 8000, 1200),
    tone: tone(5000),
    interval: semitones(0, 12, 7),
  }),
};

/** The algorithms as the picker groups them. */
export const EFFECT_FAMILIES = {
  movement: ['chorus', 'ensemble', 'flanger', 'phaser', 'rotary', 'tremolo', 'ringMod', 'stereo'],
  echoes: ['tapeDelay', 'bbdDelay', 'multitap', 'reverseEcho', 'pitchEcho'],
  reverbs: ['hall', 'plate', 'room', 'shimmer', 'dreamCloud'],
  colour: ['cassette', 'bitcrusher', 'saturation', 'resonator'],
};

/**
 * A slot with an effect's audible defaults. `settings` overrides `mix` and any parameter by name,
 * in its own unit: `createEffectSlot('tapeDelay', { mix: 0.2, time: 250 })`. `sync` is a division,
 * such as '1/8D', for an echo or the tremolo.
 */
export function createEffectSlot(algorithm, settings = {}) {
  const slot = initialValue(PARAMETERS.get('effects.0'));
  if (algorithm === 'empty') return slot;
  if (!Object.hasOwn(EFFECT_CATALOG, algorithm)) throw new Error(`Unknown effect: ${algorithm}`);

  const entry = EFFECT_CATALOG[algorithm];
  const { mix = entry.mix, sync = null, ...values } = settings;
  if (sync !== null) {
    if (!entry.synced) throw new Error(`${algorithm} cannot follow the tempo`);
    if (!LFO_DIVISIONS.includes(sync)) throw new RangeError(`Unknown division: ${sync}`);
  }
  for (const [name, value] of Object.entries(values)) {
    const field = entry.params.find((row) => row.name === name);
    if (!field) throw new Error(`${algorithm} has no parameter named ${name}`);
    if (!(value >= field.min && value <= field.max)) {
      throw new RangeError(`${algorithm} ${name} must be from ${field.min} to ${field.max}`);
    }
  }
  const params = entry.params.map((row) => toNormalized(row, values[row.name] ?? row.initial));
  return { ...slot, algorithm, mix, params, sync };
}
