import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * A function that never changes and calls the newest `callback`. A gesture built from these is
 * configured once, and not on each render of a drag.
 */
export default function useLatest(callback) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...parameters) => newest.current?.(...parameters), []);
}
