import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayingRig } from '../../engine/playing/testing/score.js';
import { gatherFloods } from './gatherFloods.js';

test('a chord goes at once, and a flood in a few arrays that the engine plays in order', (t) => {
  let nowMs = 0;
  t.mock.method(performance, 'now', () => nowMs);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const rig = createPlayingRig();
  const send = t.mock.fn(rig.engine.handleMidi);
  const receive = gatherFloods(send);
  const press = (note) => receive({ type: 'noteOn', note, velocity: 100 });
  const notes = Array.from({ length: 100 }, (_, note) => note);

  notes.slice(0, 10).forEach(press);
  assert.equal(rig.notes().length, 10);
  notes.slice(10).forEach(press);
  t.mock.timers.tick((nowMs = 10));
  assert.equal(send.mock.callCount(), 11);
  press(100);
  assert.deepEqual(rig.notes(), [...notes, 100]);
});
