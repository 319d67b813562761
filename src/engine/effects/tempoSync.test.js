import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createEffectSlot, EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { Random } from '../dsp/random.js';
import { centsBetween, decibels, peak, relativeDifference, rms } from '../testing/measure.js';
import { createRig } from '../testing/rig.js';
import { envelope, findEchoes, pitchTrack, roughnessDb } from './testing/analysis.js';
import { assertNear } from './testing/assertNear.js';
import { between, createRackRig, fillSlots, sawChord, signal, sine } from './testing/rackRig.js';

const CLICK_DB = -60;

// Each echo with its own wavering turned off.
const STEADY = {
  tapeDelay: { wow: 0 },
  bbdDelay: { depth: 0 },
  multitap: {},
  reverseEcho: {},
  pitchEcho: { shift: 0 },
  tremolo: { depth: 1 },
};
const FORWARD_ECHOES = ['tapeDelay', 'bbdDelay', 'multitap', 'pitchEcho'];

const wetSlot = (algorithm, sync, settings) =>
  createEffectSlot(algorithm, { mix: 1, sync, ...STEADY[algorithm], ...settings });

/** Calls each of `edits` once, `everySeconds` apart. */
function inTurn(edits, everySeconds) {
  let done = 0;
  return (seconds) => {
    if (seconds > (done + 1) * everySeconds) edits[done++]?.();
  };
}

test('the five echoes and the tremolo can follow the tempo', () => {
  const synced = Object.keys(EFFECT_CATALOG).filter((name) => EFFECT_CATALOG[name].synced);
  assert.deepEqual(synced.sort(), Object.keys(STEADY).sort());
});

for (const sampleRate of [44100, 48000]) {
  const blip = (seconds) => signal(sine(1000), seconds, 0.01, sampleRate);
  const hold = (wave, seconds) => signal(wave, seconds, seconds, sampleRate);
  const lastEchoMs = ({ left }) => findEchoes(left, 0.1, sampleRate).at(-1).ms - 5;

  function start(algorithm, sync, bpm, settings) {
    const rig = createRackRig([wetSlot(algorithm, sync, settings)], sampleRate);
    rig.clock.bpm = bpm;
    return rig;
  }

  describe(`at ${sampleRate} Hz`, () => {
    test('an echo comes after its division, halved or doubled until it fits', () => {
      for (const [algorithm, sync, bpm, ms] of [
        ...FORWARD_ECHOES.flatMap((name) => [
          [name, '1/8D', 126.5, 355.7],
          [name, '1/4T', 90, 444.4],
        ]),
        ['tapeDelay', '4/1', 100, 1200],
        ['tapeDelay', '1/2D', 119.9, 1501.3],
        ['bbdDelay', '1/2', 120, 500],
        ['multitap', '1/32', 120, 125],
      ]) {
        const { play } = start(algorithm, sync, bpm, { feedback: 0 });
        assertNear(lastEchoMs(play(blip(ms / 1000 + 0.1))), ms, 1.5, `${algorithm} ${sync}`);
      }
    });

    test('an echo follows a new tempo as it sounds, and a cable leaves its time alone', () => {
      for (const algorithm of FORWARD_ECHOES) {
        const { rack, clock, play } = start(algorithm, '1/8', 120, { feedback: 0 });
        play(blip(0.1));
        clock.bpm = 90;
        rack.modulation[1] = 0.3;
        play(new Float64Array(sampleRate / 2));
        // The pitch echo may move a splice by 6 ms, to where the waveforms line up.
        const toleranceMs = algorithm === 'pitchEcho' ? 6 : 1.5;
        assertNear(lastEchoMs(play(blip(0.5))), 333.3, toleranceMs, algorithm);
      }
    });

    test('no tempo, division, seek or switch of sync clicks', () => {
      for (const algorithm of Object.keys(STEADY)) {
        const { rack, clock, play } = start(algorithm, '1/16', 120);
        const divide = (sync) => () => rack.setSlots(fillSlots(wetSlot(algorithm, sync)), false);
        const edits = [
          () => (clock.bpm = 87),
          divide('1/8T'),
          () => (clock.beat += 0.15),
          () => (clock.bpm = 200),
          () => (clock.beat = 0),
          divide(null),
          divide('1/16'),
        ];
        const { left } = play(hold(sine(110), 2.2), { beforeControl: inTurn(edits, 0.27) });
        const roughness = roughnessDb(between(left, 0.26, 2.15, sampleRate));
        assert.ok(roughness < CLICK_DB, `${algorithm}: ${roughness} dB`);
      }
    });

    test('a change of tempo does not retune the echoes that are on their way', () => {
      for (const algorithm of ['tapeDelay', 'bbdDelay', 'pitchEcho']) {
        const { clock, play } = start(algorithm, '1/4', 120, { feedback: 0 });
        play(hold(sine(440), 0.8));
        clock.bpm = 90;
        const { left } = play(new Float64Array(0.6 * sampleRate));
        for (const hz of pitchTrack(between(left, 0.12, 0.6, sampleRate), 20, sampleRate))
          assertNear(centsBetween(hz, 440), 0, 1, algorithm);
      }
    });

    test('a tempo that jitters by 2% leaves the echoes exactly as they are', () => {
      const input = hold(sawChord(), 1.5);
      for (const algorithm of FORWARD_ECHOES) {
        const [steady, jittery] = [0, 1].map(() => start(algorithm, '1/8', 120));
        const random = new Random(3);
        const pulses = Array.from({ length: 80 }, () => () => {
          jittery.clock.bpm = 120 * (1 + 0.02 * random.bipolar());
        });
        const { left } = jittery.play(input, { beforeControl: inTurn(pulses, 1 / 48) });
        assert.equal(relativeDifference(left, steady.play(input).left), 0, algorithm);
      }
    });

    test('the tremolo opens on the beat, wherever the clock starts or jumps to', () => {
      const { clock, play } = start('tremolo', '1/8', 100, { shape: 1 });
      for (const beat of [0.2, 1000.35, -3.9]) {
        clock.beat = beat;
        // A whole number of control periods, so that the next jump lands on its frame.
        const { left } = play(new Float64Array(64 * 600).fill(0.2));
        const half = peak(left.subarray(4000)) / 2;
        const opening = left.findIndex((now, i) => i > 4000 && left[i - 1] < half && now >= half);
        const eighths = 2 * (beat + (opening / sampleRate) * (100 / 60));
        assertNear(300 * (eighths - Math.round(eighths)), 0, 0.5, 'ms from the beat');
      }
    });

    test('the reverse echo cuts its slices on the beat, so a hit comes back on one', () => {
      const { clock, play } = start('reverseEcho', '1/4', 100, { feedback: 0, smooth: 0 });
      clock.beat = 0.37;
      play(hold(() => 0, 2.63 * 0.6 + 0.02));
      // The hit is 25 ms after a beat, and so returns 25 ms before the second one from it.
      assertNear(lastEchoMs(play(blip(1.4))), 1200 - 50, 4);
    });
  });
}

test('a synced echo has the level and tone of a free one at the same time', () => {
  const input = signal(sawChord(), 1, 0.2);
  for (const algorithm of FORWARD_ECHOES) {
    const [synced, free] = [{ sync: '1/8' }, { time: 250 }].map(
      (settings) => createRackRig([createEffectSlot(algorithm, settings)]).play(input).left
    );
    assertNear(decibels(rms(synced) / rms(free)), 0, 0.1, algorithm);
    assert.ok(relativeDifference(synced, free) < 0.05, algorithm);
  }
});

test('in the engine, an echo follows the tempo and then a host, in blocks of any size', () => {
  const [whole, cut] = [128, 37].map((blockFrames) => {
    const { engine, play } = createRig({
      'effects.0': wetSlot('tapeDelay', null, { feedback: 0 }),
      'effects.0.sync': '1/8',
      'layers.0.ampEnv.release': 5,
    });
    const echoOf = () => {
      engine.noteOn(null, 72, 100, 1);
      play(0.02, blockFrames);
      engine.noteOff(null, 72, 64, 1);
      return play(0.6, blockFrames).left;
    };
    engine.setTempo(150);
    const first = echoOf();
    engine.setTransport({ playing: true, bpm: 75, beat: 8 });
    return [first, echoOf()];
  });
  assert.deepEqual(cut, whole);
  const onsetMs = (samples) => 20 + envelope(samples, 0.001).findIndex((level) => level > 0.01);
  assertNear(onsetMs(whole[0]), 200, 2);
  assertNear(onsetMs(whole[1]), 400, 2);
});
