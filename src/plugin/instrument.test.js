import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { rms } from '../engine/testing/measure.js';
import { createInitPreset, parsePreset } from '../preset/index.js';
import { createMessageEngine } from '../services/audio/messageEngine.js';
import { createInstrument } from './instrument.js';
import { openPanelBridge } from './panelBridge.js';

const CUTOFF = 'layers.0.filters.0.cutoff';

const readState = (format) =>
  readFileSync(
    new URL(`../preset/fixtures/format-${format}/hostState.json`, import.meta.url),
    'utf8'
  );

/** An instance over the real engine. `play` renders, and delivers what the engine has to say. */
function createInstance(state) {
  const waiting = [];
  const port = { postMessage: ({ events }) => waiting.push(...events) };
  const audio = createMessageEngine({ sampleRate: 48000, seed: 1, port });
  const instrument = createInstrument((message) => audio.receive(structuredClone(message)));
  function play(seconds = 0.01) {
    const left = new Float32Array(seconds * 48000);
    audio.engine.render(left, new Float32Array(left.length));
    audio.flush();
    while (waiting.length > 0) instrument.receiveEvent(waiting.shift());
    return left;
  }
  instrument.setState(state);
  play();
  const { session } = instrument.synthEngine;
  return {
    ...instrument,
    session,
    engine: audio.engine,
    play,
    openPanel: () => openPanelBridge(instrument),
  };
}

function noticesOf(instance) {
  const notices = [];
  instance.openPanel().subscribeNotices((key) => notices.push(key));
  return notices;
}

test('a state of format 1 opens whole and clean, and one of format 2 is given back as it came', () => {
  const { patch, dirty } = createInstance(readState(1)).session.patchStore.getState();
  assert.deepEqual([patch, dirty], [parsePreset(readState(1)).preset, false]);
  assert.deepEqual(createInstance(readState(2)).getState(), JSON.parse(readState(2)));
});

test('unsaved edits come back marked unsaved, with no history', () => {
  const first = createInstance(createInitPreset());
  first.session.edit({ [CUTOFF]: 333 });
  const { session } = createInstance(JSON.stringify(first.getState()));
  const { patch, baseline, dirty } = session.patchStore.getState();
  assert.deepEqual([patch.layers[0].filters[0].cutoff, dirty, session.undo()], [333, true, null]);
  assert.deepEqual(baseline, createInitPreset());
});

test('the wheel, its morph and the MPE setup come back, in the sound and for a new panel', () => {
  const first = createInstance({ ...createInitPreset(), morphSource: 'modWheel' });
  const panel = first.openPanel();
  panel.synthEngine.setModWheel(0.9);
  panel.synthEngine.configure({ mpeEnabled: true, mpeBendRange: 24 });
  first.play();
  panel.close();
  const restored = createInstance(first.getState());
  const levels = [first, restored].map((instance) => {
    const { modWheel, liveMorph, setup } = instance.openPanel().synthEngine.session.snapshot();
    assert.deepEqual(
      [modWheel, liveMorph, setup],
      [0.9, 0.9, { mpeEnabled: true, mpeBendRange: 24 }]
    );
    instance.engine.noteOn(null, 60, 100, 1);
    return rms(instance.play(0.2));
  });
  assert.ok(Math.abs(levels[1] / levels[0] - 1) < 0.01);
});

test('closing the panel in the middle of a live note leaves state and sound in agreement', () => {
  const instance = createInstance({ ...createInitPreset(), playMode: 'seq' });
  const panel = instance.openPanel();
  let changes = 0;
  panel.synthEngine.session.patchStore.subscribe(() => changes++);
  panel.synthEngine.setRecording('realtime');
  panel.synthEngine.noteOn(null, 60, 100, 1);
  instance.play(0.3);
  panel.close();
  changes = 0;
  instance.play();
  const { seq } = instance.getState();
  assert.deepEqual([seq.steps[0].note, seq.steps[2].tie], [60, true]);
  assert.deepEqual(seq, instance.engine.getPatch().seq);
  assert.equal(changes, 0, 'the closed panel hears no more');
});

test('a newer state opens with its unknown parts at their defaults, and a notice', () => {
  const newer = { ...JSON.parse(readState(2)), schemaVersion: 3 };
  newer.effects[0].algorithm = 'granular';
  newer.layers[0].osc[0].wave = 'supersaw';
  newer.matrix[0].destination = 'macros.1';
  newer.instance.modWheel = [0.2, 0.4];
  const instance = createInstance(newer);
  const { name, effects, layers, matrix } = instance.getState();
  assert.deepEqual(
    [name, effects[0].algorithm, layers[0].osc[0].wave, matrix[0].destination, effects[1]],
    [newer.name, 'empty', 'saw', null, newer.effects[1]]
  );
  assert.deepEqual(noticesOf(instance), ['audio.plugin.newerVersion']);
});

test('an empty state means that nothing was saved', () => {
  assert.deepEqual(noticesOf(createInstance({})), []);
});
