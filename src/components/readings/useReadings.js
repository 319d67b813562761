import { useEffect, useRef } from 'react';
import { watchReadings } from '../../store/displayReadings.js';
import useLatest from '../controls/useLatest.js';

/**
 * Calls `show(values)` with the engine's readings while the component is on show, and never
 * renders it. `values` is null while none of them has a number.
 */
export default function useReadings(names, show) {
  const watching = useRef(null);
  const key = names.join(' ');
  const showLatest = useLatest((values) =>
    show(values.some((value) => value !== undefined) ? values : null)
  );
  useEffect(() => {
    watching.current = watchReadings(key.split(' '), showLatest);
    return watching.current.stop;
  }, [key, showLatest]);
  useEffect(() => watching.current.redraw());
}
