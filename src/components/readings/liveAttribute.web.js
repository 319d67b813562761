import { useRef } from 'react';

export const LiveGroup = 'g';

export function LivePath({ testID, ...props }) {
  return <path data-testid={testID} {...props} />;
}

export function useLiveAttribute(name, initial) {
  const ref = useRef(null);
  function set(value) {
    // Setting it to what it is would still repaint.
    if (ref.current?.getAttribute(name) !== `${value}`) ref.current?.setAttribute(name, value);
  }
  return [{ ref, [name]: initial }, set];
}
