import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { isKeyStroke } from './isKeyStroke.js';
import useLatest from './useLatest.js';

/**
 * A gesture that follows each finger by itself. `onFinger(touch, drop)` is called as one lands,
 * and returns that finger's `{ move(touch), lift(touch) }`, or null to ignore it. `lift` is called
 * once, with null if the finger was taken away or `drop()` was called. With `isSingle`, fingers
 * that land beside the first are ignored.
 *
 * The gesture never activates, so it cancels no other, and iOS keeps reporting a second thumb.
 * One that must take its finger from a list or a button gives `claim`, a constant function that
 * makes the pan that does so.
 */
export default function useTouches(
  onFinger,
  { isSingle = false, claim = Gesture.Manual, disabled = false, testID } = {}
) {
  const [fingers] = useState(() => new Map());

  const lift = useLatest((id, touch = null) => {
    const finger = fingers.get(id);
    fingers.delete(id);
    finger?.lift?.(touch);
  });
  const land = useLatest((touch) => {
    lift(touch.id);
    if (isSingle && fingers.size > 0) return;
    const finger = onFinger(touch, () => lift(touch.id));
    if (finger) fingers.set(touch.id, finger);
  });
  const dropAll = useLatest(() => [...fingers.keys()].forEach((id) => lift(id)));
  useEffect(() => dropAll, [dropAll]);

  return useMemo(() => {
    const forEachTouch = (handle) => (event) => {
      if (!isKeyStroke(event)) event.changedTouches.forEach((touch) => handle(touch));
    };
    return claim()
      .withTestId(testID)
      .runOnJS(true)
      .enabled(!disabled)
      .onTouchesDown(forEachTouch(land))
      .onTouchesMove(forEachTouch((touch) => fingers.get(touch.id)?.move?.(touch)))
      .onTouchesUp(forEachTouch((touch) => lift(touch.id, touch)))
      .onTouchesCancelled(forEachTouch((touch) => lift(touch.id)))
      .onFinalize(dropAll);
  }, [claim, disabled, testID, fingers, land, lift, dropAll]);
}
