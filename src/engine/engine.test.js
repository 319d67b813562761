import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createEffectSlot, createInitPreset } from '../preset/index.js';
import { createEngine, decodeMidi } from './index.js';
import {
  anyPatch,
  anyPerformance,
  anySampleRate,
  DEVICE,
  LAYERS,
  NOTES,
} from './testing/arbitraries.js';
import { largestStep, peak, relativeDifference, rms } from './testing/measure.js';
import { createRig } from './testing/rig.js';

// A patch has hundreds of values, and shrinking them would take minutes.
const RUNS = { seed: 1, numRuns: Number(process.env.SOAK_RUNS ?? 20), endOnFailure: true };

function forAnyPerformance(check) {
  const anyTake = fc.record({
    preset: anyPatch,
    sampleRate: anySampleRate,
    calls: anyPerformance,
    blockFrames: fc.constantFrom(1, 7, 63, 65, 441, 4096),
  });
  fc.assert(fc.property(anyTake, check), RUNS);
}

function perform({ preset, sampleRate, calls }, blockFrames) {
  const rig = createRig({}, { preset, sampleRate });
  rig.engine.noteOn(0, 48, 127, 1);
  const sides = calls.flatMap(({ call: [name, ...values], frames }) => {
    rig.engine[name](...values);
    return Object.values(rig.playFrames(frames, blockFrames));
  });
  return { ...rig, sides };
}

function holdNote(settings) {
  const rig = createRig(settings);
  rig.engine.noteOn(null, 57, 100, 1);
  return rig;
}

const noteSamples = (settings) => holdNote(settings).play(0.05).left;

test('any performance is finite, within ±1, and the same however it is cut into blocks', () => {
  let audibleCount = 0;
  forAnyPerformance((take) => {
    const usual = perform(take, 128);
    const highest = Math.max(...usual.sides.map(peak));
    assert.ok(highest <= 1, `the peak is ${highest}`);
    if (highest > 1e-4) audibleCount++;
    const recut = perform(take, take.blockFrames);
    assert.deepEqual(recut.sides, usual.sides);
    assert.deepEqual(recut.events, usual.events);
  });
  assert.ok(audibleCount > RUNS.numRuns / 2, `only ${audibleCount} performances made a sound`);
});

test('any performance ends in silence once the keys, pedal, Hold and Play are off', () => {
  forAnyPerformance((take) => {
    const { engine, events, play } = perform(take, 128);
    for (const layer of LAYERS) for (const note of NOTES) engine.noteOff(layer, note, 64, 1);
    const releases = NOTES.flatMap((note) => [0x80, 0x81].map((status) => [status, note, 64]));
    for (const bytes of [...releases, [0xb0, 64, 0]]) engine.handleMidi(decodeMidi(bytes, DEVICE));
    engine.setHold(false);
    engine.setPlaying(false);
    // Releases and effect tails may last for minutes. Cutting them short ends no stuck note.
    engine.setParam('matrix', createInitPreset().matrix);
    engine.setParam('effects', createInitPreset().effects);
    for (const layer of [0, 1]) engine.setParam(`layers.${layer}.ampEnv.release`, 5);
    play(0.4);

    const count = (type) => events.filter((event) => event.type === type).length;
    assert.equal(count('noteOff'), count('noteOn'));
    assert.deepEqual(Object.values(play(0.02)).map(peak), [0, 0]);
  });
});

test('silence() ends any performance within 10 ms', () => {
  forAnyPerformance((take) => {
    const { engine, play } = perform(take, 128);
    engine.silence();
    play(0.01);
    engine.noteOn(0, 60, 127, 1);
    assert.deepEqual(Object.values(play(0.03)).map(peak), [0, 0]);
  });
});

test('silence() fades without a click, and no tail comes back after resume()', () => {
  const { engine, play } = holdNote({
    'layers.0.osc.0.wave': 'sine',
    'effects.0': createEffectSlot('hall'),
  });
  const usualStep = largestStep(play(0.3).left);
  engine.silence();
  assert.ok(largestStep(play(0.05).left) < 1.5 * usualStep);
  engine.resume();
  assert.equal(peak(play(0.1).left), 0);
  engine.noteOn(null, 60, 100, 1);
  assert.ok(rms(play(0.05).left) > 0.01);
});

test('the limiter turns the loudest chord down and keeps its shape', () => {
  const [loud, quiet] = [12, -48].map((volume) => {
    const { engine, play } = createRig({ 'layers.0.volume': volume, morphAmount: 0 });
    for (let note = 40; note < 56; note++) engine.noteOn(null, note, 127, 1);
    return play(0.2).left;
  });
  assert.ok(peak(loud) > 0.85 && peak(loud) <= 0.98, `the peak is ${peak(loud)}`);

  // With no look-ahead it flattens the first rising edge, so the shape is compared after that.
  const [limited, clean] = [loud, quiet].map((samples) => samples.subarray(4800));
  const scale = rms(limited) / rms(clean);
  const distortion = relativeDifference(
    limited,
    clean.map((sample) => sample * scale)
  );
  assert.ok(distortion < 0.1, `the distortion is ${distortion}`);
});

test('the limiter leaves a quiet sound alone', () => {
  const gain = rms(noteSamples()) / rms(noteSamples({ 'layers.0.volume': -20 }));
  assert.ok(Math.abs(gain - 10) < 0.01, `20 dB made a gain of ${gain}`);
});

test('setParam clamps a number to its range', () => {
  const withVolume = (volume) => noteSamples({ 'layers.0.volume': volume });
  assert.deepEqual(withVolume(1000), withVolume(12));
  assert.deepEqual(withVolume(-Infinity), withVolume(-48));
  assert.notDeepEqual(withVolume(12), withVolume(0));
});

test('setParam changes nothing for NaN, a value of the wrong kind or an unknown path', () => {
  const { engine, play } = holdNote({ 'layers.0.volume': -6 });
  for (const value of [NaN, '3', null, undefined, {}]) engine.setParam('layers.0.volume', value);
  for (const path of ['layers.2.volume', 'layers.0.nothing', '', null]) engine.setParam(path, 1);
  engine.setParam('layers.0.osc.0.wave', 'nothing');
  assert.deepEqual(play(0.05).left, noteSamples({ 'layers.0.volume': -6 }));
});

test('the engine keeps its own copy of a preset', () => {
  const preset = createInitPreset();
  const { engine, play } = createRig({}, { preset });
  preset.layers[0].volume = -48;
  engine.setParam('splitNote', 10);
  engine.noteOn(null, 57, 100, 1);
  assert.deepEqual(play(0.05).left, noteSamples());
  assert.equal(preset.splitNote, 60);
});

test('an unusable sample rate is refused', () => {
  for (const sampleRate of [undefined, NaN, 0, 1e6]) {
    assert.throws(() => createEngine({ sampleRate }), /sampleRate must be/);
  }
});
