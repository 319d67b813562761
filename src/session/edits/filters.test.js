import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decibels, relativeDifference, rms } from '../../engine/testing/measure.js';
import { createRig } from '../../engine/testing/rig.js';
import { createInitPreset } from '../../preset/index.js';
import { withValues } from '../patchValues.js';
import { filterKindEdit } from './filters.js';

const FILTER = 'layers.0.filters.0';

function render(edits) {
  const { engine, play } = createRig({}, { preset: withValues(createInitPreset(), edits) });
  engine.noteOn(null, 60, 100, 1);
  return play(0.1).left;
}

test('each kind of filter is heard when it takes an open low-pass’s place, and none is silent', () => {
  const open = render({});
  const modes = ['hp', 'bp', 'notch'].map((mode) => ({ mode }));
  for (const choice of [...modes, { type: 'comb' }, { type: 'formant' }]) {
    const heard = render(filterKindEdit(createInitPreset(), FILTER, choice));
    const change = decibels(rms(heard) / rms(open));
    assert.ok(change > -15, `${Object.values(choice)}: ${change} dB`);
    assert.ok(relativeDifference(heard, open) > 0.3, `${Object.values(choice)} changes nothing`);
  }
});

test('a cutoff that was set is left alone', () => {
  const patch = withValues(createInitPreset(), { [`${FILTER}.cutoff`]: 5000 });
  assert.deepEqual(filterKindEdit(patch, FILTER, { mode: 'hp' }), { [FILTER]: { mode: 'hp' } });
});
