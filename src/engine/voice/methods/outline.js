import memoize from 'lodash/memoize.js';
import { PULSE_NARROWING } from './virtualAnalog.js';
import { findWave } from './waves.js';

const MOST_HARMONICS = 40;

function sumPartials({ sines, cosines }, points) {
  const harmonicLimit = Math.min(MOST_HARMONICS, points / 2);
  return Array.from({ length: points }, (_, point) => {
    let sum = 0;
    for (let harmonic = 1; harmonic < Math.min(sines.length, harmonicLimit); harmonic++) {
      const angle = (2 * Math.PI * harmonic * point) / points;
      // Tapering the top partials hides the ripple that cutting them off would draw.
      const taper = Math.cos((Math.PI / 2) * (harmonic / harmonicLimit));
      sum += taper * (sines[harmonic] * Math.sin(angle) + cosines[harmonic] * Math.cos(angle));
    }
    return sum;
  });
}

// A drag of the position only mixes frames, so each is summed once.
const cyclesOf = memoize((wave) =>
  memoize(
    (frame, points) => sumPartials(wave.partials(frame), points),
    (frame, points) => `${frame} ${points}`
  )
);

const mix = (from, to, share) => from + (to - from) * share;

function pulseCycle(saw, tablePos) {
  const shift = (0.5 - PULSE_NARROWING * tablePos) * saw.length;
  const shifted = (point) => saw[(point + Math.floor(shift)) % saw.length];
  return saw.map((sample, point) => sample - mix(shifted(point), shifted(point + 1), shift % 1));
}

function waveCycle(wave, tablePos, points) {
  if (wave.pulseOf) return pulseCycle(cyclesOf(wave.pulseOf)(0, points), tablePos);
  const position = (wave.topHarmonics ? tablePos ** 2 : tablePos) * (wave.frameCount - 1);
  const below = cyclesOf(wave)(Math.floor(position), points);
  const above = cyclesOf(wave)(Math.ceil(position), points);
  return below.map((sample, point) => mix(sample, above[point], position % 1));
}

/** A picture of one cycle of an oscillator, within ±1, from the partials that it plays. */
export function waveOutline(method, waveName, tablePos, points) {
  const cycle = waveCycle(findWave(method, waveName), tablePos, points);
  const height = Math.max(1, ...cycle.map(Math.abs));
  return cycle.map((sample) => sample / height);
}
