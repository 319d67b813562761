import { palette, textStyles } from '../../../constants/theme.js';
import { LANES } from '../../../store/sequencer/lanes.js';
import { LiveSvg, Rect, Text } from '../../graphs/liveShapes';
import { stepColor } from '../stepColors.js';
import { BAR_MARGIN, LANE_INSET, rowY } from './laneGeometry.js';

const CAP_POINTS = 3;
const VALUE_POINTS = 16;
const VALUE_BASELINE = 4;
// The value grows with its bar on a large screen.
const fittedSize = (barWidth) => Math.max(textStyles.readout.fontSize, Math.min(13, barWidth / 4));

/** A step's velocity, gate or probability. Its value is inside the bar, or on top of a low one. */
export default function LaneBar({ lane, step, rows, width, height }) {
  const isUsed = LANES[lane].isUsed(step);
  const color = isUsed ? stepColor(step) : palette.textMuted;
  const isHeard = color !== palette.textMuted;
  const floor = height - LANE_INSET;
  const top = Math.min(rowY(rows, step[lane], height), floor - CAP_POINTS);
  const bar = { x: BAR_MARGIN, y: top, width: width - 2 * BAR_MARGIN, fill: color };
  const isLow = floor - top < VALUE_POINTS + CAP_POINTS;
  return (
    <LiveSvg isResting width={width} height={height}>
      <Rect {...bar} height={floor - top} rx={3} fillOpacity={isHeard ? 0.3 : 0.07} />
      <Rect {...bar} height={CAP_POINTS} rx={1.5} fillOpacity={isHeard ? 1 : 0.4} />
      <Text
        x={width / 2}
        y={(isLow ? top : floor) - VALUE_BASELINE}
        textAnchor="middle"
        fontFamily={textStyles.readout.fontFamily}
        fontSize={fittedSize(bar.width)}
        fill={isHeard ? palette.text : color}
      >
        {isUsed ? LANES[lane].text(step) : '—'}
      </Text>
    </LiveSvg>
  );
}
