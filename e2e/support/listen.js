// What tests ask of recorded audio.
import {
  amplitudeAt,
  noteHz,
  peak,
  SAMPLE_RATE,
  spectrum,
  strongestPartial,
} from '../../src/engine/testing/measure.js';

export const AUDIBLE_LEVEL = 0.005;
export const SILENT_LEVEL = 0.0001;

/** The frames at which sound begins after at least `gapSeconds` below a tenth of its peak. */
export function findOnsets(samples, { gapSeconds = 0.015, threshold } = {}) {
  const loud = threshold ?? Math.max(peak(samples) / 10, SILENT_LEVEL);
  const onsets = [];
  let lastLoudFrame = 0;
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) < loud) return;
    if (frame - lastLoudFrame > gapSeconds * SAMPLE_RATE) onsets.push(frame);
    lastLoudFrame = frame;
  });
  return onsets;
}

/** The frequency of the strongest partial, which for the initial patch is the fundamental. */
export const findPitchHz = (samples) => strongestPartial(spectrum(samples)).hz;

/** The MIDI note nearest to that frequency. */
export const findNote = (samples) => Math.round(69 + 12 * Math.log2(findPitchHz(samples) / 440));

/** Each separate note as `{ frame, note }`, judged from its first `frames`. */
export function findNotes(samples, { frames = 2048, ...options } = {}) {
  return findOnsets(samples, options)
    .filter((frame) => frame + frames <= samples.length)
    .map((frame) => ({ frame, note: findNote(samples.subarray(frame, frame + frames)) }));
}

/** The amplitude at a note's fundamental. Neighbouring semitones need about 0.7 s to tell apart. */
export const noteAmplitude = (samples, note) => amplitudeAt(spectrum(samples), noteHz(note));
