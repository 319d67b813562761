// Properties that hold for any pattern, any calls and any block size.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import set from 'lodash/set.js';
import { ARP_MODES, DIRECTIONS, PATTERN_DIVISIONS, SCALES } from '../../preset/enumerations.js';
import { PLAYING_CALLS } from '../calls.js';
import { decodeMidi } from '../index.js';
import { CLOCK_TYPES } from '../midi/decodeMidi.js';
import { peak } from '../testing/measure.js';
import { RECORDING_MODE } from './inputs.js';
import { createBarePerformer } from './testing/barePerformer.js';
import { createPlayingRig, sequenceOf } from './testing/score.js';

const oneOf = (values) => fc.constantFrom(...values);
const whole = (min, max) => fc.integer({ min, max });
const hundredths = (min, max) => whole(min * 100, max * 100).map((value) => value / 100);
const plainRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const call = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const edit = (path, value) => call('setParam', fc.constant(path), value);

const step = plainRecord({
  note: fc.option(whole(0, 127)),
  velocity: whole(1, 127),
  gate: hundredths(0.05, 1),
  probability: oneOf([0, 50, 100, 100]),
  ratchet: whole(1, 4),
  tie: fc.boolean(),
});
const TIMING = {
  scale: oneOf(Object.keys(SCALES)),
  root: whole(0, 11),
  direction: oneOf(DIRECTIONS),
  rate: oneOf(PATTERN_DIVISIONS.slice(6)),
  swing: hundredths(0, 0.75),
};
const sequence = fc
  .tuple(fc.array(step, { minLength: 1, maxLength: 32 }), plainRecord(TIMING))
  .map(([steps, settings]) => sequenceOf(steps, settings));
const sampleRate = oneOf([22050, 44100, 48000, 96000]);
const device = oneOf(['a', 'b']);
const midi = (status, first, second) =>
  fc
    .tuple(whole(status, status + 2), first, second, device)
    .map(([a, b, c, id]) => ['handleMidi', decodeMidi([a, b, c], id)]);

const patternEdit = fc.oneof(
  ...Object.entries(TIMING).map(([name, value]) => edit(`seq.${name}`, value)),
  edit('seq.length', whole(1, 32)),
  call(
    'setParam',
    whole(0, 7).map((index) => `seq.steps.${index}`),
    step
  ),
  call('setTempo', hundredths(20, 300))
);
const anyCall = fc.oneof(
  { weight: 3, arbitrary: patternEdit },
  { weight: 3, arbitrary: midi(0x90, whole(58, 62), whole(0, 127)) },
  { weight: 2, arbitrary: midi(0x80, whole(58, 62), whole(0, 127)) },
  midi(0xb0, oneOf([64, 64, 64, 120, 121, 123]), oneOf([0, 127])),
  device.map((deviceId) => ['handleMidi', { type: 'deviceRemoved', deviceId }]),
  edit('playMode', oneOf(['off', 'arp', 'seq'])),
  fc.oneof(
    edit('patternLayer', oneOf(['both', 'a', 'b'])),
    edit('layerMode', oneOf(['stack', 'split'])),
    edit('layers.1.enabled', fc.boolean())
  ),
  midi(0xf8, whole(0, 0), whole(0, 0)),
  fc.oneof(
    midi(0xfa, whole(0, 0), whole(0, 0)),
    call('configure', plainRecord({ midiClock: fc.boolean() })),
    call('auditionNote', whole(0, 127), whole(1, 127)),
    call(
      'playPhrase',
      fc.array(
        plainRecord({
          note: whole(58, 62),
          startSeconds: hundredths(0, 0.05),
          seconds: hundredths(0, 0.05),
        })
      ),
      oneOf([null, 0, 1, 'pattern'])
    )
  ),
  edit(
    'arp',
    plainRecord({
      mode: oneOf(ARP_MODES),
      octaves: whole(1, 4),
      rate: TIMING.rate,
      gate: hundredths(0.05, 1),
    })
  ),
  call('setHold', fc.boolean()),
  call('setPlaying', fc.boolean()),
  call('setRecording', oneOf(RECORDING_MODE.options)),
  call('configure', plainRecord({ midiChannel: oneOf(['omni', 1, 2]), mpeEnabled: fc.boolean() })),
  call(
    'setTransport',
    plainRecord({ playing: fc.boolean(), beat: hundredths(-2, 64), bpm: hundredths(20, 300) })
  ),
  oneOf([['silence'], ['resume'], ['resume']])
);
const script = (calls, longestWait) =>
  fc.array(fc.tuple(calls, fc.oneof(fc.constant(0), whole(1, longestWait))), {
    maxLength: 60,
    size: 'max',
  });

/** Lifts every key and pedal that a script can have pressed, and turns Hold and Play off. */
function letGo(target) {
  for (const deviceId of ['a', 'b']) {
    for (let channel = 0; channel <= 2; channel++) {
      target.handleMidi(decodeMidi([0xb0 + channel, 64, 0], deviceId));
      for (let note = 58; note <= 62; note++)
        target.handleMidi(decodeMidi([0x80 + channel, note, 64], deviceId));
    }
  }
  target.setHold(false);
  target.setPlaying(false);
}

function perform(seq, calls, options, blockFrames) {
  const bare = createBarePerformer({ playMode: 'seq', seq }, options);
  bare.performer.setPlaying(true);
  for (const [[name, ...args], frames] of calls) {
    if (name === 'setParam') {
      set(bare.patch, args[0], structuredClone(args[1]));
      bare.performer.patchChanged(args[0]);
    } else {
      bare.performer[name](...args);
    }
    bare.run(frames, blockFrames);
  }
  return bare;
}

const check = (numRuns, ...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns });

test('each note is released once, none is left, and block size changes nothing', () => {
  check(
    250,
    sequence,
    script(anyCall, 30000),
    sampleRate,
    whole(24, 999),
    (seq, calls, rate, block) => {
      const [uncut, cut] = [undefined, block].map((size) =>
        perform(seq, calls, { sampleRate: rate }, size)
      );
      assert.deepEqual(cut.log, uncut.log);
      assert.deepEqual(cut.events, uncut.events);

      letGo(uncut.performer);
      // An auditioned note ends by itself.
      uncut.run(rate / 5);
      const { length } = uncut.log;
      uncut.run(10 * rate);
      assert.equal(uncut.open.size, 0);
      assert.equal(uncut.log.length, length);
    }
  );
});

test('edits never restart a pattern, skip a tick, double a hit or overlap two notes', () => {
  const keepsOrder = ([name, path]) => name === 'setTempo' || !/length|direction/.test(path);
  check(
    250,
    sequence,
    script(patternEdit.filter(keepsOrder), 20000),
    sampleRate,
    (seq, calls, rate) => {
      const { log, events } = perform({ ...seq, direction: 'forward' }, calls, {
        sampleRate: rate,
      });
      const ticks = events.filter(({ type }) => type === 'step');
      ticks.forEach(({ step: index }, tick) => assert.equal(index, tick % seq.length));

      // The shortest hit there can be: a quarter of a fully swung 1/32 triplet at 300 BPM.
      const shortestFrames = Math.floor(rate / 5 / 12 / 4 / 4);
      const hits = log.filter(({ type }) => type !== 'noteOff');
      hits
        .slice(1)
        .forEach(({ frame }, index) => assert.ok(frame - hits[index].frame >= shortestFrames));
      log
        .filter(({ type }) => type !== 'slide')
        .forEach(({ type }, index) => assert.equal(type, index % 2 ? 'noteOff' : 'noteOn'));
    }
  );
});

test('the whole engine gives the same events for any block size, and ends silent', () => {
  check(12, sequence, script(anyCall, 1500), whole(1, 300), (seq, calls, block) => {
    const [first, second] = [128, block].map((size) => {
      const rig = createPlayingRig({ playMode: 'seq', seq }, { sampleRate: 22050 });
      rig.engine.setPlaying(true);
      for (const [[name, ...args], frames] of calls) {
        rig.engine[name](...args);
        rig.playFrames(frames, size);
      }
      letGo(rig.engine);
      assert.equal(peak(rig.play(0.7).left.slice(-1000)), 0);
      return rig;
    });
    assert.deepEqual(second.events, first.events);
    assert.equal(first.ofType('noteOn').length, first.ofType('noteOff').length);
  });
});

test('no call throws on garbage, and the engine plays on in time', () => {
  const value = fc.oneof(
    oneOf([NaN, Infinity, -Infinity, null, undefined, 0, 1, 60, -1, 1e300, '60', true]),
    fc.anything({ maxDepth: 1 })
  );
  const names = [
    'channel',
    'note',
    'velocity',
    'controller',
    'value',
    'deviceId',
    'playing',
    'beat',
    'bpm',
    'hold',
    'latched',
    'midiChannel',
    'mpeBendRange',
    'position',
    'timeMs',
  ];
  const shaped = fc.record({
    ...Object.fromEntries(names.map((name) => [name, value])),
    midiClock: fc.constant(true),
    type: oneOf([
      'noteOn',
      'noteOff',
      'cc',
      'pressure',
      'pitchBend',
      'deviceRemoved',
      ...CLOCK_TYPES,
    ]),
  });
  const garbage = fc.tuple(oneOf(PLAYING_CALLS), fc.oneof(value, shaped), value, value, value);
  check(100, script(garbage, 500), (calls) => {
    const { performer, log, open, controls, run } = perform(sequenceOf([48]), calls);
    assert.ok([...Object.values(controls), performer.clock.beat].every(Number.isFinite));
    for (const { type, note, velocity } of log) {
      if (type === 'noteOn')
        assert.ok(note >= 0 && note <= 127 && velocity >= 1 && velocity <= 127);
    }
    performer.configure({ midiClock: false });
    performer.setTransport({ playing: false, bpm: 120 });
    performer.stopAll();
    assert.equal(open.size, 0);
    log.length = 0;
    performer.setPlaying(true);
    run(6001);
    assert.deepEqual(
      log.map(({ frame }) => frame - log[0].frame),
      [0, 3000, 6000]
    );
  });
});
