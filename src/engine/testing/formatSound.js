// What a stored record sounds like, in a form that can be kept and compared.
import { parsePreset } from '../../preset/index.js';
import { decibels, spectrum } from './measure.js';
import { createRig } from './rig.js';

const BAND_EDGES_HZ = [40, 160, 320, 640, 1280, 2560, 5120, 16000];
const FLOOR_DB = -80;
const WINDOW_FRAMES = 16384;
const HELD_WINDOWS = 4;
const RELEASED_WINDOWS = 2;
const CHORD = [48, 55, 64];

function bandLevels({ left, right }) {
  const spectra = [left, right].map((side) => spectrum(side));
  return BAND_EDGES_HZ.slice(1).map((highHz, band) => {
    const bins = spectra.flatMap(({ amplitudes, binHz }) => [
      ...amplitudes.subarray(BAND_EDGES_HZ[band] / binHz, highHz / binHz),
    ]);
    return Math.round(10 * Math.max(FLOOR_DB, decibels(Math.hypot(...bins)))) / 10;
  });
}

/** The level of each band, in dB, for each third of a second of a chord and its release. */
export function measureStoredPatch(record, edits = {}) {
  const { engine, playFrames } = createRig(edits, { preset: parsePreset(record).preset });
  const listen = (length) => Array.from({ length }, () => bandLevels(playFrames(WINDOW_FRAMES)));
  for (const note of CHORD) engine.noteOn(null, note, 100, 1);
  const held = listen(HELD_WINDOWS);
  for (const note of CHORD) engine.noteOff(null, note, 64, 1);
  return [...held, ...listen(RELEASED_WINDOWS)];
}
