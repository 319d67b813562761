import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine, decodeMidi } from '../../engine/index.js';
import { createLocalSynth } from '../audio/testing/localSynth.js';
import { feedEngine } from './feedEngine.js';

test('an RPN 6 sent before the sound starts turns MPE on, and a note from then stays silent', () => {
  const synth = createLocalSynth();
  synth.setStatus({ state: 'off', reason: null });
  const feed = feedEngine(synth);
  for (const bytes of [
    [0xb0, 101, 0],
    [0xb0, 100, 6],
    [0xb0, 6, 15],
    [0x91, 60, 100],
  ]) {
    feed(decodeMidi(bytes, 'keys'));
  }
  synth.startEngine(createEngine);
  assert.equal(synth.session.performanceStore.getState().setup.mpeEnabled, true);
  assert.ok(synth.play(0.05).every((sample) => sample === 0));
});
