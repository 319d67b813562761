import times from 'lodash/times.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import { PAGE_STEPS, onPage } from '../../store/sequencer/pages.js';
import { stepOutcome } from '../../store/sequencer/stepOutcome.js';
import { rowY } from './laneGeometry.js';
import { isJoined } from './stepColors.js';

function tiePath(sequence, { page, rows, width, height }) {
  const stepWidth = width / PAGE_STEPS;
  const side = sequence.direction === 'reverse' ? 1 : -1;
  return times(PAGE_STEPS, (column) => {
    const index = onPage(column, page);
    if (index >= sequence.length) return '';
    const to = stepOutcome(sequence, index);
    const from = stepOutcome(sequence, (index + side + sequence.length) % sequence.length);
    if (!isJoined(to) || from.pitch === null) return '';
    const [fromY, toY] = [from, to].map(({ pitch }) => rowY(rows, pitch, height));
    const edge = (column + 0.5 + side / 2) * stepWidth;
    const reach = (side * stepWidth) / 3;
    return `M${edge + reach} ${fromY}C${edge} ${fromY} ${edge} ${toY} ${edge - reach} ${toY}`;
  }).join('');
}

/** The path of the pitch through each tie and slide, over the note lane. */
export default function TieLines(geometry) {
  const path = usePatchStore((state) => tiePath(state.patch.seq, geometry));
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={geometry.width} height={geometry.height}>
        <Path d={path} fill="none" stroke={palette.teal} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
