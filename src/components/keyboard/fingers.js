// Which note each finger, computer key or screen reader started, so that its lifting ends that
// note whatever the octave is by then.
import { pressKey, releaseKey } from '../../store/performanceStore.js';

export const PLAIN_VELOCITY = 100;

const notesByFinger = new Map();

const isHeld = (note) => [...notesByFinger.values()].includes(note);

/** A finger that is already down moves: its new note starts before its old one ends, for legato. */
export function putFinger(finger, note, velocity) {
  const before = notesByFinger.get(finger);
  if (isHeld(note)) releaseKey(note);
  pressKey(note, velocity);
  notesByFinger.set(finger, note);
  if (before !== undefined && !isHeld(before)) releaseKey(before);
}

export function liftFinger(finger) {
  const note = notesByFinger.get(finger);
  if (notesByFinger.delete(finger) && !isHeld(note)) releaseKey(note);
}

export function liftAllFingers() {
  [...notesByFinger.keys()].forEach(liftFinger);
}
