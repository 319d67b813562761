import { noteTouch } from '../chassis/tapShieldStore.js';
import useGestureLife from './useGestureLife.js';
import useTouches from './useTouches.js';

/**
 * The gesture of a control that is dragged or painted: `useTouches`, with each finger given a
 * gesture's life. `onFinger(touch, startGesture)` is the one from the render in which the finger
 * landed, so the finger keeps that render's target whatever the control shows later.
 */
export default function useFingers(onFinger, { editsPatch = true, ...options } = {}) {
  const startGesture = useGestureLife();
  return useTouches((landing, drop) => {
    noteTouch(landing);
    const end = startGesture({ editsPatch, onInterrupt: drop });
    const finger = onFinger(landing, startGesture);
    if (!finger) return end();
    return {
      move: finger.move,
      lift(touch) {
        finger.lift?.(touch);
        end();
      },
    };
  }, options);
}
