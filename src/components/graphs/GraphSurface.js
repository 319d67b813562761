import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import useGraphDrag from './useGraphDrag.js';

/** Makes a display's picture draggable. Its knobs are the way in for a screen reader. */
export default function GraphSurface({ label, testID, children, ...dragHandlers }) {
  const gesture = useGraphDrag(dragHandlers);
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
