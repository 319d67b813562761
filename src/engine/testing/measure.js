// Measurements of rendered audio, for tests and scripts.
import FFT from 'fft.js';
import memoize from 'lodash/memoize.js';

export const SAMPLE_RATE = 48000;

/** The rates at which a sound's figures must hold. */
export const COMMON_RATES = [44100, 48000];

export const decibels = (ratio) => 20 * Math.log10(ratio);

export const noteHz = (note) => 440 * 2 ** ((note - 69) / 12);

export const centsBetween = (hz, referenceHz) => 1200 * Math.log2(hz / referenceHz);

export function rms(samples) {
  let sum = 0;
  for (const sample of samples) sum += sample * sample;
  return Math.sqrt(sum / samples.length);
}

export function peak(samples) {
  let highest = 0;
  for (const sample of samples) highest = Math.max(highest, Math.abs(sample));
  return highest;
}

/** The RMS of the difference, relative to the louder of the two. */
export function relativeDifference(first, second) {
  return (
    rms(first.map((sample, index) => sample - second[index])) / Math.max(rms(first), rms(second))
  );
}

/** The largest jump between neighbouring samples: on a smooth signal, a click stands out. */
export function largestStep(samples) {
  return peak(samples.slice(1).map((sample, index) => sample - samples[index]));
}

// Seven-term Blackman-Harris: side lobes under −180 dB, main lobe 7 bins each way.
const WINDOW_TERMS = [
  0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803, 0.01081174209837,
  -0.00077658482522, 0.00001388721735,
];
export const MAIN_LOBE_BINS = 7;

const analyserOf = memoize((size) => ({
  transform: new FFT(size),
  windowed: new Float64Array(size),
  bins: new Float64Array(2 * size),
  weights: Float64Array.from({ length: size }, (_, index) =>
    WINDOW_TERMS.reduce(
      (sum, term, order) => sum + term * Math.cos((2 * Math.PI * order * index) / size),
      0
    )
  ),
}));

/** The amplitude in each bin, over the last power-of-two stretch of `samples`. */
export function spectrum(samples, sampleRate = SAMPLE_RATE) {
  const size = 2 ** Math.floor(Math.log2(samples.length));
  const start = samples.length - size;
  const { transform, windowed, bins, weights } = analyserOf(size);
  for (let index = 0; index < size; index++)
    windowed[index] = weights[index] * samples[start + index];
  transform.realTransform(bins, windowed);
  const scale = 2 / (size * WINDOW_TERMS[0]);
  const amplitudes = new Float64Array(size / 2);
  for (let bin = 0; bin < amplitudes.length; bin++) {
    amplitudes[bin] = scale * Math.sqrt(bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2);
  }
  return { amplitudes, binHz: sampleRate / size };
}

/** The frequency and amplitude of the strongest partial in a band, interpolated between bins. */
export function strongestPartial({ amplitudes, binHz }, lowHz = 20, highHz = 20000) {
  let best = Math.max(1, Math.round(lowHz / binHz));
  const last = Math.min(amplitudes.length - 2, Math.round(highHz / binHz));
  for (let bin = best; bin <= last; bin++) if (amplitudes[bin] > amplitudes[best]) best = bin;
  const [before, at, after] = [-1, 0, 1].map((side) => Math.log(amplitudes[best + side] + 1e-30));
  const isPeak = at > before && at > after;
  const offset = isPeak ? (0.5 * (before - after)) / (before - 2 * at + after) : 0;
  return {
    hz: (best + offset) * binHz,
    amplitude: Math.exp(at - 0.25 * (before - after) * offset),
  };
}

export function amplitudeAt(measured, hz) {
  return strongestPartial(measured, hz - measured.binHz, hz + measured.binHz).amplitude;
}

/** The strongest non-harmonic component below 20 kHz, relative to the strongest harmonic. */
export function aliasingDb({ amplitudes, binHz }, fundamentalHz) {
  let harmonic = 0;
  let stray = 0;
  for (let bin = MAIN_LOBE_BINS + 1; bin * binHz < 20000; bin++) {
    const hz = bin * binHz;
    const distanceHz = Math.abs(hz - Math.round(hz / fundamentalHz) * fundamentalHz);
    if (distanceHz <= MAIN_LOBE_BINS * binHz) harmonic = Math.max(harmonic, amplitudes[bin]);
    else stray = Math.max(stray, amplitudes[bin]);
  }
  return decibels(stray / harmonic);
}

/** The power-weighted mean frequency: how bright the sound is. */
export function centroidHz({ amplitudes, binHz }) {
  let weighted = 0;
  let total = 0;
  amplitudes.forEach((amplitude, bin) => {
    weighted += amplitude ** 2 * bin * binHz;
    total += amplitude ** 2;
  });
  return weighted / total;
}
