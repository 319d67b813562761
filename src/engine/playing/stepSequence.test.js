import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createBarePerformer } from './testing/barePerformer.js';
import { TICK, createSequenceRig, playSequence, sequenceOf } from './testing/score.js';

const tie = (note, fields) => ({ note, tie: true, ...fields });

function scoreTests(cases) {
  for (const [name, steps, settings, score] of cases) {
    const lastFrame = Number(score.split('@').at(-1));
    test(name, () => assert.equal(playSequence(steps, lastFrame + 1, settings).score(), score));
  }
}

describe('the worked examples', () => {
  // prettier-ignore
  scoreTests([
    ['a rest', [48, null, 55], {},
      'on 48 @0, off 48 @3000, on 55 @12000, off 55 @15000, on 48 @18000'],
    ['a ratchet', [{ ratchet: 3 }], {},
      'on 48 @0, off 48 @1000, on 48 @2000, off 48 @3000, on 48 @4000, off 48 @5000'],
    ['two ties', [48, tie(null), tie(51, { gate: 0.25 }), null], {},
      'on 48 @0, slide 51 @12000, off 51 @13500, on 48 @24000'],
    ['a tie that fails its roll', [48, tie(51, { probability: 0 })], {},
      'on 48 @0, off 48 @3000, on 48 @12000'],
    ['swing', [48, { note: 50, ratchet: 2 }], { swing: 0.5 },
      'on 48 @0, off 48 @4500, on 50 @9000, off 50 @9750, on 50 @10500, off 50 @11250'],
    ['a tie in reverse', [tie(48), 50], { direction: 'reverse' },
      'on 50 @0, slide 48 @6000, off 48 @9000, on 50 @12000'],
  ]);

  test('ping-pong', () => {
    const rig = playSequence([48, 50, 52], 6 * TICK, { direction: 'pingPong' });
    assert.deepEqual(rig.notes(), [48, 50, 52, 50, 48, 50]);
  });

  test('a key transposes into the scale', () => {
    const rig = createSequenceRig([48, 49, 54], { scale: 'major' });
    rig.press(50);
    rig.playFrames(3 * TICK);
    assert.deepEqual(rig.notes(), [50, 50, 55]);
  });
});

describe('a step', () => {
  // prettier-ignore
  scoreTests([
    ['with gate 1 ends before the next begins', [{ gate: 1, ratchet: 2 }, 50], {},
      'on 48 @0, off 48 @3000, on 48 @3000, off 48 @6000, on 50 @6000'],
    ['tied at the same pitch makes no event', [48, tie(48, { gate: 0.75 })], {},
      'on 48 @0, off 48 @10500'],
    ['tied at a pitch that snaps to the same makes none', [48, tie(49)], { scale: 'major' },
      'on 48 @0, off 48 @9000'],
    ['is tied across the end of the loop, but fresh at the start', [tie(48), 50], {},
      'on 48 @0, off 48 @3000, on 50 @6000, slide 48 @12000, off 48 @15000'],
    ['tied after a rest is a fresh note', [null, tie(50)], {}, 'on 50 @6000, off 50 @9000'],
    ['tied after a failed roll is a fresh note', [{ probability: 0 }, tie(50)], {}, 'on 50 @6000'],
    ['tied with no note after silence is silent', [null, tie(null, { ratchet: 2 }), 50], {},
      'on 50 @12000'],
    ['tied after a ratchet keeps only the last hit open', [{ ratchet: 2 }, tie(50)], {},
      'on 48 @0, off 48 @1500, on 48 @3000, slide 50 @6000, off 50 @9000'],
    ['tied with a ratchet ties its first hit only', [48, tie(50, { ratchet: 2 })], {},
      'on 48 @0, slide 50 @6000, off 50 @7500, on 50 @9000, off 50 @10500'],
    ['is tied on the way back in ping-pong', [48, tie(50), 52], { direction: 'pingPong' },
      'on 48 @0, slide 50 @6000, off 50 @9000, on 52 @12000, slide 50 @18000'],
    ['swings by the clock in an odd length', [48, null, 52], { swing: 0.5 },
      'on 48 @0, off 48 @4500, on 52 @12000, off 52 @16500, on 48 @21000'],
    ['lasts a triplet', [48], { rate: '1/8T' }, 'on 48 @0, off 48 @4000, on 48 @8000'],
    ['lasts a dotted note', [48], { rate: '1/16D' }, 'on 48 @0, off 48 @4500, on 48 @9000'],
    ['alone plays in ping-pong', [48], { direction: 'pingPong' },
      'on 48 @0, off 48 @3000, on 48 @6000'],
  ]);

  test('tied with a ratchet and no note repeats the held pitch at its own velocity', () => {
    const rig = playSequence([55, tie(null, { ratchet: 2, velocity: 30 })], 2 * TICK);
    assert.equal(rig.score(), 'on 55 @0, off 55 @7500, on 55 @9000, off 55 @10500');
    assert.deepEqual(
      rig.ofType('noteOn').map((event) => event.velocity),
      [90, 30]
    );
  });

  test('goes to a layer by the split, and stays there as it slides', () => {
    const rig = createSequenceRig([48, tie(72), 72]);
    rig.engine.setParam('layers.1.enabled', true);
    rig.engine.setParam('layerMode', 'split');
    rig.engine.setPlaying(true);
    rig.playFrames(2 * TICK + 1);
    const layers = rig.events.filter((event) => 'layer' in event).map((event) => event.layer);
    assert.deepEqual(layers, [0, 0, 0, 1]);
  });

  test('is reported as it is reached, skipped or not, and so is the stop', () => {
    const rig = playSequence([48, { probability: 0 }], 2 * TICK);
    rig.engine.setPlaying(false);
    assert.deepEqual(rig.ofType('step'), [
      { type: 'step', step: 0, fired: true, transposition: 0, frame: 0 },
      { type: 'step', step: 1, fired: false, transposition: 0, frame: TICK },
      { type: 'step', step: null, frame: 2 * TICK },
    ]);
  });
});

describe('chance', () => {
  function playTicks(ticks, steps, settings, seed) {
    const bare = createBarePerformer(
      { playMode: 'seq', seq: sequenceOf(steps, settings) },
      { seed }
    );
    bare.performer.setPlaying(true);
    bare.run(ticks * TICK);
    return { ...bare, visits: bare.events.filter((event) => event.type === 'step') };
  }
  const shareOf = (items, matches) => items.filter(matches).length / items.length;
  const assertNear = (share, expected) =>
    assert.ok(Math.abs(share - expected) < 0.025, `${share} is not near ${expected}`);

  test('a step fires as often as its probability says, whatever came before', () => {
    const { visits } = playTicks(8000, [{ probability: 30 }]);
    assertNear(
      shareOf(visits, (visit) => visit.fired),
      0.3
    );
    for (const lag of [1, 2, 4, 16]) {
      const afterFiring = visits.filter((_, index) => visits[index - lag]?.fired);
      assertNear(
        shareOf(afterFiring, (visit) => visit.fired),
        0.3
      );
    }
  });

  test('one roll decides all the hits of a ratchet', () => {
    const { log, visits } = playTicks(200, [{ probability: 50, ratchet: 4 }]);
    const expected = visits
      .filter((visit) => visit.fired)
      .flatMap(({ frame }) => [0, 1500, 3000, 4500].map((offset) => frame + offset));
    assert.deepEqual(
      log.filter(({ type }) => type === 'noteOn').map(({ frame }) => frame),
      expected
    );
  });

  test('a gate stays open exactly when the tie after it fires', () => {
    const { log } = playTicks(400, [48, tie(50, { probability: 50 })]);
    const lengths = log.flatMap((event, index) => {
      if (event.type !== 'noteOn') return [];
      const slides = log[index + 1].type === 'slide';
      return `${slides} ${log[index + (slides ? 2 : 1)].frame - event.frame}`;
    });
    assert.deepEqual(new Set(lengths), new Set(['true 9000', 'false 3000']));
  });

  test('the random direction visits all steps evenly, repeats too, apart from their rolls', () => {
    const steps = Array(4).fill({ probability: 50 });
    const { visits } = playTicks(8000, steps, { direction: 'random' });
    for (const index of steps.keys()) {
      assertNear(
        shareOf(visits, ({ step, fired }) => step === index && fired),
        1 / 8
      );
    }
    assertNear(
      shareOf(visits, ({ step }, index) => step === visits[index - 1]?.step),
      1 / 4
    );
  });

  test('the seed decides the rolls', () => {
    const rolls = (seed) => playTicks(64, [{ probability: 50 }], {}, seed).visits;
    assert.deepEqual(rolls(7), rolls(7));
    assert.notDeepEqual(rolls(7), rolls(8));
  });

  test('of 32 steps, one at probability 0 never sounds and all others always do', () => {
    const notes = Array.from({ length: 32 }, (_, index) => 40 + index);
    const { log } = playTicks(
      128,
      notes.map((note) => ({ note, probability: note === 45 ? 0 : 100 }))
    );
    assert.deepEqual(
      log.filter(({ type }) => type === 'noteOn').map(({ note }) => note),
      Array(4)
        .fill(notes.filter((note) => note !== 45))
        .flat()
    );
  });
});
