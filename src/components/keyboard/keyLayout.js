import { clamp } from '../../preset/taper.js';
import { isBlackKey } from '../../utils/noteNames.js';

/** The lowest key before any octave shift: B2, so that a split at C3 has a key on each side. */
export const LOWEST_NOTE = 47;

const BLACK_WIDTH = 0.62;
const BLACK_LENGTH = 0.58;
// As on a piano, the black keys of a group lean away from its middle, in white key widths.
const BLACK_LEAN = { 1: -0.07, 3: 0.07, 6: -0.09, 8: 0, 10: 0.09 };
const COMFORTABLE_WHITE_POINTS = 42;
const GRIP_POINTS = 6;
const SOFTEST_VELOCITY = 40;

/** Two octaves and a key, or three if they fit. Each key is `{ offset, isBlack, frame }`. */
export function layOutKeys({ width, height }) {
  const octaves = width / 23 >= COMFORTABLE_WHITE_POINTS ? 3 : 2;
  const whiteWidth = width / (octaves * 7 + 2);
  // Edges fall on whole points, or the gaps between keys would differ.
  const span = (from, to, length) => {
    const left = Math.round(from * whiteWidth);
    return { left, width: Math.round(to * whiteWidth) - left, height: Math.round(length * height) };
  };
  let whites = 0;
  return Array.from({ length: octaves * 12 + 2 }, (_, offset) => {
    const note = LOWEST_NOTE + offset;
    if (!isBlackKey(note)) return { offset, isBlack: false, frame: span(whites, ++whites, 1) };
    const from = whites + BLACK_LEAN[note % 12] - BLACK_WIDTH / 2;
    return { offset, isBlack: true, frame: span(from, from + BLACK_WIDTH, BLACK_LENGTH) };
  });
}

/** The key under a point. A finger that strays off the keyboard stays on the nearest key. */
export function findKey(keys, { x, y }) {
  const startsBefore = ({ frame }) => frame.left <= x;
  const black = keys.findLast((key) => key.isBlack && startsBefore(key));
  if (black && x < black.frame.left + black.frame.width && y < black.frame.height) return black;
  return keys.findLast((key) => !key.isBlack && startsBefore(key)) ?? keys[0];
}

/** Whether a finger on `key` is still on it. It must be well over the edge, as a resting one trembles. */
export function isNearKey(keys, key, { x, y }) {
  const reaches = [0, -GRIP_POINTS, GRIP_POINTS];
  return reaches.some((across) =>
    reaches.some((along) => findKey(keys, { x: x + across, y: y + along }) === key)
  );
}

/** Soft at the back of a key, and full from just short of its front edge. */
export function velocityAt(key, y) {
  const reach = clamp(y / (key.frame.height * 0.9), 0, 1);
  return Math.round(SOFTEST_VELOCITY + reach * (127 - SOFTEST_VELOCITY));
}
