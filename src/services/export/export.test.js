import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finish } from '../../engine/finish.js';
import { createEngine } from '../../engine/index.js';
import { decibels, largestStep, rms } from '../../engine/testing/measure.js';
import { createEffectSlot, createInitPreset } from '../../preset/index.js';
import { withValues } from '../../session/patchValues.js';
import { measureLoop } from './loopLength.js';
import { renderMidi } from './loopMidi.js';
import { renderWav } from './loopWav.js';
import { readMidi, readWav } from './testing/readFiles.js';

const patchWith = (values) => withValues(createInitPreset(), { playMode: 'seq', ...values });
const stepsOf = (steps) => ({ 'seq.length': steps.length, 'seq.steps': steps });

/** Presses Play in an engine as the app does. */
function playLive({ patch, tempo }, frames) {
  const events = [];
  const engine = createEngine({ sampleRate: 48000, onEvent: (event) => events.push(event) });
  engine.loadPreset(patch);
  engine.setTempo(tempo);
  engine.setPlaying(true);
  const left = new Float32Array(frames);
  engine.render(left, new Float32Array(frames));
  return { left, events };
}

const levels = (samples, count) =>
  Array.from({ length: count }, (_, part) =>
    decibels(
      rms(samples.subarray((part * samples.length) / count, ((part + 1) * samples.length) / count))
    )
  );

const ECHOING_LINE = patchWith({
  ...stepsOf([{ note: 48 }, { note: null }, { note: 55, ratchet: 2 }, { note: 60, gate: 1 }]),
  'seq.rate': '1/8',
  patternLayer: 'b',
  'layers.1.enabled': true,
  'effects.0': createEffectSlot('tapeDelay', { sync: '1/8D', feedback: 0.4 }),
  'effects.1': createEffectSlot('room'),
});

test('a WAV has the loop’s length, and the live engine’s steady state with its tail wrapped round', () => {
  const job = { patch: ECHOING_LINE, tempo: 126.5, passes: 2 };
  const { format, left } = readWav(finish(renderWav(job)));
  assert.deepEqual(format, [2, 48000, 24]);
  assert.equal(left.length, Math.round((4 * 60 * 48000) / 126.5));
  const live = playLive(job, 4 * left.length).left;
  const steady = levels(live.subarray(-left.length), 8);
  levels(left, 8).forEach((level, part) =>
    assert.ok(Math.abs(level - steady[part]) < 1.5, `part ${part}: ${level} and ${steady[part]} dB`)
  );
  const rest = (samples) => decibels(rms(samples.subarray(left.length / 8, left.length / 6)));
  assert.ok(rest(left) > rest(live) + 6, 'the first rest holds the echoes of the end');
});

test('the seam is no steeper than the wave, whatever is sounding across it', () => {
  const sine = { 'layers.0.osc.0.wave': 'sine', 'layers.0.ampEnv': { attack: 30, release: 900 } };
  for (const [tempo, passes, values] of [
    [
      97.3,
      1,
      stepsOf([
        { note: 41, tie: true },
        { note: null, tie: true },
        { note: 43, tie: true },
      ]),
    ],
    [
      141,
      2,
      {
        ...stepsOf([{ note: 40, probability: 60 }, { note: 45 }, { note: 47 }]),
        'seq.direction': 'random',
        'seq.swing': 0.4,
      },
    ],
    [
      120,
      1,
      {
        ...stepsOf([{ note: 40 }, { note: 45 }, { note: 47 }]),
        'seq.direction': 'pingPong',
        'effects.0': createEffectSlot('chorus'),
      },
    ],
  ]) {
    const { left } = readWav(
      finish(renderWav({ patch: patchWith({ ...sine, ...values }), tempo, passes }))
    );
    const seam = Float32Array.of(...left.subarray(-1200), ...left.subarray(0, 200));
    assert.ok(rms(seam) > 0.01);
    assert.ok(largestStep(seam) <= 1.2 * largestStep(left.subarray(0, -1200)), `at ${tempo} BPM`);
  }
});

test('a MIDI file has the engine’s notes once each, with slides as overlaps', () => {
  const patch = patchWith({
    ...stepsOf([
      { note: 49, velocity: 127, gate: 1 },
      { note: 48, ratchet: 3, gate: 1 },
      { note: 55, tie: true, gate: 0.25 },
      { note: 60, probability: 50, velocity: 30 },
      { note: null },
    ]),
    'seq.scale': 'minor',
    'seq.swing': 0.33,
    'layers.1.enabled': true,
  });
  const job = { patch, tempo: 126.5, passes: 8 };
  const file = readMidi(finish(renderMidi(job)));
  assert.ok(Math.abs(file.tempo - 126.5) < 0.001);
  assert.equal(file.beats, 10);

  const heard = playLive(job, Math.floor(measureLoop(job).seconds * 48000)).events.filter(
    ({ layer }) => layer === 0
  );
  const starts = heard.filter(({ type }) => type !== 'noteOff');
  const beatOf = ({ frame }) => (frame / 48000) * (126.5 / 60);
  assert.deepEqual(
    file.notes.map(({ note, velocity }) => [note, velocity]),
    starts.map(({ note, velocity }) => [note, velocity])
  );
  file.notes.forEach(({ start, end }, index) => {
    const next = heard[heard.indexOf(starts[index]) + 1];
    assert.ok(Math.abs(start - beatOf(starts[index])) < 0.001);
    assert.ok(Math.abs(end - beatOf(next) - (next.type === 'slide' ? 1 / 64 : 0)) < 0.001);
  });
  const rolled = file.notes.filter(({ note }) => note === 60).length;
  assert.ok(rolled > 0 && rolled < 8);
});

test('both files have the same rolls, and a key’s transposition', () => {
  const patch = patchWith({
    ...stepsOf([{ note: 60, probability: 50 }]),
    'layers.0.ampEnv.release': 1,
  });
  const job = { patch, tempo: 120, passes: 8, transposition: 5 };
  const { notes } = readMidi(finish(renderMidi(job)));
  const sounding = levels(readWav(finish(renderWav(job))).left, 8).flatMap((level, tick) =>
    level > -40 ? [tick / 4] : []
  );
  assert.deepEqual(
    notes.map(({ start }) => start),
    sounding
  );
  assert.deepEqual(new Set(notes.map(({ note }) => note)), new Set([65]));
});
