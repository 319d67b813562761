import range from 'lodash/range.js';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '../../constants/theme.js';
import { board } from './boardColors.js';

const TRACK_PITCH = 13;
const SCREW_INSET = 13;

/** Buses of four tracks, which jog at 45° as they cross the board. */
function trackPath(width, height) {
  return range(Math.ceil(height / TRACK_PITCH))
    .filter((index) => index % 6 < 4)
    .map((index) => {
      const jogX = width * 0.3 - (index % 6) * 5;
      return `M0 ${index * TRACK_PITCH}H${jogX}l26 26h${width / 3 + (index % 6) * 10 - 26}l26-26H${width}`;
    })
    .join('');
}

/** The board that the open chassis shows, with a screw in each corner. */
export default function CircuitBoard({ width, height }) {
  const screws = [SCREW_INSET, width - SCREW_INSET].flatMap((x) =>
    [SCREW_INSET, height - SCREW_INSET].map((y) => `${x} ${y}`)
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <Rect width={width} height={height} fill={board.laminate} />
      <Path d={trackPath(width, height)} fill="none" stroke={board.track} strokeWidth={2.5} />
      {screws.map((place, index) => (
        <G key={index} transform={`translate(${place}) rotate(${index * 25})`}>
          <Circle r={7} fill={board.solder} stroke={palette.chassisDeep} />
          <Path d="M-4 0h8M0-4v8" stroke={palette.chassisDeep} strokeWidth={1.5} />
        </G>
      ))}
    </Svg>
  );
}
