import { useEffect, useId, useMemo, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { beginGesture, endGesture } from '../../../store/sequencerStore.js';
import useLatest from '../../controls/useLatest.js';

/**
 * A gesture that follows each finger on a surface by itself, so that two thumbs can share it.
 * `onFinger(touch)` is called as one lands, and returns that finger's `{ move(touch), lift() }`.
 * All that is edited until the last finger lifts is one undo.
 */
export default function useFingers(onFinger) {
  const name = useId();
  const [fingers] = useState(() => new Map());

  const lift = useLatest((id) => {
    fingers.get(id)?.lift();
    if (fingers.delete(id) && fingers.size === 0) endGesture(name);
  });
  const land = useLatest((touch) => {
    if (fingers.has(touch.id)) return;
    beginGesture(name);
    fingers.set(touch.id, onFinger(touch));
  });
  const liftAll = useLatest(() => [...fingers.keys()].forEach(lift));
  useEffect(() => liftAll, [liftAll]);

  return useMemo(() => {
    // On the web, Enter and Space arrive as a touch in the middle of the focused step.
    const forEachTouch = (handle) => (event) => {
      if (event.pointerType !== PointerType.KEY) event.changedTouches.forEach(handle);
    };
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(forEachTouch(land))
      .onTouchesMove(forEachTouch((touch) => fingers.get(touch.id)?.move(touch)))
      .onTouchesUp(forEachTouch((touch) => lift(touch.id)))
      .onFinalize(liftAll);
  }, [fingers, land, lift, liftAll]);
}
