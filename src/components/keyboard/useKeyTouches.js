import useLatest from '../controls/useLatest.js';
import useTouches from '../controls/useTouches.js';
import { liftFinger, putFinger } from './fingers.js';
import { findKey, isNearKey, velocityAt } from './keyLayout.js';

/** The gesture that plays `keys`. Unlike a control's, it goes on while screens and dialogs change. */
export default function useKeyTouches(keys, lowestNote) {
  // Plays the key under a finger, unless that is still on the one at `offset`. Returns its offset.
  const play = useLatest((touch, offset) => {
    if (keys[offset] && isNearKey(keys, keys[offset], touch)) return offset;
    const key = findKey(keys, touch);
    putFinger(touch.id, lowestNote + key.offset, velocityAt(key, touch.y));
    return key.offset;
  });

  const follow = (landing) => {
    if (keys.length === 0) return null;
    let offset = play(landing, null);
    return {
      move(touch) {
        offset = play(touch, offset);
      },
      lift: () => liftFinger(landing.id),
    };
  };
  return useTouches(follow, { testID: 'keys' });
}
