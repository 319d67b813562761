// The pitch rule of the sequencer. The editor uses it too, to show what each step will sound.
import { SCALES } from '../../preset/enumerations.js';

const HIGHEST_NOTE = 127;

/** The key that plays a pattern as written, when its root is C. */
const HOME_KEY = 48;

/** The remainder that is never negative. */
export const wrap = (value, size) => ((value % size) + size) % size;

export const isInScale = (note, { scale, root }) => SCALES[scale].includes(wrap(note - root, 12));

export const homeKey = (root) => HOME_KEY + root;

export const keyTransposition = (key, root) => key - homeKey(root);

/** Moves a pitch by whole octaves into 0–127. */
export function foldIntoRange(pitch) {
  if (pitch < 0) return wrap(pitch, 12);
  return pitch > HIGHEST_NOTE ? HIGHEST_NOTE - wrap(HIGHEST_NOTE - pitch, 12) : pitch;
}

/** What a step's note sounds in `seq`: the nearest note of the scale, the lower one of two. */
export function soundingPitch(note, seq, transposition = 0) {
  const pitch = note + transposition;
  for (let distance = 0; distance < 12; distance++) {
    if (isInScale(pitch - distance, seq)) return foldIntoRange(pitch - distance);
    if (isInScale(pitch + distance, seq)) return foldIntoRange(pitch + distance);
  }
  return pitch;
}

/** The note `degrees` scale notes above what `note` sounds, stopping at the ends of the range. */
export function moveByDegrees(note, degrees, seq) {
  const direction = Math.sign(degrees);
  let reached = soundingPitch(note, seq);
  let remaining = Math.abs(degrees);
  for (let pitch = reached + direction; remaining >= 1; pitch += direction) {
    if (pitch < 0 || pitch > HIGHEST_NOTE) break;
    if (!isInScale(pitch, seq)) continue;
    reached = pitch;
    remaining--;
  }
  return reached;
}
