import { sinePartials, withSpreadPhases } from './partials.js';

/**
 * Frame n is the sum of the first n + 1 sines of `harmonics`. Moving between two frames therefore
 * fades in exactly one partial, at the cost of two table reads however many are sounding.
 */
function partialSeries(harmonics, amplitudeOf) {
  return {
    frameCount: harmonics.length,
    topHarmonics: harmonics,
    partials: (frame) =>
      withSpreadPhases(
        sinePartials(harmonics[frame], (harmonic) =>
          harmonics.includes(harmonic) ? amplitudeOf(harmonic) : 0
        )
      ),
  };
}

const ALL = Array.from({ length: 64 }, (_, index) => index + 1);
const DRAWBARS = [1, 2, 3, 4, 6, 8, 10, 12, 16, 20, 24, 32, 48, 64];

export const ADDITIVE_WAVES = {
  full: partialSeries(ALL, (harmonic) => 0.6 / harmonic ** 0.8),
  odd: partialSeries(
    ALL.filter((harmonic) => harmonic % 2),
    (harmonic) => 0.7 / harmonic ** 0.8
  ),
  organ: partialSeries(DRAWBARS, (harmonic) => 0.55 / Math.hypot(1, (harmonic - 1) / 2.5)),
};
