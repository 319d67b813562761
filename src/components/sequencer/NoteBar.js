import { StyleSheet, View } from 'react-native';
import { withAlpha } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import { LANE_INSET, hitSpans, rowY } from './laneGeometry.js';
import { brightness, stepColor } from './stepColors.js';

const MARGIN = 4;

/** A step in the note lane: a bar up to its pitch, capped by its hits at their gate's length. */
export default function NoteBar({ step, rows, width, height }) {
  if (step.kind === 'rest') return null;
  const color = stepColor(step);
  const thickness = clamp(height / rows.length, 6, 12);
  const top = rowY(rows, step.pitch, height) - thickness / 2;
  const barWidth = width - 2 * MARGIN;
  const bodyColor = withAlpha(color, step.isInLoop ? 0.08 + 0.2 * brightness(step) : 0.04);
  const capColor = withAlpha(color, step.isInLoop ? 0.4 : 0.15);
  return (
    <View style={[styles.bar, { top, minHeight: thickness, backgroundColor: bodyColor }]}>
      <View style={[styles.cap, { height: thickness, backgroundColor: capColor }]} />
      {hitSpans(step).map(({ start, length }) => (
        <View
          key={start}
          style={[
            styles.hit,
            {
              left: start * barWidth,
              width: Math.max(2, length * barWidth - (step.ratchet > 1 ? 1 : 0)),
              height: thickness,
              backgroundColor: withAlpha(color, step.isInLoop ? 1 : 0.3),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: MARGIN, right: MARGIN, bottom: LANE_INSET, borderRadius: 2 },
  cap: { borderRadius: 2 },
  hit: { position: 'absolute', top: 0, borderRadius: 2 },
});
