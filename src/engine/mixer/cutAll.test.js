import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEffectSlot } from '../../preset/effectCatalog.js';
import { EFFECT_ALGORITHMS } from '../../preset/enumerations.js';
import { createInitPreset } from '../../preset/initialPreset.js';
import { roughnessDb } from '../effects/testing/analysis.js';
import { fillSlots } from '../effects/testing/rackRig.js';
import { peak, relativeDifference, rms } from '../testing/measure.js';
import { MIX_LEFT } from '../voice/scratch.js';
import { Mixer } from './mixer.js';

const SILENT = 1e-5;

/** A sine with a long release, through `algorithms`. */
function createMixerRig(algorithms, sampleRate = 48000) {
  const patch = createInitPreset();
  patch.layers[0].osc[0].wave = 'sine';
  patch.layers[0].osc[1].level = 0;
  patch.layers[0].ampEnv.release = 5000;
  patch.effects = fillSlots(...algorithms.map((name) => createEffectSlot(name)));
  const mixer = new Mixer({ sampleRate, seed: 1, patch, emit: null });
  function play(seconds) {
    const samples = new Float64Array(Math.round(seconds * sampleRate));
    for (let done = 0; done < samples.length;) {
      const frames = Math.min(samples.length - done, mixer.timing.framesLeft);
      if (mixer.render(frames, { bpm: 120, beat: 0 }))
        samples.set(MIX_LEFT.subarray(0, frames), done);
      done += frames;
    }
    return samples;
  }
  return { mixer, play, strike: (note) => mixer.startNote(null, note, 100, null) };
}

test('cutAll() silences notes, releases and every effect within 10 ms, for good', () => {
  const racks = [...EFFECT_ALGORITHMS.map((name) => [name]), ['tapeDelay', 'hall', 'shimmer']];
  racks.forEach((algorithms, index) => {
    const { mixer, play, strike } = createMixerRig(algorithms, index % 2 ? 44100 : 48000);
    const released = strike(45);
    strike(52);
    play(0.3);
    mixer.releaseNote(released, 64);
    assert.ok(peak(play(0.3 + index / 15000)) > 0.02);
    mixer.cutAll();
    play(0.01);
    assert.ok(peak(play(0.6)) < SILENT, `${algorithms} rings on`);
  });
});

test('cutAll() makes no click', () => {
  const { mixer, play, strike } = createMixerRig(['tapeDelay', 'hall']);
  strike(45);
  const before = play(0.7).subarray(-2);
  mixer.cutAll();
  const roughness = roughnessDb(Float64Array.of(...before, ...play(0.03)));
  assert.ok(roughness < -65, `${roughness} dB`);
});

test('a note right after cutAll() keeps its attack, and gets its echo', () => {
  const [cut, fresh] = [0, 1].map(() => createMixerRig(['tapeDelay']));
  cut.strike(45);
  cut.play(0.5);
  cut.mixer.cutAll();
  const [actual, expected] = [cut, fresh].map(({ mixer, play, strike }) => {
    strike(81);
    play(0.01);
    const start = rms(play(0.1));
    mixer.router.endAll();
    play(0.3);
    return [start, rms(play(0.05))];
  });
  assert.ok(expected[1] > 0.005);
  assert.ok(relativeDifference([actual[0]], [expected[0]]) < 0.05, 'the note');
  assert.ok(relativeDifference([actual[1]], [expected[1]]) < 0.2, 'its echo');
});
