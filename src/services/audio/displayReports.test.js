// The display report on its way from the engine to the interface.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine } from '../../engine/index.js';
import { openPanelBridge } from '../../plugin/panelBridge.js';
import { relayHeardEvents } from './heardEvents.js';
import { createLocalSynth } from './testing/localSynth.js';

function countReports(synth) {
  let count = 0;
  const unsubscribe = synth.subscribe(({ type }) => (count += Number(type === 'display')));
  synth.noteOn(0, 60, 100, 1);
  for (let block = 0; block < 3; block++) synth.play(0.05);
  unsubscribe();
  return count;
}

const WATCHED = ['layers.0.voiceLfo.cycles'];

test('an engine that replaces another reports what was being watched', () => {
  const synth = createLocalSynth();
  synth.startEngine(createEngine);
  assert.equal(countReports(synth), 0);
  synth.watch(WATCHED);
  synth.startEngine(createEngine);
  assert.equal(countReports(synth), 3);
});

test('the reports stop when a plug-in’s panel closes', () => {
  const synth = createLocalSynth();
  synth.startEngine(createEngine);
  const panel = openPanelBridge({ synthEngine: synth });
  panel.synthEngine.watch(WATCHED);
  assert.equal(countReports(synth), 3);
  panel.close();
  assert.equal(countReports(synth), 0);
});

test('a report waits until its sound is heard', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const heard = [];
  const relay = relayHeardEvents(
    { outputLatency: 0.2 },
    { userAgent: '', send() {}, emit: heard.push.bind(heard) }
  );
  relay([{ type: 'display', readings: {} }]);
  t.mock.timers.tick(199);
  assert.equal(heard.length, 0);
  t.mock.timers.tick(1);
  assert.equal(heard.length, 1);
});
