import { G, Path } from './liveShapes';
import { areaPath, linePath } from './plot.js';

export const TINT_OPACITY = 0.14;

/** A glowing line, tinted down to `baselineY` if there is one. Goes inside an Svg. */
export default function Trace({ points, color, baselineY }) {
  const line = linePath(points);
  return (
    <G fill="none" stroke={color} strokeLinejoin="round" strokeLinecap="round">
      {baselineY !== undefined && (
        <Path
          d={areaPath(line, points[0].x, baselineY)}
          fill={color}
          fillOpacity={TINT_OPACITY}
          stroke="none"
        />
      )}
      <Path d={line} strokeWidth={6} strokeOpacity={0.16} />
      <Path d={line} strokeWidth={2} />
    </G>
  );
}
