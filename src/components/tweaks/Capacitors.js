import { palette } from '../../constants/theme.js';
import { Circle, G, Path } from '../graphs/liveShapes';
import { board } from './boardColors.js';

const PARTS = [
  { x: 48, y: 50, scale: 1.15 },
  { x: 112, y: 28, scale: 0.62 },
  { x: 118, y: 71, scale: 0.7 },
];

/** Capacitors, from above, that leak and corrode as `amount` grows. On a 160 × 100 grid. */
export default function Capacitors({ amount }) {
  return PARTS.map(({ x, y, scale }) => (
    <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle cx={-3} cy={3} r={24 + 12 * amount} fill={board.copper} fillOpacity={0.35} />
      <Circle cx={2} cy={4} r={29} fill={palette.chassisDeep} fillOpacity={0.6} />
      <Circle r={28} fill={palette.panel} stroke={palette.panelLight} strokeWidth={2} />
      <Path d="M21-12a24 24 0 0 1 0 24" fill="none" stroke={palette.textSoft} strokeWidth={6} />
      <Circle r={19} fill={palette.textMuted} stroke={palette.textSoft} />
      <G fill={board.copper} opacity={amount}>
        <Circle r={19} fillOpacity={0.55} />
        <Circle cx={-4} cy={3} r={9} />
        <Circle cx={8} cy={-7} r={4} />
      </G>
      <Path
        d="M-13 0h26M0-13v26"
        stroke={palette.panelLight}
        strokeWidth={1.5 + 1.5 * amount}
        strokeLinecap="round"
      />
    </G>
  ));
}
