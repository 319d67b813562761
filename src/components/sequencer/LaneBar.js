import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import { LANE_INSET, rowY } from './laneGeometry.js';
import { stepColor } from './stepColors.js';

/** A step's velocity, gate or probability, with its value at the foot. */
export default function LaneBar({ lane, step, rows, height, text }) {
  const color = stepColor(step);
  const isHeard = color !== palette.textMuted;
  const top = Math.min(rowY(rows, step[lane], height), height - LANE_INSET - 3);
  return (
    <>
      <View
        style={[
          styles.bar,
          {
            top,
            backgroundColor: withAlpha(color, isHeard ? 0.3 : 0.07),
            borderTopColor: withAlpha(color, isHeard ? 1 : 0.4),
          },
        ]}
      />
      <Legend kind="readout" color={isHeard ? palette.text : color} style={styles.value}>
        {text}
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 4,
    right: 4,
    bottom: LANE_INSET,
    borderTopWidth: 3,
    borderRadius: 3,
  },
  value: { position: 'absolute', left: 0, right: 0, bottom: LANE_INSET + 2, textAlign: 'center' },
});
