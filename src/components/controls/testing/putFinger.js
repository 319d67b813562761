import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// What Android reports for every finger but the first.
const ANDROID_LATER_FINGER = 3;

/** Puts finger `id` on the gesture with `testID`, and returns it. */
export function putFinger(testID, { x = 10, y = 10, id = 0 } = {}) {
  const { handlers } = getByGestureTestId(testID);
  const point = { x, y };
  const send = (phase) =>
    act(() =>
      handlers[`onTouches${phase}`]({
        pointerType: ANDROID_LATER_FINGER,
        changedTouches: [{ id, ...point, absoluteX: point.x, absoluteY: point.y }],
      })
    );
  send('Down');
  return {
    moveBy(across, down) {
      point.x += across;
      point.y += down;
      send('Move');
    },
    lift: () => send('Up'),
    cancel: () => send('Cancelled'),
  };
}
