import round from 'lodash/round.js';
import { TEMPO } from '../preset/parameters.js';
import { clamp } from '../preset/taper.js';

const MAX_TAPS = 13;

/** A beat this much longer or shorter than those before it starts a new count. */
const STRAY_RATIO = 1.4;

const LONGEST_BEAT_MS = (1.1 * 60_000) / TEMPO.min;

const meanBeatMs = (tapsMs) => (tapsMs.at(-1) - tapsMs[0]) / (tapsMs.length - 1);

/** The times of the taps that count, after one more at `nowMs`. */
export function addTap(tapsMs, nowMs) {
  const beatMs = nowMs - tapsMs.at(-1);
  const ratio = tapsMs.length > 1 ? beatMs / meanBeatMs(tapsMs) : 1;
  const goesOn = beatMs <= LONGEST_BEAT_MS && ratio < STRAY_RATIO && ratio > 1 / STRAY_RATIO;
  return goesOn ? [...tapsMs, nowMs].slice(-MAX_TAPS) : [nowMs];
}

/** Their tempo, to a tenth, or null for a single tap. */
export const tappedTempo = (tapsMs) =>
  tapsMs.length > 1 ? clamp(round(60_000 / meanBeatMs(tapsMs), 1), TEMPO.min, TEMPO.max) : null;
