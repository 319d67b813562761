import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createInitPreset } from '../../preset/index.js';
import { Random } from '../dsp/random.js';
import { MAX_KEYS } from '../playing/keys.js';
import { createBarePerformer } from '../playing/testing/barePerformer.js';
import { createPlayingRig } from '../playing/testing/score.js';
import { amplitudeAt, noteHz, spectrum, strongestPartial } from '../testing/measure.js';
import { decodeMidi } from './decodeMidi.js';

// Channels count from 1.
const on = (channel, note) => [0x8f + channel, note, 100];
const off = (channel, note, velocity = 64) => [0x7f + channel, note, velocity];
const cc = (channel, controller, value) => [0xaf + channel, controller, value];
const pressure = (channel, value) => [0xcf + channel, value];
const bend = (channel, value) => [0xdf + channel, value & 127, value >> 7];
const rpn = (channel, number, value) => [
  cc(channel, 101, 0),
  cc(channel, 100, number),
  cc(channel, 6, value),
];

/** A sine, with `source` cabled to its pitch so that a full swing is an octave. */
function createListeningRig({ source = 'none', ...configuration } = {}, settings = {}) {
  const rig = createPlayingRig({
    'layers.0.osc.0.wave': 'sine',
    'matrix.0': { source, destination: 'layers.0.pitch', amount: 0.25 },
    ...settings,
  });
  rig.engine.configure(configuration);
  return {
    ...rig,
    send: (...messages) => rig.midiFrom('keys', ...messages),
    unplug: (deviceId) => rig.engine.handleMidi({ type: 'deviceRemoved', deviceId }),
    /** Checks that exactly these pitches, in fractional notes, are heard, each within a cent. */
    assertHears(...notes) {
      const heard = spectrum(rig.play(0.45).left);
      for (const note of notes) {
        const { hz, amplitude } = strongestPartial(heard, noteHz(note - 1), noteHz(note + 1));
        const found = 69 + 12 * Math.log2(hz / 440);
        assert.ok(amplitude > 0.01 && Math.abs(found - note) < 0.01, `${note} is missing`);
      }
      const isOther = (bin) =>
        notes.every((note) => Math.abs(bin - noteHz(note) / heard.binHz) > 8);
      assert.ok(heard.amplitudes.every((amplitude, bin) => amplitude < 0.005 || !isOther(bin)));
    },
  };
}

describe('without MPE', () => {
  test('bend on any channel moves all notes, by 2 semitones until RPN 0 says otherwise', () => {
    const rig = createListeningRig();
    rig.send(on(1, 60), on(2, 72), bend(3, 16383));
    rig.assertHears(62, 74);
    rig.send(...rpn(1, 0, 7), cc(1, 38, 50), bend(1, 0));
    rig.assertHears(52.5, 64.5);
  });

  test('data entry for anything but RPN 0 leaves the range alone', () => {
    const rig = createListeningRig();
    rig.send(cc(1, 6, 12), ...rpn(1, 1, 12), ...rpn(1, 0, 2), cc(1, 99, 0), cc(1, 6, 12));
    rig.send(on(1, 60), bend(1, 16383));
    rig.assertHears(62);
  });

  for (const [source, message] of Object.entries({
    pressure: pressure(5, 127),
    slide: cc(5, 74, 127),
    modWheel: cc(5, 1, 127),
  })) {
    test(`${source} acts on all notes`, () => {
      const rig = createListeningRig({ source });
      rig.send(on(1, 60), on(2, 67), message);
      rig.assertHears(72, 79);
    });
  }

  test('key pressure acts on its own note', () => {
    const rig = createListeningRig({ source: 'pressure' });
    rig.send(on(1, 60), on(1, 67), [0xa0, 67, 127]);
    rig.assertHears(60, 79);
  });

  test('release velocity reaches the note, also through the pedal', () => {
    const { performer, log } = createBarePerformer();
    const messages = [
      on(1, 60),
      off(1, 60, 5),
      on(1, 61),
      [0x90, 61, 0],
      cc(1, 64, 127),
      on(1, 62),
      off(1, 62, 120),
      cc(1, 64, 0),
    ];
    for (const bytes of messages) performer.handleMidi(decodeMidi(bytes, 'keys'));
    assert.deepEqual(
      log.filter(({ type }) => type === 'noteOff').map(({ velocity }) => velocity),
      [5, 64, 120]
    );
  });

  test('the channel filter drops other channels, but not the keys on screen', () => {
    const rig = createListeningRig({ midiChannel: 2 });
    rig.send(
      on(1, 55),
      on(2, 60),
      bend(1, 0),
      cc(1, 123, 0),
      cc(1, 64, 127),
      on(2, 64),
      off(2, 64)
    );
    rig.press(67);
    rig.assertHears(60, 67);
  });

  test('a change of channel strands neither bend nor pedal', () => {
    const rig = createListeningRig();
    rig.send(bend(1, 0), cc(1, 64, 127), on(1, 55), off(1, 55));
    rig.engine.configure({ midiChannel: 2 });
    rig.send(cc(1, 64, 0), on(2, 60));
    rig.assertHears(60);
  });

  test('controllers and tempo are not part of the preset', () => {
    const { performer, controls } = createBarePerformer();
    performer.setTempo(90);
    for (const bytes of [bend(1, 0), cc(1, 1, 127)])
      performer.handleMidi(decodeMidi(bytes, 'keys'));
    performer.presetLoaded();
    assert.deepEqual([controls.bendSemitones, controls.modWheel, performer.clock.bpm], [-2, 1, 90]);
  });
});

describe('with MPE', () => {
  const MPE = { mpeEnabled: true };

  test('member bend 9387 with manager bend 16383 sounds 9 semitones up', () => {
    const rig = createListeningRig(MPE);
    rig.send(bend(2, 9387), bend(1, 16383), on(2, 60));
    rig.assertHears(69);
  });

  test('one pitch on two channels is two notes, each with its own bend', () => {
    const rig = createListeningRig({ ...MPE, mpeBendRange: 12, midiChannel: 9 });
    rig.send(on(2, 60), on(3, 60), bend(3, 16383));
    rig.assertHears(60, 72);
    rig.send(off(2, 60));
    rig.assertHears(72);
  });

  for (const [source, message] of Object.entries({
    pressure: pressure(3, 127),
    slide: cc(3, 74, 127),
  })) {
    test(`${source} acts per note`, () => {
      const rig = createListeningRig({ ...MPE, source });
      rig.send(on(2, 60), on(3, 67), message);
      rig.assertHears(60, 79);
    });
  }

  test('expression sent before a note applies from its first sample', () => {
    const [bent, plain] = [[bend(2, 16383), on(2, 60)], [on(2, 72)]].map((messages) => {
      const rig = createListeningRig({ ...MPE, mpeBendRange: 12 });
      rig.send(...messages);
      return rig.playFrames(500).left;
    });
    bent.forEach((sample, frame) => assert.ok(Math.abs(sample - plain[frame]) < 1e-4));
  });

  test('expression freezes at the note-off, under the pedal of the manager', () => {
    const rig = createListeningRig({ ...MPE, mpeBendRange: 12 });
    rig.send(cc(1, 64, 127), on(2, 60), bend(2, 16383), off(2, 60), bend(2, 8192), on(2, 55));
    rig.assertHears(55, 72);
  });

  test('RPN 6 turns it on and off, and RPN 0 on one member sets them all', () => {
    const rig = createListeningRig({ mpeBendRange: 5 });
    rig.send(...rpn(1, 6, 15), ...rpn(16, 6, 0), ...rpn(5, 0, 12), bend(2, 16383), on(2, 60));
    rig.assertHears(72);
    rig.send(...rpn(1, 6, 0));
    rig.assertHears(60);
    assert.deepEqual(
      rig.ofType('configured').map(({ mpeEnabled, mpeBendRange }) => [mpeEnabled, mpeBendRange]),
      [
        [true, 48],
        [true, 12],
        [false, 12],
      ]
    );
  });
});

describe('the morph', () => {
  /** Layer A plays note 60 and layer B note 72. Returns the share of B in what is heard. */
  function createMorphRig(morphSource) {
    const layer = createInitPreset().layers[0];
    Object.assign(layer.osc[0], { wave: 'sine', octave: 1 });
    const rig = createListeningRig({}, { 'layers.1': layer, morphSource, morphAmount: 0.25 });
    rig.press(60);
    const share = () => {
      const heard = spectrum(rig.play(0.3).left);
      const [a, b] = [60, 72].map((note) => amplitudeAt(heard, noteHz(note)));
      return Number((b / (a + b)).toFixed(2));
    };
    return { ...rig, share };
  }

  for (const [source, message] of Object.entries({
    modWheel: cc(1, 1, 127),
    pressure: pressure(1, 127),
    'cc:21': cc(1, 21, 127),
  })) {
    test(`follows ${source} once it moves, and nothing else`, () => {
      const rig = createMorphRig(source);
      rig.send(cc(1, 22, 127));
      assert.equal(rig.share(), 0.25);
      rig.send(message);
      assert.equal(rig.share(), 1);
    });
  }

  test('comes to rest with the pressure of a device that is unplugged', () => {
    const rig = createMorphRig('pressure');
    rig.midiFrom('other', pressure(1, 20));
    rig.send([0xa0, 60, 127]);
    rig.unplug('other');
    assert.equal(rig.share(), 1);
    rig.unplug('keys');
    assert.equal(rig.share(), 0);
  });

  test('follows the wheel on screen, but not while it rests', () => {
    const rig = createMorphRig('modWheel');
    rig.engine.setModWheel(0);
    assert.equal(rig.share(), 0.25);
    rig.engine.setModWheel(0.75);
    assert.equal(rig.share(), 0.75);
  });

  test('is reported when its controller moves it, and when the patch takes it back', () => {
    const { engine, events, send } = createMorphRig('cc:21');
    events.length = 0;
    send(cc(1, 21, 127), cc(1, 21, 127), cc(1, 22, 0));
    engine.setParam('morphAmount', 0.25);
    send(cc(1, 21, 0));
    engine.loadPreset(createInitPreset());
    engine.setParam('morphAmount', 1);
    const positions = events.filter(({ type }) => type === 'morph').map(({ position }) => position);
    assert.deepEqual(positions, [1, null, 0, null]);
  });
});

test('unplugging clears the notes, latches, pedal and bend of that device alone', () => {
  const rig = createListeningRig();
  rig.engine.setHold(true);
  rig.midiFrom('other', on(1, 72));
  rig.send(cc(1, 64, 127), bend(1, 16383), on(1, 60), on(1, 64), off(1, 64));
  rig.unplug('keys');
  rig.assertHears(72);
  rig.engine.setHold(false);
  rig.midiFrom('other', off(1, 72));
  rig.send(on(1, 67));
  rig.assertHears(67);
});

test('a flood of random bytes from ever new devices stays bounded, and strands nothing', () => {
  const { performer, open, controls, run } = createBarePerformer();
  const random = new Random(5);
  const below = (limit) => Math.floor(random.unipolar() * limit);
  for (let count = 0; count < 30000; count++) {
    const bytes = [below(256), below(120), below(140)];
    performer.handleMidi(decodeMidi(bytes, `device ${below(count / 100)}`));
    if (count % 100 === 0) run(128);
    assert.ok(open.size <= MAX_KEYS && performer.midi.devices.size <= 64);
  }
  assert.ok(Object.values(controls).every(Number.isFinite));
  for (let index = 0; index < 300; index++) {
    performer.handleMidi({ type: 'deviceRemoved', deviceId: `device ${index}` });
  }
  assert.equal(open.size, 0);
  assert.equal(controls.bendSemitones, 0);
});
