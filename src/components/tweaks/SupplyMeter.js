import range from 'lodash/range.js';

import { palette } from '../../constants/theme.js';
import { Circle, G, Path, Rect } from '../graphs/liveShapes';
import { board } from './boardColors.js';

const FULL_DEGREES = 40;
const TICKS = range(-FULL_DEGREES, FULL_DEGREES + 1, 10);
const WINDINGS = range(31, 71, 4)
  .map((y) => `M14 ${y}h30`)
  .join('');

/** The transformer, and a voltmeter whose needle falls as `amount` grows. On a 160 × 100 grid. */
export default function SupplyMeter({ amount }) {
  return (
    <G>
      <Path d="M44 40h22M44 60h22" stroke={board.solder} strokeWidth={2} />
      <Rect
        x={6}
        y={16}
        width={46}
        height={68}
        rx={4}
        fill={palette.panelLight}
        stroke={palette.chassisDeep}
      />
      <Rect x={13} y={27} width={32} height={46} rx={5} fill={board.copper} />
      <Path d={WINDINGS} stroke={palette.chassisDeep} strokeOpacity={0.4} />
      <Rect
        x={62}
        y={16}
        width={92}
        height={68}
        rx={7}
        fill={palette.chassis}
        stroke={palette.panelLight}
      />
      <Rect
        x={67}
        y={21}
        width={82}
        height={50}
        rx={4}
        fill={palette.amber}
        fillOpacity={1 - 0.45 * amount}
      />
      <G transform="translate(108 76)" stroke={palette.chassis}>
        {TICKS.map((degrees) => (
          <Path
            key={degrees}
            d={`M0-48v${degrees % 20 ? 4 : 8}`}
            transform={`rotate(${degrees})`}
          />
        ))}
        <Path
          d="M0 0v-45"
          strokeWidth={2}
          transform={`rotate(${FULL_DEGREES * (1 - 1.6 * amount)})`}
        />
        <Circle r={6} fill={palette.panelLight} />
      </G>
    </G>
  );
}
