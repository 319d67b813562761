// Runs an EffectRack on made-up signals, the way the engine does.
import { createEffectSlot } from '../../../preset/effectCatalog.js';
import { Random } from '../../dsp/random.js';
import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { noteHz, SAMPLE_RATE } from '../../testing/measure.js';
import { EffectRack } from '../effectRack.js';

export const framesOf = (seconds, sampleRate = SAMPLE_RATE) => Math.round(seconds * sampleRate);

export const between = (samples, fromSeconds, toSeconds, sampleRate = SAMPLE_RATE) =>
  samples.subarray(framesOf(fromSeconds, sampleRate), framesOf(toSeconds, sampleRate));

/** `wave(seconds)` for `onSeconds`, with 5 ms fades, and then silence up to `seconds`. */
export function signal(wave, seconds, onSeconds = seconds, sampleRate = SAMPLE_RATE) {
  const samples = new Float64Array(framesOf(seconds, sampleRate));
  for (let frame = 0; frame < framesOf(onSeconds, sampleRate); frame++) {
    const time = frame / sampleRate;
    samples[frame] = wave(time) * Math.min(1, time / 0.005, (onSeconds - time) / 0.005);
  }
  return samples;
}

export const sine =
  (hz, level = 0.2) =>
  (time) =>
    level * Math.sin(2 * Math.PI * hz * time);

export const sawChord = (notes = [48, 60, 64, 67], level = 0.12) => {
  const pitches = notes.map(noteHz);
  return (time) => pitches.reduce((sum, hz) => sum + level * (2 * ((hz * time + 0.5) % 1) - 1), 0);
};

export function noise(level = 0.2) {
  const random = new Random(7);
  return () => level * random.bipolar();
}

export function impulse(seconds, sampleRate = SAMPLE_RATE) {
  const samples = new Float64Array(framesOf(seconds, sampleRate));
  samples[0] = 0.5;
  return samples;
}

/** Fills the rack's three slots from up to three. */
export const fillSlots = (...slots) =>
  [0, 1, 2].map((index) => slots[index] ?? createEffectSlot('empty'));

/** `play` sends a mono signal through the rack, going on from where it stopped. Set `clock`'s fields freely. */
export function createRackRig(slots, sampleRate = SAMPLE_RATE) {
  const clock = { bpm: 120, beat: 0 };
  const timing = { beat: 0, beatsPerFrame: 0 };
  const rack = new EffectRack({ sampleRate, seed: 1, timing });
  rack.setSlots(fillSlots(...slots), true);
  const blockLeft = new Float64Array(CONTROL_FRAMES);
  const blockRight = new Float64Array(CONTROL_FRAMES);
  let frame = 0;

  function play(input, { blockFrames = CONTROL_FRAMES, beforeControl } = {}) {
    const left = new Float64Array(input.length);
    const right = new Float64Array(input.length);
    for (let done = 0; done < input.length;) {
      const offset = frame % CONTROL_FRAMES;
      if (offset === 0) {
        beforeControl?.(frame / sampleRate);
        timing.beatsPerFrame = clock.bpm / (60 * sampleRate);
        clock.beat += CONTROL_FRAMES * timing.beatsPerFrame;
        timing.beat = clock.beat;
        rack.control();
      }
      const frames = Math.min(blockFrames, CONTROL_FRAMES - offset, input.length - done);
      for (let i = 0; i < frames; i++) blockLeft[i] = blockRight[i] = input[done + i];
      rack.process(blockLeft, blockRight, frames);
      for (let i = 0; i < frames; i++) {
        left[done + i] = blockLeft[i];
        right[done + i] = blockRight[i];
      }
      done += frames;
      frame += frames;
    }
    return { left, right };
  }

  return { rack, clock, play };
}

/** One effect's wet sound alone, with `settings` in real units. */
export function renderWet(algorithm, settings, input, sampleRate = SAMPLE_RATE) {
  const slot = createEffectSlot(algorithm, { mix: 1, ...settings });
  return createRackRig([slot], sampleRate).play(input);
}
