import assert from 'node:assert/strict';
import test from 'node:test';
import { createEffectSlot } from '../../preset/index.js';
import { DESTINATIONS } from '../../preset/parameters.js';
import { fromNormalized } from '../../preset/taper.js';
import { assertNear } from '../effects/testing/assertNear.js';
import {
  centsBetween,
  decibels,
  peak,
  SAMPLE_RATE,
  spectrum,
  strongestPartial,
} from '../testing/measure.js';
import { createRig } from '../testing/rig.js';
import { lfoOutline } from '../voice/lfoShapes.js';

const CUTOFF = 'layers.0.filters.0.cutoff';
const OTHERS = [
  'level',
  'limiting',
  ...['ampEnv', 'modEnv', 'fm.operators.1.env'].flatMap((envelope) => [
    `layers.0.${envelope}.stage`,
    `layers.0.${envelope}.level`,
  ]),
  ...['voiceLfo', 'globalLfo'].flatMap((lfo) => [`layers.0.${lfo}.cycles`, `layers.0.${lfo}.seed`]),
];
const EVERYTHING = [...DESTINATIONS.keys(), ...OTHERS];

const cable = (source, destination, amount) => ({ index: 0, source, destination, amount });

/** A low saw, whose partials are close enough to show where the resonance is. */
const SWEEP = {
  [CUTOFF]: 2000,
  'layers.0.filters.0.resonance': 1,
  'layers.0.osc.0.level': 0.2,
  'layers.0.voiceLfo.rateHz': 0.25,
  'matrix.0': cable('voiceLfo', CUTOFF, 0.1),
};

function watch(names, settings, options) {
  const rig = createRig(settings, options);
  rig.engine.watch(names);
  const reports = () => rig.events.filter(({ type }) => type === 'display');
  return { ...rig, reports, latest: () => reports().at(-1).readings };
}

const cutoffHz = (readings) => fromNormalized(DESTINATIONS.get(CUTOFF), readings[CUTOFF]);

for (const [mover, settings] of Object.entries({
  'an LFO': SWEEP,
  'the filter envelope and key tracking': {
    ...SWEEP,
    'matrix.0.amount': 0,
    'layers.0.filters.0.keyTrack': 0.25,
    'layers.0.filters.0.envAmount': 0.25,
    'layers.0.filterEnv.attack': 3000,
  },
})) {
  test(`the reported cutoff is where the resonance is heard, under ${mover}`, () => {
    const { engine, play, reports } = watch([CUTOFF], settings);
    engine.noteOn(0, 24, 100, 1);
    const { left } = play(3);
    const checked = reports().filter(({ frame }) => frame > 4096 && frame < left.length - 4096);
    for (const { frame, readings } of checked) {
      const heard = strongestPartial(spectrum(left.subarray(frame - 1024, frame + 1024)), 600);
      assertNear(centsBetween(cutoffHz(readings), heard.hz), 0, 60);
    }
    const swept = checked.map(({ readings }) => cutoffHz(readings));
    assert.ok(Math.max(...swept) > 3 * Math.min(...swept));
  });
}

test('the newest voice is reported, and an older one once that has ended', () => {
  const { engine, play, latest } = watch([CUTOFF], {
    [CUTOFF]: 1000,
    'layers.0.filters.0.keyTrack': 1,
    'layers.0.ampEnv.release': 10,
  });
  for (const [call, note, hz] of [
    ['noteOn', 48, 500],
    ['noteOn', 72, 2000],
    ['noteOff', 72, 500],
  ]) {
    engine[call](0, note, 100, 1);
    play(0.1);
    assertNear(centsBetween(cutoffHz(latest()), hz), 0, 10);
  }
});

test('reports come at most 30 times a second, at any rate and block size', () => {
  for (const [sampleRate, blockFrames] of [
    [22050, 128],
    [44100, 128],
    [48000, 7],
    [96000, 512],
  ]) {
    const { engine, play, reports } = watch(['layers.0.voiceLfo.cycles'], {}, { sampleRate });
    engine.noteOn(0, 60, 100, 1);
    play(1, blockFrames);
    const frames = reports().map(({ frame }) => frame);
    assert.ok(frames.length >= 25, `${frames.length} reports`);
    assert.ok(frames.slice(1).every((frame, index) => frame - frames[index] >= sampleRate / 30));
  }
});

test('nothing is reported while idle, while a value stands still, or when nobody watches', () => {
  const { engine, play, reports, latest } = watch(EVERYTHING, SWEEP);
  const countDuring = (seconds) => {
    const before = reports().length;
    play(seconds);
    return reports().length - before;
  };
  assert.equal(countDuring(0.5), 0);

  engine.noteOn(0, 60, 100, 1);
  assert.ok(countDuring(0.5) > 10);
  engine.watch(['layers.0.osc.0.level']);
  assert.equal(countDuring(0.5), 1);
  assert.deepEqual(latest(), { 'layers.0.osc.0.level': 0.2 });
  engine.watch([]);
  assert.equal(countDuring(0.5), 0);

  engine.watch(EVERYTHING);
  engine.noteOff(0, 60, 64, 1);
  play(2.5);
  assert.deepEqual(latest(), {});
  assert.equal(countDuring(0.5), 0);
});

test('watching changes no sample, and what is no reading is passed over', () => {
  const settings = { ...SWEEP, 'effects.0': createEffectSlot('chorus') };
  const junk = ['', 'layers.2.pitch', 'layers.0.no.stage', 'effects.9.mix', 'constructor', 7, null];
  const rigs = [createRig(settings), watch([...EVERYTHING, ...junk], settings)];
  rigs[1].engine.watch('level');
  const [plain, watched] = rigs.map(({ engine, play }) => {
    engine.noteOn(0, 60, 100, 1);
    return play(0.3);
  });
  assert.deepEqual(watched, plain);
  for (const [name, value] of Object.entries(rigs[1].latest()))
    assert.ok(EVERYTHING.includes(name) && Number.isFinite(value), name);
});

test('an effect’s knob and the morph are reported with their cables on them', () => {
  const { engine, play, latest } = watch(['effects.1.params.2', 'effects.0.mix', 'morphAmount'], {
    'effects.1': createEffectSlot('chorus'),
    'effects.1.params.2': 0.2,
    morphAmount: 0.5,
    'matrix.0': cable('modWheel', 'effects.1.params.2', 0.6),
    'matrix.1': cable('modWheel', 'morphAmount', -0.4),
  });
  engine.noteOn(0, 60, 100, 1);
  engine.setModWheel(0.5);
  play(0.3);
  assert.deepEqual(latest(), { 'effects.1.params.2': 0.5, morphAmount: 0.3 });
});

test('an envelope is reported through its attack, decay and release', () => {
  const [stage, level] = ['stage', 'level'].map((part) => `layers.0.modEnv.${part}`);
  const { engine, play, latest } = watch([stage, level], {
    'layers.0.modEnv': { attack: 1000, decay: 100, sustain: 0.4, release: 2000 },
    'layers.0.ampEnv.release': 2000,
  });
  engine.noteOn(0, 60, 100, 1);
  play(0.5);
  assert.equal(latest()[stage], 1);
  assertNear(latest()[level], 0.5, 0.04);
  play(0.8);
  assert.deepEqual(latest(), { [stage]: 2, [level]: 0.4 });
  engine.noteOff(0, 60, 64, 1);
  play(0.2);
  assert.equal(latest()[stage], 3);
  assertNear(latest()[level], 0.2, 0.03);
});

test('a random LFO’s cycles and seed give the picture of the values that are heard', () => {
  for (const lfo of ['voiceLfo', 'globalLfo']) {
    const [cycles, seed] = ['cycles', 'seed'].map((part) => `layers.0.${lfo}.${part}`);
    const { engine, play, reports } = watch([cycles, seed, 'layers.0.osc.0.tablePos'], {
      [`layers.0.${lfo}`]: { shape: 'smoothRandom', rateHz: 3, phase: 90, depth: 1 },
      'layers.0.osc.0.tablePos': 0.5,
      'matrix.0': cable(lfo, 'layers.0.osc.0.tablePos', 0.5),
    });
    engine.noteOn(0, 60, 100, 1);
    play(1);
    for (const { frame, readings } of reports()) {
      assertNear(readings[cycles], 0.25 + (3 * frame) / SAMPLE_RATE, 0.01);
      const shown = { shape: 'smoothRandom', phase: 360 * readings[cycles], seed: readings[seed] };
      assertNear(readings['layers.0.osc.0.tablePos'], 0.5 + 0.5 * lfoOutline(shown, 1)[0], 0.01);
    }
  }
});

test('the meter gives the output’s peak, and says when the limiter is at work', () => {
  const { engine, play, latest } = watch(['level', 'limiting']);
  engine.noteOn(0, 60, 100, 1);
  play(0.5);
  const heardDecibels = decibels(peak(play(0.1).left));
  assertNear(latest().level, heardDecibels, 1);
  assert.equal(latest().limiting, undefined);

  for (let note = 40; note < 47; note++) engine.noteOn(0, note, 127, 1);
  assert.ok(decibels(peak(play(0.2).left)) > -3);
  assert.equal(latest().limiting, 1);
  engine.cutAll();
  play(0.5);
  assert.equal(latest().limiting, undefined);
});
