import memoize from 'lodash/memoize.js';
import { PULSE_NARROWING } from './virtualAnalog.js';
import { findWave } from './waves.js';

const framesOf = memoize((wave) => memoize(wave.partials));

function sampleFrame(wave, frame, phase, harmonicLimit) {
  const { sines, cosines } = framesOf(wave)(frame);
  let sum = 0;
  for (let harmonic = 1; harmonic < Math.min(sines.length, harmonicLimit); harmonic++) {
    const angle = 2 * Math.PI * harmonic * phase;
    // Tapering the top partials hides the ripple that cutting them off would draw.
    const taper = Math.cos((Math.PI / 2) * (harmonic / harmonicLimit));
    sum += taper * (sines[harmonic] * Math.sin(angle) + cosines[harmonic] * Math.cos(angle));
  }
  return sum;
}

function sampleWave(wave, tablePos, phase, harmonicLimit) {
  if (wave.pulseOf) {
    const saw = (shift) => sampleFrame(wave.pulseOf, 0, phase + shift, harmonicLimit);
    return saw(0) - saw(0.5 - PULSE_NARROWING * tablePos);
  }
  const position = (wave.topHarmonics ? tablePos ** 2 : tablePos) * (wave.frameCount - 1);
  const below = sampleFrame(wave, Math.floor(position), phase, harmonicLimit);
  const above = sampleFrame(wave, Math.ceil(position), phase, harmonicLimit);
  return below + (above - below) * (position % 1);
}

/** A picture of one cycle of an oscillator, within ±1, from the partials that it plays. */
export function waveOutline(method, waveName, tablePos, points) {
  const wave = findWave(method, waveName);
  const harmonicLimit = Math.min(40, points / 2);
  const cycle = Array.from({ length: points }, (_, point) =>
    sampleWave(wave, tablePos, point / points, harmonicLimit)
  );
  const height = Math.max(1, ...cycle.map(Math.abs));
  return cycle.map((sample) => sample / height);
}
