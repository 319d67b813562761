import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { DOUBLE_TAP_MS } from '../../constants/theme.js';
import { clamp, fromNormalized } from '../../preset/taper.js';
import { tapHaptic } from '../../services/haptics.js';
import { roundValue } from '../../utils/valueText.js';
import { startTurning } from './dragScale.js';
import useFingers from './useFingers.js';

const TURN_START_POINTS = 3;
const TAP_SLIP_POINTS = 5;
// A fader may lie in a list, so it waits to see which way the finger goes.
const FADER_START_POINTS = 8;
// A list can still take a finger that has gone no further than this.
const SCROLL_START_POINTS = 24;

const claimTurn = () => Gesture.Pan().activeOffsetY([-TURN_START_POINTS, TURN_START_POINTS]);
const claimFader = () =>
  Gesture.Pan()
    .activeOffsetX([-FADER_START_POINTS, FADER_START_POINTS])
    .failOffsetY([-FADER_START_POINTS, FADER_START_POINTS]);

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
  onTap,
  sweepPoints,
  positionAt,
  resetPoints = Infinity,
  editsPatch = true,
  disabled = false,
  testID,
}) {
  const [isTouched, setTouched] = useState(false);
  // Stops the wait for a second tap, while there is one.
  const stopWaiting = useRef(null);

  // The wait is a gesture too, so that both taps are one undo.
  const awaitSecondTap = (startGesture, onNone) => {
    const timer = setTimeout(() => {
      stop();
      onNone?.();
    }, DOUBLE_TAP_MS);
    const end = startGesture({ editsPatch, isWaiting: true, onInterrupt: stop });
    function stop() {
      clearTimeout(timer);
      stopWaiting.current = null;
      end();
    }
    stopWaiting.current = stop;
  };

  const follow = (landing, startGesture) => {
    const isSecondTap = stopWaiting.current !== null;
    stopWaiting.current?.();
    const landedAt = Date.now();
    const turn = positionAt ? null : startTurning(field, value, sweepPoints);
    let [sent, lastY, slip, axis] = [value, landing.absoluteY, 0, null];

    const send = (wanted) => {
      const next = roundValue(field, wanted);
      if (next !== sent) onChange(next);
      sent = next;
    };
    const moveFaderTo = ({ x }) => send(fromNormalized(field, clamp(positionAt(x), 0, 1)));
    const tap = (touch) => {
      if (landing.y >= resetPoints) return onTap?.();
      if (isSecondTap) {
        tapHaptic();
        return onChange(field.initial);
      }
      if (positionAt) moveFaderTo(touch);
      // A finger that rested on the knob meant to turn it.
      awaitSecondTap(startGesture, Date.now() - landedAt < DOUBLE_TAP_MS ? onTap : null);
    };

    setTouched(true);
    return {
      move(touch) {
        const across = Math.abs(touch.absoluteX - landing.absoluteX);
        const along = Math.abs(touch.absoluteY - landing.absoluteY);
        slip = Math.max(slip, Math.hypot(across, along));
        if (positionAt) {
          if (Math.max(across, along) >= FADER_START_POINTS) axis ??= across > along ? 'x' : 'y';
          if (axis === 'x') moveFaderTo(touch);
        } else if (axis || along > TURN_START_POINTS) {
          axis = 'y';
          if (touch.absoluteY !== lastY) send(turn(lastY - touch.absoluteY));
          lastY = touch.absoluteY;
        }
      },
      lift(touch) {
        setTouched(false);
        if (touch && slip <= TAP_SLIP_POINTS) tap(touch);
      },
      cancel() {
        if (positionAt && slip < SCROLL_START_POINTS && sent !== value) onChange(value);
      },
    };
  };

  const claim = positionAt ? claimFader : claimTurn;
  return [useFingers(follow, { isSingle: true, claim, editsPatch, disabled, testID }), isTouched];
}
