import assert from 'node:assert/strict';
import { test } from 'node:test';
import set from 'lodash/set.js';

import { relativeDifference } from '../../engine/testing/measure.js';
import { createRig } from '../../engine/testing/rig.js';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { DESTINATIONS, PARAMETERS } from '../../preset/parameters.js';
import { fromNormalized, toNormalized } from '../../preset/taper.js';
import { readPath, withValues } from '../../session/patchValues.js';
import { isParameterIdle, whyUnheard } from './idleParameters.js';

const cable = (source, destination) => ({
  index: 0,
  source,
  destination,
  amount: 0.3,
  enabled: true,
});

const VIBRATO = { 'matrix.0': cable('voiceLfo', 'layers.0.pitch') };

const PATHS = [...DESTINATIONS.keys(), 'layers.0.osc.0.octave', 'layers.0.osc.1.semi'].filter(
  (path) => PARAMETERS.has(path)
);

function patchWith(settings) {
  const patch = createInitPreset();
  for (const [path, value] of Object.entries(settings)) set(patch, path, value);
  return patch;
}

function render(preset) {
  const { engine, play } = createRig({}, { preset });
  engine.noteOn(null, 60, 100, 1);
  return play(0.05).left;
}

const PATCHES = {
  'the initial patch': {},
  'a sine, with a bypassed effect and a synced vibrato': {
    'layers.0.osc.0.wave': 'sine',
    'layers.0.voiceLfo.sync': true,
    'matrix.0': cable('voiceLfo', 'layers.0.pitch'),
    'effects.0': { ...createEffectSlot('saturation'), bypass: true },
  },
  'three FM operators, one of them fixed': {
    'layers.0.engine': 'fm',
    'layers.0.fm.operatorCount': 3,
    'layers.0.fm.operators.1.mode': 'fixed',
  },
  'a synced tremolo': { 'effects.0': createEffectSlot('tremolo', { sync: '1/16' }) },
  'the sub alone': { 'layers.0.engine': 'fm', 'layers.0.osc.0.level': 0, 'layers.0.subLevel': 1 },
};

for (const [name, settings] of Object.entries(PATCHES)) {
  test(`no greyed parameter changes the sound of ${name}`, () => {
    const patch = patchWith(settings);
    const idlePaths = PATHS.filter((path) => isParameterIdle(patch, path));
    const moved = idlePaths.map((path) => [path, fromNormalized(PARAMETERS.get(path), 0.83)]);
    assert.ok(idlePaths.length > 0);
    assert.deepEqual(
      render(patchWith({ ...structuredClone(settings), ...Object.fromEntries(moved) })),
      render(patch)
    );
  });
}

test('a parameter comes to life with the setting that makes it heard', () => {
  for (const [path, idleSettings, liveSettings] of [
    ['layers.0.osc.0.tablePos', { 'layers.0.osc.0.wave': 'sine' }, {}],
    ['layers.0.osc.1.fine', {}, { 'layers.0.osc.1.level': 0.1 }],
    ['layers.0.osc.1.fine', {}, { 'matrix.0': cable('modWheel', 'layers.0.osc.1.level') }],
    ['layers.0.noiseColor', {}, { 'layers.0.noiseLevel': 0.1 }],
    ['layers.0.fm.operators.1.level', {}, { 'layers.0.engine': 'fm' }],
    ['layers.0.filters.1.cutoff', {}, { 'layers.0.filters.1.enabled': true }],
    ['layers.0.voiceLfo.rateHz', { ...VIBRATO, 'layers.0.voiceLfo.sync': true }, VIBRATO],
    ['layers.0.voiceLfo.depth', {}, VIBRATO],
    ['layers.0.filterEnv.decay', {}, { 'layers.0.filters.0.envAmount': -0.5 }],
    [
      'effects.0.params.0',
      { 'effects.0': createEffectSlot('tapeDelay', { sync: '1/8' }) },
      { 'effects.0': createEffectSlot('tapeDelay') },
    ],
    ['layers.1.pitch', {}, { 'layers.1.enabled': true }],
    ['effects.0.mix', {}, { 'effects.0': createEffectSlot('hall') }],
  ]) {
    assert.equal(isParameterIdle(patchWith(idleSettings), path), true, path);
    assert.equal(isParameterIdle(patchWith(liveSettings), path), false, path);
  }
});

/** Two overlapping notes and their release. */
function renderPhrase(preset) {
  const { engine, play } = createRig({}, { preset });
  engine.noteOn(null, 48, 100, 1);
  const first = play(0.03).left;
  engine.noteOn(null, 55, 100, 1);
  const both = play(0.04).left;
  engine.stopAll();
  return Float32Array.from([...first, ...both, ...play(0.03).left]);
}

function moveOnce(field, value) {
  if (field.options)
    return field.options[(field.options.indexOf(value) + 1) % field.options.length];
  if (field.integer) return value + 1;
  const position = toNormalized(field, value);
  return fromNormalized(field, position + (position > 0.5 ? -0.4 : 0.4));
}

// The limit on voices needs a big chord, and the method and the waves have tests of their own.
const OTHERWISE_HEARD = /\.(voices|engine|wave|steps)$/;

for (const [engine, part] of [
  ['va', 'layers.'],
  ['fm', 'layers.0.fm.'],
]) {
  test(`from the initial patch under ${engine}, each control is heard or has a reason`, () => {
    const patch = patchWith({ 'layers.0.engine': engine });
    const before = renderPhrase(patch);
    const unexplained = [...PARAMETERS].filter(([path, field]) => {
      if (field.children || !path.startsWith(part) || OTHERWISE_HEARD.test(path)) return false;
      const moved = withValues(patch, { [path]: moveOnce(field, readPath(patch, path)) });
      return !whyUnheard(moved, path) && relativeDifference(renderPhrase(moved), before) < 0.01;
    });
    assert.deepEqual(
      unexplained.map(([path]) => path),
      []
    );
  });
}
