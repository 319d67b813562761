import { sawAmplitude, sinePartials, squareAmplitude, triangleAmplitude } from './partials.js';

const HARMONICS = 1024;
// Twice the usual length keeps the saw's interpolation images under −110 dB.
const TABLE_BITS = 12;

const analogWave = (frameCount, harmonics, amplitudeOf) => ({
  frameCount,
  tableBits: TABLE_BITS,
  partials: (frame) => sinePartials(harmonics, (harmonic) => amplitudeOf(harmonic, frame)),
});

const octaveSawAmplitude = (harmonic) => (harmonic % 2 ? 0 : -sawAmplitude(harmonic / 2));

const saw = analogWave(2, HARMONICS, (harmonic, frame) =>
  frame === 0
    ? sawAmplitude(harmonic)
    : 0.45 * sawAmplitude(harmonic) + 0.65 * octaveSawAmplitude(harmonic)
);

const TRIANGLE_RISES = [0.5, 0.66, 0.82, 0.95];

export const ANALOG_WAVES = {
  saw,
  // A saw less a shifted copy of itself is a pulse, of any width and with no aliasing.
  pulse: { pulseOf: saw },
  triangle: analogWave(TRIANGLE_RISES.length, 256, (harmonic, frame) =>
    triangleAmplitude(harmonic, TRIANGLE_RISES[frame])
  ),
  sine: analogWave(1, 1, () => 1),
};

export const SUB_WAVE = analogWave(1, HARMONICS, squareAmplitude);

/** How far `tablePos` narrows the pulse from half a cycle. */
export const PULSE_NARROWING = 0.46;
