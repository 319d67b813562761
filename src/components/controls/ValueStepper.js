import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import Well from '../chassis/Well.js';
import Glyph from '../chassis/Glyph.js';
import Readout from './Readout.js';
import { stepValue } from './stepValue.js';
import TouchSurface from './TouchSurface.js';
import useTouchSize from './useTouchSize.js';

const REPEAT_MS = 90;

/** − value +. Holding a side repeats. `onStep(±1)` replaces the field's own step. */
export default function ValueStepper({
  label,
  accessibilityLabel = label,
  showLabel = true,
  field,
  value,
  onChange,
  onStep,
  onGestureStart,
  onGestureEnd,
  format,
  parse,
  accent = palette.violet,
  disabled = false,
  style,
  testID,
}) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const renderSide = (direction, action, icon, limit) => (
    <TouchSurface
      label={t(`common.control.${action}`, { label: accessibilityLabel })}
      onPress={() => (onStep ? onStep(direction) : onChange(stepValue(field, value, direction)))}
      onPressIn={onGestureStart}
      onPressOut={onGestureEnd}
      repeatMs={REPEAT_MS}
      disabled={disabled || value === limit}
      style={[styles.side, { width: size }]}
      testID={testID && `${testID}-${action}`}
    >
      <Glyph name={icon} size={16} color={accent} />
    </TouchSurface>
  );
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.row, { height: size }, style]}
      testID={testID}
    >
      <Well />
      {renderSide(-1, 'decrease', 'minus', field.min)}
      <Readout
        {...{ field, value, onChange, format, parse, accent, disabled }}
        label={accessibilityLabel}
        isAdjustable
        onStep={onStep && ((steps) => onStep(Math.sign(steps)))}
        caption={showLabel ? label : null}
        size={13}
        style={styles.value}
        textTestID={testID && `${testID}-value`}
      />
      {renderSide(1, 'increase', 'plus', field.max)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { alignItems: 'center', justifyContent: 'center' },
  value: { flexGrow: 1, flexShrink: 1 },
});
