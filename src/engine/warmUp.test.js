import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EFFECT_ALGORITHMS, FILTER_TYPES, METHODS } from '../preset/enumerations.js';
import { buildEngine, createEngine } from './engine.js';
import { ExercisePatches, ROUNDS_FOR_EFFECTS } from './exercisePatches.js';
import { finish } from './finish.js';
import { peak } from './testing/measure.js';
import { warmUp } from './warmUp.js';

const sampleRate = 48000;

function playNote(engine, betweenBlocks) {
  engine.noteOn(null, 57, 100, 1);
  return Array.from({ length: 40 }, () => {
    const left = new Float32Array(128);
    engine.render(left, new Float32Array(128));
    betweenBlocks?.();
    return left;
  });
}

test('an engine can be built, and then played, between the steps of a warm-up', () => {
  const warming = warmUp(sampleRate);
  const building = buildEngine({ sampleRate });
  let built = building.next();
  let steps = 0;
  for (; !built.done; built = building.next(), steps++) warming.next();
  assert.ok(steps > 500, 'tables and voices are made one at a time');

  const blocks = playNote(built.value, () => Array.from({ length: 8 }, () => warming.next()));
  finish(warming);
  assert.ok(peak(blocks.at(-1)) > 0.05);
  assert.deepEqual(blocks, playNote(createEngine({ sampleRate })));
});

test('the warm-up’s patches take in every method, filter and effect, and wide unison', () => {
  const source = new ExercisePatches();
  const patches = Array.from({ length: ROUNDS_FOR_EFFECTS }, () => source.next(0.7));
  const layers = patches.flatMap((patch) => patch.layers).filter(({ enabled }) => enabled);
  const filters = layers.flatMap((layer) => layer.filters).filter(({ enabled }) => enabled);
  const slots = patches
    .flatMap((patch) => patch.effects)
    .filter((slot) => slot.algorithm !== 'empty');
  const valuesOf = (items, key) => new Set(items.map((item) => item[key]));

  assert.deepEqual(valuesOf(layers, 'engine'), new Set(METHODS));
  assert.deepEqual(valuesOf(filters, 'type'), new Set(FILTER_TYPES));
  for (const isSynced of [false, true]) {
    const chosen = slots.filter(({ sync }) => Boolean(sync) === isSynced);
    assert.deepEqual(valuesOf(chosen, 'algorithm'), new Set(EFFECT_ALGORITHMS));
  }
  assert.ok(filters.some(({ drive }) => drive > 0));
  assert.ok(layers.some(({ unison, unisonWidth }) => unison === 'three' && unisonWidth > 0));
});
