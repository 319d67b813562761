import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';
import { Circle, G, LiveSvg, Path } from '../graphs/liveShapes';
import { dotPath } from '../graphs/plot.js';
import ReadingPath from '../readings/ReadingPath.js';
import { useModulationSpan } from '../readings/useModulation.js';
import KnobBody from './KnobBody.js';

// The picture is drawn on a 44 × 44 grid.
const CENTRE = 22;
const RING_RADIUS = 18.5;
const SPAN_RADIUS = 21.2;
const MARK_RADIUS = 2.6;
const KNURL_RADIUS = 13;
const SWEEP_RADIANS = 1.5 * Math.PI;

function placeAt(position, radius) {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  return { x: CENTRE + radius * Math.sin(angle), y: CENTRE - radius * Math.cos(angle) };
}

function pointAt(position, radius) {
  const { x, y } = placeAt(position, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function arcBetween(from, to, radius = RING_RADIUS) {
  const isLong = Math.abs(to - from) * SWEEP_RADIANS > Math.PI;
  const flags = `${Number(isLong)} ${Number(to > from)}`;
  return `M${pointAt(from, radius)}A${radius} ${radius} 0 ${flags} ${pointAt(to, radius)}`;
}

const TRACK = arcBetween(0, 1);

// The grooves around the knob's edge are the dashes of one circle, and turn by their offset.
const GROOVES = 20;
const GROOVE_WIDTH = 1.2;
const GROOVE_PITCH = (2 * Math.PI * KNURL_RADIUS) / GROOVES;
const KNURL_DASHES = [GROOVE_WIDTH, GROOVE_PITCH - GROOVE_WIDTH];
const knurlOffset = (position) => GROOVE_WIDTH / 2 + (1 - position) * SWEEP_RADIANS * KNURL_RADIUS;

const drawMark = ([position]) => dotPath(placeAt(position, RING_RADIUS), MARK_RADIUS);

/** The range over which modulation moves the knob, and a mark where it is now. */
function Modulation({ path, position, span }) {
  const [from, to] = span.map((offset) => clamp(position + offset, 0, 1));
  return (
    <G>
      <Path
        d={arcBetween(from, to, SPAN_RADIUS)}
        fill="none"
        stroke={palette.textSoft}
        strokeWidth={1.4}
      />
      <ReadingPath
        readings={[path]}
        draw={drawMark}
        fill={palette.text}
        stroke={palette.chassisDeep}
        strokeWidth={0.8}
        testID={`${path}-mark`}
      />
    </G>
  );
}

/** A rotary's picture: a ring lit from `origin` to `position`, both 0–1, around the knob. */
export default function Dial({
  path,
  size,
  position,
  origin,
  accent,
  isTouched,
  isMoving,
  dimmed,
}) {
  const span = useModulationSpan(path);
  const arc = arcBetween(origin, position);
  const glow = isTouched ? 0.38 : 0.1 + 0.14 * Math.abs(position - origin);
  return (
    <View style={[styles.dial, { width: size, height: size }, dimmed && styles.dimmed]}>
      <KnobBody diameter={Math.round(size * 0.32) * 2} />
      <LiveSvg
        width={size}
        height={size}
        viewBox="0 0 44 44"
        isResting={!isTouched && !isMoving && !span}
      >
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
        {span && <Modulation {...{ path, position, span }} />}
      </LiveSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  dimmed: { opacity: 0.4 },
});
