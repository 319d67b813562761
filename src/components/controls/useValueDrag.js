import { useEffect, useMemo, useRef, useState } from 'react';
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
 * of the top resets the field. `onTap` answers a single tap: at once below that, and within it
 * when no second tap has come. Returns `[gesture, isTouched]`.
 */
export default function useValueDrag({
  field,
  value,
  onChange,
  onGestureStart,
  onGestureEnd,
  onTap,
  sweepPoints,
  positionAt,
  resetPoints = Infinity,
  disabled = false,
}) {
  const [isTouched, setTouched] = useState(false);
  const drag = useRef({ position: 0, sent: null, start: null, isTap: false, tappedAt: -Infinity });
  const singleTap = useRef(null);
  useEffect(() => () => clearTimeout(singleTap.current), []);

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
    clearTimeout(singleTap.current);
    drag.current.landedAt = Date.now();
    drag.current.canReset = event.y < resetPoints;
    drag.current.isTap = event.pointerType !== PointerType.KEY;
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
    const { isTap, canReset, landedAt, tappedAt } = drag.current;
    drag.current.tappedAt = -Infinity;
    if (!isTap) return;
    if (!canReset) return onTap?.();
    if (landedAt - tappedAt < DOUBLE_TAP_MS) {
      tapHaptic();
      return onChange(field.initial);
    }
    drag.current.tappedAt = Date.now();
    if (positionAt) moveTo(positionAt(touch.x));
    // A finger that rested on the knob meant to turn it.
    const isBrief = Date.now() - landedAt < DOUBLE_TAP_MS;
    if (onTap && isBrief) singleTap.current = setTimeout(onTap, DOUBLE_TAP_MS);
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
