import Svg from 'react-native-svg';
import { gaps, palette } from '../../constants/theme.js';
import { applyVelocityCurve } from '../../engine/playing/velocityCurves.js';
import Trace from '../graphs/Trace.js';

// Few enough that the rounding of velocities doesn't show as stairs.
const VELOCITIES = Array.from({ length: 15 }, (_, index) => 1 + 9 * index);

/** The velocity that sounds, against the velocity that was played. */
export default function VelocityCurvePicture({ curve, width, height }) {
  const inset = gaps.normal;
  const points = VELOCITIES.map((velocity) => ({
    x: inset + ((width - 2 * inset) * velocity) / 127,
    y: height - inset - ((height - 2 * inset) * applyVelocityCurve(curve, velocity)) / 127,
  }));
  return (
    <Svg width={width} height={height}>
      <Trace points={points} color={palette.green} baselineY={height - inset} />
    </Svg>
  );
}
