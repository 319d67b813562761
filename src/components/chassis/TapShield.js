import { StyleSheet, View } from 'react-native';
import { TAP_GUARD } from '../controls/accessProps';
import { useTapShieldStore } from './tapShieldStore.js';

const REACH_POINTS = 24;

/** Takes the touch that `shieldSecondTap` refuses. It goes last in a view that fills the window. */
export default function TapShield() {
  const spot = useTapShieldStore((state) => state.spot);
  if (!spot) return null;
  return (
    <View
      {...TAP_GUARD}
      aria-hidden
      collapsable={false}
      style={[styles.shield, { left: spot.x - REACH_POINTS, top: spot.y - REACH_POINTS }]}
      testID="tap-shield"
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    zIndex: 2,
    width: 2 * REACH_POINTS,
    height: 2 * REACH_POINTS,
    // Android lets a touch through a view that has no background.
    backgroundColor: 'transparent',
  },
});
