import { palette } from '../../constants/theme.js';
import LiveTrace from '../readings/LiveTrace.js';
import { LiveSvg, Path } from './liveShapes';
import { spreadSamples } from './plot.js';

/** Samples of −1..1 as an oscilloscope would show them, or `samplesFor(values)` of `readings`. */
export default function CyclePicture({
  samples,
  readings,
  samplesFor,
  color,
  width,
  height,
  children,
}) {
  const middle = height / 2;
  const spread = (shown) => spreadSamples(shown, { width, height }, Math.max(3, height * 0.14));
  return (
    <LiveSvg width={width} height={height}>
      <Path d={`M0 ${middle}H${width}`} stroke={palette.litEdge} />
      <LiveTrace
        points={spread(samples)}
        readings={readings}
        pointsFor={(values) => spread(samplesFor(values))}
        color={color}
        baselineY={middle}
        testID="live-cycle"
      />
      {children}
    </LiveSvg>
  );
}
