// How a division becomes an effect's time or rate, for the engine and the panel alike.
import { DIVISION_BEATS, LFO_DIVISIONS } from './enumerations.js';

/** A time may pass the ends of its range by this factor, so a clock a hair slow halves nothing. */
export const SYNC_LEEWAY = 1.01;

const isTime = (row) => row.unit === 'ms';

/** `beats`, halved or doubled until a time's `row` can hold it. A rate takes any division. */
export function fitBeats(row, beats, msPerBeat) {
  if (!isTime(row)) return beats;
  let fitted = beats;
  while (fitted * msPerBeat > row.max * SYNC_LEEWAY) fitted /= 2;
  while (fitted * msPerBeat < row.min / SYNC_LEEWAY) fitted *= 2;
  return fitted;
}

const inUnitOf = (row, ms) => (isTime(row) ? ms : 1000 / ms);

/** The value of `row` that is heard with `division`. */
export function syncedValue(row, division, bpm) {
  const msPerBeat = 60000 / bpm;
  return inUnitOf(row, fitBeats(row, DIVISION_BEATS[division], msPerBeat) * msPerBeat);
}

export function nearestDivision(row, value, bpm) {
  const distance = (division) =>
    Math.abs(Math.log(inUnitOf(row, (DIVISION_BEATS[division] * 60000) / bpm) / value));
  return LFO_DIVISIONS.reduce((best, next) => (distance(next) < distance(best) ? next : best));
}
