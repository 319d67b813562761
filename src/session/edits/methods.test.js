import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amplitudeAt, decibels, noteHz, spectrum } from '../../engine/testing/measure.js';
import { createRig } from '../../engine/testing/rig.js';
import { METHODS } from '../../preset/enumerations.js';
import { createInitPreset } from '../../preset/index.js';
import { withValues } from '../patchValues.js';
import { changeMethod } from './methods.js';

for (const method of METHODS) {
  test(`${method} starts with overtones`, () => {
    const { engine, play } = createRig(changeMethod(createInitPreset(), 0, method).edits);
    engine.noteOn(null, 48, 100, 1);
    const heard = spectrum(play(0.4).left);
    const third = decibels(amplitudeAt(heard, 3 * noteHz(48)) / amplitudeAt(heard, noteHz(48)));
    assert.ok(third > -15, `the third harmonic is at ${third} dB`);
  });
}

test('each method comes back with the waves and positions that it was left with', () => {
  let patch = withValues(createInitPreset(), {
    'layers.0.osc.1': { wave: 'pulse', tablePos: 0.4 },
  });
  let setAside;
  const choose = (method) => {
    const change = changeMethod(patch, 0, method, setAside);
    ({ setAside } = change);
    patch = withValues(patch, change.edits);
    return patch.layers[0].osc;
  };
  const analog = patch.layers[0].osc;
  choose('wavetable');
  patch = withValues(patch, { 'layers.0.osc.0': { wave: 'glass', tablePos: 0.9 } });
  const tables = patch.layers[0].osc;
  choose('pd');
  assert.deepEqual(choose('fm'), analog);
  assert.deepEqual(choose('wavetable'), tables);
  assert.deepEqual(choose('va'), analog);
});
