import sumBy from 'lodash/sumBy.js';
import { spectrum } from '../../../src/engine/testing/measure.js';
import {
  BAND_RATIOS,
  brightnessOf,
  HALF_BAND,
  HIGHEST_HZ,
} from '../../../src/preset/brightness.js';

const BANDS = 24;
const LOWEST_HZ = 40;
const FLOOR_DB = -50;
const WINDOW_FRAMES = 4096;
const HOP_FRAMES = 2048;

const BAND_EDGES_HZ = Array.from(
  { length: BANDS + 1 },
  (_, edge) => LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** (edge / BANDS)
);

function powerBetween({ amplitudes, binHz }, lowHz, highHz) {
  const end = Math.min(amplitudes.length, Math.ceil(highHz / binHz));
  let power = 0;
  for (let bin = Math.ceil(lowHz / binHz); bin < end; bin++) power += amplitudes[bin] ** 2;
  return power;
}

export const totalPowerBetween = (spectra, lowHz, highHz) =>
  sumBy(spectra, (measured) => powerBetween(measured, lowHz, highHz));

/** How many octaves the centroid of a whole recording lies above `noteHz`. */
export function measureBrightness(spectra, noteHz) {
  return brightnessOf(
    BAND_RATIOS.map((ratio) => {
      const hz = noteHz * ratio;
      return totalPowerBetween(spectra, hz / HALF_BAND, Math.min(HIGHEST_HZ, hz * HALF_BAND));
    })
  );
}

/** Spectra through a recording, the first centred on its start so that the attack counts. */
export function spectraOf(samples) {
  const padded = new Float32Array(samples.length + WINDOW_FRAMES / 2);
  padded.set(samples, WINDOW_FRAMES / 2);
  const spectra = [];
  for (let start = 0; start + WINDOW_FRAMES <= padded.length; start += HOP_FRAMES) {
    spectra.push(spectrum(padded.subarray(start, start + WINDOW_FRAMES)));
  }
  return spectra;
}

/** 24 bands for each spectrum, in dB under the loudest cell, down to −50. */
export function levelMatchedBands(spectra) {
  const powers = spectra.flatMap((measured) =>
    BAND_EDGES_HZ.slice(1).map((highHz, band) =>
      powerBetween(measured, BAND_EDGES_HZ[band], highHz)
    )
  );
  const loudest = Math.max(...powers);
  return Float32Array.from(powers, (power) => Math.max(FLOOR_DB, 10 * Math.log10(power / loudest)));
}

/** The RMS difference in dB. */
export function bandDistance(first, second) {
  // A plain loop, since every pair of presets is compared.
  let sum = 0;
  for (let cell = 0; cell < first.length; cell++) sum += (first[cell] - second[cell]) ** 2;
  return Math.sqrt(sum / first.length);
}
