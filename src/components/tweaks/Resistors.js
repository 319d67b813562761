import { palette } from '../../constants/theme.js';
import { G, Path, Rect } from '../graphs/liveShapes';
import { board } from './boardColors.js';

// How far each one strays, in degrees and grid units, at full tolerance.
const PARTS = [
  { x: 30, tilt: -13, shift: 5, band: palette.red },
  { x: 55, tilt: 9, shift: -7, band: palette.violetDeep },
  { x: 80, tilt: -5, shift: 8, band: palette.tealDeep },
  { x: 105, tilt: 15, shift: -3, band: palette.red },
  { x: 130, tilt: -9, shift: -6, band: palette.violetDeep },
];

/** A row of resistors that falls out of line as `amount` grows. On a 160 × 100 grid. */
export default function Resistors({ amount }) {
  return PARTS.map(({ x, tilt, shift, band }) => (
    <G key={x}>
      <Path d={`M${x} 10V90`} stroke={board.solder} strokeWidth={1.5} />
      <Path
        d={`M${x} 10h0M${x} 90h0`}
        stroke={board.solder}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <G transform={`translate(${x} ${50 + shift * amount}) rotate(${tilt * amount})`}>
        <Rect
          x={-5}
          y={-18}
          width={15}
          height={42}
          rx={6}
          fill={palette.chassisDeep}
          fillOpacity={0.5}
        />
        <Rect x={-7} y={-21} width={14} height={42} rx={6} fill={board.ceramic} />
        <Path d="M-7-12h14M-7 1h14" stroke={band} strokeWidth={3.5} />
        <Path d="M-7-5.5h14" stroke={palette.chassis} strokeWidth={3.5} />
        <Path d="M-7 12h14" stroke={palette.amber} strokeWidth={3} />
        <Path
          d="M-3.5-16v32"
          stroke={palette.text}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </G>
    </G>
  ));
}
