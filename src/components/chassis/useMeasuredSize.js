import { useCallback, useState } from 'react';

/** Returns a view's `{ width, height }`, null until it is laid out, and its `onLayout`. */
export default function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // A hidden view measures 0, and should keep its picture for when it returns.
    if (width === 0 || height === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
