import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import { stepColor } from '../stepColors.js';
import { BAR_MARGIN, LANE_INSET } from './laneGeometry.js';

/** A step's ratchet: one lit block for each hit. */
export default function RatchetStack({ step, rows }) {
  const color = stepColor(step);
  const strength = color === palette.textMuted ? 0.25 : 1;
  const lit = { backgroundColor: withAlpha(color, strength * (step.ratchet > 1 ? 0.9 : 0.35)) };
  return (
    <View style={styles.stack}>
      {rows.map((hits) => (
        <View key={hits} style={[styles.block, hits <= step.ratchet && lit]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flex: 1,
    flexDirection: 'column-reverse',
    gap: 2,
    marginHorizontal: BAR_MARGIN,
    marginVertical: LANE_INSET,
  },
  block: { flex: 1, borderRadius: 3, backgroundColor: withAlpha(palette.text, 0.04) },
});
