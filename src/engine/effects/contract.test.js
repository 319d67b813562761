// What every effect must do, whatever its algorithm.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createEffectSlot, EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { EFFECT_ALGORITHMS } from '../../preset/enumerations.js';
import { decibels, peak, relativeDifference, rms } from '../testing/measure.js';
import { ALGORITHMS } from './registry.js';
import { roughnessDb } from './testing/analysis.js';
import { assertNear } from './testing/assertNear.js';
import { createRackRig, fillSlots, sawChord, signal, sine } from './testing/rackRig.js';

const AUDIBLE = 0.03;
const LOW_RATE = 22050;
const LOWEST_RATE = 8000;
const CLICK_DB = -54;
const CORNERS = Array.from({ length: 16 }, (_, corner) =>
  [0, 1, 2, 3].map((bit) => (corner >> bit) & 1)
);

const chord = signal(sawChord(), 1.25, 0.8);
const shortChord = chord.subarray(0, 30000);
const render = (slot, input = chord, options) => createRackRig([slot]).play(input, options);
const withParam = (slot, index, value) => ({ ...slot, params: slot.params.with(index, value) });
const atDefaults = Object.fromEntries(
  EFFECT_ALGORITHMS.map((algorithm) => [algorithm, render(createEffectSlot(algorithm))])
);
const difference = (first, second) =>
  Math.max(
    relativeDifference(first.left, second.left),
    relativeDifference(first.right, second.right)
  );

test('the registry, the catalog and the schema list the same 22 effects', () => {
  assert.equal(EFFECT_ALGORITHMS.length, 22);
  assert.deepEqual(Object.keys(ALGORITHMS), EFFECT_ALGORITHMS);
  assert.deepEqual(Object.keys(EFFECT_CATALOG), EFFECT_ALGORITHMS);
});

for (const algorithm of EFFECT_ALGORITHMS) {
  describe(algorithm, () => {
    const slot = createEffectSlot(algorithm);
    const { left, right } = atDefaults[algorithm];

    test('differs from the dry sound and from every other effect', () => {
      assert.ok(relativeDifference(left, chord) > AUDIBLE);
      for (const other of EFFECT_ALGORITHMS.slice(EFFECT_ALGORITHMS.indexOf(algorithm) + 1)) {
        assert.ok(relativeDifference(left, atDefaults[other].left) > AUDIBLE, other);
      }
    });

    test('keeps about the dry loudness, in stereo and in mono', () => {
      const mono = left.map((sample, index) => (sample + right[index]) / 2);
      assertNear(decibels(Math.hypot(rms(left), rms(right)) / Math.SQRT2 / rms(chord)), 0, 3);
      assertNear(decibels(rms(mono) / rms(chord)), 0, 3.5);
    });

    test('is transparent when bypassed, and at mix 0', () => {
      const input = chord.subarray(1, 4800);
      for (const change of [{ bypass: true }, { mix: 0 }]) {
        assert.deepEqual(render({ ...slot, ...change }, input), { left: input, right: input });
      }
    });

    test('every parameter changes the sound', () => {
      EFFECT_CATALOG[algorithm].params.forEach(({ name }, index) => {
        const isAudible = (end) =>
          difference(render(withParam(slot, index, end)), { left, right }) > AUDIBLE;
        assert.ok([0, 1].some(isAudible), name);
      });
    });

    test('gives the same samples however the blocks are cut', () => {
      const cut = render(slot, shortChord, { blockFrames: 7 });
      assert.deepEqual(cut.left, left.subarray(0, shortChord.length));
      assert.deepEqual(cut.right, right.subarray(0, shortChord.length));
    });

    test('does so too at the corners of its range, where delays span the fewest frames', () => {
      const input = signal(sawChord(), 0.3, 0.3, LOWEST_RATE);
      for (const params of CORNERS) {
        const [whole, cut] = [{}, { blockFrames: 7 }].map((options) =>
          createRackRig([{ ...slot, params }], LOWEST_RATE).play(input, options)
        );
        assert.equal(difference(cut, whole), 0, `at ${params}`);
      }
    });

    test('stays bounded at every corner of its range, on a +6 dBFS input', () => {
      const loud = signal(sawChord(undefined, 0.5), 0.25, 0.25, LOW_RATE);
      const { rack, play } = createRackRig([slot], LOW_RATE);
      for (const params of CORNERS) {
        rack.setSlots(fillSlots({ ...slot, mix: 1, params }), true);
        const highest = peak(play(loud).left);
        assert.ok(highest < 16, `peak ${highest} at ${params}`);
      }
    });

    test('stays bounded under fast modulation, at 22.05 and 96 kHz', () => {
      for (const sampleRate of [LOW_RATE, 96000]) {
        const { rack, play } = createRackRig([slot], sampleRate);
        const beforeControl = (seconds) => {
          for (let index = 0; index < 5; index++) {
            rack.modulation[index] = Math.sign(Math.sin(seconds * (310 - 70 * index)));
          }
        };
        const highest = peak(
          play(signal(sawChord(), 0.5, 0.5, sampleRate), { beforeControl }).left
        );
        assert.ok(highest > 0.05 && highest < 3, `peak ${highest} at ${sampleRate} Hz`);
      }
    });

    test('does not click when switched, bypassed, restarted or turned', () => {
      // A bitcrusher's steps are its sound, so here it is at its finest.
      const smooth = algorithm === 'bitcrusher' ? { bits: 12, rate: 22000 } : {};
      const on = createEffectSlot(algorithm, smooth);
      const { rack, play } = createRackRig([]);
      const edits = [
        () => rack.setSlots(fillSlots(on), false),
        () => rack.setSlots(fillSlots({ ...on, mix: 0 }), false),
        () => rack.setSlots(fillSlots({ ...on, mix: 1 }), false),
        ...[0, 1, 2, 3]
          .filter((index) => !(algorithm === 'bitcrusher' && index < 2))
          .flatMap((index) => [withParam(on, index, on.params[index] / 2), on])
          .map((turned) => () => rack.setSlots(fillSlots(turned), false)),
        () => rack.restart(fillSlots(on)),
        () => rack.setSlots(fillSlots(undefined, on), false),
        () => rack.setSlots(fillSlots(undefined, { ...on, bypass: true }), false),
      ];
      const editSeconds = 0.11;
      const input = signal(sine(110), editSeconds * (edits.length + 2));
      let done = 0;
      const beforeControl = (seconds) => {
        if (seconds > (done + 1) * editSeconds) edits[done++]?.();
      };
      const output = play(input, { beforeControl }).left.subarray(1000, -1000);
      assert.ok(roughnessDb(output) < CLICK_DB, `${roughnessDb(output)} dB`);
      assert.deepEqual(output.subarray(-2000), input.subarray(-3000, -1000));
    });

    test('falls silent after its tail, and stays so', () => {
      const { rack, play } = createRackRig([slot], LOW_RATE);
      play(signal(sawChord(), 0.1, 0.1, LOW_RATE));
      assert.equal(rack.isSilent, false);
      const quiet = new Float64Array(LOW_RATE / 2);
      for (let seconds = 0; !rack.isSilent; seconds += 0.5) {
        assert.ok(seconds < 25, 'still sounding');
        play(quiet);
      }
      assert.ok(peak(play(quiet).left) < 1e-4);
    });
  });
}
