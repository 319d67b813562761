// What a computer keyboard and a browser's screen reader need to work a control.

const STEPS_BY_KEY = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

function consume(event) {
  event.preventDefault();
  event.stopPropagation();
}

/**
 * The mouse events that follow a touch would land on whatever it has uncovered, and move the focus.
 * The listener is the DOM's own, since React tells nothing to a button that its press has removed.
 */
export const TAP_GUARD = {
  onTouchStart({ target }) {
    target.addEventListener('touchend', (end) => end.cancelable && end.preventDefault(), {
      once: true,
    });
  },
};

/** Returns a function that gives the focus back. A modal forgets it if a field focuses itself. */
export function rememberFocus() {
  const focused = document.activeElement;
  return () => focused?.focus({ preventScroll: true });
}

/** Props for something that is pressed. Shift with Enter is its long press. */
export function pressAccess({ onPress, onLongPress }) {
  return {
    tabIndex: 0,
    onKeyDown(event) {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      consume(event);
      if (!event.repeat) (event.shiftKey && onLongPress ? onLongPress : onPress)();
    },
    // A click that no pointer made comes from a screen reader.
    onClick(event) {
      if (event.detail !== 0) return;
      consume(event);
      onPress();
    },
    ...TAP_GUARD,
  };
}

/**
 * Props for a value that is adjusted. `onStep` is given a signed number of steps. `onHold` and
 * `onRelease` enclose the steps of a key that is held down.
 */
export function adjustAccess({
  label,
  text,
  min,
  max,
  value,
  onStep,
  onHold,
  onRelease,
  onReset,
  onPress,
}) {
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value ?? min,
    'aria-valuetext': text,
    onKeyUp: onRelease,
    onBlur: onRelease,
    onKeyDown(event) {
      if (event.key in STEPS_BY_KEY) {
        consume(event);
        onHold?.();
        onStep(STEPS_BY_KEY[event.key]);
      } else if (onReset && (event.key === 'Delete' || event.key === 'Backspace')) {
        consume(event);
        onReset();
      } else if (onPress && event.key === 'Enter') {
        consume(event);
        onPress();
      }
    },
  };
}
