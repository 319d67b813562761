import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { noteTouch } from '../chassis/tapShieldStore.js';
import { pressAccess } from './accessProps';
import { isKeyStroke } from './isKeyStroke.js';
import SteadyDetector from './SteadyDetector.js';
import useGestureLife from './useGestureLife.js';
import useLatest from './useLatest.js';

const LONG_PRESS_MS = 500;
const LONGEST_PRESS_MS = 600_000;
const SLIP_POINTS = 20;

/**
 * The bare pressable. Unlike React Native's own, it works while other fingers hold keys.
 * `style` and `children` may be functions of `{ pressed }`; otherwise a press dims it.
 * With `repeatMs`, holding it repeats `onPress`, and all of that is one undo.
 */
export default function TouchSurface({
  label,
  role = 'button',
  onPress,
  onLongPress,
  longPressLabel,
  onPressIn,
  onPressOut,
  repeatMs,
  disabled = false,
  style,
  testID,
  children,
  ...viewProps
}) {
  const [pressed, setPressed] = useState(false);
  const hold = useRef(null);
  const startGesture = useGestureLife();

  const press = useLatest(() => disabled || onPress?.());
  const longPress = useLatest(() => disabled || onLongPress?.());
  const finish = useLatest((event, isTap) => {
    if (!hold.current) return;
    const { hasFired, timer, end } = hold.current;
    hold.current = null;
    clearTimeout(timer);
    setPressed(false);
    if (isTap && !hasFired) press();
    onPressOut?.();
    end();
  });
  const begin = useLatest((event) => {
    if (disabled || hold.current || isKeyStroke(event)) return;
    noteTouch(event);
    const fire = () => {
      hold.current.hasFired = true;
      if (repeatMs) hold.current.timer = setTimeout(fire, repeatMs);
      (repeatMs ? press : longPress)();
    };
    const timer = onLongPress || repeatMs ? setTimeout(fire, LONG_PRESS_MS) : null;
    const end = startGesture({ editsPatch: Boolean(repeatMs), onInterrupt: finish });
    hold.current = { hasFired: false, timer, end };
    setPressed(true);
    onPressIn?.();
  });

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(testID)
        .runOnJS(true)
        .maxDuration(LONGEST_PRESS_MS)
        .maxDistance(SLIP_POINTS)
        .shouldCancelWhenOutside(false)
        .onBegin(begin)
        .onFinalize(finish),
    [begin, finish, testID]
  );

  const showsOwnPress = typeof style === 'function' || typeof children === 'function';
  return (
    <SteadyDetector gesture={tap} touchAction="manipulation">
      <View
        collapsable={false}
        role={role}
        aria-label={label}
        aria-disabled={disabled}
        {...pressAccess({ onPress: press, onLongPress: onLongPress && longPress, longPressLabel })}
        style={[
          styles.surface,
          typeof style === 'function' ? style({ pressed }) : style,
          pressed && !showsOwnPress && styles.pressed,
          disabled && styles.disabled,
        ]}
        testID={testID}
        {...viewProps}
      >
        {typeof children === 'function' ? children({ pressed }) : children}
      </View>
    </SteadyDetector>
  );
}

const styles = StyleSheet.create({
  surface: { cursor: 'pointer' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4, cursor: 'auto' },
});
