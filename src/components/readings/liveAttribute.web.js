import kebabCase from 'lodash/kebabCase.js';
import memoize from 'lodash/memoize.js';
import { useRef } from 'react';

export const LiveGroup = 'g';

export function LivePath({ testID, ...props }) {
  return <path data-testid={testID} {...props} />;
}

const attributeOf = memoize(kebabCase);

export function useLiveAttribute(name, initial) {
  const ref = useRef(null);
  function set(value) {
    const attribute = attributeOf(name);
    // Setting it to what it is would still repaint.
    if (ref.current?.getAttribute(attribute) !== `${value}`)
      ref.current?.setAttribute(attribute, value);
  }
  return [{ ref, [name]: initial }, set];
}
