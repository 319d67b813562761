import { useMemo, useRef, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';
import { tapHaptic } from '../../services/haptics.js';
import { roundValue } from '../../utils/valueText.js';
import useLatest from './useLatest.js';

const START_POINTS = 3;
const TAP_SLIP_POINTS = 4;
const DOUBLE_TAP_MS = 350;

/**
 * A vertical drag that moves a field through its range in `sweepPoints`, from wherever it stands.
 * A double tap within `resetPoints` of the top resets it. Returns `[gesture, isTouched]`.
 */
export default function useValueDrag({
  field,
  value,
  onChange,
  onGestureStart,
  onGestureEnd,
  sweepPoints,
  resetPoints = Infinity,
  disabled = false,
}) {
  const [isTouched, setTouched] = useState(false);
  const drag = useRef({ position: 0, sent: null, canReset: false, tappedAt: -Infinity });

  const begin = useLatest((event) => {
    drag.current.canReset = event.y < resetPoints && event.pointerType !== PointerType.KEY;
    drag.current.position = toNormalized(field, value);
    drag.current.sent = value;
    setTouched(true);
    onGestureStart?.();
  });
  const move = useLatest((event) => {
    if (Math.abs(event.translationY) > TAP_SLIP_POINTS) drag.current.canReset = false;
    const position = clamp(drag.current.position - event.changeY / sweepPoints, 0, 1);
    if (position === drag.current.position) return;
    drag.current.position = position;
    const next = roundValue(field, fromNormalized(field, position));
    if (next === drag.current.sent) return;
    drag.current.sent = next;
    onChange(next);
  });
  const finish = useLatest(() => {
    setTouched(false);
    const now = Date.now();
    const isTap = drag.current.canReset;
    const isSecond = isTap && now - drag.current.tappedAt < DOUBLE_TAP_MS;
    drag.current.tappedAt = isTap && !isSecond ? now : -Infinity;
    if (isSecond) {
      tapHaptic();
      onChange(field.initial);
    }
    onGestureEnd?.();
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(!disabled)
        .activeOffsetY([-START_POINTS, START_POINTS])
        .onBegin(begin)
        .onChange(move)
        .onFinalize(finish),
    [begin, move, finish, disabled]
  );
  return [gesture, isTouched];
}
