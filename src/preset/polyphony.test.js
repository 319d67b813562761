import assert from 'node:assert/strict';
import { test } from 'node:test';
import set from 'lodash/set.js';
import { createInitPreset } from './initialPreset.js';
import { countPlayableVoices } from './polyphony.js';

function countWith(layerValues, cable) {
  const patch = createInitPreset();
  for (const [path, value] of Object.entries(layerValues)) set(patch.layers[0], path, value);
  Object.assign(patch.matrix[0], cable);
  return countPlayableVoices(patch, 0);
}

const unison = { unison: 'three' };
const allOscillators = { 'osc.1.level': 0.5, subLevel: 0.5 };

test('unison leaves 16, 8 or 5 voices for one, two or three oscillators', () => {
  assert.equal(countWith(unison), 16);
  assert.equal(countWith({ ...unison, subLevel: 0.5 }), 8);
  assert.equal(countWith({ ...unison, ...allOscillators }), 5);
});

test('without unison, or with few voices, the cap is never reached', () => {
  assert.equal(countWith(allOscillators), 16);
  assert.equal(countWith({ ...unison, ...allOscillators, voices: 3 }), 3);
});

test('mono and legato play one', () => {
  for (const voiceMode of ['mono', 'legato']) assert.equal(countWith({ voiceMode }), 1);
});

test('noise is no oscillator, and six operators are one', () => {
  assert.equal(countWith({ ...unison, 'osc.0.level': 0, noiseLevel: 1 }), 16);
  assert.equal(countWith({ ...unison, engine: 'fm', 'fm.operatorCount': 6 }), 16);
});

test('a silent oscillator counts while a live cable of its own layer moves its level', () => {
  const cable = { source: 'modWheel', destination: 'layers.0.subLevel', amount: 0.5 };
  assert.equal(countWith(unison, cable), 8);
  for (const change of [
    { enabled: false },
    { amount: 0 },
    { source: 'none' },
    { destination: 'layers.1.subLevel' },
  ]) {
    assert.equal(countWith(unison, { ...cable, ...change }), 16);
  }
});
