import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { centsBetween, noteHz, peak, spectrum, strongestPartial } from '../testing/measure.js';
import { TICK, createPlayingRig, createSequenceRig, playSequence } from './testing/score.js';

const PEDAL_DOWN = [0xb0, 64, 127];
const PEDAL_UP = [0xb0, 64, 0];
const SPLIT = { layerMode: 'split', 'layers.1.enabled': true };

describe('a note-off', () => {
  test('is matched by device, channel and key', () => {
    const rig = createPlayingRig();
    rig.midiFrom('a', [0x90, 60, 100], [0x81, 60, 64], [0x80, 61, 64]);
    rig.midiFrom('b', [0x80, 60, 64]);
    rig.lift(60);
    assert.deepEqual(rig.sounding(), [60]);
    rig.midiFrom('a', [0x90, 60, 0]);
    assert.deepEqual(rig.sounding(), []);
  });

  for (const [name, change] of Object.entries({
    split: (engine) => engine.setParam('splitNote', 72),
    'play mode': (engine) => engine.setParam('playMode', 'seq'),
    preset: (engine) => engine.loadPreset({ ...createInitPreset(), playMode: 'arp' }),
    'channel filter': (engine) => engine.configure({ midiChannel: 9 }),
    'MPE setting': (engine) => engine.configure({ mpeEnabled: true }),
    'recording mode': (engine) => engine.setRecording('step'),
  })) {
    test(`ends its note after a change of ${name}`, () => {
      const rig = createPlayingRig(SPLIT);
      rig.midiFrom('keys', [0x92, 64, 100]);
      rig.playFrames(500);
      change(rig.engine);
      rig.playFrames(500);
      rig.midiFrom('keys', [0x82, 64, 64]);
      assert.deepEqual(rig.sounding(), []);
      assert.equal(peak(rig.play(0.4).left.slice(-1000)), 0);
    });
  }

  test('ends a key that was struck twice', () => {
    const rig = createPlayingRig();
    rig.press(60, 60);
    rig.lift(60);
    assert.deepEqual(rig.sounding(), []);
  });
});

test('a note sent to one layer passes by the split, Hold and the arpeggiator', () => {
  const rig = createPlayingRig({ ...SPLIT, playMode: 'arp' });
  rig.engine.setHold(true);
  rig.engine.noteOn(1, 40, 100, 1);
  rig.playFrames(2 * TICK);
  rig.engine.noteOff(1, 40, 64, 1);
  assert.equal(rig.score(), 'on 40 @0, off 40 @12000');
  assert.equal(rig.ofType('noteOn')[0].layer, 1);
});

describe('Hold', () => {
  test('adds keys while one is down, and replaces the chord after all were lifted', () => {
    const rig = createPlayingRig();
    rig.engine.setHold(true);
    rig.press(60, 64);
    rig.lift(60);
    rig.press(67);
    rig.lift(64, 67);
    assert.deepEqual(rig.sounding(), [60, 64, 67]);
    rig.press(62);
    assert.deepEqual(rig.sounding(), [62]);
  });

  test('latches keys that were down before it, and releases only those that are up', () => {
    const rig = createPlayingRig();
    rig.press(60, 64);
    rig.engine.setHold(true);
    rig.lift(60);
    assert.deepEqual(rig.sounding(), [60, 64]);
    rig.engine.setHold(false);
    assert.deepEqual(rig.sounding(), [64]);
  });
});

describe('the pedal', () => {
  test('keeps lifted keys, those on screen too, and never cuts a key that is down', () => {
    const rig = createPlayingRig();
    rig.midiFrom('keys', PEDAL_DOWN);
    rig.press(60, 64, 67);
    rig.lift(60, 64);
    rig.press(64);
    assert.deepEqual(rig.sounding(), [60, 64, 67]);
    rig.midiFrom('keys', PEDAL_UP);
    assert.deepEqual(rig.sounding(), [64, 67]);
  });

  test('works beside Hold', () => {
    const rig = createPlayingRig();
    rig.engine.setHold(true);
    rig.midiFrom('keys', PEDAL_DOWN, [0x90, 60, 100], [0x80, 60, 64], PEDAL_UP, PEDAL_DOWN);
    rig.engine.setHold(false);
    assert.deepEqual(rig.sounding(), [60]);
    rig.midiFrom('keys', PEDAL_UP);
    assert.deepEqual(rig.sounding(), []);
  });

  for (const voiceMode of ['mono', 'legato']) {
    test(`in ${voiceMode}, only a key that is down is returned to`, () => {
      const rig = createPlayingRig({ 'layers.0.voiceMode': voiceMode });
      rig.midiFrom('keys', PEDAL_DOWN);
      rig.press(60, 64, 67);
      rig.lift(64, 67);
      rig.midiFrom('keys', PEDAL_UP);
      const { hz } = strongestPartial(spectrum(rig.play(0.3).left));
      assert.ok(Math.abs(centsBetween(hz, noteHz(60))) < 2, `${hz} Hz`);
    });
  }
});

for (const [name, stop] of Object.entries({
  CC120: (rig) => rig.midiFrom('keys', [0xb0, 120, 0]),
  cutAll: (rig) => rig.engine.cutAll(),
  stopAll: (rig) => rig.engine.stopAll(),
})) {
  test(`${name} ends all notes, latches and Play`, () => {
    const rig = createSequenceRig([48]);
    rig.engine.setHold(true);
    rig.engine.setPlaying(true);
    rig.engine.noteOn(0, 72);
    rig.midiFrom('keys', PEDAL_DOWN, [0x90, 50, 100], [0x80, 50, 64], [0x90, 52, 100]);
    rig.playFrames(100);
    stop(rig);
    rig.playFrames(2 * TICK);
    assert.deepEqual(rig.onsets(), [0, 0]);
    assert.deepEqual(rig.sounding(), []);
    assert.deepEqual(rig.ofType('performance').at(-1).state, {
      hold: true,
      playing: false,
      latched: [],
    });
  });
}

test('CC 120 mutes releases and tails within 10 ms, where stopAll lets them ring', () => {
  const levelAfter = (stop) => {
    const rig = createPlayingRig({ 'effects.0': createEffectSlot('hall') });
    rig.press(60);
    rig.play(0.3);
    stop(rig);
    return peak(rig.play(0.1).left.slice(480));
  };
  assert.ok(levelAfter((rig) => rig.midiFrom('keys', [0xb0, 120, 0])) < 1e-4);
  assert.ok(levelAfter((rig) => rig.engine.stopAll()) > 0.01);
});

describe('CC 123', () => {
  const ALL_NOTES_OFF = [0xb0, 123, 0];

  test('lifts the keys of its own device', () => {
    const rig = createPlayingRig();
    rig.press(55);
    rig.midiFrom('other', [0x90, 57, 100]);
    rig.midiFrom('keys', [0x90, 60, 100], [0x93, 64, 100], ALL_NOTES_OFF);
    assert.deepEqual(rig.sounding(), [55, 57]);
  });

  test('leaves the pedal, Hold and Play as they are', () => {
    const rig = createPlayingRig();
    rig.midiFrom('keys', PEDAL_DOWN, [0x90, 60, 100], ALL_NOTES_OFF);
    assert.deepEqual(rig.sounding(), [60]);
    rig.engine.setHold(true);
    rig.midiFrom('keys', PEDAL_UP, [0x90, 64, 100], ALL_NOTES_OFF);
    assert.deepEqual(rig.sounding(), [64]);

    const line = playSequence([48, 50], 100);
    line.midiFrom('keys', ALL_NOTES_OFF);
    line.playFrames(TICK);
    assert.deepEqual(line.notes(), [48, 50]);
  });
});

describe('Stop', () => {
  function latch(playMode, isPlaying) {
    const rig = createPlayingRig({ playMode });
    rig.engine.setHold(true);
    rig.engine.setPlaying(isPlaying);
    rig.press(48);
    rig.lift(48);
    rig.playFrames(100);
    return rig;
  }

  for (const [playMode, isPlaying, call] of [
    ['seq', true, 'setPlaying'],
    ['seq', false, 'stopPattern'],
    ['arp', false, 'stopPattern'],
  ]) {
    test(`by ${call} ends a latched ${playMode}, and leaves Hold on`, () => {
      const rig = latch(playMode, isPlaying);
      rig.engine[call](false);
      rig.playFrames(2 * TICK);
      assert.equal(rig.score(), 'on 48 @0, off 48 @100');
      const { state } = rig.ofType('performance').at(-1);
      assert.deepEqual(state, { hold: true, playing: false, latched: [] });
      assert.deepEqual(
        rig.ofType('pattern').map(({ running }) => running),
        [true, false]
      );
    });
  }

  test('is not meant by turning off a Play that is off', () => {
    const rig = latch('seq', false);
    rig.engine.setPlaying(false);
    rig.playFrames(TICK);
    assert.deepEqual(rig.onsets(), [0, TICK]);
  });
});

test('a layer that is turned off and on joins the latched chord again', () => {
  const rig = createPlayingRig({ 'layers.1.enabled': true });
  const change = (path, value) => {
    rig.engine.setParam(path, value);
    rig.playFrames(500);
    return rig.sounding();
  };
  rig.engine.setHold(true);
  rig.press(48, 72);
  rig.lift(48, 72);
  assert.deepEqual(change('layers.1.enabled', false), [48, 72]);
  assert.deepEqual(change('layers.0.enabled', false), []);
  assert.deepEqual(change('layers.1.enabled', true), [48, 72]);
  assert.ok(peak(rig.playFrames(2000).left) > 0.05);
  assert.deepEqual(change('layers.0.enabled', true), [48, 48, 72, 72]);
});

test('held and latched keys carry on through presets of every play mode', () => {
  const rig = createPlayingRig();
  const load = (playMode) => {
    rig.engine.loadPreset({ ...createInitPreset(), playMode });
    rig.playFrames(100);
    return rig.sounding();
  };
  rig.engine.setHold(true);
  rig.press(60, 64);
  rig.lift(60);
  assert.deepEqual(['off', 'arp', 'seq', 'off'].map(load), [[60, 64], [60], [64], [60, 64]]);
});

test('Learn takes the next key before anything else sees it', () => {
  const rig = createSequenceRig([48]);
  rig.engine.setHold(true);
  rig.engine.setRecording('step');
  rig.engine.setLearning(true);
  rig.events.length = 0;
  rig.midiFrom('keys', [0x90, 48, 100], [0x80, 48, 64]);
  rig.playFrames(100);
  assert.deepEqual(rig.events, [{ type: 'learned', note: 48, frame: 0 }]);
  rig.press(50);
  assert.deepEqual(rig.sounding(), [50]);
});

test('a key is reported as up only when nothing is pressing it', () => {
  const rig = createPlayingRig();
  rig.midiFrom('keys', [0x91, 60, 100], [0x92, 60, 100], [0x81, 60, 64], [0x82, 60, 64]);
  assert.deepEqual(
    rig.ofType('key').map(({ down }) => down),
    [true, true, false]
  );
});

test('velocity curves bend the middle and keep the ends', () => {
  const velocities = (velocityCurve) => {
    const rig = createPlayingRig();
    rig.engine.configure({ velocityCurve });
    rig.midiFrom('keys', [0x90, 60, 1], [0x90, 61, 64], [0x90, 62, 127]);
    return rig.ofType('noteOn').map((event) => event.velocity);
  };
  assert.deepEqual(velocities('linear'), [1, 64, 127]);
  assert.deepEqual(velocities('soft'), [7, 84, 127]);
  assert.deepEqual(velocities('hard'), [1, 40, 127]);
  assert.deepEqual(velocities('fixed'), [100, 100, 100]);
});
