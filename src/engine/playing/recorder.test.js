import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { peak } from '../testing/measure.js';
import { createBarePerformer } from './testing/barePerformer.js';
import { BEAT, TICK, createPlayingRig, createSequenceRig } from './testing/score.js';

const RESTS = Array(4).fill(null);

/** The steps that were written, by index, as 'note gate', with a ~ before a tie. */
const written = (rig) =>
  Object.fromEntries(
    rig
      .ofType('recorded')
      .map(({ index, step }) => [
        index,
        `${step.tie ? '~' : ''}${step.note} ${+step.gate.toFixed(3)}`,
      ])
  );

function strike(rig, note, waitFrames, heldFrames) {
  rig.playFrames(waitFrames);
  rig.press(note);
  rig.playFrames(heldFrames);
  rig.lift(note);
}

function record(mode, steps = RESTS, settings = {}) {
  const rig = createSequenceRig(steps, settings);
  rig.engine.setRecording(mode);
  return rig;
}

/** The score of the pattern, played from its start. */
function playBack(rig, frames) {
  rig.engine.setRecording('off');
  rig.engine.setPlaying(false);
  rig.events.length = 0;
  rig.engine.setPlaying(true);
  rig.playFrames(frames);
  const startFrame = rig.events[0].frame;
  for (const event of rig.events) event.frame -= startFrame;
  return rig.score();
}

for (const mode of ['step', 'realtime']) {
  test(`in ${mode} recording, a key outside the scale sounds as its step will`, () => {
    const rig = record(mode, RESTS, { scale: 'major' });
    strike(rig, 61, 0, 3000);
    assert.equal(rig.score(), 'on 60 @0, off 60 @3000');
    assert.equal(playBack(rig, TICK), 'on 60 @0, off 60 @3000');
  });
}

describe('step recording', () => {
  test('fills the step under the cursor and moves on, wrapping at the length', () => {
    const rig = record('step');
    rig.engine.setRecordCursor(3);
    rig.midiFrom('keys', [0x90, 60, 33], [0x80, 60, 64], [0x90, 62, 99], [0x80, 62, 64]);
    assert.deepEqual(
      rig.ofType('recorded').map(({ index, step }) => [index, step.note, step.velocity]),
      [
        [3, 60, 33],
        [0, 62, 99],
      ]
    );
    assert.deepEqual(
      rig.ofType('recordCursor').map(({ index }) => index),
      [0, 1]
    );
  });

  test('overlapping notes write a tie, and what was recorded then plays', () => {
    const rig = record('step');
    rig.press(60, 63);
    rig.lift(60, 63);
    strike(rig, 65, 0, 0);
    rig.engine.setRecording('off');
    rig.events.length = 0;
    rig.engine.setPlaying(true);
    rig.playFrames(2 * TICK + 1);
    assert.equal(rig.score(), 'on 60 @0, slide 63 @6000, off 63 @9000, on 65 @12000');
  });

  test('a note sounds as played, whatever probability or ratchet its step had', () => {
    const rig = record('step', [{ probability: 0 }, { ratchet: 3 }]);
    strike(rig, 60, 0, 0);
    strike(rig, 62, 0, 0);
    assert.equal(playBack(rig, 2 * TICK), 'on 60 @0, off 60 @3000, on 62 @6000, off 62 @9000');
  });

  test('keys sound as played, unlatched, and do not start the pattern', () => {
    const rig = record('step');
    rig.engine.setHold(true);
    strike(rig, 61, 0, 2 * TICK);
    assert.equal(rig.score(), 'on 61 @0, off 61 @12000');
  });

  test('a key that is still down when recording ends leaves the pattern alone', () => {
    const rig = record('step');
    rig.press(60);
    rig.engine.setRecording('off');
    rig.playFrames(2 * TICK);
    rig.lift(60);
    assert.equal(rig.score(), 'on 60 @0, off 60 @12000');
  });
});

describe('real-time recording', () => {
  test('starts Play, with a click on each beat until it is disarmed', () => {
    const { performer, log, events, run } = createBarePerformer({ playMode: 'seq' });
    run(500);
    performer.setRecording('realtime');
    run(4 * BEAT + 1);
    performer.setRecording('off');
    run(2 * BEAT);
    assert.deepEqual(
      log,
      [0, 1, 2, 3, 4].map((beat) => ({
        type: 'click',
        frame: 500 + beat * BEAT,
        accented: beat % 4 === 0,
      }))
    );
    assert.equal(events.findLast(({ type }) => type === 'performance').state.playing, true);
    assert.ok(peak(record('realtime').playFrames(2000).left) > 0.02);
  });

  test('clears the untouched initial pattern, and no other', () => {
    const untouched = createPlayingRig({ playMode: 'seq' });
    untouched.engine.setRecording('realtime');
    assert.deepEqual(Object.values(written(untouched)), Array(32).fill('null 0.5'));
    assert.deepEqual(written(record('realtime', [48, { velocity: 91 }])), {});
  });

  test('a late note goes back to its step, and is next heard a pass later', () => {
    const rig = record('realtime');
    strike(rig, 60, TICK + 2900, 1500);
    rig.playFrames(4 * TICK);
    assert.equal(rig.score(), 'on 60 @8900, off 60 @10400, on 60 @30000, off 60 @31500');
  });

  test('an early note wraps to the first step, and is heard once in that pass', () => {
    const rig = record('realtime');
    strike(rig, 60, 4 * TICK - 2900, 1500);
    rig.playFrames(5 * TICK);
    assert.deepEqual(written(rig), { 0: '60 0.25' });
    assert.deepEqual(rig.onsets(), [21100, 48000]);
  });

  test('an early note is heard once across the loop of a host too', () => {
    const rig = record('realtime');
    rig.engine.setTransport({ playing: true, beat: 0, bpm: 120 });
    strike(rig, 60, BEAT - 1000, 1000);
    rig.engine.setTransport({ playing: true, beat: 0, bpm: 120 });
    rig.playFrames(BEAT + 1);
    assert.deepEqual(rig.onsets(), [23000, 48000]);
  });

  test('the nearest tick is a swung one', () => {
    const rig = record('realtime', RESTS, { swing: 0.5 });
    strike(rig, 60, 4000, 900);
    strike(rig, 62, 5100, 1500);
    assert.deepEqual(written(rig), { 0: '60 0.1', 1: '62 0.5' });
  });

  test('output latency is allowed for', () => {
    const rig = record('realtime');
    rig.engine.setOutputLatency(0.1);
    strike(rig, 60, TICK + 4800, 3000);
    assert.deepEqual(written(rig), { 1: '60 0.5' });
  });

  test('a long note becomes ties, and one of exactly a step does not', () => {
    const rig = record('realtime');
    strike(rig, 60, 3 * TICK, 2.25 * TICK);
    strike(rig, 62, 0.75 * TICK, TICK);
    assert.deepEqual(written(rig), { 3: '60 1', 0: '~null 1', 1: '~null 0.25', 2: '62 1' });
  });

  test('a note longer than the loop does not overwrite itself', () => {
    const rig = record('realtime', [null, null]);
    strike(rig, 60, 0, 3 * TICK);
    assert.deepEqual(written(rig), { 0: '60 1', 1: '~null 1' });
  });

  test('a tap over a long note is short, and a slide after it becomes a note', () => {
    const held = { note: null, tie: true };
    const rig = record('realtime', [48, held, held, { note: 55, tie: true }, held, null]);
    strike(rig, 60, 0, 3360);
    assert.equal(playBack(rig, 6 * TICK), 'on 60 @0, off 60 @3360, on 55 @18000, off 55 @27000');
  });

  test('a long note over a ping-pong turn comes back as it was heard', () => {
    for (const [first, ticks] of [
      [1, 4.5],
      [2, 2.5],
      [2, 3.5],
      [3, 2.5],
    ]) {
      const rig = record('realtime', RESTS, { direction: 'pingPong' });
      strike(rig, 60, first * TICK, ticks * TICK);
      rig.playFrames((6 - first - ticks) * TICK);
      const heard = `on 60 @${first * TICK}, off 60 @${(first + ticks) * TICK}`;
      assert.equal(rig.score(), heard);
      assert.equal(playBack(rig, 6 * TICK), heard);
    }
  });

  test('in the random direction a long note fills its own step, and spoils no other', () => {
    const rig = record('realtime', [48, 50, 52, 53], { direction: 'random' });
    strike(rig, 60, 0, 3 * TICK);
    assert.deepEqual(Object.values(written(rig)), ['60 1']);
  });

  test('after a change of rate the click stays with the steps, its accent on the first', () => {
    const { performer, patch, log, events, run } = createBarePerformer({ playMode: 'seq' });
    performer.setRecording('realtime');
    run(1000);
    patch.seq.rate = '1/8';
    performer.patchChanged('seq.rate');
    run(8 * BEAT);
    const stepAt = (at) => events.find(({ type, frame }) => type === 'step' && frame === at)?.step;
    assert.deepEqual(
      log.map(({ frame, accented }) => `${stepAt(frame)}${accented ? '!' : ''}`).join(' '),
      '0! 2 4 6 8! 10 12 14 0!'
    );
  });

  test('a note that overlaps the next one ends there', () => {
    const rig = record('realtime');
    rig.press(60);
    strike(rig, 62, TICK + 500, 3000);
    rig.playFrames(TICK);
    rig.lift(60);
    assert.deepEqual(written(rig), { 0: '60 1', 1: '62 0.5' });
  });

  test('other steps are kept and play untransposed, in the direction of the pattern', () => {
    const rig = record('realtime', [48, 50, 52, 53], { direction: 'reverse' });
    strike(rig, 72, TICK - 100, 600);
    rig.playFrames(3 * TICK - 500);
    assert.deepEqual(written(rig), { 2: '72 0.1' });
    assert.deepEqual(rig.notes(), [53, 72, 50, 48]);
  });

  test('stopping ends the note that is being held', () => {
    const rig = record('realtime');
    rig.press(60);
    rig.playFrames(4500);
    rig.engine.setPlaying(false);
    assert.deepEqual(written(rig), { 0: '60 0.75' });
  });
});

test('an auditioned key sounds, writes nothing and leaves a latched pattern as it was', () => {
  const rig = createSequenceRig([48, 50]);
  rig.engine.setHold(true);
  strike(rig, 53, 0, 100);
  rig.engine.setRecording('audition');
  strike(rig, 70, 100, TICK);
  rig.engine.setRecording('off');
  rig.playFrames(TICK);
  assert.deepEqual(rig.notes(), [53, 70, 55, 53]);
  assert.deepEqual(written(rig), {});
});
