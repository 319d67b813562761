import assert from 'node:assert/strict';
import { test } from 'node:test';
import { centroidHz, decibels, rms, spectrum } from '../../engine/testing/measure.js';
import { createRig } from '../../engine/testing/rig.js';
import { MODULATION_SOURCES } from '../../preset/enumerations.js';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { DESTINATIONS } from '../../preset/parameters.js';
import { toNormalized } from '../../preset/taper.js';
import { readPath, withValues } from '../patchValues.js';
import { cableEndsEdit } from './cableEnds.js';
import { isPitch, isSourcePatched } from './cables.js';

const CUTOFF = 'layers.0.filters.0.cutoff';
const VOLUME = 'layers.0.volume';
const INITIAL = createInitPreset();

const setEnds = (patch, ends, index = 0) => withValues(patch, cableEndsEdit(patch, index, ends));

function render(preset, { velocity = 100, pressure = 0, modWheel = 0 } = {}) {
  const { engine, play } = createRig({}, { preset });
  engine.setModWheel(modWheel);
  engine.handleMidi({ type: 'pressure', deviceId: 'keys', channel: 1, value: pressure });
  engine.noteOn(null, 48, velocity, 1);
  return play(0.2).left.subarray(-8192);
}

const brightness = (...played) => centroidHz(spectrum(render(...played)));
const levelDb = (...played) => decibels(rms(render(...played)));

test('every new cable gives more for more, and its destination has the room', () => {
  for (const source of MODULATION_SOURCES.slice(1)) {
    for (const [destination, field] of DESTINATIONS) {
      const patch = setEnds(INITIAL, { source, destination });
      const { amount } = patch.matrix[0];
      assert.ok(amount >= (isPitch(destination) ? 0.01 : 0.05), `${source} ${destination}`);
      if (isPitch(destination)) continue;
      const top =
        toNormalized(field, readPath(patch, destination)) + amount / (source === 'key' ? 2 : 1);
      assert.ok(top < 1.01, `${source} takes ${destination} to ${top}`);
    }
  }
});

test('velocity, pressure and the wheel open an initial filter', () => {
  for (const [source, least, most] of [
    ['velocity', 20, 127],
    ['pressure', 0, 127],
    ['modWheel', 0, 1],
  ]) {
    const patch = setEnds(INITIAL, { source, destination: CUTOFF });
    const [dark, bright] = [least, most].map((value) => brightness(patch, { [source]: value }));
    assert.ok(bright > 1.5 * dark, `${source}: ${dark} to ${bright} Hz`);
  }
});

test('a second cable finds room above the first', () => {
  const first = setEnds(INITIAL, { source: 'ampEnv', destination: CUTOFF });
  const patch = setEnds(first, { source: 'modWheel', destination: CUTOFF }, 1);
  assert.ok(brightness(patch, { modWheel: 1 }) > 1.5 * brightness(patch));
});

test('a destination with room keeps its value', () => {
  for (const cutoff of [100, 800, 3000]) {
    const patch = withValues(INITIAL, { [CUTOFF]: cutoff });
    assert.equal(
      readPath(setEnds(patch, { source: 'slide', destination: CUTOFF }), CUTOFF),
      cutoff
    );
  }
});

test('pressure swells the volume by 6 dB', () => {
  const patch = setEnds(INITIAL, { source: 'pressure', destination: VOLUME });
  const swell = levelDb(patch, { pressure: 127 }) - levelDb(INITIAL);
  assert.ok(Math.abs(swell - 6) < 0.2, `${swell} dB`);
});

test('a cable that is moved to the volume leaves a held note as loud as it was', () => {
  const before = levelDb(INITIAL);
  for (const source of ['velocity', 'pressure', 'key', 'ampEnv', 'voiceLfo']) {
    const panned = withValues(INITIAL, {
      'matrix.0': { source, destination: 'layers.0.pan', amount: -0.9 },
    });
    const jump = levelDb(setEnds(panned, { destination: VOLUME })) - before;
    assert.ok(Math.abs(jump) < 1.5, `${source}: ${jump} dB`);
  }
});

test('a slot that is filled in by hand starts as a dragged cable does, in either order', () => {
  const ends = [{ source: 'velocity' }, { destination: CUTOFF }];
  const dragged = setEnds(INITIAL, Object.assign({}, ...ends));
  for (const [first, second] of [ends, [...ends].reverse()])
    assert.deepEqual(setEnds(setEnds(INITIAL, first), second), dragged);
});

test('another source keeps the amount and the destination’s value', () => {
  const cable = { source: 'velocity', destination: CUTOFF, amount: 0.9 };
  const patch = withValues(INITIAL, { 'matrix.0': cable });
  const expected = withValues(patch, { 'matrix.0.source': 'modEnv' });
  assert.deepEqual(setEnds(patch, { source: 'modEnv' }), expected);
});

test('an effect follows layer A’s global LFO, even with only layer B on', () => {
  const patch = withValues(INITIAL, {
    'layers.0.enabled': false,
    'layers.1.enabled': true,
    'effects.0': createEffectSlot('saturation', { mix: 0.5 }),
    'matrix.0': { source: 'globalLfo', destination: 'effects.0.mix', amount: 0.5 },
  });
  const withFastLfo = (layer) =>
    render(withValues(patch, { [`layers.${layer}.globalLfo.rateHz`]: 9 }));
  assert.notDeepEqual(withFastLfo(0), render(patch));
  assert.deepEqual(withFastLfo(1), render(patch));
  assert.deepEqual(
    [0, 1].map((layer) => isSourcePatched(patch, layer, 'globalLfo')),
    [true, false]
  );
});
