import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMidiSource } from './createMidiSource.js';
import { createScriptedMidi } from './testing/scriptedMidi.js';

function createScene() {
  const midi = createScriptedMidi();
  const events = [];
  const statuses = [];
  const source = createMidiSource({
    requestAccess: midi.requestMIDIAccess,
    onEvent: ({ type, deviceId }) => events.push(`${type} ${deviceId}`),
    onStatus: (status) => statuses.push(status),
  });
  return { midi, source, events, statuses };
}

test('inputs play whether plugged in before or after, and unused messages are dropped', async () => {
  const { midi, source, events, statuses } = createScene();
  midi.plug('a', 'Keys');
  await Promise.all([source.connect(), source.connect()]);
  midi.plug('b', 'Pads');
  midi.send('a', [0x90, 60, 100], [0xf8], [0x90, 60]);
  midi.send('b', [0xb0, 1, 5]);
  assert.deepEqual(events, ['noteOn a', 'cc b']);
  assert.deepEqual(
    statuses.at(-1).inputs.map(({ name }) => name),
    ['Keys', 'Pads']
  );
  assert.equal(midi.requests, 1);
});

test('an unplugged input is removed once, and plays again when it is back', async () => {
  const { midi, source, events } = createScene();
  await source.connect();
  midi.plug('a', 'Keys');
  midi.unplug('a');
  midi.unplug('a');
  midi.plug('a', 'Keys');
  midi.send('a', [0x90, 60, 100]);
  assert.deepEqual(events, ['deviceRemoved a', 'noteOn a']);
});

test('an input that is switched off lets go of its notes, and stays off when replugged', async () => {
  const { midi, source, events } = createScene();
  await source.connect();
  midi.plug('a', 'Keys');
  source.setDisabledInputs(['a']);
  assert.deepEqual(events, ['deviceRemoved a']);
  midi.unplug('a');
  midi.plug('a', 'Keys');
  midi.send('a', [0x90, 60, 100]);
  source.setDisabledInputs([]);
  midi.send('a', [0xb0, 1, 5]);
  assert.deepEqual(events.slice(2), ['cc a']);
});

test('clock messages pass only while they are wanted, a pulse with its own time', async () => {
  const midi = createScriptedMidi();
  const events = [];
  const source = createMidiSource({
    requestAccess: midi.requestMIDIAccess,
    onEvent: (event) => events.push(event),
    onStatus() {},
  });
  await source.connect();
  midi.plug('a', 'Drums');
  midi.send('a', [0xfa], [0xf8], [0xf2, 0, 0]);
  source.setClockEnabled(true);
  midi.sendAt('a', [0xf8], 250);
  assert.deepEqual(events, [{ type: 'clock', deviceId: 'a', timeMs: 250 }]);
});

test('a refusal is told apart from a failure, and either can be retried', async () => {
  const { midi, source, statuses } = createScene();
  for (const refusal of ['NotAllowedError', 'SecurityError', 'InvalidStateError', null]) {
    midi.refusal = refusal;
    await source.connect();
  }
  assert.deepEqual(
    statuses.map(({ access }) => access).filter((access) => access !== 'asking'),
    ['refused', 'refused', 'failed', 'granted']
  );
});
