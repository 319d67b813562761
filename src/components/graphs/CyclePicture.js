import Svg, { Line } from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { spreadSamples } from './plot.js';
import Trace from './Trace.js';

/** Samples of −1..1 as an oscilloscope would show them. */
export default function CyclePicture({ samples, color, width, height }) {
  const middle = height / 2;
  const points = spreadSamples(samples, { width, height }, Math.max(3, height * 0.14));
  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={middle} y2={middle} stroke={palette.litEdge} />
      <Trace points={points} color={color} baselineY={middle} />
    </Svg>
  );
}
