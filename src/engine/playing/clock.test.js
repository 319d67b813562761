import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBarePerformer } from './testing/barePerformer.js';
import { BEAT, TICK, createSequenceRig, sequenceOf } from './testing/score.js';

const RUN = [48, 50, 52, 53];
const at = (beat, bpm = 120) => ({ playing: true, beat, bpm });

function playHosted(beat, frames, steps = RUN, settings = {}) {
  const rig = createSequenceRig(steps, settings);
  rig.engine.setTransport(at(beat));
  rig.engine.setPlaying(true);
  rig.playFrames(frames);
  return rig;
}

test('under a host, ticks count from its beat 0, and a start between them waits', () => {
  const rig = playHosted(5.3, 2 * TICK);
  assert.equal(rig.score(), 'on 52 @4800, off 52 @7800, on 53 @10800');
});

test('under a host, keys only gate and transpose', () => {
  const rig = createSequenceRig(RUN);
  rig.engine.setTransport(at(0));
  rig.playFrames(TICK + 10);
  rig.press(50);
  rig.playFrames(TICK);
  rig.lift(50);
  rig.playFrames(TICK - 10);
  rig.press(48);
  rig.playFrames(1);
  assert.equal(rig.score(), 'on 54 @12000, off 54 @12010, on 53 @18000');
});

test('Play and the host report mean the same in either order', () => {
  for (const [beat, score] of [
    [0, 'on 48 @0'],
    [0.255, 'on 50 @0'],
    [0.45, 'on 52 @1200'],
  ]) {
    const rig = createSequenceRig(RUN);
    rig.engine.setPlaying(true);
    rig.engine.setTransport(at(beat));
    rig.playFrames(2000);
    assert.equal(rig.score(), score);
    assert.equal(playHosted(beat, 2000).score(), score);
  }
});

test('a count-in before beat 0 plays the end of the pattern, swung', () => {
  const rig = playHosted(-0.5, 2 * TICK + 1, RUN, { swing: 0.5 });
  assert.deepEqual(rig.notes(), [52, 53, 48]);
  assert.deepEqual(rig.onsets(), [0, 9000, 12000]);
});

test('a seek releases the note, and fires a tick up to 5 ms before the new position', () => {
  for (const [framesPast, rest] of [
    [0, ', on 52 @1000'],
    [240, ', on 52 @1000'],
    [242, ''],
  ]) {
    const rig = playHosted(0, 1000);
    rig.engine.setTransport(at(8.5 + framesPast / BEAT));
    rig.playFrames(2000);
    assert.equal(rig.score(), `on 48 @0, off 48 @1000${rest}`);
  }
});

test('a tie does not reach back across a seek', () => {
  const rig = playHosted(0, 5000, [48, { note: 50, tie: true }]);
  rig.engine.setTransport(at(2.25));
  rig.playFrames(1);
  assert.equal(rig.score(), 'on 48 @0, off 48 @5000, on 50 @5000');
});

test('a loop shorter than the pattern plays no step beyond it', () => {
  const rig = playHosted(0, 2 * TICK);
  rig.engine.setTransport(at(0));
  rig.playFrames(2 * TICK);
  assert.deepEqual(rig.notes(), [48, 50, 48, 50]);
  assert.deepEqual(rig.onsets(), [0, 6000, 12000, 18000]);
});

test('a host that reports every block, with jitter and late loops, gets each step once', () => {
  const framesPerBeat = (60 * 44100) / 133.7;
  const patch = { playMode: 'seq', seq: sequenceOf(RUN) };
  const { performer, log, run } = createBarePerformer(patch, { sampleRate: 44100 });
  performer.setPlaying(true);
  for (let frame = 0; frame < 99.9 * framesPerBeat; frame += 128) {
    const jitter = 2 * Math.sin(frame);
    performer.setTransport(at(((frame + jitter) / framesPerBeat) % 2, 133.7));
    run(128);
  }
  const onsets = log.filter(({ type }) => type === 'noteOn');
  assert.equal(onsets.length, 400);
  onsets.forEach(({ note, frame }, tick) => {
    assert.equal(note, RUN[tick % 4]);
    assert.ok(Math.abs(frame - (tick * framesPerBeat) / 4) <= 3);
  });
});

test('after a change of rate, a hosted pattern returns to the grid of the host', () => {
  const rig = playHosted(0, 7000);
  rig.engine.setParam('seq.rate', '1/8T');
  rig.playFrames(3 * TICK);
  assert.deepEqual(rig.onsets(), [0, 6000, 16000, 24000]);
  assert.deepEqual(rig.notes(), RUN);
});

test('the host stopping turns Play off, and then the pattern runs freely at its tempo', () => {
  const rig = playHosted(0, 1000);
  const stopped = { playing: false, beat: 7.1, bpm: 240 };
  rig.engine.setTransport(stopped);
  rig.playFrames(TICK);
  assert.equal(rig.ofType('performance').at(-1).state.playing, false);
  rig.engine.setPlaying(true);
  for (let block = 0; block < 4; block++) {
    rig.engine.setTransport(stopped);
    rig.playFrames(1000);
  }
  assert.equal(rig.score(), 'on 48 @0, off 48 @1000, on 48 @7000, off 48 @8500, on 50 @10000');
  assert.deepEqual(rig.ofType('tempo'), [{ type: 'tempo', bpm: 240, frame: 1000 }]);
});

test('a held key carries the pattern through the stop of the host', () => {
  const rig = playHosted(0, 1000);
  rig.press(48);
  rig.engine.setTransport({ playing: false, beat: 0, bpm: 120 });
  rig.playFrames(2 * TICK);
  assert.deepEqual(rig.notes(), [48, 50, 52]);
  assert.deepEqual(rig.onsets(), [0, 6000, 12000]);
});

test('a playing host sets the tempo, even beyond 300, and nothing else does', () => {
  const rig = playHosted(0, 0);
  rig.engine.setTransport(at(0, 480));
  rig.engine.setTempo(60);
  rig.playFrames(3001);
  assert.deepEqual(rig.onsets(), [0, 1500, 3000]);
});
