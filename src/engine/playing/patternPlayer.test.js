import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createInitPreset } from '../../preset/index.js';
import { createBarePerformer } from './testing/barePerformer.js';
import { TICK, createSequenceRig, playSequence, sequenceOf } from './testing/score.js';

const RUN = [48, 50, 52, 53];

describe('running', () => {
  test('a key starts the pattern on its frame, and lifting it stops all pending hits', () => {
    const rig = createSequenceRig([{ ratchet: 4 }]);
    rig.playFrames(777);
    rig.press(48);
    rig.playFrames(1600);
    rig.lift(48);
    rig.playFrames(2 * TICK);
    assert.equal(rig.score(), 'on 48 @777, off 48 @1527, on 48 @2277, off 48 @2377');
  });

  test('Stop and Play between two renders restart it, but Play again does not', () => {
    const rig = playSequence(RUN, TICK + 100);
    rig.engine.setPlaying(true);
    rig.playFrames(100);
    rig.engine.setPlaying(false);
    rig.engine.setPlaying(true);
    rig.playFrames(1);
    assert.match(rig.score(), /on 50 @6000, off 50 @6200, on 48 @6200$/);
  });

  test('the newest key transposes from the next step, and stays until the pattern stops', () => {
    const rig = playSequence([{ note: 48, ratchet: 2 }, 50, 52, 53], 100);
    rig.press(55, 60);
    rig.playFrames(TICK);
    rig.lift(60);
    rig.playFrames(TICK);
    rig.lift(55);
    rig.playFrames(TICK);
    rig.engine.setPlaying(false);
    rig.engine.setPlaying(true);
    rig.playFrames(1);
    assert.deepEqual(rig.notes(), [48, 48, 62, 64, 65, 48]);
  });

  test('the key on the root plays the pattern as written, and so does no key', () => {
    const rig = playSequence([57], TICK, { root: 9, scale: 'minor' });
    rig.press(57);
    rig.playFrames(TICK);
    assert.deepEqual(rig.notes(), [57, 57]);
  });

  test('the pedal keeps it running', () => {
    const rig = createSequenceRig(RUN);
    rig.midiFrom('pedal', [0xb0, 64, 127], [0x90, 48, 100], [0x80, 48, 64]);
    rig.playFrames(TICK + 100);
    rig.midiFrom('pedal', [0xb0, 64, 0]);
    rig.playFrames(TICK);
    assert.equal(rig.score(), 'on 48 @0, off 48 @3000, on 50 @6000, off 50 @6100');
  });

  test('Play does nothing outside Seq mode', () => {
    const rig = playSequence(RUN, 100);
    rig.engine.setParam('playMode', 'arp');
    rig.playFrames(2 * TICK);
    assert.equal(rig.score(), 'on 48 @0, off 48 @100');
  });
});

test('Play goes off with the sequence, so the next one waits to be started', () => {
  const rig = playSequence(RUN, 100);
  rig.engine.loadPreset(createInitPreset());
  assert.equal(rig.ofType('performance').at(-1).state.playing, false);
  rig.engine.loadPreset({ ...createInitPreset(), playMode: 'seq' });
  rig.playFrames(TICK);
  assert.equal(rig.score(), 'on 48 @0, off 48 @100');
});

test('an auditioned note is brief, gives way to the next, and never sounds over the pattern', () => {
  const rig = createSequenceRig(RUN);
  rig.engine.auditionNote(60, 90);
  rig.playFrames(1000);
  rig.engine.auditionNote(62, 90);
  rig.playFrames(2 * TICK);
  rig.engine.setPlaying(true);
  rig.engine.auditionNote(64, 90);
  rig.playFrames(1);
  assert.equal(rig.score(), 'on 60 @0, off 60 @1000, on 62 @1000, off 62 @9640, on 48 @13000');
});

describe('a change while it runs', () => {
  function change(atFrame, path, value, { steps = RUN, settings, until = 4 * TICK } = {}) {
    const rig = playSequence(steps, atFrame, settings);
    if (path === 'tempo') rig.engine.setTempo(value);
    else rig.engine.setParam(path, value);
    rig.playFrames(until - atFrame);
    return rig;
  }

  test('to the next step is heard, even after the gate has closed', () => {
    assert.deepEqual(change(5999, 'seq.steps.1.note', 60).notes(), [48, 60, 52, 53]);
    assert.deepEqual(change(5999, 'seq.steps.1.probability', 0).notes(), [48, 52, 53]);
  });

  test('to the sounding step leaves its note to end', () => {
    assert.match(change(100, 'seq.steps.0.note', 60).score(), /^on 48 @0, off 48 @3000, on 50/);
  });

  test('that removes a tie ends the note that was kept open for it', () => {
    const steps = [48, { note: 50, tie: true }];
    const rig = change(4000, 'seq.steps.1.tie', false, { steps });
    assert.match(rig.score(), /^on 48 @0, off 48 @6000, on 50 @6000/);
  });

  /** The four steps that follow an edit made during tick `tick` of a sixteen-step pattern. */
  function stepsAfter(tick, changes, direction = 'forward', transport = null) {
    const seq = sequenceOf(Array(16).fill(48), { direction });
    const { performer, patch, events, run } = createBarePerformer({ playMode: 'seq', seq });
    performer.setTransport(transport);
    performer.setPlaying(true);
    run(tick * TICK + 100);
    Object.assign(patch.seq, changes);
    performer.patchChanged('seq');
    run(4 * TICK);
    return events.flatMap(({ step }) => step ?? []).slice(tick);
  }

  test('of length goes on from the step that is playing, and wraps if that is past the end', () => {
    assert.deepEqual(stepsAfter(19, { length: 17 }), [3, 4, 5, 6, 7]);
    assert.deepEqual(stepsAfter(31, { length: 17 }), [15, 16, 0, 1, 2]);
    assert.deepEqual(stepsAfter(9, { length: 3 }), [9, 0, 1, 2, 0]);
    assert.deepEqual(stepsAfter(2, { length: 8 }, 'reverse'), [13, 7, 6, 5, 4]);
    assert.deepEqual(stepsAfter(28, { length: 8 }, 'pingPong'), [2, 1, 0, 1, 2]);
  });

  test('of direction turns at the step that is playing', () => {
    assert.deepEqual(stepsAfter(2, { direction: 'reverse' }), [2, 1, 0, 15, 14]);
    assert.deepEqual(stepsAfter(29, { direction: 'pingPong' }), [13, 14, 15, 14, 13]);
    assert.deepEqual(stepsAfter(13, { direction: 'pingPong' }, 'reverse'), [2, 1, 0, 1, 2]);
    assert.deepEqual(stepsAfter(20, { direction: 'forward' }, 'pingPong'), [10, 11, 12, 13, 14]);
  });

  test('of length under a host stays on its grid', () => {
    const transport = { playing: true, beat: 0, bpm: 120 };
    assert.deepEqual(stepsAfter(19, { length: 17 }, 'forward', transport), [3, 3, 4, 5, 6]);
  });

  test('of tempo stretches what is left of the tick, and loses no step', () => {
    assert.deepEqual(change(3000, 'tempo', 60).onsets(), [0, 9000, 21000]);
    const faster = change(5000, 'tempo', 300, { until: 12000 });
    assert.deepEqual(faster.onsets(), [0, 5400, 7800, 10200]);
    assert.deepEqual(faster.notes(), RUN);
  });

  test('of tempo is clamped to 20–300', () => {
    assert.deepEqual(change(0, 'tempo', 9000, { until: 2401 }).onsets(), [0, 2400]);
    assert.deepEqual(change(0, 'tempo', -1, { until: 36001 }).onsets(), [0, 36000]);
  });

  test('of rate counts on from the next tick', () => {
    const rig = change(1000, 'seq.rate', '1/8T');
    assert.deepEqual(rig.onsets(), [0, 6000, 14000, 22000]);
    assert.deepEqual(rig.notes(), RUN);
  });

  test('of swing moves the next tick, unless its new time has passed', () => {
    const settings = { swing: 0.5 };
    assert.deepEqual(change(1000, 'seq.swing', 0.5).onsets(), [0, 9000, 12000, 21000]);
    assert.deepEqual(change(1000, 'seq.swing', 0, { settings }).onsets(), [0, 6000, 12000, 18000]);
    assert.deepEqual(change(7000, 'seq.swing', 0, { settings }).onsets(), [0, 9000, 12000, 18000]);
  });

  test('of swing neither cuts off nor crowds a ratchet hit', () => {
    const options = { steps: [{ ratchet: 4 }, 50], settings: { swing: 0.5 }, until: 2 * TICK };
    for (const swing of [0, 0.13]) {
      assert.deepEqual(
        change(100, 'seq.swing', swing, options).onsets(),
        [0, 2250, 4500, 6750, 9000]
      );
    }
  });

  test('of preset keeps its place', () => {
    const rig = playSequence(RUN, TICK + 4000);
    const seq = sequenceOf([60, 62, 64, 65]);
    rig.engine.loadPreset({ ...createInitPreset(), playMode: 'seq', seq });
    rig.playFrames(2 * TICK);
    assert.deepEqual(rig.notes(), [48, 50, 64, 65]);
    assert.deepEqual(rig.onsets(), [0, 6000, 12000, 18000]);
  });
});

for (const sampleRate of [44100, 48000]) {
  test(`after ten minutes at 126.25 BPM and ${sampleRate} Hz, swung, all is within a sample`, () => {
    const [swing, gate, ratchet] = [0.29, 0.37, 3];
    const seq = sequenceOf([{ gate, ratchet }], { swing });
    const { performer, log, run } = createBarePerformer({ playMode: 'seq', seq }, { sampleRate });
    performer.setTempo(126.25);
    performer.setPlaying(true);
    run(600 * sampleRate - 1, 128);

    const tickFrame = (tick) => ((tick + (tick % 2) * swing) * 15 * sampleRate) / 126.25;
    assert.equal(log.length, 5050 * ratchet * 2);
    log.forEach(({ frame }, index) => {
      const tick = Math.floor(index / 2 / ratchet);
      const position = ((index >> 1) % ratchet) + (index % 2) * gate;
      const exact =
        tickFrame(tick) + ((tickFrame(tick + 1) - tickFrame(tick)) * position) / ratchet;
      assert.ok(Math.abs(frame - exact) < 1, `event ${index} is at ${frame}, not ${exact}`);
    });
  });
}
