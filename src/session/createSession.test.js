import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine, decodeMidi } from '../engine/index.js';
import { centroidHz, rms, spectrum } from '../engine/testing/measure.js';
import { createEffectSlot, createInitPreset } from '../preset/index.js';
import { createLocalSynth } from '../services/audio/testing/localSynth.js';
import { layerModeEdits } from './edits/layers.js';
import { readPath } from './patchValues.js';

const CUTOFF = 'layers.0.filters.0.cutoff';

const presetWith = (fields) => ({ ...createInitPreset(), ...fields });

function start(fields) {
  const synth = createLocalSynth();
  const { session } = synth;
  session.load(presetWith(fields));
  session.clearHistory();
  synth.startEngine(createEngine);
  synth.calls.length = 0;
  const version = session.patchStore.getState;
  return {
    synth,
    session,
    version,
    performance: session.performanceStore.getState,
    read: (path) => readPath(version().patch, path),
    notes: (count) =>
      version()
        .patch.seq.steps.slice(0, count)
        .map(({ note }) => note),
    strike(note, seconds = 0.05) {
      synth.noteOn(null, note, 100, 1);
      synth.play(seconds);
      synth.noteOff(null, note, 64, 1);
      synth.deliverEvents();
    },
  };
}

test('an edit is clamped, and the engine is sent only what differs', () => {
  const { synth, session, version } = start();
  const before = version().patch;
  session.edit({ [CUTOFF]: 1, 'layers.0.volume': NaN });
  session.edit({
    seq: { steps: before.seq.steps.map((step, index) => ({ ...step, tie: index === 3 })) },
  });
  assert.deepEqual(synth.calls, [
    ['setParam', CUTOFF, 20],
    ['setParam', 'seq.steps.3.tie', true],
  ]);
  assert.equal(before.seq.steps[3].tie, false);
  assert.equal(version().patch.seq.steps[2], before.seq.steps[2]);
  assert.equal(version().patch.layers[1], before.layers[1]);
});

test('an unknown path throws, and changes nothing', () => {
  const { session, version, read } = start();
  assert.throws(() => session.edit({ [CUTOFF]: 500, 'layers.9.pan': 1 }), /layers\.9\.pan/);
  assert.throws(() => read('layers.0.cutoff'), /layers\.0\.cutoff/);
  assert.equal(version().dirty, false);
});

test('a gesture is one entry, one that ends where it began is none, and 200 are kept', () => {
  const { session, read } = start();
  const drag = (values) => {
    session.beginEdit('finger');
    for (const value of values) session.edit({ [CUTOFF]: value });
    session.endEdit('finger');
  };
  for (let entry = 1; entry <= 200; entry++) drag([50, 100 + entry]);
  drag([900, 300]);
  for (let entry = 199; entry >= 1; entry--) {
    assert.deepEqual(session.undo().paths, [CUTOFF]);
    assert.equal(read(CUTOFF), 100 + entry);
  }
  session.undo();
  assert.deepEqual([read(CUTOFF), session.undo()], [20000, null]);
});

test('an undo cuts no note and no tail', () => {
  const { synth, session, strike } = start();
  session.edit({ 'effects.0': createEffectSlot('hall', { mix: 1 }) });
  session.edit({ 'seq.swing': 0.5, 'layers.1.pan': 1 });
  strike(60, 0.3);
  synth.play(0.3);
  const tail = rms(synth.play(0.1));
  session.undo();
  assert.ok(rms(synth.play(0.1)) > tail / 2);
});

test('undo takes back a load: the edits return unsaved, at their tempo', () => {
  const { session, version, read, performance } = start({ name: 'First' });
  session.edit({ [CUTOFF]: 333 });
  session.load(presetWith({ id: 'second', name: 'Second', tempo: 97 }));
  assert.equal(performance().tempo, 97);
  assert.equal(session.undo().isLoad, true);
  assert.deepEqual(
    [read('name'), read(CUTOFF), version().dirty, performance().tempo],
    ['First', 333, true, 120]
  );
  session.redo();
  assert.deepEqual([read('name'), version().dirty, performance().tempo], ['Second', false, 97]);
});

test('a preset’s tempo gives way to a running pattern and to a host', () => {
  const line = presetWith({ playMode: 'seq', tempo: 97 });
  for (const occupy of [
    (synth) => synth.setPlaying(true),
    (synth) => synth.noteOn(null, 48, 100, 1),
    (synth) => synth.setTransport({ playing: false, beat: 0, bpm: 140 }),
  ]) {
    const { synth, session, performance } = start({ playMode: 'seq' });
    occupy(synth);
    synth.play(0.01);
    const { tempo } = performance();
    session.load(line);
    assert.equal(performance().tempo, tempo);
  }
});

test('no undo takes back a save or a deletion, however far it goes', () => {
  const stored = presetWith({ id: 'mine', name: 'Mine', origin: 'user' });
  const { session, version, read } = start(stored);
  session.load(createInitPreset());
  session.load(stored);
  session.edit({ [CUTOFF]: 333 });
  const saved = { ...version().patch, name: 'Renamed' };
  session.markSaved(saved, version());
  assert.equal(version().dirty, false);
  while (session.undo());
  assert.deepEqual([read('name'), read(CUTOFF), version().dirty], ['Renamed', 20000, true]);
  assert.deepEqual(version().baseline, saved);
  session.markUnsaved('mine');
  while (session.redo());
  assert.deepEqual([read(CUTOFF), version().baseline], [333, null]);
});

test('comparing plays the saved sound on the same note, and changes nothing', () => {
  const { synth, session, version, performance } = start();
  const brightnessHz = () => centroidHz(spectrum(synth.play(0.5).subarray(-16384)));
  synth.noteOn(null, 60, 100, 1);
  const savedHz = brightnessHz();
  session.edit({ [CUTOFF]: 300 });
  const edited = version();
  session.compare(true);
  assert.ok(Math.abs(brightnessHz() / savedHz - 1) < 0.02);
  session.compare(false);
  assert.ok(brightnessHz() < savedHz / 2);
  assert.equal(version(), edited);

  session.compare(true);
  session.edit({ 'layers.0.pan': 0.1 });
  assert.equal(performance().comparing, false);
  assert.ok(brightnessHz() < savedHz / 2);
});

test('a line that the saved version lacks goes on after comparing', () => {
  const { synth, session, performance } = start();
  session.edit({ playMode: 'seq' });
  synth.setPlaying(true);
  session.compare(true);
  synth.play(0.1);
  session.compare(false);
  assert.ok(rms(synth.play(0.3)) > 0.005);
  assert.equal(performance().playing, true);
});

test('a live take is one undo, with the note that was still down when it ended', () => {
  const { synth, session, version, notes, strike } = start({ playMode: 'seq' });
  synth.setRecording('realtime');
  strike(60, 0.125);
  synth.noteOn(null, 62, 100, 1);
  synth.play(0.2);
  synth.setRecording('off');
  synth.deliverEvents();
  assert.deepEqual(notes(4), [60, 62, null, null]);
  assert.equal(version().patch.seq.steps[2].tie, true);
  session.undo();
  assert.equal(version().dirty, false);
});

test('a recorded step that arrives after a load leaves the new preset alone', () => {
  const { synth, session, version, performance } = start({ playMode: 'seq' });
  synth.setRecording('step');
  synth.noteOn(null, 60, 100, 1);
  session.load(presetWith({ playMode: 'seq' }));
  synth.deliverEvents();
  assert.deepEqual([version().dirty, performance().recording], [false, 'off']);
  assert.deepEqual(synth.getEnginePatch().seq, createInitPreset().seq);
});

test('Split recentres a morph that a controller holds at one end', () => {
  const { synth, session, version, performance } = start({ morphSource: 'cc:20' });
  synth.handleMidi(decodeMidi([0xb0, 20, 127], 'knobs'));
  synth.deliverEvents();
  session.edit(layerModeEdits(version().patch, 'split', performance().liveMorph));
  synth.noteOn(null, 48, 100, 1);
  assert.ok(rms(synth.play(0.1)) > 0.005);
  assert.equal(performance().liveMorph, null);
});
