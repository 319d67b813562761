import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { liftAllFingers } from '../keyboard/fingers.js';
import useKeyRange from '../keyboard/useKeyRange.js';
import useKeyTouches from '../keyboard/useKeyTouches.js';
import useTargetBox from './useTargetBox.js';

const TARGETS = ['keys'];

/** The tour takes every touch, so this clear surface over the keys plays them in its place. */
export default function TourKeys({ area }) {
  const box = useTargetBox(TARGETS, area);
  const { keys, lowestNote, onLayout } = useKeyRange();
  const gesture = useKeyTouches(keys, lowestNote);

  // A finger still down when the step ends would never be seen to lift.
  useEffect(() => liftAllFingers, []);

  if (!box) return null;
  const { left, top, right, bottom } = box;
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={onLayout}
        style={[styles.surface, { left, top, width: right - left, height: bottom - top }]}
        testID="tour-keys"
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Android lets a touch through a view that has no background.
  surface: { position: 'absolute', cursor: 'pointer', backgroundColor: 'transparent' },
});
