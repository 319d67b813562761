import { noteTouch } from '../chassis/tapShieldStore.js';
import useGestureLife from './useGestureLife.js';
import useTouches from './useTouches.js';

/**
 * The gesture of a control that is dragged or painted: `useTouches`, with each finger given a
 * gesture's life. `onFinger(touch, startGesture)` is the one from the render in which the finger
 * landed, so the finger keeps that render's target whatever the control shows later. A finger
 * may also have a `cancel()`, called before its `lift` if a list or the system has taken it.
 */
export default function useFingers(onFinger, { editsPatch = true, ...options } = {}) {
  const startGesture = useGestureLife();
  return useTouches((landing, drop) => {
    noteTouch(landing);
    let wasInterrupted = false;
    const onInterrupt = () => {
      wasInterrupted = true;
      drop();
    };
    const end = startGesture({ editsPatch, onInterrupt });
    const finger = onFinger(landing, startGesture);
    if (!finger) return end();
    return {
      move: finger.move,
      lift(touch) {
        if (!touch && !wasInterrupted) finger.cancel?.();
        finger.lift?.(touch);
        end();
      },
    };
  }, options);
}
