import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { fromNormalized, toNormalized } from '../../preset/taper.js';
import { roundValue } from '../../utils/valueText.js';
import Legend from '../chassis/Legend.js';
import Readout from './Readout.js';
import useFieldAccess from './useFieldAccess.js';
import useTouchSize from './useTouchSize.js';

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
  return (
    <View style={[styles.row, { height: size }, style]}>
      {showLabel ? <Legend>{label}</Legend> : null}
      <View {...access} style={styles.track} testID={testID}>
        <View aria-hidden>
          <Slider
            value={toNormalized(field, value)}
            onValueChange={(position) =>
              onChange(roundValue(field, fromNormalized(field, position)))
            }
            disabled={disabled}
            tapToSeek
            minimumTrackTintColor={accent}
            maximumTrackTintColor={palette.chassisDeep}
            thumbTintColor={palette.text}
            style={{ height: size }}
          />
        </View>
      </View>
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
  track: { flex: 1 },
});
