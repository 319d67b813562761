// What the set must hold, as far as that shows in its settings.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import countBy from 'lodash/countBy.js';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import { EFFECT_CATALOG } from '../../src/preset/effectCatalog.js';
import {
  ARP_MODES,
  DIRECTIONS,
  DIVISION_BEATS,
  EFFECT_ALGORITHMS,
  FILTER_TYPES,
  METHODS,
  SCALES,
} from '../../src/preset/enumerations.js';
import { FACTORY_INDEX, loadFactoryPresets } from '../../src/preset/factory.js';
import { isCableLive } from '../../src/preset/polyphony.js';
import { fitBeats } from '../../src/preset/syncedTime.js';
import { readTraits } from '../../src/preset/traits.js';
import { isDuet } from './audition/perform.js';
import { cookRecipes } from './cookbook.js';
import { applyTrim, soundingLayers } from './trim.js';

const presets = loadFactoryPresets();
const layers = presets.flatMap(soundingLayers);
const inCategory = (name) => presets.filter(({ category }) => category === name);
const namesOf = (list) => list.map(({ name }) => name);
const listensTo = (preset, source) =>
  preset.matrix.some((slot) => isCableLive(slot) && slot.source === source);

function assertCovers(used, wanted) {
  assert.deepEqual(difference(wanted, used), [], 'no preset uses these');
}

function assertAtLeast(least, list, isCounted, label) {
  const count = list.filter(isCounted).length;
  assert.ok(count >= least, `${count} ${label}, of ${least} wanted`);
}

test('the asset is the recipes with a level trim (if not, run `npm run presets`)', () => {
  const recipes = cookRecipes();
  const cooked = recipes.map(({ preset }) => preset);
  assert.deepEqual(namesOf(presets), namesOf(cooked));
  presets.forEach((preset, index) => {
    const trimDb = preset.layers[0].volume - cooked[index].layers[0].volume;
    assert.deepEqual(preset, applyTrim(cooked[index], trimDb));
    assert.deepEqual(FACTORY_INDEX[index].words, recipes[index].words);
    assert.deepEqual(FACTORY_INDEX[index].traits, readTraits(preset));
  });
});

test('each category has its count', () => {
  assert.deepEqual(countBy(presets, 'category'), {
    bass: 40,
    lead: 32,
    pad: 36,
    keys: 28,
    pluck: 22,
    bell: 20,
    percussion: 16,
    sequence: 40,
    arp: 20,
    texture: 17,
    expressive: 16,
  });
});

test('the set covers the methods, layering, filters, effects and FM algorithms', () => {
  for (const method of METHODS) {
    assertAtLeast(25, presets, (preset) => preset.layers[0].engine === method, method);
  }
  assertAtLeast(60, presets, (preset) => soundingLayers(preset).length === 2, 'with two layers');
  assertAtLeast(
    12,
    presets,
    (preset) => preset.layerMode === 'split' && soundingLayers(preset).length === 2,
    'splits'
  );
  assertCovers(
    layers.flatMap(({ filters }) =>
      filters.filter(({ enabled }) => enabled).map(({ type }) => type)
    ),
    FILTER_TYPES
  );
  assertCovers(
    presets.flatMap(({ effects }) =>
      effects.filter(({ mix }) => mix > 0).map(({ algorithm }) => algorithm)
    ),
    EFFECT_ALGORITHMS
  );
  assertCovers(
    layers.filter(({ engine }) => engine === 'fm').map(({ fm }) => fm.algorithm),
    range(1, 9)
  );
});

test('only sequence and arp presets run a pattern', () => {
  for (const { name, category, playMode } of presets) {
    assert.equal(playMode, { sequence: 'seq', arp: 'arp' }[category] ?? 'off', name);
  }
});

test('each pattern has a tempo and echoes that follow it, and no other preset has a tempo', () => {
  for (const { name, playMode, tempo, effects } of presets) {
    assert.equal(tempo !== null, playMode !== 'off', name);
    if (tempo === null) continue;
    for (const { algorithm, sync } of effects) {
      const row = EFFECT_CATALOG[algorithm]?.synced;
      if (!row) continue;
      assert.notEqual(sync, null, name);
      const beats = DIVISION_BEATS[sync];
      assert.equal(fitBeats(row, beats, 60000 / tempo), beats, `${name}'s echo is halved`);
    }
  }
});

test('pads and leads use the width of unison, and basses stay centred', () => {
  const isWide = (preset) =>
    soundingLayers(preset).some(({ unison, unisonWidth }) => unison !== 'off' && unisonWidth > 0);
  assertAtLeast(12, inCategory('pad'), isWide, 'wide pads');
  assertAtLeast(8, inCategory('lead'), isWide, 'wide leads');
  assert.deepEqual(namesOf(inCategory('bass').filter(isWide)), []);
});

test('the acid sounds go through a diode filter that squelches', () => {
  const acid = presets.filter((_, index) => FACTORY_INDEX[index].words.includes('acid'));
  assert.ok(acid.length >= 6);
  for (const {
    name,
    layers: [{ filters }],
  } of acid) {
    assert.ok(filters[0].type === 'diode' && filters[0].squelch >= 0.5, name);
  }
});

test('fifteen presets or more put a line on one layer and a sound to play on the other', () => {
  assertAtLeast(15, presets, isDuet, 'duets');
  presets.forEach((preset, index) => {
    assert.equal(FACTORY_INDEX[index].words.includes('duet'), isDuet(preset), preset.name);
  });
});

test('the sequences use all that the sequencer can do', () => {
  const sequences = inCategory('sequence').map(({ seq }) => seq);
  const withStep = (isWanted) => (seq) => seq.steps.slice(0, seq.length).some(isWanted);
  assertCovers(
    sequences.map(({ direction }) => direction),
    DIRECTIONS
  );
  assertCovers(
    sequences.map(({ scale }) => scale),
    Object.keys(SCALES)
  );
  assertAtLeast(
    40,
    sequences,
    withStep(({ velocity }) => velocity > 110),
    'with accents'
  );
  assertAtLeast(
    10,
    sequences,
    withStep(({ tie, note }) => tie && note !== null),
    'with slides'
  );
  assertAtLeast(
    10,
    sequences,
    withStep(({ probability }) => probability < 100),
    'with odds'
  );
  assertAtLeast(
    10,
    sequences,
    withStep(({ ratchet }) => ratchet > 1),
    'with ratchets'
  );
  assertAtLeast(6, sequences, ({ length }) => length % 2 === 1, 'of odd length');
});

test('the arps cover all six modes', () => {
  assertCovers(
    inCategory('arp').map(({ arp }) => arp.mode),
    ARP_MODES
  );
});

test('every preset has a use for velocity and for the mod wheel', () => {
  const hasWheel = (preset) => listensTo(preset, 'modWheel') || preset.morphSource === 'modWheel';
  assert.deepEqual(namesOf(presets.filter((preset) => !listensTo(preset, 'velocity'))), []);
  assert.deepEqual(namesOf(presets.filter((preset) => !hasWheel(preset))), []);
});
