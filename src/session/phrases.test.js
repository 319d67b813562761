import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngine } from '../engine/index.js';
import { createBarePerformer } from '../engine/playing/testing/barePerformer.js';
import { CATEGORIES } from '../preset/enumerations.js';
import { createInitPreset } from '../preset/index.js';
import { createLocalSynth } from '../services/audio/testing/localSynth.js';
import { withValues } from './patchValues.js';
import { choosePhrase } from './phrases.js';

const SECOND = 48000;

const patchWith = (values) => withValues(createInitPreset(), values);
const onsetsOf = ({ log }) =>
  log.filter(({ type }) => type === 'noteOn').map(({ frame, note }) => [frame, note]);

test('each category’s phrase is timed to the sample, and neither Hold nor a pedal keeps it', () => {
  for (const category of CATEGORIES) {
    const bare = createBarePerformer({});
    const { performer } = bare;
    performer.setHold(true);
    performer.noteOn(null, 60, 100, 1);
    performer.noteOff(null, 60, 64, 1);
    performer.setPedal('keys', 1, true);
    const [notes, target] = choosePhrase(bare.patch, category, null);
    performer.playPhrase(notes, target);
    bare.run(5 * SECOND, 128);
    const expected = notes.map(({ note, startSeconds }) => [
      Math.round(startSeconds * SECOND),
      note,
    ]);
    assert.deepEqual(onsetsOf(bare).slice(1), expected, category);
    assert.deepEqual([...bare.open], [0], 'only the player’s own latch is left');
  }
});

test('whatever interrupts a phrase leaves no note', () => {
  const interruptions = [
    (performer) => performer.playPhrase([]),
    (performer) => performer.presetLoaded(),
    (performer) => performer.stopAll(),
    (performer) => performer.silence(),
    (performer) => [performer.noteOn(null, 60, 100, 1), performer.noteOff(null, 60, 64, 1)],
  ];
  for (const playMode of ['off', 'arp', 'seq']) {
    for (const interrupt of interruptions) {
      const bare = createBarePerformer({ playMode });
      bare.performer.playPhrase(...choosePhrase(bare.patch, 'pad', null));
      bare.run(SECOND + 10);
      assert.ok(bare.open.size > 0);
      interrupt(bare.performer);
      bare.run(SECOND / 10);
      assert.equal(bare.open.size, 0, `${playMode}: ${interrupt}`);
    }
  }
});

test('a stopped line is heard as written, and a running one is left alone', () => {
  const [auditioned, played, both] = [0, 1, 2].map(() => createBarePerformer({ playMode: 'seq' }));
  for (const { performer } of [played, both]) performer.setPlaying(true);
  for (const { performer, patch } of [auditioned, both]) {
    performer.playPhrase(...choosePhrase(patch, 'bass', null));
  }
  for (const { run } of [auditioned, played, both]) run(4 * SECOND);
  assert.deepEqual(onsetsOf(both), onsetsOf(played));
  assert.deepEqual(onsetsOf(auditioned), onsetsOf(played).slice(0, 24));
  assert.equal(auditioned.open.size, 0);
});

test('a layer that the line or the keys would miss gets the phrase to itself', () => {
  const targetOf = (values) => choosePhrase(patchWith(values), 'bass', 1)[1];
  assert.equal(targetOf({}), null);
  assert.equal(targetOf({ layerMode: 'split' }), 1);
  assert.equal(targetOf({ playMode: 'seq', patternLayer: 'a' }), 1);
  assert.equal(targetOf({ playMode: 'seq', layerMode: 'split' }), 1);
  assert.equal(targetOf({ playMode: 'seq', patternLayer: 'b' }), 'pattern');
});

test('each auditioned sequence gets its own tempo, and none turns dirty', () => {
  const synth = createLocalSynth();
  synth.startEngine(createEngine);
  for (const tempo of [90, 140]) {
    const preset = { ...patchWith({ playMode: 'seq' }), tempo };
    synth.loadPreset(preset);
    synth.playPhrase(...choosePhrase(preset, 'sequence', null));
    assert.ok(synth.play(0.1).some((sample) => sample > 0.05));
    assert.equal(synth.session.performanceStore.getState().tempo, tempo);
    assert.equal(synth.session.patchStore.getState().dirty, false);
  }
});
