import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pitchTrack } from '../effects/testing/analysis.js';
import { assertNear } from '../effects/testing/assertNear.js';
import { BARE_SINE, cable, createLayerRig, steadyNote, UNFILTERED } from '../testing/layerRig.js';
import {
  amplitudeAt,
  centsBetween,
  decibels,
  noteHz,
  peak,
  rms,
  SAMPLE_RATE,
  spectrum,
  strongestPartial,
} from '../testing/measure.js';

// A high sine can be read for level and pitch within a couple of milliseconds.
const NOTE = 96;

const around = (samples, ms, reachMs) =>
  samples.subarray(((ms - reachMs) * SAMPLE_RATE) / 1000, ((ms + reachMs) * SAMPLE_RATE) / 1000);

const levelAt = (samples, ms) => peak(around(samples, ms, 0.25));

function semitonesAt(samples, ms) {
  const track = pitchTrack(around(samples, ms, 2), 1);
  const hz = track.reduce((sum, cycleHz) => sum + cycleHz) / track.length;
  return centsBetween(hz, noteHz(NOTE)) / 100;
}

function strike(layer, patch) {
  const rig = createLayerRig({ ...BARE_SINE, ...layer }, patch);
  rig.engine.noteOn(null, NOTE, 100);
  return rig;
}

const FULL_LEVEL = peak(steadyNote(BARE_SINE, { note: NOTE }));

test('the attack reaches full level in its time', () => {
  for (const attack of [20, 200, 1000]) {
    const { left } = strike({ 'ampEnv.attack': attack }).play((attack + 10) / 1000);
    assertNear(levelAt(left, attack / 2) / FULL_LEVEL, 0.5, 0.03, `half of ${attack} ms`);
    assertNear(levelAt(left, attack + 1) / FULL_LEVEL, 1, 0.02, `the end of ${attack} ms`);
  }
});

function assertFallsIn(samples, timeMs) {
  const fallDb = (ms) => decibels(levelAt(samples, ms) / FULL_LEVEL);
  assertNear(fallDb(timeMs / 2), -30, 3, `the fall in half of ${timeMs} ms`);
  assertNear(fallDb(timeMs + 2), -62, 2, `the fall in ${timeMs} ms`);
}

test('decay and release are exponential, and fall 60 dB in their time', () => {
  for (const timeMs of [100, 1000]) {
    const seconds = (timeMs + 10) / 1000;
    const decaying = strike({ ampEnv: { attack: 0, decay: timeMs, sustain: 0 } });
    assertFallsIn(decaying.play(seconds).left, timeMs);
    const releasing = strike({ 'ampEnv.release': timeMs });
    releasing.playFrames(2421);
    releasing.engine.noteOff(null, NOTE);
    assertFallsIn(releasing.play(seconds).left, timeMs);
  }
});

test('a note rests at its sustain level, and a retrigger starts from there', () => {
  const rig = strike({ voiceMode: 'mono', ampEnv: { attack: 100, decay: 50, sustain: 0.4 } });
  assertNear(levelAt(rig.play(0.3).left, 290) / FULL_LEVEL, 0.4, 0.01, 'the sustain');
  rig.engine.noteOn(null, NOTE + 2, 100);
  const { left } = rig.play(0.1);
  assertNear(levelAt(left, 1) / FULL_LEVEL, 0.41, 0.02, 'the start of the new attack');
  assertNear(levelAt(left, 30) / FULL_LEVEL, 0.7, 0.02, 'its rise');
});

function playInterval(layer, semitones, overlaps) {
  const rig = strike({ glide: 200, ...layer });
  rig.play(0.05);
  if (!overlaps) rig.engine.noteOff(null, NOTE);
  rig.engine.noteOn(null, NOTE + semitones, 100);
  return rig.play(0.25).left;
}

test('glide takes the same time over any interval', () => {
  for (const semitones of [2, 12, -12]) {
    const samples = playInterval({ voiceMode: 'mono' }, semitones, false);
    for (const ms of [50, 100, 150, 205]) {
      const share = semitonesAt(samples, ms) / semitones;
      assertNear(share, Math.min(1, ms / 200), 0.015, `${semitones} semitones at ${ms} ms`);
    }
  }
});

test('legato glides only between overlapping notes', () => {
  const halfway = (overlaps) =>
    semitonesAt(playInterval({ voiceMode: 'legato' }, 12, overlaps), 100);
  assertNear(halfway(true), 6, 0.2, 'an overlapping note');
  assertNear(halfway(false), 12, 0.05, 'a detached note');
});

/** Reads an LFO from the pitch that it bends: a function of time, from −1 to 1. */
function traceLfo(lfo, { source = 'voiceLfo', patch = {}, bpm = 120, seconds = 1 } = {}) {
  const rig = createLayerRig(
    { ...BARE_SINE, [source]: { rateHz: 2, ...lfo } },
    { ...cable(source, 'pitch', 1 / 48), ...patch }
  );
  rig.engine.setTempo(bpm);
  rig.engine.noteOn(null, NOTE, 100);
  const { left } = rig.play(seconds);
  return (ms) => semitonesAt(left, ms);
}

const STEPS = [0.2, -1, 0.9, -0.4, 0.6];
const SHAPES = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  triangle: (phase) => Math.asin(Math.sin(2 * Math.PI * phase)) / (Math.PI / 2),
  saw: (phase) => 2 * phase - 1,
  square: (phase) => (phase < 0.5 ? 1 : -1),
  stepped: (phase) => STEPS[Math.floor(phase * STEPS.length)],
};

function assertFollows(trace, shape, cycleMs) {
  for (let ms = cycleMs / 20; ms < 990; ms += cycleMs / 10)
    assertNear(trace(ms), shape((ms / cycleMs) % 1), 0.05, `the LFO at ${ms} ms`);
}

for (const [shape, valueAt] of Object.entries(SHAPES)) {
  test(`both LFOs draw the ${shape} shape at their rate`, () => {
    for (const source of ['voiceLfo', 'globalLfo'])
      assertFollows(traceLfo({ shape, steps: STEPS }, { source }), valueAt, 500);
  });
}

function traceCycles(shape) {
  const trace = traceLfo({ shape, rateHz: 10 }, { seconds: 2 });
  const cycles = Array.from({ length: 19 }, (_, cycle) =>
    [20, 50, 95, 115].map((ms) => trace(100 * cycle + ms))
  );
  const values = cycles.flat();
  assert.ok(peak(values) < 1.02 && Math.min(...values) < -0.4 && Math.max(...values) > 0.4);
  return cycles;
}

test('sample and hold jumps to a new value at each cycle, and holds it', () => {
  const cycles = traceCycles('sampleHold');
  for (const [early, , late] of cycles) assertNear(late, early, 0.02, 'the held value');
  assert.ok(rms(cycles.map(([, , late, next]) => next - late)) > 0.4);
});

test('smooth random wanders within a cycle, and never jumps', () => {
  const cycles = traceCycles('smoothRandom');
  assert.ok(rms(cycles.map(([early, , late]) => late - early)) > 0.4);
  for (const [, , late, next] of cycles) assertNear(next, late, 0.15, 'the join of two cycles');
});

test('phase shifts an LFO, and depth scales it', () => {
  const shifted = (phase) => 0.5 * Math.cos(2 * Math.PI * phase);
  assertFollows(traceLfo({ phase: 90, depth: 0.5 }), shifted, 500);
});

test('a synced LFO follows the tempo and its division', () => {
  const cases = [
    [120, '1/4', 500],
    [90, '1/8D', 500],
    [100, '1/4T', 400],
    [60, '1/4', 1000],
  ];
  for (const source of ['voiceLfo', 'globalLfo']) {
    for (const [bpm, syncDivision, cycleMs] of cases) {
      const trace = traceLfo({ sync: true, syncDivision, rateHz: 7 }, { source, bpm });
      assertFollows(trace, SHAPES.sine, cycleMs);
    }
  }
});

test('swing delays every second step, of an LFO that follows it', () => {
  const lfo = { shape: 'stepped', steps: [1, -1], sync: true, syncDivision: '1/4' };
  const patch = { 'seq.swing': 0.4 };
  const swung = (phase) => (phase < 0.7 ? 1 : -1);
  assertFollows(traceLfo({ ...lfo, followSwing: true }, { patch }), swung, 500);
  assertFollows(traceLfo(lfo, { patch }), SHAPES.square, 500);
});

const tunedCents = (samples, note) =>
  centsBetween(strongestPartial(spectrum(samples)).hz, noteHz(note));

test("a pitch cable moves by its amount of the destination's 48 semitones, and cables add", () => {
  const centsWith = (patch) => {
    const rig = createLayerRig(BARE_SINE, patch);
    rig.engine.setModWheel(0.5);
    rig.engine.noteOn(null, 69, 127);
    return tunedCents(rig.play(0.4).left, 69);
  };
  const octaveUp = cable('velocity', 'pitch', 0.25);
  assertNear(centsWith(octaveUp), 1200, 0.5);
  assertNear(centsWith({ ...octaveUp, ...cable('modWheel', 'pitch', -0.125, 1) }), 900, 0.5);
  assertNear(centsWith({ ...octaveUp, 'matrix.0.enabled': false }), 0, 0.5);
});

function voiceErrorsCents(tweaks) {
  const rig = createLayerRig({ ...BARE_SINE, 'ampEnv.release': 0 }, { tweaks });
  return Array.from({ length: 6 }, () => {
    rig.engine.noteOn(null, 81, 100);
    const cents = tunedCents(rig.play(0.2).left, 81);
    rig.engine.noteOff(null, 81);
    rig.play(0.02);
    return cents;
  });
}

test('tolerance gives each voice its own error, which the seed fixes', () => {
  assert.ok(peak(voiceErrorsCents({ tolerance: 0 })) < 0.5);
  const errors = voiceErrorsCents({ tolerance: 1, seed: 5 });
  assert.ok(Math.max(...errors) - Math.min(...errors) > 8 && peak(errors) < 25, String(errors));
  assert.deepEqual(voiceErrorsCents({ tolerance: 1, seed: 5 }), errors);
  assert.notDeepEqual(voiceErrorsCents({ tolerance: 1, seed: 6 }), errors);
});

test('wear dulls the treble, and adds hiss between the harmonics', () => {
  const [fresh, worn] = [0, 1].map((wear) =>
    spectrum(steadyNote(UNFILTERED, { patch: { 'tweaks.wear': wear } }))
  );
  const changeDb = (hz) => decibels(amplitudeAt(worn, hz) / amplitudeAt(fresh, hz));
  assertNear(changeDb(220), 0, 0.5, 'the change of the fundamental');
  assert.ok(changeDb(8800) < -6, `${changeDb(8800)} dB of treble`);
  assert.ok(changeDb(8910) > 20, `${changeDb(8910)} dB of hiss`);
});

test('sag pulls pitch and level down, further as more voices sound', () => {
  const topNote = (sag, others) => {
    const rig = strike({ volume: -12 }, { 'tweaks.sag': sag });
    for (let index = 0; index < others; index++) rig.engine.noteOn(null, 48 + 3 * index, 100);
    return strongestPartial(spectrum(rig.play(0.6).left), 1500);
  };
  const [firm, alone, loaded] = [topNote(0, 9), topNote(1, 0), topNote(1, 9)];
  assertNear(centsBetween(firm.hz, noteHz(NOTE)), 0, 0.5, 'the error without sag');
  assert.ok(alone.hz < firm.hz && centsBetween(loaded.hz, alone.hz) < -8);
  assert.ok(decibels(loaded.amplitude / alone.amplitude) < -1);
});
