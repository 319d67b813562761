import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { palette } from '../../constants/theme.js';
import { toNormalized } from '../../preset/taper.js';
import Legend from '../chassis/Legend.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import Readout from './Readout.js';
import useFieldAccess from './useFieldAccess.js';
import useTouchSize from './useTouchSize.js';
import useValueDrag from './useValueDrag.js';

const THUMB_POINTS = 20;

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
  return (
    <View style={[styles.row, { height: size }, style]}>
      {showLabel ? <Legend>{label}</Legend> : null}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View {...access} onLayout={onLayout} style={styles.track} testID={testID}>
          {/* The slider only draws: on the web its own touches follow any finger, even one on a key. */}
          <View aria-hidden style={styles.picture}>
            <Slider
              value={toNormalized(field, value)}
              minimumTrackTintColor={disabled ? palette.textMuted : accent}
              maximumTrackTintColor={palette.chassisDeep}
              thumbTintColor={isTouched ? accent : palette.text}
              style={{ height: size }}
            />
          </View>
        </View>
      </GestureDetector>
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
  picture: { pointerEvents: 'none' },
});
