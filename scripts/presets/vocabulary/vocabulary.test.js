import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  centsBetween,
  noteHz,
  spectrum,
  strongestPartial,
} from '../../../src/engine/testing/measure.js';
import { createRig } from '../../../src/engine/testing/rig.js';
import {
  amp,
  analog,
  diode,
  hall,
  ladder,
  layerB,
  pluckedString,
  recipe,
  sequence,
  tapeDelay,
  tempo,
  velocity,
  wheel,
} from './index.js';
import { parseSteps } from './patterns.js';
import { cookRecipe } from './recipe.js';

const cook = (...parts) => cookRecipe(recipe('Test', ...parts));

function assertPitch(preset, { note = 60, keyVelocity = 100, modWheel = 0 }, expectedHz) {
  const { engine, play } = createRig({}, { preset });
  engine.setModWheel(modWheel);
  engine.noteOn(null, note, keyVelocity, 1);
  const { hz } = strongestPartial(spectrum(play(0.8).left));
  assert.ok(Math.abs(centsBetween(hz, expectedHz)) < 5, `${hz} Hz, not ${expectedHz}`);
}

test('a reach is in semitones for pitch', () => {
  assertPitch(cook(analog('sine'), wheel({ pitch: 7 })), { modWheel: 1 }, noteHz(67));
});

test('a cutoff is what velocity 100 hears, and its reach is in octaves', () => {
  const whistle = cook(
    analog('sine', { level: 0 }),
    ladder(1000, { resonance: 1 }),
    velocity({ cutoff: 2 })
  );
  assertPitch(whistle, { keyVelocity: 100 }, 1000);
  assertPitch(whistle, { keyVelocity: 127 }, 1000 * 4 ** (27 / 127));
});

test('a plucked string is in tune across the keyboard', () => {
  const string = cook(pluckedString({ pickMs: 40, scrape: 0, resonance: 1 }));
  for (const note of [43, 60, 79]) assertPitch(string, { note }, noteHz(note));
});

test('a cable goes to the layer that it is written in, or to an effect by name', () => {
  const { matrix } = cook(wheel({ 'hall.decay': 1 }), layerB(wheel({ pan: 1 })), hall(0.3));
  assert.deepEqual(
    matrix.slice(0, 3).map(({ destination }) => destination),
    ['effects.0.params.0', 'layers.1.pan', null]
  );
});

test("a synced echo keeps its time at the recipe's tempo when Sync is turned off", () => {
  const [synced] = cook(tempo(100), tapeDelay(0.3, { sync: '1/8D' })).effects;
  assert.deepEqual({ ...synced, sync: null }, cook(tapeDelay(0.3, { time: 450 })).effects[0]);
});

test('a recipe cooks the same twice', () => {
  const parts = [amp(40, 500, 1, 100), velocity({ attack: 1 })];
  assert.deepEqual(structuredClone(cook(...parts)), cook(...parts));
});

test('steps are read from text', () => {
  const plain = { note: null, velocity: 92, gate: 0.5, probability: 100, ratchet: 1, tie: false };
  assert.deepEqual(parseSteps("C3!_ ~Eb3 - | . F#4,'*3?60", 0.5), [
    { ...plain, note: 48, velocity: 124, gate: 0.95 },
    { ...plain, note: 51, tie: true },
    { ...plain, tie: true },
    plain,
    { ...plain, note: 66, velocity: 58, gate: 0.2, ratchet: 3, probability: 60 },
  ]);
});

test('a mistake in a recipe is named', () => {
  assert.throws(() => cook(analog('vocal')), /va has no vocal wave/);
  assert.throws(() => cook(diode(500)), /needs its squelch/);
  assert.throws(() => cook(wheel({ cutof: 1 })), /cutof is not a target/);
  assert.throws(() => cook(velocity({ shape: 0.5 })), /tablePos has no room to move/);
  assert.throws(() => cook(sequence('major', 'C3 H3')), /"H3" is not a step/);
  assert.throws(() => cook(sequence('major', 'C3 Eb3')), /note 51 is not in the major scale/);
});
