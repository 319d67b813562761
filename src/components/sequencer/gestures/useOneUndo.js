import { useEffect } from 'react';
import { beginGesture, endGesture } from '../../../store/sequencerStore.js';

/** Props for a knob or a stepper, by which each drag or held press is one undo. */
export default function useOneUndo(name) {
  // A control that is taken away under a finger never reports the lift.
  useEffect(() => () => endGesture(name), [name]);
  return { onGestureStart: () => beginGesture(name), onGestureEnd: () => endGesture(name) };
}
