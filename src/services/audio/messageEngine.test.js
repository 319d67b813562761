import assert from 'node:assert/strict';
import { test } from 'node:test';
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
