import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../constants/theme.js';
import KnobBody from './KnobBody.js';

// The picture is drawn on a 44 × 44 grid.
const CENTRE = 22;
const RING_RADIUS = 18.5;
const SWEEP_RADIANS = 1.5 * Math.PI;

function pointAt(position, radius) {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  const [x, y] = [CENTRE + radius * Math.sin(angle), CENTRE - radius * Math.cos(angle)];
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function arcBetween(from, to) {
  const isLong = Math.abs(to - from) * SWEEP_RADIANS > Math.PI;
  const flags = `${Number(isLong)} ${Number(to > from)}`;
  return `M${pointAt(from, RING_RADIUS)}A${RING_RADIUS} ${RING_RADIUS} 0 ${flags} ${pointAt(to, RING_RADIUS)}`;
}

const TRACK = arcBetween(0, 1);

const GROOVES = 20;
const GROOVE_SPACING = (2 * Math.PI) / SWEEP_RADIANS / GROOVES;

/** The grooves around the knob's edge, which turn with it. */
const knurlAt = (position) =>
  Array.from({ length: GROOVES }, (_, index) => position + (index + 0.5) * GROOVE_SPACING)
    .map((groove) => `M${pointAt(groove, 12)}L${pointAt(groove, 14)}`)
    .join('');

/** A rotary's picture: a ring lit from `origin` to `position`, both 0–1, around the knob. */
export default function Dial({ size, position, origin, accent, isTouched }) {
  const arc = arcBetween(origin, position);
  const glow = isTouched ? 0.38 : 0.1 + 0.14 * Math.abs(position - origin);
  const stroke = { fill: 'none', strokeLinecap: 'round' };
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <KnobBody diameter={Math.round(size * 0.32) * 2} />
      <Svg width={size} height={size} viewBox="0 0 44 44" style={StyleSheet.absoluteFill}>
        <Path {...stroke} d={TRACK} stroke={palette.chassisDeep} strokeWidth={3.5} />
        <Path
          d={knurlAt(position)}
          stroke={palette.chassisDeep}
          strokeWidth={1.2}
          strokeOpacity={0.55}
        />
        <Path {...stroke} d={arc} stroke={accent} strokeWidth={6.5} strokeOpacity={glow} />
        <Path {...stroke} d={arc} stroke={accent} strokeWidth={2.5} />
        <Path
          {...stroke}
          d={`M${pointAt(position, 4)}L${pointAt(position, 10.5)}`}
          stroke={isTouched ? accent : palette.text}
          strokeWidth={2.2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
