import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import pick from 'lodash/pick.js';
import { createEngine } from '../engine/index.js';
import { FACTORY_INDEX, loadFactoryPreset } from '../preset/factory.js';
import { PARAMETERS, PATCH_FIELDS } from '../preset/parameters.js';
import { fromNormalized } from '../preset/taper.js';
import { createLocalSynth } from '../services/audio/testing/localSynth.js';

const soundOf = (patch) => pick(patch, Object.keys(PATCH_FIELDS.children));

const LEAVES = [...PARAMETERS].filter(([, field]) => field.options || field.kind === 'number');
const FIRST_STEPS = LEAVES.filter(([path]) => /^seq\.steps\.[0-2]\./.test(path));

const valueAt = (field, position) =>
  field.options
    ? field.options[Math.floor(position * field.options.length)]
    : fromNormalized(field, position);

const position = fc.nat(999).map((thousandths) => thousandths / 1000);
const leaf = fc.oneof(fc.constantFrom(...LEAVES), fc.constantFrom(...FIRST_STEPS));
const edits = fc
  .array(fc.tuple(leaf, position), { minLength: 1, maxLength: 3 })
  .map((picks) =>
    Object.fromEntries(picks.map(([[path, field], at]) => [path, valueAt(field, at)]))
  );

const ACTIONS = {
  edit: ({ session }, values) => session.edit(values),
  finger: ({ session }, [name, isDown]) => (isDown ? session.beginEdit : session.endEdit)(name),
  load: ({ session }, { id }) => session.load(loadFactoryPreset(id)),
  travel: ({ session }, direction) => session[direction](),
  compare: ({ session }, on) => session.compare(on),
  arm(synth, mode) {
    synth.session.edit({ playMode: 'seq' });
    synth.setRecording(mode);
  },
  learn: (synth, on) => synth.setLearning(on),
  key: (synth, [note, isDown]) => synth[isDown ? 'noteOn' : 'noteOff'](null, note, 100, 1),
  play: (synth, milliseconds) => synth.play(milliseconds / 1000),
  lag: (synth, isLagging) => (synth.isLagging = isLagging),
  replace: (synth) => synth.startEngine(createEngine),
};

const action = (weight, name, argument) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const anyAction = fc.oneof(
  action(8, 'edit', edits),
  action(3, 'finger', fc.tuple(fc.constantFrom('left', 'right'), fc.boolean())),
  action(2, 'load', fc.constantFrom(...FACTORY_INDEX)),
  action(8, 'travel', fc.constantFrom('undo', 'undo', 'redo')),
  action(2, 'compare', fc.boolean()),
  action(5, 'arm', fc.constantFrom('step', 'realtime', 'off')),
  action(1, 'learn', fc.boolean()),
  action(10, 'key', fc.tuple(fc.constantFrom(55, 60, 61), fc.boolean())),
  action(4, 'play', fc.integer({ min: 1, max: 100 })),
  action(3, 'lag', fc.boolean()),
  action(1, 'replace', fc.constant(null))
);

test('the engine has the session’s patch throughout, and undoing it all gives the first back', () => {
  const property = fc.property(fc.array(anyAction, { minLength: 60, maxLength: 80 }), (actions) => {
    const synth = createLocalSynth();
    const { session } = synth;
    const first = session.patchStore.getState().patch;
    function assertAgreement() {
      synth.deliverEvents();
      const { patch, baseline } = session.patchStore.getState();
      const { comparing } = session.performanceStore.getState();
      assert.deepEqual(synth.getEnginePatch(), soundOf(comparing ? baseline : patch));
    }

    synth.startEngine(createEngine);
    for (const [name, argument] of actions) {
      ACTIONS[name](synth, argument);
      // While events are on their way, the session can't know what the engine has recorded.
      if (!synth.isLagging) assertAgreement();
    }
    synth.isLagging = false;
    session.letGo();
    assertAgreement();
    const last = session.patchStore.getState().patch;
    let undone = 0;
    while (session.undo()) undone += 1;
    assertAgreement();
    assert.deepEqual(session.patchStore.getState().patch, first);
    assert.equal(session.patchStore.getState().dirty, false);
    while (undone-- > 0) session.redo();
    assertAgreement();
    assert.deepEqual(session.patchStore.getState().patch, last);
  });
  fc.assert(property, {
    seed: 12,
    numRuns: Number(process.env.SOAK_RUNS ?? 15),
    endOnFailure: true,
  });
});
