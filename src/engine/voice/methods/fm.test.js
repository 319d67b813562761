import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range.js';
import { assertNear } from '../../effects/testing/assertNear.js';
import { createLayerRig, RESTLESS, steadyNote, UNFILTERED } from '../../testing/layerRig.js';
import {
  aliasingDb,
  amplitudeAt,
  COMMON_RATES,
  decibels,
  noteHz,
  peak,
  relativeDifference,
  rms,
  spectrum,
  strongestPartial,
} from '../../testing/measure.js';

/** A layer of operators, each given as `[ratio, level]`. */
function layerOf(settings, fm = {}) {
  const operators = range(6).map((index) => {
    const [ratio, level] = settings[index] ?? [1, 0];
    return { ratio, level };
  });
  return { ...UNFILTERED, engine: 'fm', fm: { operatorCount: settings.length, operators, ...fm } };
}

// prettier-ignore
const PLAIN_PATCHES = {
  'ratio 3 at index 2π': layerOf([[1, 1], [3, 0.5]]),
  'a chain of three': layerOf([[1, 1], [2, 0.15], [3, 0.08]]),
  'three pairs': layerOf([[1, 1], [5, 0.2], [2, 0.5], [1, 0.3], [1, 0.5], [2, 0.1]], { algorithm: 3 }),
  'a tree': layerOf([[1, 1], [1, 0.2], [2, 0.1], [3, 0.05], [3, 0.05], [1, 0.1]], { algorithm: 5 }),
};
// prettier-ignore
const FEEDBACK_PATCHES = {
  'a pair with feedback': layerOf([[1, 1], [2, 0.2]], { feedback: 0.4 }),
  'a carrier with feedback': layerOf([[1, 0], [1, 1]], { algorithm: 8, feedback: 0.6 }),
  'a chain with feedback': layerOf([[1, 1], [1, 0.15], [2, 0.1]], { feedback: 0.3 }),
};
const BRIGHT = PLAIN_PATCHES['ratio 3 at index 2π'];

const listen = (layer, note, sampleRate = 48000) =>
  spectrum(steadyNote(layer, { note, sampleRate }), sampleRate);

for (const [name, layer] of Object.entries({ ...PLAIN_PATCHES, ...FEEDBACK_PATCHES })) {
  test(`FM of ${name} aliases 65 dB down or more, up to C7`, (t) => {
    const notes = layer === BRIGHT ? range(70, 97) : [60, 72, 78, 84, 90, 96];
    const figures = COMMON_RATES.flatMap((sampleRate) =>
      notes.map((note) => aliasingDb(listen(layer, note, sampleRate), noteHz(note)))
    );
    t.diagnostic(`worst: ${Math.max(...figures).toFixed(1)} dB`);
    assert.ok(Math.max(...figures) <= -65, `${figures.map(Math.round)} dB`);
  });
}

test('a note whose aliases all land above hearing is not oversampled', () => {
  const measured = listen(BRIGHT, 76);
  const folded = amplitudeAt(measured, 48000 - 37 * noteHz(76));
  assert.ok(decibels(folded / strongestPartial(measured).amplitude) > -60);
});

const partialsOf = (measured, note, count) =>
  range(1, count + 1).map((harmonic) => amplitudeAt(measured, harmonic * noteHz(note)));

function assertSamePartials(partials, expected, what) {
  const errors = partials.map((amplitude, index) => amplitude - expected[index]);
  assertNear(peak(errors) / peak(expected), 0, 0.02, `the largest error ${what}`);
}

for (const [name, layer] of Object.entries(PLAIN_PATCHES)) {
  test(`FM of ${name} has the same partials on every note`, () => {
    for (const sampleRate of COMMON_RATES) {
      const expected = partialsOf(listen(layer, 57, sampleRate), 57, 30);
      for (const note of range(72, 97, 4)) {
        const count = Math.floor(8000 / noteHz(note));
        const partials = partialsOf(listen(layer, note, sampleRate), note, count);
        assertSamePartials(partials, expected, `at note ${note}`);
      }
    }
  });
}

/** A chain of operators at the plain rate, worked out directly with `Math.sin`. */
function playChain({ fm }, note) {
  const chain = fm.operators.slice(0, fm.operatorCount).filter(({ level }) => level > 0);
  const [top, ...below] = chain.toReversed();
  let [last, beforeLast] = [0, 0];
  return Float64Array.from({ length: 20000 }, (_, frame) => {
    const angle = (2 * Math.PI * noteHz(note) * frame) / 48000;
    const fedBack = 0.35 * Math.PI * fm.feedback * (last + beforeLast);
    [last, beforeLast] = [Math.sin(top.ratio * angle + fedBack), last];
    return below.reduce(
      (signal, { ratio, level }) => level * Math.sin(ratio * angle + 4 * Math.PI * signal),
      top.level * last
    );
  });
}

for (const [name, layer] of Object.entries(FEEDBACK_PATCHES)) {
  test(`FM of ${name} has the tone of the plain rate on every note`, () => {
    const scale =
      peak(partialsOf(listen(layer, 48), 48, 8)) /
      peak(partialsOf(spectrum(playChain(layer, 48)), 48, 8));
    for (const note of range(66, 97, 6)) {
      const count = Math.floor(18000 / noteHz(note));
      const expected = partialsOf(spectrum(playChain(layer, note)), note, count);
      const partials = partialsOf(listen(layer, note), note, count);
      assertSamePartials(
        partials,
        expected.map((amplitude) => scale * amplitude),
        `at note ${note}`
      );
    }
  });
}

/** The spectra of overlapping stretches of 20 ms. */
const framesOf = (samples, sampleRate) =>
  range(0, samples.length - 1024, 128).map((start) =>
    spectrum(samples.subarray(start, start + 1024), sampleRate)
  );

/** The largest change of a partial from one stretch to the next, in dB. */
function largestJumpDb(frames, findPartial) {
  const levels = frames.map((measured) => decibels(findPartial(measured).amplitude));
  return peak(levels.slice(1).map((level, index) => level - levels[index]));
}

/** A click would show under the note, where there is nothing else. */
const loudestClickDb = (frames, belowHz) =>
  Math.max(
    ...frames.map((measured) =>
      decibels(
        strongestPartial(measured, 0, belowHz).amplitude / strongestPartial(measured).amplitude
      )
    )
  );

for (const sampleRate of COMMON_RATES) {
  test(`a glide through every rate and back is smooth, at ${sampleRate} Hz`, (t) => {
    const rig = createLayerRig({ ...BRIGHT, voiceMode: 'legato', glide: 2000 }, {}, { sampleRate });
    rig.engine.noteOn(null, 73, 100);
    rig.play(0.1);
    for (const note of [96, 73]) {
      rig.engine.noteOn(null, note, 100);
      const frames = framesOf(rig.play(2.1).left, sampleRate);
      // The fundamental is the only partial that is always below this, and the loudest there.
      const fundamental = (measured) => {
        const { amplitudes, binHz } = measured;
        const lowestHz = binHz * amplitudes.findIndex((level) => level > 0.3 * peak(amplitudes));
        return strongestPartial(measured, lowestHz, lowestHz + 4 * binHz);
      };
      const [jumpDb, clickDb] = [largestJumpDb(frames, fundamental), loudestClickDb(frames, 150)];
      t.diagnostic(`jump ${jumpDb.toFixed(2)} dB, click ${clickDb.toFixed(1)} dB`);
      assert.ok(jumpDb < 0.1 && clickDb < -60, `jump ${jumpDb} dB, click ${clickDb} dB`);
    }
  });

  test(`an envelope that rises and falls through every rate is smooth, at ${sampleRate} Hz`, (t) => {
    const env = { attack: 1000, decay: 3000, sustain: 0.05 };
    const layer = { ...BRIGHT, 'fm.operators.1.env': env };
    const rig = createLayerRig(layer, {}, { sampleRate });
    rig.engine.noteOn(null, 96, 100);
    rig.play(0.05);
    const strays = framesOf(rig.play(2.5).left, sampleRate).map((measured) => {
      const betweenPartials = [0.5, 1.5, 3, 4.5].map((ratio) =>
        amplitudeAt(measured, ratio * noteHz(96))
      );
      return decibels(peak(betweenPartials) / strongestPartial(measured).amplitude);
    });
    t.diagnostic(`worst: ${Math.max(...strays).toFixed(1)} dB`);
    assert.ok(Math.max(...strays) < -60, `${Math.max(...strays)} dB`);
  });
}

test('the long ramps under a slow envelope follow it, and end at the release', () => {
  const env = { attack: 2, decay: 2500, sustain: 0.2, release: 40 };
  const play = (patch) => {
    const rig = createLayerRig({ ...BRIGHT, 'fm.operators.1.env': env }, patch);
    rig.engine.noteOn(null, 57, 100);
    const held = rig.playFrames(64 * 301).left;
    rig.engine.noteOff(null, 57);
    return [held, rig.play(0.05).left];
  };
  const [long, short] = [play({}), play(RESTLESS)];
  assertNear(relativeDifference(long[0], short[0]), 0, 1e-3, 'the difference while held');
  assertNear(relativeDifference(long[1], short[1]), 0, 0.02, 'the difference once released');
});

test('oversampled FM is the same however it is cut into blocks', () => {
  for (const layer of [BRIGHT, ...Object.values(FEEDBACK_PATCHES)]) {
    const [usual, ...recut] = [128, 1, 37].map((blockFrames) => {
      const rig = createLayerRig({ ...layer, voiceMode: 'legato', glide: 40 });
      return [72, 102].map((note) => {
        rig.engine.noteOn(null, note, 100);
        return rig.playFrames(3000, blockFrames).left;
      });
    });
    for (const take of recut) assert.deepEqual(take, usual);
  }
});

test('a cymbal keeps the level that its aliases give it, on every note', () => {
  // prettier-ignore
  const cymbals = [layerOf([[11.9, 1], [16.1, 0.5]], { feedback: 0.8 }), layerOf([[1, 0], [1, 1]], { algorithm: 8, feedback: 1 })];
  for (const layer of cymbals) {
    const levels = [36, 60, 84].map((note) => decibels(rms(steadyNote(layer, { note }))));
    assertNear(Math.max(...levels) - Math.min(...levels), 0, 1, 'the spread in dB');
  }
});
