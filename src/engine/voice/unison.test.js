import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FILTER_TYPES, METHODS } from '../../preset/enumerations.js';
import { assertNear } from '../effects/testing/assertNear.js';
import { BARE_SINE, cable, createLayerRig, steadyNote } from '../testing/layerRig.js';
import {
  amplitudeAt,
  COMMON_RATES,
  decibels,
  noteHz,
  peak,
  relativeDifference,
  rms,
  spectrum,
} from '../testing/measure.js';

const UNISON = { unison: 'three', unisonWidth: 0 };

function holdNote(layer, note, { patch, sampleRate } = {}) {
  const rig = createLayerRig({ ...UNISON, ...layer }, patch, { sampleRate });
  rig.engine.noteOn(null, note, 100);
  rig.play(0.05);
  return rig;
}

function correlation({ left, right }) {
  const product = left.reduce((sum, sample, frame) => sum + sample * right[frame], 0);
  return product / left.length / (rms(left) * rms(right));
}

test('unison adds copies either side of the note by its detune, at equal loudness', () => {
  const options = { note: 93, frames: 65536 };
  const single = steadyNote(BARE_SINE, options);
  for (const unisonDetune of [12, 50]) {
    const tripled = steadyNote({ ...BARE_SINE, ...UNISON, unisonDetune }, options);
    const measured = spectrum(tripled);
    for (const cents of [-unisonDetune, 0, unisonDetune]) {
      const share = amplitudeAt(measured, noteHz(93 + cents / 100)) / peak(single);
      assertNear(share, 1 / Math.sqrt(3), 0.01, `the copy at ${cents} cents`);
    }
    assertNear(decibels(rms(tripled) / rms(single)), 0, 0.5, 'the change of level in dB');
  }
});

test('cables move the detune and the width of a sounding note', () => {
  const patch = {
    ...cable('modWheel', 'unisonDetune', 0.5),
    ...cable('modWheel', 'unisonWidth', 1, 1),
  };
  const { engine, play } = holdNote({ ...BARE_SINE, unisonDetune: 0 }, 93, { patch });
  const narrow = play(0.1);
  assert.deepEqual(narrow.left, narrow.right);
  engine.setModWheel(1);
  const { left, right } = play(0.8);
  const sharpHz = noteHz(93.25);
  assert.ok(amplitudeAt(spectrum(left), sharpHz) > 0.1);
  assert.ok(amplitudeAt(spectrum(right), sharpHz) < 1e-4);
});

for (const sampleRate of COMMON_RATES) {
  test(`the sub is steady and centred under unison, at ${sampleRate} Hz`, () => {
    for (const [note, unisonWidth, unisonDetune] of [
      [40, 0, 12],
      [48, 1, 12],
      [60, 0.7, 50],
    ]) {
      const layer = { ...BARE_SINE, subLevel: 0.6, unisonWidth, unisonDetune };
      const { playFrames } = holdNote(layer, note, { sampleRate });
      const levels = Array.from({ length: 6 }, () => Object.values(playFrames(16384)))
        .flat()
        .map((side) => decibels(amplitudeAt(spectrum(side, sampleRate), noteHz(note - 12))));
      assertNear(Math.max(...levels), Math.min(...levels), 0.1, `the sub of note ${note}, in dB`);
    }
  });

  test(`full width parts the sides, keeps the level and sums to mono, at ${sampleRate} Hz`, (t) => {
    const figures = METHODS.flatMap((engine) =>
      [57, 76].map((note) => {
        const filter = { type: 'ladder', cutoff: 4000, drive: note === 57 ? 0.4 : 0 };
        const [narrow, wide] = [0, 1].map((unisonWidth) =>
          holdNote({ engine, unisonWidth, 'filters.0': filter }, note, { sampleRate }).play(1.3)
        );
        const gainDb = (samples) => decibels(rms(samples) / rms(narrow.left));
        assertNear(gainDb(wide.left), 0, 0.7, `the left of ${engine}, in dB`);
        assertNear(gainDb(wide.right), 0, 0.7, `the right of ${engine}, in dB`);
        const mono = wide.left.map((sample, frame) => (sample + wide.right[frame]) / 2);
        return { correlation: correlation(wide), monoDb: gainDb(mono) };
      })
    );
    const worstCorrelation = Math.max(...figures.map((figure) => figure.correlation));
    const worstMonoDb = Math.min(...figures.map((figure) => figure.monoDb));
    t.diagnostic(`correlation ${worstCorrelation.toFixed(2)}, mono ${worstMonoDb.toFixed(1)} dB`);
    assert.ok(worstCorrelation < 0.6 && worstMonoDb > -2.5);
  });
}

for (const type of FILTER_TYPES) {
  test(`a note through the ${type} carries on unbroken when its width leaves 0`, () => {
    const filter = { enabled: true, type, cutoff: 500, resonance: 0.8, drive: 0.3, envAmount: 0.2 };
    const layer = { 'filters.0': filter, 'filters.1': filter, volume: -18 };
    const [narrow, widened] = [0, 1e-4].map((unisonWidth) => {
      const { engine, play } = holdNote(layer, 48);
      engine.setParam('layers.0.unisonWidth', unisonWidth);
      return play(0.05).right;
    });
    const difference = relativeDifference(narrow, widened);
    assert.ok(difference > 0 && difference < 1e-3, `it differs by ${difference}`);
  });
}
