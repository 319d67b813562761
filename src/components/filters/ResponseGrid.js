import range from 'lodash/range.js';
import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { palette, textStyles } from '../../constants/theme.js';
import { HANDLE_INSET } from '../graphs/GraphHandle.js';
import { decibelsToY, hertzToX } from './responseGeometry.js';

const GRID_HERTZ = [10, 100, 1000].flatMap((decade) => range(2, 11).map((step) => step * decade));
const LABELS = { 100: '100 Hz', 1000: '1 kHz', 10000: '10 kHz' };
const GRID_DECIBELS = [24, 12, -12, -24];

/** The frequency and level lines behind the response. Goes inside an Svg. */
function ResponseGrid({ width, height }) {
  const size = { width, height };
  const xOf = (hz) => hertzToX(hz, size, HANDLE_INSET);
  const upright = (hz) => `M${xOf(hz)} 0V${height}`;
  const level = (decibels) => `M0 ${decibelsToY(decibels, size)}H${width}`;
  return (
    <G>
      <Path
        d={[...GRID_HERTZ.map(upright), ...GRID_DECIBELS.map(level)].join('')}
        stroke={palette.hairline}
      />
      <Path d={level(0)} stroke={palette.litEdge} />
      {Object.entries(LABELS).map(([hz, label]) => (
        <Text
          key={hz}
          x={xOf(Number(hz))}
          y={height - 5}
          textAnchor="middle"
          fontFamily={textStyles.readout.fontFamily}
          fontSize={textStyles.readout.fontSize}
          fill={palette.textMuted}
        >
          {label}
        </Text>
      ))}
    </G>
  );
}

export default memo(ResponseGrid);
