import { useMemo, useRef } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';

import useLatest from '../controls/useLatest.js';

/**
 * A drag on a display. `onGrab(point)` returns what was picked up, or null. That is handed on to
 * `onMove(grabbed, movement, point)`, where `movement` counts from the grab, and to
 * `onDrop(grabbed, point)`, where `point` is null unless a drag was completed.
 */
export default function useGraphDrag({ onGrab, onMove, onDrop, startPoints = 1 }) {
  const drag = useRef(null);

  const begin = useLatest(({ x, y, pointerType }) => {
    const grabbed = pointerType === PointerType.KEY ? null : onGrab({ x, y });
    drag.current = grabbed === null ? null : { grabbed, x, y };
  });
  const move = useLatest(({ x, y }) => {
    const start = drag.current;
    if (start) onMove(start.grabbed, { x: x - start.x, y: y - start.y }, { x, y });
  });
  const finish = useLatest(({ x, y }, isCompleted) => {
    if (drag.current) onDrop?.(drag.current.grabbed, isCompleted ? { x, y } : null);
    drag.current = null;
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('graph')
        .minDistance(startPoints)
        .onBegin(begin)
        .onStart(move)
        .onUpdate(move)
        .onFinalize(finish),
    [begin, move, finish, startPoints]
  );
}
