import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createEngine } from '../../engine/index.js';
import { SCALES } from '../../preset/enumerations.js';
import { createInitPreset } from '../../preset/index.js';
import { INITIAL_STEP } from '../../session/edits/steps.js';
import { stepOutcome } from './stepOutcome.js';

const SAMPLE_RATE = 24000;
const TICK_FRAMES = 600;

function sequenceOf(written, fields) {
  const { seq } = createInitPreset();
  const steps = seq.steps.map((_, index) => ({ ...INITIAL_STEP, ...written[index] }));
  return { ...seq, steps, length: written.length, rate: '1/32', ...fields };
}

/** The note-ons and slides of each step in the second pass, as the engine plays them. */
function playedSteps(seq) {
  const events = [];
  const engine = createEngine({ sampleRate: SAMPLE_RATE, onEvent: (event) => events.push(event) });
  engine.loadPreset({ ...createInitPreset(), playMode: 'seq', seq });
  engine.setTempo(300);
  engine.setPlaying(true);
  const frames = 2 * seq.length * TICK_FRAMES;
  engine.render(new Float32Array(frames), new Float32Array(frames));
  const ticks = events.filter(({ type }) => type === 'step').slice(seq.length);
  return ticks.map(({ step, frame }) => ({
    step,
    heard: events
      .filter((event) => event.frame === frame && ['noteOn', 'slide'].includes(event.type))
      .map(({ type, note }) => [type, note]),
  }));
}

test('a pad shows what the engine then plays', () => {
  const step = fc.record({
    note: fc.option(fc.integer({ min: 47, max: 52 }), { freq: 3 }),
    tie: fc.boolean(),
  });
  const settings = fc.record({
    scale: fc.constantFrom(...Object.keys(SCALES)),
    root: fc.nat(11),
    direction: fc.constantFrom('forward', 'reverse'),
  });
  const agrees = (written, fields) => {
    const seq = sequenceOf(written, fields);
    const played = playedSteps(seq);
    assert.equal(played.length, seq.length);
    for (const { step: index, heard } of played) {
      const { kind, pitch } = stepOutcome(seq, index);
      const expected = { note: [['noteOn', pitch]], slide: [['slide', pitch]], hold: [], rest: [] };
      assert.deepEqual(heard, expected[kind]);
    }
  };
  const steps = fc.array(step, { minLength: 1, maxLength: 6 });
  fc.assert(fc.property(steps, settings, agrees), { seed: 8, numRuns: 40 });
});

test('a tie after a step that never fires is a new note', () => {
  const seq = sequenceOf([{ probability: 0 }, { note: 50, tie: true }]);
  assert.deepEqual(stepOutcome(seq, 1), { kind: 'note', pitch: 50, keptVelocity: null });
});

test('in ping-pong a tie may also hold the note on its right', () => {
  const written = [{ note: null }, { note: null, tie: true }, { note: 55 }];
  assert.equal(stepOutcome(sequenceOf(written), 1).kind, 'rest');
  assert.deepEqual(stepOutcome(sequenceOf(written, { direction: 'pingPong' }), 1), {
    kind: 'hold',
    pitch: 55,
    keptVelocity: 90,
  });
});

test('a tied step has a use for its own velocity only if it can attack', () => {
  const keptBy = (first, second, fields) =>
    stepOutcome(
      sequenceOf(
        [
          { velocity: 120, ...first },
          { tie: true, ...second },
        ],
        fields
      ),
      1
    ).keptVelocity;
  assert.equal(keptBy({}, { note: 50 }), 120);
  assert.equal(keptBy({ probability: 50 }, { note: null }), 120);
  assert.equal(keptBy({ probability: 50 }, { note: 50 }), null);
  assert.equal(keptBy({}, { ratchet: 2 }), null);
  assert.equal(keptBy({}, { note: 50 }, { direction: 'random' }), null);
  const chain = [{ velocity: 120 }, { note: 50, velocity: 10, tie: true }, { note: 52, tie: true }];
  assert.equal(stepOutcome(sequenceOf(chain), 2).keptVelocity, 120);
});
