export const THUMB_POINTS = 20;
export const GROOVE_POINTS = 4;

/** Where the middle of the thumb is at a `position` from 0 to 1. */
export const faderX = (position, width) => THUMB_POINTS / 2 + position * (width - THUMB_POINTS);

export const faderPosition = (x, width) => (x - THUMB_POINTS / 2) / (width - THUMB_POINTS);
