import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TICK, createPlayingRig } from './testing/score.js';

function arpeggiate(arp, keys, ticks, settings) {
  const rig = createPlayingRig({ playMode: 'arp', arp, ...settings });
  rig.press(...keys);
  rig.playFrames(ticks * TICK);
  return rig;
}

for (const [mode, octaves, notes] of [
  ['up', 1, [60, 64, 67, 60]],
  ['up', 2, [60, 64, 67, 72, 76, 79, 60]],
  ['down', 2, [79, 76, 72, 67, 64, 60, 79]],
  ['upDown', 1, [60, 64, 67, 64, 60, 64]],
  ['upDown', 2, [60, 64, 67, 72, 76, 79, 76, 72]],
  ['downUp', 1, [67, 64, 60, 64, 67, 64]],
  ['asPlayed', 2, [64, 60, 67, 76, 72, 79, 64]],
]) {
  test(`${mode} over ${octaves} octave(s)`, () => {
    assert.deepEqual(arpeggiate({ mode, octaves }, [64, 60, 67], notes.length).notes(), notes);
  });
}

function rollChord(rig, keys, gapFrames) {
  for (const key of keys) {
    rig.press(key);
    rig.playFrames(gapFrames);
  }
  rig.playFrames(7 * TICK - keys.length * gapFrames);
  return rig.notes();
}

test('keys within 30 ms are one chord: the first sounds at once, then the order is clean', () => {
  for (const mode of ['up', 'down', 'upDown', 'downUp', 'asPlayed']) {
    const arp = { mode, octaves: 2 };
    const rolled = rollChord(createPlayingRig({ playMode: 'arp', arp }), [64, 60, 67], 720);
    assert.equal(rolled[0] % 12, 64 % 12);
    assert.deepEqual(rolled.slice(1), arpeggiate(arp, [64, 60, 67], 7).notes().slice(1), mode);
  }
  const slower = rollChord(createPlayingRig({ playMode: 'arp' }), [64, 60, 67], 1500);
  assert.deepEqual(slower.slice(0, 4), [64, 67, 60, 64]);
});

test('a new chord under Hold is as clean when a tick falls among its keys', () => {
  const [rolled, clean] = [480, 0].map((gapFrames) => {
    const rig = createPlayingRig({ playMode: 'arp' });
    rig.engine.setHold(true);
    rig.press(50);
    rig.lift(50);
    rig.playFrames(TICK - 100);
    return rollChord(rig, [64, 60, 67], gapFrames);
  });
  assert.deepEqual(rolled.slice(2), clean.slice(2));
});

test('random reaches every note of the range and no other', () => {
  const rig = arpeggiate({ mode: 'random', octaves: 2, rate: '1/32T' }, [60, 64], 12);
  assert.deepEqual(new Set(rig.notes()), new Set([60, 64, 72, 76]));
});

test('one key repeats in every mode', () => {
  for (const mode of ['up', 'down', 'upDown', 'downUp', 'random', 'asPlayed']) {
    assert.deepEqual(arpeggiate({ mode }, [60], 3).notes(), [60, 60, 60]);
  }
});

test('the range is at most four octaves, and stays within MIDI notes', () => {
  assert.deepEqual(arpeggiate({ octaves: 9 }, [100], 5).notes(), [100, 112, 124, 124, 100]);
});

test('it has its own rate and gate, and the swing of the sequence', () => {
  const rig = arpeggiate({ rate: '1/8', gate: 0.25 }, [60, 64], 4, { 'seq.swing': 0.5 });
  assert.equal(rig.score(), 'on 60 @0, off 60 @4500, on 64 @18000, off 64 @19500');
});

test('notes keep the velocity of their key', () => {
  const rig = createPlayingRig({ playMode: 'arp', 'arp.octaves': 2 });
  rig.engine.noteOn(null, 60, 30, 1);
  rig.engine.noteOn(null, 64, 120, 1);
  rig.playFrames(4 * TICK);
  assert.deepEqual(
    rig.ofType('noteOn').map((event) => event.velocity),
    [30, 120, 30, 120]
  );
});

test('when the chord changes, it goes on from the last note played', () => {
  const rig = arpeggiate({ mode: 'up' }, [60, 64, 67], 2);
  rig.press(55, 65);
  rig.lift(64);
  rig.playFrames(4 * TICK);
  assert.deepEqual(rig.notes(), [60, 64, 65, 67, 55, 60]);
});

test('under a host it waits for the next tick', () => {
  const rig = createPlayingRig({ playMode: 'arp' });
  rig.engine.setTransport({ playing: true, beat: 0.125, bpm: 120 });
  rig.press(60, 64);
  rig.playFrames(2 * TICK);
  assert.deepEqual(rig.notes(), [60, 64]);
  assert.deepEqual(rig.onsets(), [3000, 9000]);
});

test('with Hold it goes on, in time through a new chord, until Hold is turned off', () => {
  const rig = createPlayingRig({ playMode: 'arp' });
  rig.engine.setHold(true);
  rig.press(60, 64);
  rig.lift(60, 64);
  rig.playFrames(2 * TICK + 100);
  rig.press(57, 69);
  rig.lift(57, 69);
  rig.playFrames(2 * TICK);
  rig.engine.setHold(false);
  rig.playFrames(2 * TICK);
  assert.deepEqual(rig.notes(), [60, 64, 60, 69, 57]);
  assert.match(rig.score(), /on 57 @24000, off 57 @24100$/);
});
