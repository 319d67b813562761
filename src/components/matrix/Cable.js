import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { linePath } from '../graphs/plot.js';

/** A patch cable with a plug of `radius` at each end. Goes inside an Svg. */
function Cable({ points, color, radius, testID }) {
  const line = linePath(points);
  const thickness = radius * 0.5;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={line}
        transform="translate(0 3)"
        stroke={palette.chassisDeep}
        strokeOpacity={0.5}
        strokeWidth={thickness + 1}
      />
      {[points[0], points.at(-1)].map(({ x, y }, end) => (
        <G key={end}>
          <Circle cx={x} cy={y} r={radius} fill={color} stroke={palette.chassisDeep} />
          <Circle cx={x} cy={y} r={radius * 0.6} fill={palette.chassisDeep} fillOpacity={0.4} />
        </G>
      ))}
      <Path d={line} stroke={color} strokeWidth={thickness} testID={testID} />
      <Path
        d={line}
        transform="translate(0 -1)"
        stroke={palette.text}
        strokeOpacity={0.35}
        strokeWidth={thickness / 4}
      />
    </G>
  );
}

export default memo(Cable);
