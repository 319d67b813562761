import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { Circle, G, LiveSvg, Path } from '../graphs/liveShapes';
import KnobBody from './KnobBody.js';

// The picture is drawn on a 44 × 44 grid.
const CENTRE = 22;
const RING_RADIUS = 18.5;
const KNURL_RADIUS = 13;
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

// The grooves around the knob's edge are the dashes of one circle, and turn by their offset.
const GROOVES = 20;
const GROOVE_WIDTH = 1.2;
const GROOVE_PITCH = (2 * Math.PI * KNURL_RADIUS) / GROOVES;
const KNURL_DASHES = [GROOVE_WIDTH, GROOVE_PITCH - GROOVE_WIDTH];
const knurlOffset = (position) => GROOVE_WIDTH / 2 + (1 - position) * SWEEP_RADIANS * KNURL_RADIUS;

/** A rotary's picture: a ring lit from `origin` to `position`, both 0–1, around the knob. */
export default function Dial({ size, position, origin, accent, isTouched, isMoving, dimmed }) {
  const arc = arcBetween(origin, position);
  const glow = isTouched ? 0.38 : 0.1 + 0.14 * Math.abs(position - origin);
  return (
    <View style={[styles.dial, { width: size, height: size }, dimmed && styles.dimmed]}>
      <KnobBody diameter={Math.round(size * 0.32) * 2} />
      <LiveSvg width={size} height={size} viewBox="0 0 44 44" isResting={!isTouched && !isMoving}>
        <Circle
          cx={CENTRE}
          cy={CENTRE}
          r={KNURL_RADIUS}
          fill="none"
          stroke={palette.chassisDeep}
          strokeWidth={2}
          strokeOpacity={0.55}
          strokeDasharray={KNURL_DASHES}
          strokeDashoffset={knurlOffset(position)}
        />
        <G fill="none" strokeLinecap="round">
          <Path d={TRACK} stroke={palette.chassisDeep} strokeWidth={3.5} />
          <Path d={arc} stroke={accent} strokeWidth={6.5} strokeOpacity={glow} />
          <Path d={arc} stroke={accent} strokeWidth={2.5} />
          <Path
            d={`M${pointAt(position, 4)}L${pointAt(position, 10.5)}`}
            stroke={isTouched ? accent : palette.text}
            strokeWidth={2.2}
          />
        </G>
      </LiveSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  dimmed: { opacity: 0.4 },
});
