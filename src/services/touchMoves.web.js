/**
 * A browser reports each move as a pointer event, which the gestures use, and again as a touch
 * event, which React and react-native-web each trace through the page for no one. This stops the
 * second at the window, so `onTouchMove` and `onResponderMove` never fire. Scrolling is untouched.
 */
export function skipTouchMoves() {
  const stop = (event) => event.stopPropagation();
  window.addEventListener('touchmove', stop, { capture: true, passive: true });
}
