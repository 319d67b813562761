import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * Returns a view's `{ width, height }`, null until it is laid out, and its `onLayout`. A view that
 * also takes the `ref` is measured before its first paint, and so is never seen empty.
 */
export default function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const ref = useRef(null);
  const take = useCallback(({ width, height }) => {
    // A hidden view measures 0, and should keep its picture for when it returns.
    if (!(width > 0 && height > 0)) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  const onLayout = useCallback(({ nativeEvent }) => take(nativeEvent.layout), [take]);
  useLayoutEffect(() => {
    take({ width: ref.current?.offsetWidth, height: ref.current?.offsetHeight });
  }, [take]);
  return [size, onLayout, ref];
}
