// Band-limited tables: for each frame of a wave, one table per half octave of bandwidth. They
// don't depend on the sample rate, so every engine in a page shares them.
import FFT from 'fft.js';
import { finish } from '../../finish.js';
import { SUB_WAVE } from './virtualAnalog.js';
import { METHOD_WAVES } from './waves.js';

const LEVEL_HARMONICS = [
  0, 1, 2, 3, 4, 6, 8, 11, 16, 22, 32, 45, 64, 90, 128, 181, 256, 362, 512, 724, 1024,
];
const DEFAULT_TABLE_BITS = 11;

export const MOST_HARMONICS = LEVEL_HARMONICS.at(-1);

/** The richest level that has no more than a given number of harmonics. */
export const LEVEL_FOR_HARMONICS = Uint8Array.from({ length: MOST_HARMONICS + 1 }, (_, limit) =>
  LEVEL_HARMONICS.findLastIndex((harmonics) => harmonics <= limit)
);

/** Every table, end to end, in one array for the reason that scratch.js gives. */
export const TABLES = new Float32Array(3_600_000);
let samplesUsed = 0;

/** Makes a function that adds a table of the first few of some partials, and returns its start. */
function createSynthesizer(size) {
  const transform = new FFT(size);
  const weights = new Float64Array(size);
  const bins = new Float64Array(2 * size);
  // A Hartley transform: one real FFT sums both the sines and the cosines.
  return ({ sines, cosines }, harmonics) => {
    weights.fill(0);
    for (let harmonic = 1; harmonic <= harmonics; harmonic++) {
      weights[harmonic] = (cosines[harmonic] + sines[harmonic]) / 2;
      weights[size - harmonic] = (cosines[harmonic] - sines[harmonic]) / 2;
    }
    transform.realTransform(bins, weights);
    // One sample more than a cycle, so that interpolation needs no wrap.
    const table = new Float32Array(TABLES.buffer, samplesUsed * TABLES.BYTES_PER_ELEMENT, size + 1);
    samplesUsed += table.length;
    for (let index = 0; index <= size / 2; index++) {
      table[index] = bins[2 * index] - bins[2 * index + 1];
      table[size - index] = bins[2 * index] + bins[2 * index + 1];
    }
    return samplesUsed - table.length;
  };
}

/** A full-size transform in cold code takes several blocks, so short ones get it compiled first. */
function* warmTransform() {
  for (const size of [64, 128, 256, 512]) {
    const transform = new FFT(size);
    const [input, output] = [size, 2 * size].map((length) => new Float64Array(length).fill(0.5));
    for (let run = 0; run < 16; run++) yield transform.realTransform(output, input);
  }
}

/** Yields after each table and each analysis. */
function* buildFrames(wave, synthesize) {
  const complete = [];
  const frames = [];
  let silence = null;
  for (let frame = 0; frame < wave.frameCount; frame++) {
    const partials = wave.partials(frame);
    const count = partials.sines.length - 1;
    yield;
    yield (silence ??= synthesize(partials, 0));
    yield complete.push(synthesize(partials, count));
    const levels = [];
    for (const harmonics of LEVEL_HARMONICS) {
      if (harmonics === 0) levels.push(silence);
      else if (harmonics >= count) levels.push(complete[frame]);
      // An additive frame without its top partials is an earlier frame.
      else if (wave.topHarmonics)
        levels.push(complete[wave.topHarmonics.findLastIndex((top) => top <= harmonics)]);
      else yield levels.push(synthesize(partials, harmonics));
    }
    frames.push(levels);
  }
  return frames;
}

const ALL_WAVES = new Set([SUB_WAVE, ...Object.values(METHOD_WAVES).flatMap(Object.values)]);
const banks = new Map();

function* buildBanks() {
  yield* warmTransform();
  const synthesizers = {};
  for (const wave of ALL_WAVES) {
    const tableBits = (wave.pulseOf ?? wave).tableBits ?? DEFAULT_TABLE_BITS;
    yield (synthesizers[tableBits] ??= createSynthesizer(2 ** tableBits));
    banks.set(wave, {
      frames: wave.pulseOf
        ? banks.get(wave.pulseOf).frames
        : yield* buildFrames(wave, synthesizers[tableBits]),
      fractionBits: 32 - tableBits,
      isPulse: Boolean(wave.pulseOf),
      isAdditive: Boolean(wave.topHarmonics),
    });
  }
}

// One for the page, since two engines may be taking their steps in turn.
const building = buildBanks();

/** Builds whatever tables are still missing, one at each step. */
export function* buildTables() {
  while (!building.next().done) yield;
}

/** Where a wave's tables start, as `frames[frame][level]`, and how to read them. */
export function bankOf(wave) {
  if (!banks.has(wave)) finish(building);
  return banks.get(wave);
}
