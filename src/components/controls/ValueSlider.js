import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { toNormalized } from '../../preset/taper.js';
import { formatValue } from '../../utils/valueText.js';
import Legend from '../chassis/Legend.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import { faderPosition } from './faderGeometry.js';
import FaderPicture from './FaderPicture';
import { CONTAINED } from './isolation.js';
import Readout from './Readout.js';
import { restingPosition } from './restingPosition.js';
import SteadyDetector from './SteadyDetector.js';
import useFieldAccess from './useFieldAccess.js';
import useTouchSize from './useTouchSize.js';
import useValueDrag from './useValueDrag.js';

/** A horizontal fader in one row: label, track and value. */
export default function ValueSlider({
  label,
  accessibilityLabel = label,
  showLabel = true,
  field,
  value,
  onChange,
  format = (shown) => formatValue(field, shown),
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
    positionAt: (x) => faderPosition(x, track.width),
    testID,
  });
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
          <FaderPicture
            position={toNormalized(field, value)}
            origin={restingPosition(field)}
            color={disabled ? palette.textMuted : accent}
            thumbColor={isTouched ? accent : palette.text}
            isTouched={isTouched}
            width={track?.width}
            height={size}
          />
        </View>
      </SteadyDetector>
      <Readout
        {...control}
        accent={accent}
        style={{ height: size, width: size + 12 }}
        testID={testID && `${testID}-value`}
      >
        <Legend kind="readout" numberOfLines={0} style={[styles.value, { lineHeight: size }]}>
          {format(value)}
        </Legend>
      </Readout>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { flex: 1, alignSelf: 'stretch', cursor: 'pointer' },
  value: {
    ...CONTAINED,
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    textAlign: 'center',
  },
});
