import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { depth, palette, radii, withAlpha } from '../../constants/theme.js';

const MARGIN_POINTS = 3;
const RADIUS = radii.panel;

function roundedOutline({ left, top, width, height }) {
  const corner = (x, y) => `a${RADIUS} ${RADIUS} 0 0 1 ${x * RADIUS} ${y * RADIUS}`;
  const [across, down] = [width - 2 * RADIUS, height - 2 * RADIUS];
  return `M${left + RADIUS} ${top}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

function frameAround(box, area) {
  const left = Math.max(0, box.left - MARGIN_POINTS);
  const top = Math.max(0, box.top - MARGIN_POINTS);
  return {
    left,
    top,
    width: Math.min(area.width, box.right + MARGIN_POINTS) - left,
    height: Math.min(area.height, box.bottom + MARGIN_POINTS) - top,
  };
}

/**
 * Darkens all of `area` but `box`, which may be null. Unless it `isLive`, what is in the box lies
 * under a veil, as the tour takes its touches.
 */
export default function Spotlight({ area, box, isLive }) {
  const frame = box && frameAround(box, area);
  const outline = `M0 0H${area.width}V${area.height}H0z${frame ? roundedOutline(frame) : ''}`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={area.width} height={area.height}>
        <Path d={outline} fillRule="evenodd" fill={palette.scrim} />
      </Svg>
      {frame ? (
        <View style={[styles.ring, !isLive && styles.veil, frame]} testID="tour-highlight" />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: withAlpha(palette.amber, 0.22) },
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: palette.amber,
    borderRadius: RADIUS,
    ...depth.glow(palette.amber),
  },
});
