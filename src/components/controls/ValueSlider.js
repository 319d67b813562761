import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { toNormalized } from '../../preset/taper.js';
import Legend from '../chassis/Legend.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import Readout from './Readout.js';
import SteadyDetector from './SteadyDetector.js';
import useFieldAccess from './useFieldAccess.js';
import useTouchSize from './useTouchSize.js';
import useValueDrag from './useValueDrag.js';

const THUMB_POINTS = 20;

/** The library lights a track from its left end, and an amount with a sign starts in the middle. */
function CentredTrack({ position, color }) {
  const left = `${100 * Math.min(position, 0.5)}%`;
  const width = `${100 * Math.abs(position - 0.5)}%`;
  return (
    <View style={styles.groove}>
      <View style={[styles.lit, { left, width, backgroundColor: color }]} />
    </View>
  );
}

/** A horizontal fader in one row: label, track and value. */
export default function ValueSlider({
  label,
  accessibilityLabel = label,
  showLabel = true,
  field,
  value,
  onChange,
  format,
  parse,
  accent = palette.violet,
  disabled = false,
  style,
  testID,
}) {
  const size = useTouchSize();
  const control = { label: accessibilityLabel, field, value, onChange, format, disabled };
  const access = useFieldAccess(control);
  const [track, onLayout] = useMeasuredSize();
  const [gesture, isTouched] = useValueDrag({
    ...control,
    positionAt: (x) => (x - THUMB_POINTS / 2) / (track.width - THUMB_POINTS),
  });
  const position = toNormalized(field, value);
  const isBipolar = field.min === -field.max;
  const lit = disabled ? palette.textMuted : accent;
  return (
    <View style={[styles.row, { height: size }, style]} testID={testID && `${testID}-fader`}>
      {showLabel ? <Legend>{label}</Legend> : null}
      <SteadyDetector gesture={gesture} touchAction="pan-y">
        <View
          {...access}
          collapsable={false}
          onLayout={onLayout}
          style={styles.track}
          testID={testID}
        >
          {/* The slider only draws: on the web its own touches follow any finger, even one on a key. */}
          <View aria-hidden style={styles.picture}>
            {isBipolar ? <CentredTrack position={position} color={lit} /> : null}
            <Slider
              value={position}
              minimumTrackTintColor={isBipolar ? 'transparent' : lit}
              maximumTrackTintColor={isBipolar ? 'transparent' : palette.chassisDeep}
              thumbTintColor={isTouched ? accent : palette.text}
              style={{ height: size }}
            />
          </View>
        </View>
      </SteadyDetector>
      <Readout
        {...control}
        parse={parse}
        accent={accent}
        style={{ height: size, width: size + 12 }}
        testID={testID && `${testID}-value`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { flex: 1, cursor: 'pointer' },
  picture: { justifyContent: 'center', pointerEvents: 'none' },
  groove: {
    position: 'absolute',
    left: THUMB_POINTS / 2,
    right: THUMB_POINTS / 2,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.chassisDeep,
  },
  lit: { height: '100%', borderRadius: 2 },
});
