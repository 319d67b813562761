import { palette } from '../../constants/theme.js';
import { LiveSvg, Path } from './liveShapes';
import { spreadSamples } from './plot.js';
import Trace from './Trace.js';

/** Samples of −1..1 as an oscilloscope would show them. */
export default function CyclePicture({ samples, color, width, height }) {
  const middle = height / 2;
  const points = spreadSamples(samples, { width, height }, Math.max(3, height * 0.14));
  return (
    <LiveSvg width={width} height={height}>
      <Path d={`M0 ${middle}H${width}`} stroke={palette.litEdge} />
      <Trace points={points} color={color} baselineY={middle} />
    </LiveSvg>
  );
}
