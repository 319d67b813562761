import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TICK, createPlayingRig, sequenceOf } from './testing/score.js';

/** A line of 40 and 70, on either side of the split, with both layers on. */
function createLayeredRig(playMode, layerMode, patternLayer) {
  const seq = sequenceOf([40, 70]);
  const rig = createPlayingRig({
    playMode,
    layerMode,
    patternLayer,
    seq,
    'layers.1.enabled': true,
  });
  const notesOn = (wanted) =>
    rig.ofType('noteOn').flatMap(({ layer, note }) => (layer === wanted ? note : []));
  return { ...rig, byLayer: () => [notesOn(0), notesOn(1)] };
}

test('stacked, keys play the other layer, and neither start nor transpose the sequence', () => {
  const rig = createLayeredRig('seq', 'stack', 'a');
  rig.press(67);
  rig.playFrames(TICK);
  assert.deepEqual(rig.byLayer(), [[], [67]]);
  rig.engine.setPlaying(true);
  rig.press(36);
  rig.playFrames(2 * TICK);
  assert.deepEqual(rig.byLayer(), [
    [40, 70],
    [67, 36],
  ]);
});

test('a chord that Hold keeps over the line outlasts Stop', () => {
  const rig = createLayeredRig('seq', 'stack', 'b');
  rig.engine.setHold(true);
  rig.engine.setPlaying(true);
  rig.press(60, 64);
  rig.lift(60, 64);
  rig.playFrames(100);
  rig.engine.stopPattern();
  assert.deepEqual(rig.byLayer(), [[60, 64], [40]]);
  assert.deepEqual(rig.sounding(), [60, 64]);
});

test('stacked, keys feed the arpeggio and play the other layer as well', () => {
  const rig = createLayeredRig('arp', 'stack', 'b');
  rig.press(64, 55);
  rig.playFrames(3 * TICK);
  assert.deepEqual(rig.byLayer(), [
    [64, 55],
    [55, 64, 55],
  ]);
});

test('split, one side runs the line and latches, and the other only plays', () => {
  const rig = createLayeredRig('seq', 'split', 'a');
  rig.engine.setHold(true);
  rig.press(72, 50);
  rig.lift(50);
  rig.playFrames(TICK);
  rig.lift(72);
  rig.press(76);
  rig.playFrames(TICK + 4000);
  assert.deepEqual(rig.byLayer(), [
    [42, 72, 42],
    [72, 76],
  ]);
  // A key that is down on the playing side doesn't make the next one join the latched key.
  rig.press(53);
  rig.lift(53, 76);
  assert.deepEqual(rig.sounding(), []);
  assert.deepEqual(
    rig
      .ofType('performance')
      .at(-1)
      .state.latched.map(({ note }) => note),
    [53]
  );
});

test('split, an arpeggio stays on its layer when its octaves cross the split', () => {
  const rig = createLayeredRig('arp', 'split', 'a');
  rig.engine.setParam('arp.octaves', 2);
  rig.press(55, 72);
  rig.playFrames(3 * TICK);
  assert.deepEqual(rig.byLayer(), [[55, 67, 55], [72]]);
});

test('recording sounds on the layer of the pattern, and with no pattern keys play both', () => {
  const rig = createLayeredRig('seq', 'split', 'a');
  rig.engine.setRecording('step');
  rig.press(72);
  assert.deepEqual(rig.byLayer(), [[72], []]);
  const plain = createLayeredRig('off', 'stack', 'a');
  plain.press(72);
  assert.deepEqual(plain.byLayer(), [[72], [72]]);
});

test('choosing a layer under a held key frees the key, and the line returns to its pitch', () => {
  const rig = createLayeredRig('seq', 'stack', 'both');
  rig.engine.setPlaying(true);
  rig.press(50);
  rig.playFrames(100);
  rig.engine.setParam('patternLayer', 'a');
  rig.playFrames(TICK);
  assert.deepEqual(rig.byLayer(), [
    [42, 70],
    [42, 50],
  ]);
});
