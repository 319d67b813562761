import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeMidi } from '../index.js';
import { amplitudeAt, largestStep, noteHz, rms, spectrum } from '../testing/measure.js';
import { createRig } from '../testing/rig.js';

const SINE = { 'layers.0.osc.0.wave': 'sine' };
// Layer B plays an octave up, so that the spectrum tells the layers apart.
const TWO_SINES = {
  ...SINE,
  'layers.1.enabled': true,
  'layers.1.osc.0.wave': 'sine',
  'layers.1.osc.0.octave': 1,
};

function createPlayer(settings) {
  const rig = createRig(settings);
  const strike = (call, notes) =>
    notes.forEach((note) => {
      rig.engine[call](null, note, 100, 1);
      rig.play(0.01);
    });
  return {
    ...rig,
    press: (...notes) => strike('noteOn', notes),
    lift: (...notes) => strike('noteOff', notes),
    takeEvents: () =>
      rig.events
        .splice(0)
        .filter(({ type }) => ['noteOn', 'slide', 'noteOff'].includes(type))
        .map(({ type, layer, note }) => `${type} ${'AB'[layer]}${note}`),
    levelsOf(notes) {
      const measured = spectrum(rig.play(0.3).left);
      return notes.map((note) => amplitudeAt(measured, noteHz(note)));
    },
  };
}

function soundingAmong(player, notes) {
  const levels = player.levelsOf(notes);
  return notes.filter((_, index) => levels[index] > 1e-3);
}

test('the oldest released voice is stolen first, and then the oldest held one', () => {
  const player = createPlayer({ ...SINE, 'layers.0.voices': 3, 'layers.0.ampEnv.release': 20000 });
  const notes = [60, 64, 67, 72, 76, 79];
  player.press(60, 64, 67);
  player.lift(64, 67);
  player.press(72);
  assert.deepEqual(soundingAmong(player, notes), [60, 67, 72]);
  player.press(76);
  assert.deepEqual(soundingAmong(player, notes), [60, 72, 76]);
  player.takeEvents();
  player.press(79);
  assert.deepEqual(player.takeEvents(), ['noteOff A60', 'noteOn A79']);
  assert.deepEqual(soundingAmong(player, notes), [72, 76, 79]);
});

for (const [unison, secondLevel, subLevel, voiceCount] of [
  ['off', 1, 1, 16],
  ['three', 0, 0, 16],
  ['three', 1, 0, 8],
  ['three', 1, 1, 5],
]) {
  const oscillators = 1 + secondLevel + subLevel;
  test(`${oscillators} oscillators with unison ${unison} leave ${voiceCount} voices`, () => {
    const player = createPlayer({
      'layers.0.unison': unison,
      'layers.0.osc.1.level': secondLevel,
      'layers.0.subLevel': subLevel,
    });
    player.press(...Array.from({ length: 20 }, (_, index) => 48 + index));
    const stolen = player.takeEvents().filter((event) => event.startsWith('noteOff'));
    assert.equal(20 - stolen.length, voiceCount);
  });
}

test('lowering the voice count ends the oldest notes', () => {
  const player = createPlayer(SINE);
  player.press(60, 64, 67);
  player.engine.setParam('layers.0.voices', 1);
  assert.deepEqual(soundingAmong(player, [60, 64, 67]), [67]);
});

for (const [voiceMode, expected] of [
  ['mono', ['noteOn A60', 'noteOff A60', 'noteOn A67', 'noteOff A67', 'noteOn A60']],
  ['legato', ['noteOn A60', 'slide A67', 'slide A60']],
]) {
  test(`${voiceMode} plays the newest key, and returns to one that is still down`, () => {
    const player = createPlayer({ ...SINE, 'layers.0.voiceMode': voiceMode });
    player.press(60, 67);
    assert.deepEqual(soundingAmong(player, [60, 67]), [67]);
    player.lift(67);
    assert.deepEqual(soundingAmong(player, [60, 67]), [60]);
    assert.deepEqual(player.takeEvents(), expected);
  });
}

test('an overlapping note restarts the envelope in mono, but not in legato', () => {
  const [mono, legato] = ['mono', 'legato'].map((voiceMode) => {
    const player = createPlayer({
      ...SINE,
      'layers.0.voiceMode': voiceMode,
      'layers.0.ampEnv': { decay: 150, sustain: 0.1 },
    });
    player.press(60);
    player.play(0.5);
    const before = rms(player.play(0.02).left);
    player.press(67);
    return rms(player.play(0.02).left) / before;
  });
  assert.ok(mono > 3, `mono rose by ${mono}`);
  assert.ok(Math.abs(legato - 1) < 0.1, `legato rose by ${legato}`);
});

test('a stack plays both layers, and a split gives B the split note and above', () => {
  const player = createPlayer(TWO_SINES);
  player.press(50);
  assert.deepEqual(player.takeEvents(), ['noteOn A50', 'noteOn B50']);
  player.engine.setParam('layerMode', 'split');
  player.press(59, 60);
  assert.deepEqual(player.takeEvents(), ['noteOn A59', 'noteOn B60']);
});

test('a key ends in the layer where it began, though the split has moved', () => {
  const player = createPlayer({ ...TWO_SINES, layerMode: 'split' });
  player.press(59);
  player.engine.setParam('splitNote', 40);
  player.lift(59);
  assert.deepEqual(player.takeEvents(), ['noteOn A59', 'noteOff A59']);
});

test('morph crossfades a held note from A to B, by its knob or by its source', () => {
  const player = createPlayer({ ...TWO_SINES, morphAmount: 0, morphSource: 'modWheel' });
  player.press(60);
  const [full] = player.levelsOf([60]);
  const shares = () => player.levelsOf([60, 72]).map((level) => Math.round((100 * level) / full));
  assert.deepEqual(shares(), [100, 0]);
  player.engine.setParam('morphAmount', 0.25);
  assert.deepEqual(shares(), [75, 25]);
  player.engine.handleMidi(decodeMidi([0xb0, 1, 127], 'controller'));
  assert.deepEqual(shares(), [0, 100]);
});

const CHANGES = {
  'a steal': (engine) => engine.noteOn(null, 46, 100, 1),
  'a wave change': (engine) => engine.setParam('layers.0.osc.0.wave', 'triangle'),
  'a filter change': (engine) => engine.setParam('layers.0.filters.0.type', 'ladder'),
  'switching the layer off': (engine) => engine.setParam('layers.0.enabled', false),
};

for (const [name, change] of Object.entries(CHANGES)) {
  test(`${name} makes no click, wherever in the cycle it falls`, () => {
    for (let frames = 4800; frames < 5240; frames += 73) {
      const { engine, playFrames } = createRig({ ...SINE, 'layers.0.voices': 1 });
      engine.noteOn(null, 45, 100, 1);
      const before = playFrames(frames).left.subarray(-1000);
      change(engine);
      const across = Float32Array.of(before.at(-1), ...playFrames(2400).left);
      // Cutting this sine off at its crest would make a step 70 times its usual largest.
      const ratio = largestStep(across) / largestStep(before);
      assert.ok(ratio < 4, `the step is ${ratio} times the usual`);
    }
  });
}
