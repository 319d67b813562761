import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import useFingers from '../controls/useFingers.js';

/**
 * Makes a display's picture draggable by one finger. `onGrab(point)` returns what was picked up,
 * or null, and `onMove(grabbed, movement)` counts from there. Its knobs serve a screen reader.
 */
export default function GraphSurface({ label, testID, onGrab, onMove, children }) {
  const follow = (landing) => {
    const grabbed = onGrab(landing);
    const move = ({ x, y }) => onMove(grabbed, { x: x - landing.x, y: y - landing.y });
    return grabbed && { move };
  };
  const gesture = useFingers(follow, { isSingle: true, testID });
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        aria-label={label}
        testID={testID}
        collapsable={false}
        style={styles.surface}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, cursor: 'pointer' },
});
