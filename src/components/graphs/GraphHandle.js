import { palette, typefaces } from '../../constants/theme.js';
import { Circle, G, Text } from './liveShapes';

/** How far a graph keeps its handles from its edges, so that they are drawn whole. */
export const HANDLE_INSET = 15;

/** A point of a graph that can be dragged. Goes inside an Svg. */
export default function GraphHandle({ x, y, color, label, testID }) {
  return (
    <G>
      <Circle cx={x} cy={y} r={HANDLE_INSET - 1} fill={color} fillOpacity={0.18} />
      <Circle testID={testID} cx={x} cy={y} r={9} fill={color} />
      {label ? (
        <Text
          x={x}
          y={y + 4}
          textAnchor="middle"
          fontFamily={typefaces.label}
          fontSize={12}
          fill={palette.textOnLight}
        >
          {label}
        </Text>
      ) : null}
    </G>
  );
}
