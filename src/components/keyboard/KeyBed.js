import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { palette } from '../../constants/theme.js';
import { tourTarget } from '../tour/tourTargets.js';
import { liftAllFingers } from './fingers.js';
import PianoKey from './PianoKey.js';
import useKeyTouches from './useKeyTouches.js';

export default function KeyBed({ keys, lowestNote, onLayout }) {
  const gesture = useKeyTouches(keys, lowestNote);

  useEffect(() => {
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'active' || liftAllFingers()
    );
    return () => {
      watch.remove();
      liftAllFingers();
    };
  }, []);

  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        ref={tourTarget('keys')}
        collapsable={false}
        onLayout={onLayout}
        style={styles.bed}
        testID="keyboard"
      >
        {keys.map(({ offset, isBlack, frame }) => (
          <PianoKey key={offset} note={lowestNote + offset} isBlack={isBlack} frame={frame} />
        ))}
        <View style={styles.fallboard} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bed: { flex: 1, overflow: 'hidden', backgroundColor: palette.chassisDeep },
  fallboard: {
    position: 'absolute',
    zIndex: 2,
    top: 0,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: palette.violetDeep,
    boxShadow: '0 2px 5px 1px rgba(0, 0, 0, 0.7)',
    pointerEvents: 'none',
  },
});
