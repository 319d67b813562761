import { useMemo } from 'react';
import useGestureLife from './useGestureLife.js';

function createKeyHold(startGesture) {
  let end = null;
  const onRelease = () => {
    end?.();
    end = null;
  };
  const onHold = () => (end ??= startGesture({ editsPatch: true, onInterrupt: onRelease }));
  return { onHold, onRelease };
}

/** Makes the repeats of a held key one gesture, and so one undo. */
export default function useKeyHold() {
  const startGesture = useGestureLife();
  return useMemo(() => createKeyHold(startGesture), [startGesture]);
}
