import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { liftAllFingers } from '../keyboard/fingers.js';
import useKeyRange from '../keyboard/useKeyRange.js';
import useKeyTouches from '../keyboard/useKeyTouches.js';
import { coverBox } from './tourTargets.js';

/** The tour takes every touch, so this clear surface over the keys plays them in its place. */
export default function TourKeys({ box }) {
  const { keys, lowestNote, onLayout } = useKeyRange();
  const gesture = useKeyTouches(keys, lowestNote);

  // A finger still down when the step ends would never be seen to lift.
  useEffect(() => liftAllFingers, []);

  if (!box) return null;
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={onLayout}
        style={coverBox(box)}
        testID="tour-keys"
      />
    </GestureDetector>
  );
}
