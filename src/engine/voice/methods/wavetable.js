import { VOWELS } from '../vowels.js';
import {
  analyseCycle,
  atEvenLoudness,
  sawAmplitude,
  sinePartials,
  squareAmplitude,
  triangleAmplitude,
  withSpreadPhases,
} from './partials.js';

const HARMONICS = 256;

const bell = (distance) => Math.exp(-distance * distance);

/** A table whose frames are spectra: `amplitudeOf(harmonic, frame)`. */
const spectralTable = (frameCount, harmonics, amplitudeOf) => ({
  frameCount,
  partials: (frame) =>
    atEvenLoudness(
      withSpreadPhases(sinePartials(harmonics, (harmonic) => amplitudeOf(harmonic, frame)))
    ),
});

const BASIC_SHAPES = [
  (harmonic) => (harmonic === 1 ? 1 : 0),
  triangleAmplitude,
  sawAmplitude,
  squareAmplitude,
];

// The vowels sit at their true formants when the table is played near this pitch.
const SINGER_HZ = 165;

function vowelAmplitude(harmonic, frame) {
  const hz = harmonic * SINGER_HZ;
  const resonance = ({ hz: centreHz, gain }) =>
    gain / (1 + ((hz - centreHz) / (60 + 0.05 * centreHz)) ** 2);
  return VOWELS[frame].reduce((sum, formant) => sum + resonance(formant), 0.35 / harmonic ** 1.5);
}

const SYNC_FRAMES = 12;
// At a whole ratio the low harmonics cancel, which would leave the highest notes with nothing.
const FASTEST_SYNC_RATIO = 5.75;

/** A saw that restarts at each cycle of a slower one, from unison to nearly six times as fast. */
function hardSyncCycle(frame) {
  const ratio = Math.min(FASTEST_SYNC_RATIO, 1 + 5 * (frame / (SYNC_FRAMES - 1)) ** 1.3);
  return (phase) => 2 * ((((phase + 0.5) % 1) * ratio) % 1) - 1;
}

// Harmonics with few common factors beat against each other like the modes of struck metal.
const METAL_CLUSTERS = [
  [3, 7, 11],
  [4, 7, 13, 17],
  [5, 9, 14, 19, 26],
  [7, 11, 13, 23, 29, 37],
  [6, 13, 17, 25, 31, 41, 53],
];

function metalAmplitude(harmonic, frame) {
  if (harmonic === 1) return 1;
  return METAL_CLUSTERS[frame].includes(harmonic) ? Math.min(0.9, 8 / harmonic) : 0;
}

function reedAmplitude(harmonic, frame) {
  const evenShare = harmonic % 2 ? 1 : frame / 4;
  const nasalPeak = 1 + frame * bell((harmonic - 3 - frame) / 2.5);
  return (evenShare * nasalPeak) / (harmonic * Math.hypot(1, harmonic / (8 + 6 * frame)));
}

const GLASS_PARTIALS = [2, 4, 6, 9, 12, 16];

function glassAmplitude(harmonic, frame) {
  if (harmonic === 1) return 1;
  const rank = GLASS_PARTIALS.indexOf(harmonic);
  return rank < 0 ? 0 : (0.15 + 0.07 * frame) * bell((rank - frame) / 1.2);
}

export const WAVETABLES = {
  basic: {
    frameCount: BASIC_SHAPES.length,
    partials: (frame) => atEvenLoudness(sinePartials(frame ? HARMONICS : 1, BASIC_SHAPES[frame])),
  },
  vocal: spectralTable(VOWELS.length, 64, vowelAmplitude),
  digital: {
    frameCount: SYNC_FRAMES,
    // The fast frames are so bright that a shorter table's interpolation would pass −70 dB.
    tableBits: 12,
    partials: (frame) => atEvenLoudness(analyseCycle(HARMONICS, hardSyncCycle(frame))),
  },
  metallic: spectralTable(METAL_CLUSTERS.length, 64, metalAmplitude),
  reed: spectralTable(5, 90, reedAmplitude),
  glass: spectralTable(GLASS_PARTIALS.length, 16, glassAmplitude),
};
