// The buffers that every voice uses in its turn. A loop must reach them through a `const` of its
// own file, as in `const signals = SIGNALS`: V8 then builds their address into the machine code,
// which doubles its speed. An import, a field or an argument is checked again at every sample.
import { CONTROL_FRAMES } from '../dsp/rates.js';

/** Far below hearing, but it keeps filters that have no input out of slow denormal numbers. */
export const NEAR_SILENCE = 1e-20;

/**
 * The signal of the voice that is being rendered, and after it two shelves on which a wide voice
 * sets signals aside. Each voice leaves all three empty.
 */
export const SIGNALS = new Float64Array(3 * CONTROL_FRAMES).fill(NEAR_SILENCE);
export const FIRST_SHELF = CONTROL_FRAMES;
export const SECOND_SHELF = 2 * CONTROL_FRAMES;

const signals = SIGNALS;

export function swapWithShelf(shelf, frames) {
  for (let frame = 0; frame < frames; frame++) {
    const shelved = signals[shelf + frame];
    signals[shelf + frame] = signals[frame];
    signals[frame] = shelved;
  }
}

/** The sum of all voices, which then goes on through the effects. */
export const MIX_LEFT = new Float64Array(CONTROL_FRAMES);
export const MIX_RIGHT = new Float64Array(CONTROL_FRAMES);
/** Most voices are not panned. They are summed here first, for half the work. */
export const MIX_CENTRE = new Float64Array(CONTROL_FRAMES);
