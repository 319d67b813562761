import { useEffect, useState } from 'react';
import { measureTargets } from './tourTargets.js';

/** The rectangle around the named parts, or null. It is measured again when `area` changes. */
export default function useTargetBox(names, area) {
  const [box, setBox] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    // After a resize the tiles take a frame to follow the window.
    const frame = requestAnimationFrame(async () => {
      const measured = await measureTargets(names);
      if (isCurrent) setBox(measured);
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frame);
    };
  }, [names, area]);
  return box;
}
