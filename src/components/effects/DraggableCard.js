import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '../../preset/taper.js';
import useFingers from '../controls/useFingers.js';
import EffectCard from './EffectCard.js';

const START_POINTS = 4;
const SETTLE = { duration: 160 };

const claimDrag = () => Gesture.Pan().activeOffsetX([-START_POINTS, START_POINTS]);

/**
 * Slot `index`'s card, resting at `place`. `onGrab(index)` returns null if another card is held, and
 * otherwise `{ hover(place), drop(place) }`. A drag that is cut short drops on null.
 */
export default function DraggableCard({
  index,
  place,
  count,
  width,
  gap,
  isDragged,
  onGrab,
  onMove,
}) {
  const pitch = width + gap;
  const x = useSharedValue(place * pitch);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  useEffect(() => {
    if (!isDragged) x.set(withTiming(place * pitch, SETTLE));
  }, [isDragged, place, pitch, x]);

  const gesture = useFingers(
    (landing) => {
      const drag = onGrab(index);
      const placeOf = ({ absoluteX }) =>
        clamp(index + (absoluteX - landing.absoluteX) / pitch, 0, count - 1);
      return (
        drag && {
          move(touch) {
            x.set(placeOf(touch) * pitch);
            drag.hover(Math.round(placeOf(touch)));
          },
          lift: (touch) => drag.drop(touch && Math.round(placeOf(touch))),
        }
      );
    },
    { isSingle: true, claim: claimDrag, editsPatch: false, testID: `effects.${index}-handle` }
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
