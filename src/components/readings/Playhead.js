import { palette } from '../../constants/theme.js';
import { dotPath, linePath } from '../graphs/plot.js';
import ReadingPath from './ReadingPath.js';

const DOT_RADIUS = 3.5;

/** An upright line at the `x` that `locate(values)` gives, with a dot if it gives a `y` too. */
export default function Playhead({ readings, locate, height, testID }) {
  function draw(values) {
    const { x, y } = locate(values);
    const line = linePath([0, height].map((end) => ({ x, y: end })));
    return y === undefined ? line : line + dotPath({ x, y }, DOT_RADIUS);
  }
  return (
    <ReadingPath
      {...{ readings, draw, testID }}
      fill={palette.amber}
      stroke={palette.amber}
      strokeWidth={1.5}
    />
  );
}
