import assert from 'node:assert/strict';
import { test } from 'node:test';
import { peak } from '../testing/measure.js';
import { TICK, createPlayingRig, createSequenceRig, playSequence } from './testing/score.js';

test('silence mutes within 10 ms, and forgets physical keys and the pedal', () => {
  const rig = createPlayingRig();
  rig.midiFrom('keys', [0xb0, 64, 127], [0x90, 60, 100], [0x90, 64, 100], [0x80, 64, 64]);
  rig.playFrames(2000);
  rig.engine.silence();
  rig.press(67);
  assert.equal(peak(rig.playFrames(2000).left.slice(480)), 0);
  rig.engine.resume();
  assert.equal(peak(rig.playFrames(2000).left), 0);
  rig.press(72);
  rig.lift(72);
  assert.deepEqual(rig.sounding(), []);
});

test('a latched chord sounds again after resume, and stays in the reported state', () => {
  const rig = createPlayingRig();
  rig.engine.setHold(true);
  rig.press(60, 64);
  rig.lift(60);
  rig.playFrames(1000);
  const reports = rig.ofType('performance').length;
  rig.engine.silence();
  rig.playFrames(1000);
  assert.deepEqual(rig.sounding(), []);
  rig.engine.resume();
  assert.ok(peak(rig.playFrames(2000).left) > 0.05);
  assert.deepEqual(rig.sounding(), [60, 64]);
  assert.equal(rig.ofType('performance').length, reports);
  rig.engine.setHold(false);
  assert.deepEqual(rig.sounding(), []);
});

test('a playing pattern goes on after resume, in the same key', () => {
  const rig = playSequence([48], 100);
  rig.press(55);
  rig.engine.silence();
  rig.playFrames(2 * TICK);
  rig.engine.resume();
  rig.playFrames(1);
  assert.equal(rig.score(), 'on 48 @0, off 48 @100, on 55 @12100');
});

test('a fresh engine takes over a latched pattern from the reported state', () => {
  const lost = createSequenceRig([48, 50]);
  lost.engine.setHold(true);
  lost.midiFrom('keys', [0x90, 60, 100], [0x90, 55, 100], [0x80, 60, 64], [0x80, 55, 64]);
  const state = JSON.parse(JSON.stringify(lost.ofType('performance').at(-1).state));

  const fresh = createSequenceRig([48, 50]);
  fresh.engine.restorePerformance(state);
  fresh.playFrames(TICK + 100);
  assert.deepEqual(fresh.notes(), [55, 57]);
  assert.deepEqual(fresh.ofType('performance').at(-1).state, state);
  fresh.engine.handleMidi({ type: 'deviceRemoved', deviceId: 'keys' });
  assert.deepEqual(fresh.sounding(), []);
});
