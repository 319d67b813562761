// The one parameter table. The schema, the controls, the matrix and the engine all read it.
// A 'fraction' is stored as 0–1 and shown as a percentage; a 'percent' is stored as 0–100.
import {
  ARP_MODES,
  DIRECTIONS,
  EFFECT_ALGORITHMS,
  FILTER_TYPES,
  LFO_DIVISIONS,
  LFO_SHAPES,
  METHODS,
  MODULATION_SOURCES,
  MORPH_SOURCES,
  PATTERN_DIVISIONS,
  SCALES,
  WAVES,
} from './enumerations.js';
import {
  choice,
  continuous,
  flattenFields,
  group,
  list,
  logarithmic,
  series,
  toggle,
  whole,
} from './fields.js';
import { MOST_VOICES } from './polyphony.js';

const FIXED = { modulatable: false };

const fraction = (initial, options) => continuous(0, 1, initial, 'fraction', options);
const bipolar = (initial, options) => continuous(-1, 1, initial, 'fraction', options);
const gate = () => continuous(0.05, 1, 0.5, 'fraction', FIXED);

const envelope = (decay, sustain, release) =>
  group({
    attack: logarithmic(0, 20000, 2, 'ms'),
    decay: logarithmic(0, 20000, decay, 'ms'),
    sustain: fraction(sustain),
    release: logarithmic(0, 20000, release, 'ms'),
  });

const oscillator = (index) =>
  group({
    wave: choice([...new Set(Object.values(WAVES).flat())]),
    tablePos: fraction(0),
    octave: whole(-3, 3, 0, 'octaves'),
    semi: whole(-12, 12, 0, 'semitones'),
    fine: continuous(-100, 100, 0, 'cents'),
    level: fraction(index === 0 ? 0.8 : 0),
  });

const operator = (index) =>
  group({
    mode: choice(['ratio', 'fixed']),
    ratio: logarithmic(0.5, 32, 1, 'ratio'),
    fixedHz: logarithmic(1, 20000, 440, 'hertz'),
    level: fraction(index === 0 ? 1 : 0.15),
    env: envelope(800, 1, 400),
  });

const filter = (index) =>
  group({
    enabled: toggle(index === 0),
    type: choice(FILTER_TYPES),
    mode: choice(['lp', 'bp', 'hp', 'notch']),
    cutoff: logarithmic(20, 20000, 20000, 'hertz'),
    resonance: fraction(0),
    drive: fraction(0),
    keyTrack: fraction(0),
    envAmount: bipolar(0),
    squelch: fraction(1),
  });

const lfo = (rateHz, retrigger) =>
  group({
    shape: choice(LFO_SHAPES),
    steps: series(bipolar(0, FIXED), 2, 16, [1, -0.5, 0.5, -1, 0.75, 0, 0.25, -0.75]),
    rateHz: logarithmic(0.01, 50, rateHz, 'hertz'),
    syncDivision: choice([null, ...LFO_DIVISIONS], '1/4'),
    sync: toggle(false),
    retrigger: toggle(retrigger),
    followSwing: toggle(false),
    depth: fraction(1),
    phase: continuous(0, 360, 0, 'degrees'),
  });

const layer = (index) =>
  group({
    enabled: toggle(index === 0),
    engine: choice(METHODS),
    osc: list(2, oscillator),
    subLevel: fraction(0),
    noiseLevel: fraction(0),
    noiseColor: fraction(0.5),
    fm: group({
      operatorCount: whole(2, 6, 2, 'count'),
      algorithm: whole(1, 8, 1, 'count'),
      feedback: fraction(0),
      operators: list(6, operator),
    }),
    filters: list(2, filter),
    filterRouting: choice(['serial', 'parallel']),
    ampEnv: envelope(200, 1, 100),
    filterEnv: envelope(600, 0, 300),
    modEnv: envelope(600, 0, 300),
    voiceLfo: lfo(5, true),
    globalLfo: lfo(0.5, false),
    voices: whole(1, MOST_VOICES, MOST_VOICES, 'count'),
    voiceMode: choice(['poly', 'mono', 'legato']),
    unison: choice(['off', 'three']),
    unisonDetune: continuous(0, 50, 12, 'cents'),
    unisonWidth: fraction(0.7),
    glide: logarithmic(0, 2000, 0, 'ms'),
    volume: continuous(-48, 12, 0, 'decibels'),
    pan: continuous(-1, 1, 0, 'pan'),
  });

const step = () =>
  group({
    note: whole(0, 127, 48, 'note', { nullable: true }),
    velocity: whole(1, 127, 90, 'count'),
    gate: gate(),
    probability: continuous(0, 100, 100, 'percent', FIXED),
    ratchet: whole(1, 4, 1, 'count'),
    tie: toggle(false),
  });

const effectSlot = () =>
  group({
    algorithm: choice(['empty', ...EFFECT_ALGORITHMS]),
    bypass: toggle(false),
    mix: fraction(0.5),
    params: list(4, () => fraction(0.5)),
    sync: choice([null, ...LFO_DIVISIONS]),
  });

const SOUND_FIELDS = {
  layers: list(2, layer),
  layerMode: choice(['stack', 'split']),
  splitNote: whole(0, 127, 60, 'note'),
  morphAmount: fraction(0.5),
  morphSource: choice([null, ...MORPH_SOURCES]),
  playMode: choice(['off', 'arp', 'seq']),
  patternLayer: choice(['both', 'a', 'b']),
  arp: group({
    mode: choice(ARP_MODES),
    octaves: whole(1, 4, 1, 'count'),
    rate: choice(PATTERN_DIVISIONS, '1/16'),
    gate: gate(),
  }),
  seq: group({
    length: whole(1, 32, 16, 'count'),
    steps: list(32, step),
    scale: choice(Object.keys(SCALES)),
    root: whole(0, 11, 0, 'pitchClass'),
    direction: choice(DIRECTIONS),
    rate: choice(PATTERN_DIVISIONS, '1/16'),
    swing: continuous(0, 0.75, 0, 'fraction', FIXED),
  }),
  effects: list(3, effectSlot),
  tweaks: group({
    tolerance: fraction(0, FIXED),
    wear: fraction(0, FIXED),
    sag: fraction(0, FIXED),
    seed: whole(0, 2 ** 32 - 1, 1, 'count'),
  }),
};

/** A layer's pitch is a destination only: it is stored nowhere and rests at 0. */
export const PITCH_DESTINATION = continuous(-24, 24, 0, 'semitones');

/** Every path that a matrix cable can end at, with its row. */
export const DESTINATIONS = new Map([
  ['layers.0.pitch', PITCH_DESTINATION],
  ['layers.1.pitch', PITCH_DESTINATION],
  ...flattenFields(group(SOUND_FIELDS)).filter(([, field]) => field.modulatable),
]);

const DESTINATION_OPTIONS = [null, ...DESTINATIONS.keys()];

const matrixSlot = (index) =>
  group({
    index: whole(index, index, index, 'count'),
    source: choice(MODULATION_SOURCES),
    destination: choice(DESTINATION_OPTIONS),
    amount: bipolar(0, FIXED),
    enabled: toggle(true),
  });

/** All of a preset that shapes its sound, as a tree. */
export const PATCH_FIELDS = group({ ...SOUND_FIELDS, matrix: list(16, matrixSlot) });

/** The same tree by dotted path, such as `layers.0.filters.0.cutoff` or `seq.steps.3`. */
export const PARAMETERS = new Map(flattenFields(PATCH_FIELDS));

/** A preset may be saved with a tempo, but that is the app's business and no part of the patch. */
export const TEMPO = continuous(20, 300, 120, 'bpm', FIXED);

/** The velocity source's value for an ordinary strike. */
export const USUAL_VELOCITY = 100 / 127;
