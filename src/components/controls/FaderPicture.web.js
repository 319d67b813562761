import { palette } from '../../constants/theme.js';
import { Circle, G, LiveSvg, Path } from '../graphs/liveShapes';
import { faderX, GROOVE_POINTS, THUMB_POINTS } from './faderGeometry.js';

/** The slider library's web version lays out the whole page at each move, so this draws its own. */
export default function FaderPicture({
  position,
  origin,
  color,
  thumbColor,
  isTouched,
  width,
  height,
}) {
  if (!width) return null;
  const between = (from, to) => `M${faderX(from, width)} ${height / 2}H${faderX(to, width)}`;
  return (
    <LiveSvg aria-hidden width={width} height={height} isResting={!isTouched}>
      <G strokeWidth={GROOVE_POINTS} strokeLinecap="round">
        <Path d={between(0, 1)} stroke={palette.chassisDeep} />
        <Path d={between(origin, position)} stroke={color} />
      </G>
      <Circle cx={faderX(position, width)} cy={height / 2} r={THUMB_POINTS / 2} fill={thumbColor} />
    </LiveSvg>
  );
}
