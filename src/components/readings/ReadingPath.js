import { EMPTY_PATH } from '../graphs/plot.js';
import { LivePath, useLiveAttribute } from './liveAttribute';
import useReadings from './useReadings.js';

/** The path that `draw(values)` gives for the engine's `readings`, or none. Goes inside an Svg. */
export default function ReadingPath({ readings, draw, testID, ...pathProps }) {
  const [liveProps, setPath] = useLiveAttribute('d', EMPTY_PATH);
  useReadings(readings, (values) => setPath(values ? draw(values) : EMPTY_PATH));
  return <LivePath testID={testID} {...liveProps} {...pathProps} />;
}
