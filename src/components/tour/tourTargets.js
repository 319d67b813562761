import memoize from 'lodash/memoize.js';
import { createRef } from 'react';

/** The ref through which the tour finds a part of the panel, by name. */
export const tourTarget = memoize(() => createRef());

const measure = (view) =>
  new Promise((resolve) => {
    view.measureInWindow((left, top, width, height) =>
      resolve({ left, top, right: left + width, bottom: top + height })
    );
  });

/** The window rectangle around the named parts, or null if none of them is there. */
export async function measureTargets(names) {
  const views = names.map((name) => tourTarget(name).current).filter(Boolean);
  if (views.length === 0) return null;
  const boxes = await Promise.all(views.map(measure));
  const outermost = (side, pick) => pick(...boxes.map((box) => box[side]));
  return {
    left: outermost('left', Math.min),
    top: outermost('top', Math.min),
    right: outermost('right', Math.max),
    bottom: outermost('bottom', Math.max),
  };
}

/** The style of a clear surface that takes the touches in a measured box. */
export const coverBox = ({ left, top, right, bottom }) => ({
  position: 'absolute',
  left,
  top,
  width: right - left,
  height: bottom - top,
  cursor: 'pointer',
  // Android lets a touch through a view that has no background.
  backgroundColor: 'transparent',
});
