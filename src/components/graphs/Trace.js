import { G, Path } from './liveShapes';
import { linePath } from './plot.js';

/** A glowing line, tinted down to `baselineY` if there is one. Goes inside an Svg. */
export default function Trace({ points, color, baselineY }) {
  const line = linePath(points);
  return (
    <G fill="none" stroke={color} strokeLinejoin="round" strokeLinecap="round">
      {baselineY !== undefined && (
        <Path
          d={`${line}V${baselineY}H${points[0].x}Z`}
          fill={color}
          fillOpacity={0.14}
          stroke="none"
        />
      )}
      <Path d={line} strokeWidth={6} strokeOpacity={0.16} />
      <Path d={line} strokeWidth={2} />
    </G>
  );
}
