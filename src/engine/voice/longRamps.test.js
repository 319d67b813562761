import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FILTER_TYPES } from '../../preset/enumerations.js';
import { cable, createLayerRig, RESTLESS } from '../testing/layerRig.js';
import { relativeDifference } from '../testing/measure.js';

const SLOW = { attack: 2, decay: 20000, sustain: 0.3, release: 60 };
const HELD_FRAMES = 64 * 301 + 17;

const DISTURBANCES = {
  'a release': (engine) => engine.noteOff(null, 57),
  'a restrike': (engine) => engine.noteOn(null, 57, 127),
  'a knob': (engine) => engine.setParam('layers.0.filters.0.cutoff', 3000),
  'the mod wheel': (engine) => engine.setModWheel(1),
  'a change of octave': (engine) => engine.setParam('layers.0.osc.0.octave', 1),
  'a stop': (engine) => engine.stopAll(),
};

/** A slowly decaying note while it is held, and after `disturb`. */
function play(type, disturb, { patch, blockFrames } = {}) {
  const filter = { type, cutoff: 800, resonance: 0.5, envAmount: 0.04 };
  const rig = createLayerRig(
    { ampEnv: SLOW, filterEnv: SLOW, 'filters.0': filter },
    { ...cable('modWheel', 'volume', -0.2, 1), ...patch }
  );
  rig.engine.noteOn(null, 57, 100);
  const held = rig.playFrames(HELD_FRAMES, blockFrames).left;
  disturb(rig.engine);
  return [held, rig.playFrames(1024, blockFrames).left];
}

for (const [name, disturb] of Object.entries(DISTURBANCES)) {
  test(`a calm voice sounds as one that is steered in every period, and meets ${name} as soon`, () => {
    for (const type of FILTER_TYPES) {
      const long = play(type, disturb);
      const short = play(type, disturb, { patch: RESTLESS });
      const differences = long.map((take, index) => relativeDifference(take, short[index]));
      assert.ok(differences[0] > 0, `${type} never lengthened its ramps`);
      assert.ok(Math.max(...differences) < 0.003, `${type} differs by ${differences}`);
    }
  });
}

test('long ramps are the same however they are cut into blocks', () => {
  for (const disturb of Object.values(DISTURBANCES))
    assert.deepEqual(play('svf', disturb, { blockFrames: 37 }), play('svf', disturb));
});
