import { Circle, G } from 'react-native-svg';

import { palette } from '../../constants/theme.js';

/** A jack socket: a coloured collar, a steel nut and the hole. Goes inside an Svg. */
export default function Socket({ x, y, radius, color, opacity }) {
  return (
    <G opacity={opacity}>
      <Circle cx={x} cy={y + 1.5} r={radius + 1} fill={palette.chassisDeep} fillOpacity={0.7} />
      <Circle cx={x} cy={y} r={radius} fill={palette.panelLight} stroke={color} strokeWidth={1.5} />
      <Circle
        {...{ cx: x, cy: y, r: radius * 0.55, strokeWidth: radius * 0.18 }}
        fill={palette.chassisDeep}
        stroke={palette.textMuted}
      />
    </G>
  );
}
