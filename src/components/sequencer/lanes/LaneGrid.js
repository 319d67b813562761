import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette, withAlpha } from '../../../constants/theme.js';
import { levelY, rowY } from './laneGeometry.js';

const GROUPS = 4;
const MIN_STRIPE_POINTS = 4;

const band = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;

/** The backdrop of a lane: groups of four steps. Notes also have a row a degree, lit at the root. */
function LaneGrid({ noteRows = [], root, width, height }) {
  const groups = [1, 3].map((group) => band((group * width) / GROUPS, 0, width / GROUPS, height));
  const rowHeight = levelY(0, height) - levelY(1 / noteRows.length, height);
  const stripe = (note) => band(0, rowY(noteRows, note, height) - 0.5, width, 1);
  const degrees = rowHeight >= MIN_STRIPE_POINTS ? noteRows.map(stripe) : [];
  const roots = noteRows.filter((note) => note % 12 === root).map(stripe);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={groups.join('')} fill={withAlpha(palette.text, 0.03)} />
        <Path d={degrees.join('')} fill={withAlpha(palette.text, 0.04)} />
        <Path d={roots.join('')} fill={withAlpha(palette.violet, 0.3)} />
      </Svg>
    </View>
  );
}

export default memo(LaneGrid);
