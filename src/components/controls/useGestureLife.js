import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useId } from 'react';
import { beginEdit, endEdit, onLoad } from '../../store/patchStore.js';

const running = new Set();

/** Cuts short every gesture, or those that `matches`. */
export function interruptGestures(matches = () => true) {
  [...running].filter(matches).forEach((gesture) => gesture.interrupt());
}

// What was aimed at one sound must not be written into the next.
onLoad(() => interruptGestures((gesture) => gesture.editsPatch));

/**
 * Returns `start({ onInterrupt, editsPatch, isWaiting })`, which returns the gesture's `end()`.
 * All that an `editsPatch` gesture changes until then is one undo. `onInterrupt` is called instead
 * if its control or its screen goes away, a dialog opens or the patch is replaced. A gesture that
 * `isWaiting` for a second tap is also interrupted when another control is touched.
 */
export default function useGestureLife() {
  const navigation = use(NavigationContext);
  const control = useId();
  useEffect(() => () => interruptGestures((gesture) => gesture.control === control), [control]);

  return useCallback(
    ({ onInterrupt, editsPatch = false, isWaiting = false }) => {
      interruptGestures((other) => other.isWaiting && other.control !== control);
      const interrupt = () => {
        onInterrupt();
        end();
      };
      const gesture = { control, editsPatch, isWaiting, interrupt };
      const stopWatching = navigation?.addListener('blur', interrupt);
      function end() {
        if (!running.delete(gesture)) return;
        stopWatching?.();
        if (editsPatch) endEdit(gesture);
      }
      running.add(gesture);
      if (editsPatch) beginEdit(gesture);
      return end;
    },
    [control, navigation]
  );
}
