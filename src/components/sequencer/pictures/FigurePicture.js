import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

/** A run of notes as a staircase. `figure` holds each one's height, counted from 0. */
export default function FigurePicture({ figure, color, width, height }) {
  const stepWidth = width / figure.length;
  const thickness = Math.min(12, Math.max(3, height / 8));
  const rise = (height - thickness) / Math.max(...figure);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {figure.map((level, place) => (
          <Rect
            key={place}
            x={place * stepWidth + 1}
            y={height - thickness - level * rise}
            width={Math.max(1, stepWidth - 2)}
            height={thickness}
            rx={2}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}
