// A wave is `{ frameCount, partials(frame) }`. Its partials are the amplitudes of the sine and
// the cosine at each harmonic, counted from 1.
import FFT from 'fft.js';

/** Partials in sine phase, from a formula for harmonic 1 up to `count`. */
export function sinePartials(count, amplitudeOf) {
  const sines = new Float64Array(count + 1).map((_, harmonic) =>
    harmonic ? amplitudeOf(harmonic) : 0
  );
  return { sines, cosines: new Float64Array(count + 1) };
}

const ANALYSIS_SIZE = 4096;
let analysis = null;

/** The first `count` partials of a cycle that is given as a function of phase, from 0 to 1. */
export function analyseCycle(count, sampleAt) {
  analysis ??= new FFT(ANALYSIS_SIZE);
  const cycle = new Float64Array(ANALYSIS_SIZE);
  for (let index = 0; index < ANALYSIS_SIZE; index++)
    cycle[index] = sampleAt(index / ANALYSIS_SIZE);
  const bins = new Float64Array(2 * ANALYSIS_SIZE);
  analysis.realTransform(bins, cycle);
  const scale = 2 / ANALYSIS_SIZE;
  const partials = sinePartials(count, (harmonic) => -bins[2 * harmonic + 1] * scale);
  for (let harmonic = 1; harmonic <= count; harmonic++)
    partials.cosines[harmonic] = bins[2 * harmonic] * scale;
  return partials;
}

const EVEN_RMS = 0.55;

/** Scales partials to about a saw's power, so that moving through frames keeps its loudness. */
export function atEvenLoudness({ sines, cosines }) {
  const power = sines.reduce((sum, sine, harmonic) => sum + sine ** 2 + cosines[harmonic] ** 2, 0);
  const scale = (amplitude) => (amplitude * EVEN_RMS) / Math.sqrt(power / 2);
  return { sines: sines.map(scale), cosines: cosines.map(scale) };
}

/** Spreads the phases of partials (Schroeder's rule), or a bright wave would be one tall spike. */
export function withSpreadPhases({ sines }) {
  const angle = (harmonic) => 0.09 * harmonic * (harmonic - 1);
  return {
    sines: sines.map((amplitude, harmonic) => amplitude * Math.cos(angle(harmonic))),
    cosines: sines.map((amplitude, harmonic) => amplitude * Math.sin(angle(harmonic))),
  };
}

// The classic waves all start at a rising zero crossing, so they add without cancelling.
export const sawAmplitude = (harmonic) => (harmonic % 2 ? 2 : -2) / (Math.PI * harmonic);

export const squareAmplitude = (harmonic) => (harmonic % 2 ? 4 / (Math.PI * harmonic) : 0);

/** A triangle that rises for `rise` of its cycle: 0.5 is symmetric, and 1 would be a saw. */
export const triangleAmplitude = (harmonic, rise = 0.5) =>
  (2 * Math.sin(Math.PI * harmonic * rise)) / ((Math.PI * harmonic) ** 2 * rise * (1 - rise));
