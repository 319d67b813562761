import times from 'lodash/times.js';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { useStepViews } from '../../../store/sequencer/stepViews.js';
import { PAGE_STEPS, onPage } from '../../../utils/stepPages.js';
import { LiveSvg, Path } from '../../graphs/liveShapes';
import { isJoined } from '../stepColors.js';
import { rowY } from './laneGeometry.js';

function tiePath(steps, { page, rows, width, height }) {
  const stepWidth = width / PAGE_STEPS;
  const length = steps.findLastIndex((step) => step.isInLoop) + 1;
  return times(PAGE_STEPS, (column) => {
    const index = onPage(column, page);
    const to = steps[index];
    if (!to.isInLoop || !isJoined(to)) return '';
    const side = to.tiesToRight ? 1 : -1;
    const from = steps[(index + side + length) % length];
    if (from.pitch === null) return '';
    const [fromY, toY] = [from, to].map(({ pitch }) => rowY(rows, pitch, height));
    const edge = (column + 0.5 + side / 2) * stepWidth;
    const reach = (side * stepWidth) / 3;
    return `M${edge + reach} ${fromY}C${edge} ${fromY} ${edge} ${toY} ${edge - reach} ${toY}`;
  }).join('');
}

/** The path of the pitch through each tie and slide, over the note lane. */
export default function TieLines(geometry) {
  const path = useStepViews(({ written }) => tiePath(written, geometry));
  return (
    <View aria-hidden style={styles.overlay}>
      <LiveSvg isResting width={geometry.width} height={geometry.height}>
        <Path d={path} fill="none" stroke={palette.teal} strokeWidth={2} strokeLinecap="round" />
      </LiveSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
