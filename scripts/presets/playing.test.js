import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeMidi } from '../../src/engine/index.js';
import {
  decibels,
  largestStep,
  relativeDifference,
  SAMPLE_RATE,
} from '../../src/engine/testing/measure.js';
import { loadFactoryPresets } from '../../src/preset/factory.js';
import { createInitPreset } from '../../src/preset/index.js';
import { highestMomentaryLoudness } from './audition/loudness.js';
import { CHORD, pressKeys, stereoPeak, timeTail } from './audition/perform.js';

const presets = loadFactoryPresets();

// Four notes on a sound that is trimmed for one add 6 dB, and a bass is louder in this register.
const BLAST_LUFS = -10;
const CHANGE_FRAMES = 0.02 * SAMPLE_RATE;
const FAINT_STEP = 0.005;

const isSilent = (sound) => decibels(stereoPeak(sound)) < -50;

/**
 * A click is a jump between samples that neither sound accounts for. At the join, only the old
 * sound may be heard; in the 20 ms after it, also the attack that the new one has from silence.
 */
function hasClick(before, after, preset) {
  const oldStep = largestStep(before.subarray(-CHANGE_FRAMES));
  const joinStep = Math.abs(after[0] - before.at(-1));
  if (joinStep > 1.5 * oldStep + FAINT_STEP) return true;
  const changeStep = largestStep(after.subarray(0, CHANGE_FRAMES));
  const isBeyond = (newStep) => changeStep > 1.5 * (oldStep + newStep) + FAINT_STEP;
  if (!isBeyond(largestStep(after.subarray(CHANGE_FRAMES)))) return false;
  // The attack is taken dry, as the new effects that would tame it are still fading in.
  const dry = { ...preset, effects: createInitPreset().effects };
  return isBeyond(largestStep(pressKeys(dry, { notes: CHORD }).play(0.1).left));
}

test('cutting a chord off dead counts as a click', () => {
  const organ = presets.find(({ name }) => name === 'Stopped Flute');
  const held = pressKeys(organ).play(0.4).left;
  const toCrest = held.subarray(0, held.indexOf(Math.max(...held)) + 1);
  assert.ok(hasClick(toCrest, new Float32Array(held.length), organ));
});

test('stepping through every preset with a chord held gives no click, blast or stuck note', () => {
  const rig = pressKeys(presets.at(-1), { notes: CHORD });
  const faults = [];
  let before = rig.play(0.4);
  for (const preset of presets) {
    rig.engine.loadPreset(preset);
    const after = rig.play(0.4);
    if (hasClick(before.left, after.left, preset)) faults.push(`${preset.name} clicks`);
    if (highestMomentaryLoudness(after) > BLAST_LUFS) faults.push(`${preset.name} blasts`);
    // A sequence goes on from the step that was playing, which may be the start of a long rest.
    const isResting = preset.playMode === 'seq' && isSilent(after);
    before = isResting ? rig.play(1) : after;
    if (isSilent(before)) faults.push(`${preset.name} lost the chord`);
  }
  assert.deepEqual(faults, []);

  rig.liftKeys();
  assert.ok(timeTail(rig) < Infinity);
  const countOf = (type) => rig.events.filter((event) => event.type === type).length;
  assert.equal(countOf('noteOff'), countOf('noteOn'));
});

/** A note held for 0.4 s after the MIDI `message`, and then released. */
function playNote(preset, { message = [0xd0, 0], releaseVelocity = 64 } = {}) {
  const rig = pressKeys(preset, {
    notes: [60],
    prepare: (engine) => engine.handleMidi(decodeMidi(message, 'controller')),
  });
  const held = rig.play(0.4).left;
  rig.liftKeys(releaseVelocity);
  return { held, released: rig.play(0.3).left };
}

test('expressive presets answer to pressure, slide and release velocity', () => {
  for (const preset of presets.filter(({ category }) => category === 'expressive')) {
    const plain = playNote(preset);
    const changes = {
      pressure: relativeDifference(plain.held, playNote(preset, { message: [0xd0, 127] }).held),
      slide: relativeDifference(plain.held, playNote(preset, { message: [0xb0, 74, 127] }).held),
      release: relativeDifference(
        plain.released,
        playNote(preset, { releaseVelocity: 127 }).released
      ),
    };
    for (const [input, change] of Object.entries(changes)) {
      assert.ok(change > 0.1, `${preset.name}: ${input} changes it by ${change.toFixed(2)}`);
    }
  }
});
