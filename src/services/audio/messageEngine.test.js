import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeMidi } from '../../engine/index.js';
import { createMessageEngine } from './messageEngine.js';

test('note events wait for an urgent one, or for 64 blocks, and keep their order', () => {
  const batches = [];
  const port = { postMessage: ({ events }) => batches.push(events.map(({ type }) => type)) };
  const synth = createMessageEngine({ sampleRate: 48000, seed: 1, port });
  const renderBlocks = (count) => {
    for (let block = 0; block < count; block++) {
      synth.engine.render(new Float32Array(128), new Float32Array(128));
      synth.postEvents();
    }
  };

  synth.receive({ call: 'noteOn', args: [0, 60, 100, 1] });
  renderBlocks(63);
  assert.deepEqual(batches, []);
  renderBlocks(1);
  assert.deepEqual(batches, [['noteOn']]);

  synth.receive({ call: 'noteOff', args: [0, 60, 64, 1] });
  synth.receive({ call: 'setHold', args: [true] });
  renderBlocks(1);
  assert.deepEqual(batches.slice(1), [['noteOff', 'performance']]);
});

test('a wheel at 3,000 messages a second causes one batch a frame, with its newest position', () => {
  const batches = [];
  const port = { postMessage: ({ events }) => batches.push([...events]) };
  const synth = createMessageEngine({ sampleRate: 48000, seed: 1, port });
  synth.engine.setParam('morphSource', 'modWheel');
  synth.flush();
  batches.length = 0;
  for (let message = 1; message <= 3024; message++) {
    synth.receive({ call: 'handleMidi', args: [decodeMidi([0xb0, 1, message % 127], 'wheel')] });
    if (message % 8 !== 0) continue;
    synth.engine.render(new Float32Array(128), new Float32Array(128));
    synth.postEvents();
  }
  assert.equal(batches.length, 63);
  assert.ok(batches.every((events) => events.length === 2));
  assert.equal(batches.at(-1).find(({ type }) => type === 'morph').position, (3024 % 127) / 127);
});
