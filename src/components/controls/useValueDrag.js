import { useMemo, useRef, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';
import { tapHaptic } from '../../services/haptics.js';
import { roundValue } from '../../utils/valueText.js';
import useLatest from './useLatest.js';

const START_POINTS = 3;
const TAP_SLIP_POINTS = 5;
const DOUBLE_TAP_MS = 350;

/**
 * A vertical drag that moves a field through its range in `sweepPoints`, from wherever it stands.
 * A fader gives `positionAt(x)` instead, and goes to the finger. A double tap within `resetPoints`
 * of the top resets the field. Returns `[gesture, isTouched]`.
 */
export default function useValueDrag({
  field,
  value,
  onChange,
  onGestureStart,
  onGestureEnd,
  sweepPoints,
  positionAt,
  resetPoints = Infinity,
  disabled = false,
}) {
  const [isTouched, setTouched] = useState(false);
  const drag = useRef({ position: 0, sent: null, start: null, isTap: false, tappedAt: -Infinity });

  const moveTo = (wanted) => {
    const position = clamp(wanted, 0, 1);
    if (position === drag.current.position) return;
    drag.current.position = position;
    const next = roundValue(field, fromNormalized(field, position));
    if (next === drag.current.sent) return;
    drag.current.sent = next;
    onChange(next);
  };

  const begin = useLatest((event) => {
    drag.current.isTap = event.y < resetPoints && event.pointerType !== PointerType.KEY;
    drag.current.position = toNormalized(field, value);
    drag.current.sent = value;
    setTouched(true);
    onGestureStart?.();
  });
  const move = useLatest((event) => {
    moveTo(positionAt ? positionAt(event.x) : drag.current.position - event.changeY / sweepPoints);
  });
  const watch = useLatest(({ changedTouches: [touch] }) => {
    drag.current.start ??= touch;
    const { absoluteX, absoluteY } = drag.current.start;
    const slip = Math.hypot(touch.absoluteX - absoluteX, touch.absoluteY - absoluteY);
    if (slip > TAP_SLIP_POINTS) drag.current.isTap = false;
  });
  const lift = useLatest(({ changedTouches: [touch] }) => {
    const { isTap, tappedAt } = drag.current;
    const isSecondTap = isTap && Date.now() - tappedAt < DOUBLE_TAP_MS;
    drag.current.tappedAt = isTap && !isSecondTap ? Date.now() : -Infinity;
    if (isSecondTap) {
      tapHaptic();
      onChange(field.initial);
    } else if (isTap && positionAt) {
      moveTo(positionAt(touch.x));
    }
  });
  const finish = useLatest(() => {
    drag.current.start = null;
    setTouched(false);
    onGestureEnd?.();
  });

  const activeOffset = positionAt ? 'activeOffsetX' : 'activeOffsetY';
  const gesture = useMemo(() => {
    const pan = Gesture.Pan().runOnJS(true).enabled(!disabled);
    return pan[activeOffset]([-START_POINTS, START_POINTS])
      .onBegin(begin)
      .onChange(move)
      .onTouchesDown(watch)
      .onTouchesMove(watch)
      .onTouchesUp(lift)
      .onFinalize(finish);
  }, [activeOffset, disabled, begin, move, watch, lift, finish]);
  return [gesture, isTouched];
}
