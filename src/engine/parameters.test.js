// No control is for show: each parameter of a layer must change the sound, all along its range.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import minBy from 'lodash/minBy.js';
import { METHODS, WAVES } from '../preset/enumerations.js';
import { PARAMETERS } from '../preset/parameters.js';
import { fromNormalized } from '../preset/taper.js';
import { cable, createLayerRig } from './testing/layerRig.js';
import { relativeDifference } from './testing/measure.js';

const LEAST_CHANGE = 0.03;
const PREFIX = 'layers.0.';

/** Patterns of path, each with the settings that such a parameter needs in order to be heard. */
const LAYER_NEEDS = [
  [/^osc\.1\./, () => ({ 'osc.1.level': 0.8 })],
  [/^noiseColor/, () => ({ noiseLevel: 0.6 })],
  [/^fm\./, () => ({ engine: 'fm', 'fm.operatorCount': 6, 'fm.algorithm': 3 })],
  [/^fm\.operators\.(\d)\./, (index) => ({ [`fm.operators.${index}.level`]: 0.5 })],
  [/^fm\.operators\.(\d)\.fixedHz/, (index) => ({ [`fm.operators.${index}.mode`]: 'fixed' })],
  [/^(.*[eE]nv)\.decay/, (envelope) => ({ [`${envelope}.sustain`]: 0.1 })],
  [/^(.*[eE]nv)\.sustain/, (envelope) => ({ [`${envelope}.decay`]: 30 })],
  [/^(.*[eE]nv)\.release/, (envelope) => ({ [`${envelope}.sustain`]: 1 })],
  [/^filters\.(\d)/, (index) => ({ [`filters.${index}`]: { enabled: true, cutoff: 600 } })],
  [/^(.*)\.squelch/, (filter) => ({ [`${filter}.type`]: 'diode', [`${filter}.resonance`]: 0.7 })],
  [/^filterRouting/, () => ({ 'filters.1': { enabled: true, cutoff: 600 } })],
  [/^filterEnv/, () => ({ 'filters.0': { cutoff: 150, envAmount: 0.6 } })],
  [/^(\w+Lfo)\./, (lfo) => ({ [`${lfo}.rateHz`]: 9 })],
  [/^(\w+Lfo)\.steps/, (lfo) => ({ [`${lfo}.shape`]: 'stepped' })],
  [/^(\w+Lfo)\.(?:syncDivision|followSwing)/, (lfo) => ({ [`${lfo}.sync`]: true })],
  [/^unison(?:Detune|Width)/, () => ({ unison: 'three' })],
  [/^glide/, () => ({ voiceMode: 'mono' })],
  [/^voiceMode/, () => ({ 'ampEnv.decay': 150, 'ampEnv.sustain': 0.3 })],
];

function layerFor(path) {
  const needs = LAYER_NEEDS.map(([pattern, settings]) => {
    const match = pattern.exec(path);
    return match && settings(match[1]);
  });
  return Object.assign({ 'ampEnv.release': 2000 }, ...needs);
}

function patchFor(path) {
  const source = /^(modEnv|voiceLfo|globalLfo)\./.exec(path)?.[1];
  return source ? { ...cable(source, 'pitch', 0.1), 'seq.swing': 0.5 } : {};
}

/** Overlapping notes after a rest, and their release. Both channels, end to end. */
function playPhrase(path, layer) {
  const { engine, play } = createLayerRig(layer, patchFor(path));
  const notes = path === 'voices' ? Array.from({ length: 16 }, (_, key) => 40 + 2 * key) : [48, 55];
  play(0.03);
  const parts = notes.map((note) => {
    engine.noteOn(null, note, 100);
    return play(0.12 / notes.length);
  });
  for (const note of notes) engine.noteOff(null, note);
  parts.push(play(0.08));
  const samples = new Float32Array(parts.reduce((sum, { left }) => sum + 2 * left.length, 0));
  let frame = 0;
  for (const channel of parts.flatMap(({ left, right }) => [left, right])) {
    samples.set(channel, frame);
    frame += channel.length;
  }
  return samples;
}

/** Every option of a choice or a short count, or else the bottom, middle and top of the range. */
function stopsOf(field) {
  if (field.options) return field.options;
  if (field.kind === 'series') return [field.initial, [1, -1], [-1, 1]];
  const count = field.integer && field.max - field.min < 8 ? field.max - field.min + 1 : 3;
  return Array.from({ length: count }, (_, stop) => fromNormalized(field, stop / (count - 1)));
}

/** The walks that a parameter is tested on. Waves belong to a method, so each method has its own. */
function walksOf(path, field) {
  const [, oscillator, name] = /^(osc\.\d)\.(wave|tablePos)$/.exec(path) ?? [];
  if (!name) return [{ stops: stopsOf(field), layer: {} }];
  return METHODS.filter((engine) => engine !== 'fm').flatMap((engine) => {
    if (name === 'wave') return [{ stops: WAVES[engine], layer: { engine } }];
    return WAVES[engine]
      .filter((wave) => wave !== 'sine')
      .map((wave) => ({ stops: stopsOf(field), layer: { engine, [`${oscillator}.wave`]: wave } }));
  });
}

function changesOf(path, field) {
  return walksOf(path, field).flatMap(({ stops, layer }) => {
    const takes = stops.map((value) =>
      playPhrase(path, { ...layerFor(path), ...layer, [path]: value })
    );
    return takes.slice(1).map((take, index) => ({
      move: `${path} from ${stops[index]} to ${stops[index + 1]} ${Object.values(layer)}`.trim(),
      change: relativeDifference(take, takes[index]),
    }));
  });
}

test('each parameter of a layer changes the sound by 3% from each stop to the next', (t) => {
  const changes = [...PARAMETERS]
    .filter(([path, field]) => path.startsWith(PREFIX) && !field.children)
    .flatMap(([path, field]) => changesOf(path.slice(PREFIX.length), field));
  const least = minBy(changes, 'change');
  t.diagnostic(
    `${changes.length} moves; least: ${least.move}, ${(100 * least.change).toFixed(1)}%`
  );
  assert.deepEqual(
    changes.filter(({ change }) => !(change >= LEAST_CHANGE)),
    []
  );
});
