import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '../../constants/theme.js';

/** `spot` is the place in the window, `{ x, y }`, that takes no touch for the moment, or null. */
export const useTapShieldStore = create(() => ({ spot: null }));

let lastTouch = null;
let timer;

export function noteTouch({ absoluteX, absoluteY }) {
  lastTouch = { x: absoluteX, y: absoluteY };
}

/**
 * Call this when a tap has put something else under the finger. The second half of a double tap
 * was not aimed at that, and is ignored. The rest of the window answers at once.
 */
export function shieldSecondTap() {
  if (!lastTouch) return;
  useTapShieldStore.setState({ spot: lastTouch });
  lastTouch = null;
  clearTimeout(timer);
  timer = setTimeout(() => useTapShieldStore.setState({ spot: null }), DOUBLE_TAP_MS);
}
