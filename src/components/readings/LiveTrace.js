import { useEffect, useRef } from 'react';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { G } from '../graphs/liveShapes';
import { EMPTY_PATH, linePath } from '../graphs/plot.js';
import Trace from '../graphs/Trace.js';
import { LiveGroup, LivePath, useLiveAttribute } from './liveAttribute';
import useReadings from './useReadings.js';

const FADED_OPACITY = 0.15;
/** A pattern's gaps up to this long are bridged, or the picture would flash at every step. */
const BRIDGED_GAP_MS = 400;

function MovingTrace({ readings, pointsFor, testID, ...trace }) {
  // With `opacity` on the group, Chromium would sort the whole page into layers at each report.
  const [restingProps, setOpacity] = useLiveAttribute('strokeOpacity', 1);
  const [lineProps, setLine] = useLiveAttribute('d', EMPTY_PATH);

  function draw(values) {
    setOpacity(values ? FADED_OPACITY : 1);
    setLine(values ? linePath(pointsFor(values)) : EMPTY_PATH);
  }

  const gapTimer = useRef();
  useEffect(() => () => clearTimeout(gapTimer.current), []);
  useReadings(readings, (values) => {
    clearTimeout(gapTimer.current);
    if (values || !usePerformanceStore.getState().running) draw(values);
    else gapTimer.current = setTimeout(() => draw(null), BRIDGED_GAP_MS);
  });

  return (
    <G>
      <LiveGroup {...restingProps}>
        <Trace {...trace} />
      </LiveGroup>
      <LivePath
        {...lineProps}
        testID={testID}
        fill="none"
        stroke={trace.color}
        strokeWidth={2.4}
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
