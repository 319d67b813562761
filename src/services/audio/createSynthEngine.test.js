import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine, decodeMidi } from '../../engine/index.js';
import { rms } from '../../engine/testing/measure.js';
import { createInitPreset } from '../../preset/index.js';
import { createLocalSynth } from './testing/localSynth.js';

/** `replaceEngine` starts a new engine, as a remount does. */
function createHostedEngine() {
  const synth = createLocalSynth();
  const enter = (state) => synth.setStatus({ state, reason: null });
  enter('off');
  return { synth, enter, replaceEngine: () => synth.startEngine(createEngine), play: synth.play };
}

test('edits made before audio starts reach the first engine, and key presses do not', () => {
  const { synth, replaceEngine, play } = createHostedEngine();
  const notes = [];
  synth.subscribe(({ type, frame, note }) => type === 'noteOn' && notes.push([frame, note]));
  synth.setParam('playMode', 'seq');
  synth.setParam('seq.steps.1', { note: 55 });
  synth.setTempo(60);
  synth.noteOn(0, 72, 100, 1);
  synth.setPlaying(true);
  replaceEngine();
  play(0.5);
  assert.deepEqual(notes, [
    [0, 48],
    [12000, 55],
  ]);
});

test('a new engine plays the same samples as the one that it replaces', () => {
  const { synth, replaceEngine, play } = createHostedEngine();
  replaceEngine();
  synth.loadPreset({ ...createInitPreset(), playMode: 'arp' });
  synth.setParam('layers.0.filters.0.cutoff', 900);
  synth.setParam('layers.0.filters.0.cutoff', NaN);
  synth.configure({ velocityCurve: 'soft' });
  synth.setTempo(200);
  synth.setHold(true);
  for (const note of [60, 64]) synth.noteOn(null, note, 50, 1);
  for (const note of [60, 64]) synth.noteOff(null, note, 64, 1);
  const before = play(0.5);
  replaceEngine();
  assert.ok(rms(before) > 0.005);
  assert.deepEqual(play(0.5), before);
});

test('a key that was down is not replayed, and neither is a latch that was ended', () => {
  const { synth, replaceEngine, enter, play } = createHostedEngine();
  replaceEngine();
  synth.noteOn(null, 60, 100, 1);
  replaceEngine();
  assert.equal(rms(play(0.1)), 0);

  synth.setHold(true);
  synth.noteOn(null, 60, 100, 1);
  synth.noteOff(null, 60, 64, 1);
  play(0.1);
  enter('failed');
  synth.setHold(false);
  replaceEngine();
  assert.equal(rms(play(0.1)), 0);
});

test('an engine that replaces a silenced one waits for resume', () => {
  const { synth, replaceEngine, play } = createHostedEngine();
  replaceEngine();
  synth.setHold(true);
  synth.noteOn(null, 60, 100, 1);
  synth.noteOff(null, 60, 64, 1);
  synth.silence();
  play(0.1);
  replaceEngine();
  assert.equal(rms(play(0.1)), 0);
  synth.resume();
  assert.ok(rms(play(0.1)) > 0.005);
});

test('a recorded step survives the engine that recorded it', () => {
  const { synth, replaceEngine, play } = createHostedEngine();
  const notes = [];
  replaceEngine();
  synth.setParam('playMode', 'seq');
  synth.setRecording('step');
  synth.noteOn(null, 67, 100, 1);
  synth.noteOff(null, 67, 64, 1);
  play(0.01);
  replaceEngine();
  synth.noteOn(null, 69, 100, 1);
  synth.noteOff(null, 69, 64, 1);
  synth.setRecording('off');
  synth.deliverEvents();
  synth.subscribe(({ type, note }) => type === 'noteOn' && notes.push(note));
  synth.setPlaying(true);
  play(0.3);
  assert.deepEqual(notes, [67, 69, 48]);
});

test('a morph that its controller has moved stays there in a new engine', () => {
  const { synth, replaceEngine, play } = createHostedEngine();
  replaceEngine();
  synth.setParam('morphSource', 'cc:20');
  synth.handleMidi(decodeMidi([0xb0, 20, 100], 'knobs'));
  play(0.01);
  const playNote = () => {
    synth.noteOn(null, 60, 100, 1);
    return rms(play(0.2));
  };
  const before = playNote();
  replaceEngine();
  assert.ok(Math.abs(playNote() / before - 1) < 0.01);
  assert.equal(synth.session.snapshot().liveMorph, 100 / 127);
});
