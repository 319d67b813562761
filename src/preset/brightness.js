// A sound's brightness is how many octaves its spectral centroid lies above the note played.
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';

const DARK_BELOW_OCTAVES = 1.65;
const BRIGHT_ABOVE_OCTAVES = 2.4;
const BAND_OCTAVES = 0.5;

/** The centre of each band, as a ratio of the note. */
export const BAND_RATIOS = range(-3, 9, BAND_OCTAVES).map((octaves) => 2 ** octaves);

/** The ratio from a band's centre to its edge. */
export const HALF_BAND = 2 ** (BAND_OCTAVES / 2);

export const HIGHEST_HZ = 16000;

/** The brightness of a sound with this power in each band. NaN if it is silent. */
export function brightnessOf(powers) {
  const amplitudes = powers.map(Math.sqrt);
  const moment = sum(amplitudes.map((amplitude, band) => amplitude * BAND_RATIOS[band]));
  return Math.log2(moment / sum(amplitudes));
}

/** 'dark', 'bright' or null. */
export function toneOf(brightnessOctaves) {
  if (brightnessOctaves < DARK_BELOW_OCTAVES) return 'dark';
  return brightnessOctaves > BRIGHT_ABOVE_OCTAVES ? 'bright' : null;
}
