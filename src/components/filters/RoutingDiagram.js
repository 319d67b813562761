import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { palette, typefaces } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';

// Drawn on a 140 × 60 grid.
const DRAWINGS = {
  serial: {
    wires: 'M8 30H132',
    boxes: [
      [47, 30],
      [90, 30],
    ],
  },
  parallel: {
    wires: 'M8 30H34M34 15H102V45H34ZM102 30H132',
    boxes: [
      [68, 15],
      [68, 45],
    ],
  },
};
const ARROW_HEAD = 'M127 25l5 5-5 5';

/** The way that a layer's sound takes through its two filters. */
export default function RoutingDiagram({ layerPath, accent, width, height }) {
  const { wires, boxes } = DRAWINGS[usePatchValue(`${layerPath}.filterRouting`)];
  const colors = [
    usePatchValue(`${layerPath}.filters.0.enabled`),
    usePatchValue(`${layerPath}.filters.1.enabled`),
  ].map((isEnabled) => (isEnabled ? accent : palette.textMuted));
  return (
    <Svg width={width} height={height} viewBox="0 0 140 60" aria-hidden>
      <Path d={wires + ARROW_HEAD} fill="none" stroke={palette.textMuted} strokeLinejoin="round" />
      {boxes.map(([x, y], index) => (
        <G key={index}>
          <Rect
            {...{ x: x - 14, y: y - 10, width: 28, height: 20, rx: 5 }}
            fill={palette.panelDeep}
            stroke={colors[index]}
            strokeWidth={1.5}
            strokeDasharray={colors[index] === accent ? undefined : '2 3'}
          />
          <Text
            {...{ x, y: y + 4.5 }}
            textAnchor="middle"
            fontFamily={typefaces.label}
            fontSize={13}
            fill={colors[index]}
          >
            {index + 1}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
