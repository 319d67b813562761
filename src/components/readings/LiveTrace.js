import { G } from '../graphs/liveShapes';
import { areaPath, EMPTY_PATH, linePath } from '../graphs/plot.js';
import Trace, { TINT_OPACITY } from '../graphs/Trace.js';
import { LiveGroup, LivePath, useLiveAttribute } from './liveAttribute';
import useReadings from './useReadings.js';

const FADED_OPACITY = 0.3;

function MovingTrace({ readings, pointsFor, testID, ...trace }) {
  const [restingProps, setOpacity] = useLiveAttribute('opacity', 1);
  const [tintProps, setTint] = useLiveAttribute('d', EMPTY_PATH);
  const [lineProps, setLine] = useLiveAttribute('d', EMPTY_PATH);
  const { color, baselineY } = trace;

  useReadings(readings, (values) => {
    const points = values && pointsFor(values);
    const line = points ? linePath(points) : EMPTY_PATH;
    setOpacity(points ? FADED_OPACITY : 1);
    setTint(points ? areaPath(line, points[0].x, baselineY) : EMPTY_PATH);
    setLine(line);
  });

  return (
    <G>
      <LiveGroup {...restingProps}>
        <Trace {...trace} />
      </LiveGroup>
      <LivePath {...tintProps} fill={color} fillOpacity={TINT_OPACITY} />
      <LivePath
        {...lineProps}
        testID={testID}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}

/**
 * A trace of the patch's own values. While the engine has `readings`, it fades behind the one that
 * `pointsFor(values)` gives. Goes inside an Svg.
 */
export default function LiveTrace(props) {
  return props.readings?.length > 0 ? <MovingTrace {...props} /> : <Trace {...props} />;
}
