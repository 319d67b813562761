import { useMemo, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import useLatest from '../controls/useLatest.js';
import { liftFinger, putFinger } from './fingers.js';
import { findKey, velocityAt } from './keyLayout.js';

/** The gesture that plays `keys`. It never activates, so it never cancels another control's. */
export default function useKeyTouches(keys, lowestNote) {
  const [offsetsByTouch] = useState(() => new Map());

  const play = (touch) => {
    const key = findKey(keys, touch);
    if (offsetsByTouch.get(touch.id) === key.offset) return;
    offsetsByTouch.set(touch.id, key.offset);
    putFinger(touch.id, lowestNote + key.offset, velocityAt(key, touch.y));
  };
  const lift = (id) => {
    offsetsByTouch.delete(id);
    liftFinger(id);
  };

  const down = useLatest(({ changedTouches, pointerType }) => {
    if (keys.length > 0 && pointerType !== PointerType.KEY) changedTouches.forEach(play);
  });
  const move = useLatest(({ changedTouches }) =>
    changedTouches.filter(({ id }) => offsetsByTouch.has(id)).forEach(play)
  );
  const up = useLatest(({ changedTouches }) => changedTouches.forEach(({ id }) => lift(id)));
  const cancel = useLatest(() => [...offsetsByTouch.keys()].forEach(lift));

  return useMemo(
    () =>
      Gesture.Manual()
        .runOnJS(true)
        .withTestId('keys')
        .onTouchesDown(down)
        .onTouchesMove(move)
        .onTouchesUp(up)
        .onTouchesCancelled(up)
        .onFinalize(cancel),
    [down, move, up, cancel]
  );
}
