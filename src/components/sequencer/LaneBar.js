import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';
import { LANE_INSET, rowY } from './laneGeometry.js';
import { stepColor } from './stepColors.js';

const VALUE_POINTS = 16;

/** A step's velocity, gate or probability. Its value is inside the bar, or on top of a low one. */
export default function LaneBar({ lane, step, rows, height, text }) {
  const color = stepColor(step);
  const isHeard = color !== palette.textMuted;
  const top = Math.min(rowY(rows, step[lane], height), height - LANE_INSET - 3);
  const barHeight = height - LANE_INSET - top;
  const bottom = LANE_INSET + (barHeight < VALUE_POINTS + 3 ? barHeight : 0);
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
      <Legend
        kind="readout"
        color={isHeard ? palette.text : color}
        style={[styles.value, { bottom }]}
      >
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
  value: { position: 'absolute', left: 0, right: 0, lineHeight: VALUE_POINTS, textAlign: 'center' },
});
