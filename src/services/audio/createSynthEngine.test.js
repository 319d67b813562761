import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine } from '../../engine/index.js';
import { rms, SAMPLE_RATE } from '../../engine/testing/measure.js';
import { createInitPreset } from '../../preset/index.js';
import { createSynthEngine } from './createSynthEngine.js';
import { relayHeardEvents } from './heardEvents.js';
import { createSignal } from './signal.js';

/** A `SynthEngine` whose host runs real engines, which `replaceEngine` swaps as a remount does. */
function createHostedEngine() {
  const reports = createSignal();
  let engine;
  const send = (message) => {
    const { call, args } = JSON.parse(JSON.stringify(message));
    engine[call](...args);
  };
  const enter = (state) => reports.emit({ status: { state, reason: null } });

  return {
    synth: createSynthEngine({ send, subscribe: reports.subscribe }),
    enter,
    replaceEngine() {
      enter('starting');
      const onEvent = (event) => reports.emit({ event });
      engine = createEngine({ sampleRate: SAMPLE_RATE, seed: 1, onEvent });
      enter('running');
    },
    play(seconds) {
      const left = new Float32Array(seconds * SAMPLE_RATE);
      engine.render(left, new Float32Array(left.length));
      return left;
    },
  };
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
  synth.setParam('no.such.path', 1);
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
  replaceEngine();
  synth.noteOn(null, 69, 100, 1);
  synth.noteOff(null, 69, 64, 1);
  synth.setRecording('off');
  synth.subscribe(({ type, note }) => type === 'noteOn' && notes.push(note));
  synth.setPlaying(true);
  play(0.3);
  assert.deepEqual(notes, [67, 69, 48]);
});

test('steps are reported when they are heard, in order, and other events at once', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const context = { baseLatency: 0, outputLatency: 0.2 };
  const sent = [];
  const heard = [];
  const relay = relayHeardEvents(context, {
    send: ({ call, args }) => sent.push([call, ...args]),
    emit: (event) => heard.push(event.type === 'step' ? event.step : event.type),
  });
  relay([{ type: 'step', step: 0 }, { type: 'key' }]);
  t.mock.timers.tick(100);
  assert.deepEqual(heard, ['key']);

  context.outputLatency = 0.01;
  relay([{ type: 'step', step: null }]);
  t.mock.timers.tick(100);
  assert.deepEqual(heard, ['key', 0, null]);
  assert.deepEqual(sent, [
    ['setOutputLatency', 0.2],
    ['setOutputLatency', 0.01],
  ]);
});
