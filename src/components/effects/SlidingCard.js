import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '../../preset/taper.js';
import useLatest from '../controls/useLatest.js';
import EffectCard from './EffectCard.js';

const START_POINTS = 4;
const SETTLE = { duration: 160 };

/**
 * Slot `index`'s card, resting at `place`. While it is dragged it follows the finger, and reports
 * the place that it is over to `onHover`, or null once it is let go.
 */
export default function SlidingCard({
  index,
  place,
  count,
  width,
  gap,
  isDragged,
  onHover,
  onMove,
}) {
  const pitch = width + gap;
  const x = useSharedValue(place * pitch);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  useEffect(() => {
    if (!isDragged) x.set(withTiming(place * pitch, SETTLE));
  }, [isDragged, place, pitch, x]);

  const placeOf = ({ translationX }) => clamp(index + translationX / pitch, 0, count - 1);
  const follow = useLatest((event) => {
    x.set(placeOf(event) * pitch);
    onHover(index, Math.round(placeOf(event)));
  });
  const drop = useLatest((event, wasLifted) => {
    if (wasLifted) onMove(index, Math.round(placeOf(event)));
    onHover(index, null);
  });
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-START_POINTS, START_POINTS])
        .onUpdate(follow)
        .onEnd(drop),
    [follow, drop]
  );

  return (
    <Animated.View style={[styles.card, { width }, isDragged && styles.lifted, position]}>
      <EffectCard {...{ index, count, gesture, onMove }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  lifted: { zIndex: 1 },
});
