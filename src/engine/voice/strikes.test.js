import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../effects/testing/assertNear.js';
import { decodeMidi } from '../index.js';
import { cable, createLayerRig } from '../testing/layerRig.js';
import { COMMON_RATES, decibels, rms } from '../testing/measure.js';

const short = (attack, decay) => ({ attack, decay, sustain: 0, release: 5 });

const HITS = {
  click: { layer: { ampEnv: short(0, 3) } },
  tick: { layer: { ampEnv: short(2, 12), 'osc.0.wave': 'sine' } },
  zap: {
    layer: {
      ampEnv: short(0, 40),
      filterEnv: short(0, 8),
      'filters.0': { type: 'ladder', cutoff: 60, envAmount: 0.8, resonance: 0.5, drive: 0.4 },
    },
  },
  kick: {
    layer: { ampEnv: short(0, 20), modEnv: short(0, 10), 'osc.0.wave': 'sine' },
    patch: cable('modEnv', 'pitch', 0.4),
  },
  'FM knock': { layer: { engine: 'fm', 'fm.operators.0.env': short(0, 5), 'ampEnv.release': 5 } },
  'gated blip': { layer: { ampEnv: { attack: 0, release: 0 } }, gateFrames: 100 },
};

for (const sampleRate of COMMON_RATES) {
  test(`a short hit has one level wherever it falls in the grid, at ${sampleRate} Hz`, (t) => {
    const spreads = Object.values(HITS).flatMap(({ layer, patch, gateFrames = 2000 }) =>
      [36, 60, 84].map((note) => {
        const { engine, playFrames } = createLayerRig(layer, patch, { sampleRate });
        const levels = Array.from({ length: 16 }, () => {
          engine.noteOn(null, note, 100);
          const { left } = playFrames(gateFrames);
          engine.noteOff(null, note);
          // Each hit falls five frames later in the grid than the last.
          const tail = playFrames(48 * 64 + 5 - gateFrames).left;
          return decibels(rms([...left, ...tail]));
        });
        return Math.max(...levels) - Math.min(...levels);
      })
    );
    t.diagnostic(`widest spread: ${Math.max(...spreads).toFixed(3)} dB`);
    assert.ok(Math.max(...spreads) < 0.3, `${spreads} dB`);
  });
}

test('a note that starts between control points joins the grid without a trace', () => {
  const layer = { ampEnv: short(5, 900), 'osc.0.wave': 'sine', 'filters.0.cutoff': 900 };
  const [onGrid, ...offGrid] = [0, 1, 30, 63].map((frames) => {
    const { engine, playFrames } = createLayerRig(layer);
    playFrames(frames);
    engine.noteOn(null, 60, 100);
    return playFrames(9600).left;
  });
  for (const samples of offGrid)
    assert.ok(samples.every((sample, frame) => Math.abs(sample - onGrid[frame]) < 1e-5));
});

const PIANO = { ampEnv: { attack: 2, decay: 8000, sustain: 0, release: 80 } };
const RINGING = {
  'a pedalled piano': { layer: PIANO },
  'a pedalled mono piano': { layer: { ...PIANO, voiceMode: 'mono' } },
  'a pedalled organ': { layer: { 'ampEnv.sustain': 1 } },
  'a pedalled piano that opens with velocity': {
    layer: { ...PIANO, 'filters.0.cutoff': 150 },
    patch: cable('velocity', 'filters.0.cutoff', 0.5),
  },
  'a bell in its release': { layer: { 'ampEnv.release': 8000 }, pedal: 0 },
};

/** Taps a key at each velocity, with 0 for a rest, and gives the level after each tap. */
function tapKey({ layer, patch, pedal = 127 }, note, velocities, sampleRate) {
  const { engine, play } = createLayerRig(layer, patch, { sampleRate });
  const setPedal = (value) => engine.handleMidi(decodeMidi([0xb0, 64, value], 'piano'));
  setPedal(pedal);
  const levels = velocities.map((velocity) => {
    if (velocity > 0) engine.noteOn(null, note, velocity, 1);
    play(0.03);
    engine.noteOff(null, note, 64, 1);
    return decibels(rms(play(0.12).left));
  });
  return { levels, setPedal, play };
}

for (const [name, sound] of Object.entries(RINGING)) {
  test(`${name} rings on through soft restrikes, and loud ones don't pile up`, () => {
    for (const [note, sampleRate] of [
      [45, 44100],
      [72, 48000],
    ]) {
      const levelsOf = (velocities) => tapKey(sound, note, velocities, sampleRate).levels;
      const undisturbed = levelsOf([127, 0, 0, 0]);
      levelsOf([127, 20, 5, 30]).forEach((level, tap) =>
        assertNear(level, undisturbed[tap], 1, `tap ${tap} on note ${note}`)
      );
      for (const level of levelsOf([127, 120, 127, 127]))
        assertNear(level, undisturbed[0], 1, `a loud tap on note ${note}`);
    }
  });
}

test('a ring ends with the pedal', () => {
  const { setPedal, play } = tapKey({ layer: PIANO }, 60, [127, 20]);
  setPedal(0);
  play(0.2);
  assert.equal(rms(play(0.01).left), 0);
});

test('a soft note on the very frame that a loud one ends is soft, unless the pedal is down', () => {
  const [free, pedalled] = [0, 127].map((pedal) => {
    const { engine, play } = createLayerRig(PIANO);
    engine.handleMidi(decodeMidi([0xb0, 64, pedal], 'piano'));
    const [loud, soft] = [127, 20].map((velocity) => {
      engine.noteOn(null, 60, velocity);
      play(0.05);
      const level = rms(play(0.05).left);
      engine.noteOff(null, 60);
      return level;
    });
    return decibels(soft / loud);
  });
  assert.ok(free < -17 && pedalled > -1.5, `${free} and ${pedalled} dB`);
});
