import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEffectSlot, EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { EFFECT_ALGORITHMS } from '../../preset/enumerations.js';
import { fromNormalized } from '../../preset/taper.js';
import { peak, relativeDifference } from '../testing/measure.js';
import { EffectRack } from './effectRack.js';
import { SlotControls } from './slotControls.js';
import { assertNear } from './testing/assertNear.js';
import { between, createRackRig, fillSlots, sawChord, signal } from './testing/rackRig.js';

const chord = signal(sawChord(), 0.3);
const quiet = new Float64Array(chord.length);
const hall = createEffectSlot('hall');

test('the slots run in order', () => {
  const slots = [createEffectSlot('saturation'), createEffectSlot('room')];
  const forwards = createRackRig(slots).play(chord).left;
  const backwards = createRackRig(slots.toReversed()).play(chord).left;
  assert.ok(relativeDifference(forwards, backwards) > 0.1);
});

test('modulation adds to the stored value, and is clamped', () => {
  const tremolo = createEffectSlot('tremolo', { mix: 0.25, depth: 0.5 });
  const { rack, play } = createRackRig([undefined, tremolo]);
  rack.modulation[5] = 0.5;
  rack.modulation[7] = 3;
  const expected = createRackRig([createEffectSlot('tremolo', { mix: 0.75, depth: 1 })]);
  assert.deepEqual(play(chord), expected.play(chord));
});

test('the DSP reads the same values that the controls show', () => {
  const controls = new SlotControls(48000, new Float64Array(5));
  for (const [algorithm, { params: rows }] of Object.entries(EFFECT_CATALOG)) {
    controls.useAlgorithm(algorithm);
    for (const position of [0, 0.31, 0.77, 1]) {
      controls.store({ mix: 1, params: rows.map(() => position) });
      controls.update(true);
      rows.forEach((row) =>
        assertNear(controls.settings[row.name].value, fromNormalized(row, position), 1e-9, row.name)
      );
    }
  }
});

test('an edit keeps the tail, a restart fades it, and clear() drops it', () => {
  const tailAfter = (action) => {
    const { rack, play } = createRackRig([hall]);
    play(chord);
    action(rack);
    return play(quiet).left;
  };
  const edited = tailAfter((rack) => rack.setSlots(fillSlots(hall, createEffectSlot('stereo'))));
  assert.ok(peak(between(edited, 0.2, 0.3)) > 0.01);
  const restarted = tailAfter((rack) => rack.restart(fillSlots(hall)));
  assert.ok(peak(between(restarted, 0, 0.01)) > 0.01);
  assert.ok(peak(between(restarted, 0.03, 0.3)) < 1e-9);
  assert.ok(peak(tailAfter((rack) => rack.clear())) < 1e-9);
});

test('an effect starts the same whatever ran in its slot before', () => {
  const slots = [createEffectSlot('dreamCloud')];
  const { rack, play } = createRackRig([createEffectSlot('reverseEcho')]);
  play(chord);
  rack.setSlots(fillSlots(...slots), true);
  assert.ok(relativeDifference(play(chord).left, createRackRig(slots).play(chord).left) < 1e-9);
});

test('the rack is not silent in the gap before an echo', () => {
  const { rack, play } = createRackRig([createEffectSlot('tapeDelay', { time: 1500 })]);
  play(signal(sawChord(), 1.4, 0.05));
  assert.equal(rack.isSilent, false);
  assert.ok(peak(play(quiet).left) > 0.05);
});

test('the longest tails die away', () => {
  const longest = {
    tapeDelay: { time: 20, feedback: 0.95, tone: 18000 },
    bbdDelay: { time: 30, feedback: 0.95 },
    multitap: { time: 80, feedback: 0.95 },
    reverseEcho: { time: 80, feedback: 0.95, tone: 18000 },
    pitchEcho: { time: 60, feedback: 0.95, shift: 0, tone: 18000 },
    shimmer: { decay: 2000, shimmer: 1, shift: 0, tone: 18000 },
  };
  for (const [algorithm, settings] of Object.entries(longest)) {
    const { rack, play } = createRackRig([createEffectSlot(algorithm, settings)], 22050);
    play(signal(sawChord(), 25, 0.5, 22050));
    assert.ok(rack.isSilent, algorithm);
  }
});

test('every effect fits its slot at any sample rate, and the rack is under 10 MB at 48 kHz', () => {
  // At 24,270 and 48,540 Hz, the memory is at its tightest before it doubles.
  for (const sampleRate of [22050, 24270, 32000, 44100, 48000, 48540, 88200, 96000]) {
    const rack = new EffectRack({ sampleRate });
    for (const algorithm of EFFECT_ALGORITHMS) {
      assert.doesNotThrow(() => rack.setSlots(fillSlots(createEffectSlot(algorithm)), true));
    }
  }
  const { slots } = new EffectRack({ sampleRate: 48000 });
  assert.ok(slots.reduce((sum, slot) => sum + slot.context.memory.byteLength, 0) < 10e6);
});
