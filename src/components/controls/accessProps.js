// What VoiceOver and TalkBack need to work a control. The web has its own version.

/** Only a browser follows a tap with mouse events. */
export const TAP_GUARD = {};

/** A phone gives the focus back by itself when a dialog closes. */
export const rememberFocus = () => () => {};

/** Props for something that is pressed. `longPressLabel` names the long press's action. */
export function pressAccess({ onPress, onLongPress, longPressLabel }) {
  return {
    accessible: true,
    accessibilityActions: [
      { name: 'activate' },
      ...(onLongPress ? [{ name: 'longpress', label: longPressLabel }] : []),
    ],
    onAccessibilityTap: onPress,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'longpress' ? onLongPress() : onPress(),
  };
}

/** Props for a value that is adjusted. `onStep` is given a signed number of steps. */
export function adjustAccess({ label, text, onStep, onReset, resetLabel, onPress }) {
  const actions = {
    increment: () => onStep(1),
    decrement: () => onStep(-1),
    reset: onReset,
    activate: onPress,
  };
  return {
    accessible: true,
    role: null,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text },
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      ...(onPress ? [{ name: 'activate' }] : []),
      ...(onReset ? [{ name: 'reset', label: resetLabel }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.(),
  };
}
