import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick.js';
import { createEngine } from '../../engine/index.js';
import { peak, rms } from '../../engine/testing/measure.js';
import { FACTORY_INDEX, loadFactoryPreset } from '../../preset/factory.js';
import { createInitPreset } from '../../preset/index.js';
import { createLocalSynth } from '../../services/audio/testing/localSynth.js';
import { withValues } from '../patchValues.js';
import { borrowLayer, borrowSound, findMainLayer } from './borrowing.js';

const named = (name) => loadFactoryPreset(FACTORY_INDEX.find((each) => each.name === name).id);
const patchWith = (values) => withValues(createInitPreset(), values);
const cable = (destination, amount = 0.1) => ({ source: 'velocity', destination, amount });

function open(patch) {
  const synth = createLocalSynth();
  synth.startEngine(createEngine);
  synth.loadPreset(patch);
  const events = [];
  synth.subscribe((event) => events.push(event));
  return { synth, session: synth.session, events };
}

test('ten basses are tried on a running line with no step lost, and ten undos return', () => {
  const line = withValues(named('Acid Corridor'), { 'seq.swing': 0.2 });
  const basses = FACTORY_INDEX.filter(({ category }) => category === 'bass').slice(0, 10);
  const [tried, untouched] = [open(line), open(line)];
  const playBoth = () => [tried, untouched].map(({ synth }) => peak(synth.play(0.27)));
  const stepsOf = ({ events }) => events.filter(({ type }) => type === 'step');
  for (const { synth } of [tried, untouched]) synth.setPlaying(true);

  for (const { id } of basses) {
    const bass = loadFactoryPreset(id);
    const { patch } = tried.session.patchStore.getState();
    tried.session.borrow(borrowSound(patch, bass).edits, { id, part: 'sound' });
    assert.deepEqual(tried.synth.getEnginePatch().layers, bass.layers);
    assert.ok(playBoth()[0] > 0.01, bass.name);
  }
  for (const { id } of basses.toReversed()) {
    assert.equal(tried.session.patchStore.getState().tried.id, id);
    assert.equal(tried.session.undo().borrowed.id, id);
    playBoth();
  }
  assert.ok(stepsOf(untouched).length > 40);
  assert.deepEqual(stepsOf(tried), stepsOf(untouched));
  assert.deepEqual(tried.synth.getEnginePatch(), untouched.synth.getEnginePatch());
  const ending = pick(tried.session.patchStore.getState(), 'dirty', 'tried');
  assert.deepEqual(ending, { dirty: false, tried: null });
});

test('after Sound, a line that is latched on one side of a split goes on, and the keys sound', () => {
  const { synth, session, events } = open(
    patchWith({ playMode: 'seq', patternLayer: 'b', layerMode: 'split', 'layers.1.enabled': true })
  );
  synth.setHold(true);
  synth.noteOn(null, 60, 100, 1);
  synth.noteOff(null, 60, 64, 1);
  const bass = named('Foundation');
  assert.equal(bass.layers[1].enabled, false);
  session.borrow(borrowSound(session.patchStore.getState().patch, bass).edits, { id: bass.id });
  assert.ok(peak(synth.play(0.3)) > 0.05);
  assert.deepEqual(synth.getEnginePatch().layers[1], bass.layers[0]);
  synth.noteOn(null, 40, 100, 1);
  synth.play(0.01);
  assert.ok(
    events.some(({ type, layer, note }) => type === 'noteOn' && layer === 0 && note === 40)
  );
});

test('a layer is as loud in B as in its own preset, wherever the morph was', () => {
  const source = patchWith({ morphAmount: 0.2, 'layers.0.volume': -12 });
  function levelOf(patch, layer) {
    const { synth } = open(patch);
    synth.noteOn(layer, 57, 100, 1);
    return 20 * Math.log10(rms(synth.play(0.2)));
  }
  for (const morphAmount of [0, 0.1, 0.3, 0.5, 1]) {
    const patch = patchWith({ morphAmount });
    const built = withValues(patch, borrowLayer(patch, source, 1).edits);
    assert.ok(Math.abs(levelOf(built, 1) - levelOf(source, 0)) < 0.3, `morph ${morphAmount}`);
    assert.equal(built.layers[0], patch.layers[0]);
  }
});

test('the layer’s cables replace the old ones, and those with no room are counted', () => {
  const kept = Array.from({ length: 14 }, (_, index) => [`matrix.${index}`, cable('layers.0.pan')]);
  const patch = patchWith({ ...Object.fromEntries(kept), 'matrix.14': cable('layers.1.pitch') });
  const source = patchWith({
    'matrix.0': cable('layers.0.subLevel', 0),
    'matrix.1': cable('layers.0.osc.0.fine'),
    'matrix.2': cable('effects.0.mix'),
    'matrix.3': cable('layers.0.volume'),
  });
  const { edits, leftOutCables } = borrowLayer(patch, source, 1);
  const { matrix } = withValues(patch, edits);
  assert.deepEqual(matrix.slice(0, 14), patch.matrix.slice(0, 14));
  const added = matrix.slice(14).map(({ destination }) => destination);
  assert.deepEqual([added, leftOutCables], [['layers.1.osc.0.fine', 'layers.1.volume'], 1]);
});

test('the main layer is the one that is on, the morph’s favourite, or the split’s subject', () => {
  const both = { 'layers.1.enabled': true };
  const split = patchWith({ ...both, layerMode: 'split' });
  const presets = [
    patchWith(both),
    patchWith({ ...both, 'layers.0.enabled': false }),
    patchWith({ ...both, morphAmount: 0.8 }),
    { ...split, category: 'bass' },
    { ...split, category: 'lead' },
  ];
  assert.deepEqual(presets.map(findMainLayer), [0, 1, 1, 0, 1]);
});
