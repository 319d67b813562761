import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { pressAccess } from './accessProps';
import SteadyDetector from './SteadyDetector.js';
import useLatest from './useLatest.js';

const LONG_PRESS_MS = 500;
const LONGEST_PRESS_MS = 600_000;
const SLIP_POINTS = 20;

/**
 * The bare pressable. Unlike React Native's own, it works while other fingers hold keys.
 * `style` and `children` may be functions of `{ pressed }`; otherwise a press dims it.
 * With `repeatMs`, holding it repeats `onPress`.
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
  children,
  ...viewProps
}) {
  const [pressed, setPressed] = useState(false);
  const hold = useRef({ isDown: false, hasFired: false, timer: null });

  const press = useLatest(() => disabled || onPress?.());
  const longPress = useLatest(() => disabled || onLongPress?.());
  const begin = useLatest((event) => {
    // Keys are answered by pressAccess.
    if (disabled || event.pointerType === PointerType.KEY) return;
    const fire = () => {
      hold.current.hasFired = true;
      if (repeatMs) hold.current.timer = setTimeout(fire, repeatMs);
      (repeatMs ? press : longPress)();
    };
    const timer = onLongPress || repeatMs ? setTimeout(fire, LONG_PRESS_MS) : null;
    hold.current = { isDown: true, hasFired: false, timer };
    setPressed(true);
    onPressIn?.();
  });
  const finish = useLatest((event, isTap) => {
    if (!hold.current.isDown) return;
    hold.current.isDown = false;
    clearTimeout(hold.current.timer);
    setPressed(false);
    if (isTap && !hold.current.hasFired) press();
    onPressOut?.();
  });
  useEffect(() => () => clearTimeout(hold.current.timer), []);

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(LONGEST_PRESS_MS)
        .maxDistance(SLIP_POINTS)
        .shouldCancelWhenOutside(false)
        .onBegin(begin)
        .onFinalize(finish),
    [begin, finish]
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
