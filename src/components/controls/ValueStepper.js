import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import Well from '../chassis/Well.js';
import Readout from './Readout.js';
import StepperSide from './StepperSide.js';
import { stepValue } from './stepValue.js';
import useLatest from './useLatest.js';
import useTouchSize from './useTouchSize.js';

/** − value +. Holding a side repeats. `onStep(±1)` replaces the field's own step. */
export default function ValueStepper({
  label,
  accessibilityLabel = label,
  showLabel = true,
  field,
  value,
  onChange,
  onStep,
  format,
  accent = palette.violet,
  disabled = false,
  style,
  testID,
}) {
  const size = useTouchSize();
  // A held side keeps the target that it was pressed on, even if the stepper then shows another.
  const held = useRef(null);
  const step = (direction) => {
    const target = held.current ?? { value, onChange };
    target.value = stepValue(field, target.value, direction);
    target.onChange(target.value);
  };
  const side = {
    label: accessibilityLabel,
    accent,
    onStep: useLatest(onStep ?? step),
    onPressIn: useLatest(() => (held.current = { value, onChange })),
    onPressOut: useLatest(() => (held.current = null)),
    testID,
  };
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.row, { height: size }, style]}
      testID={testID}
    >
      <Well />
      <StepperSide {...side} direction={-1} disabled={disabled || value === field.min} />
      <Readout
        {...{ field, value, onChange, format, accent, disabled }}
        label={accessibilityLabel}
        isAdjustable
        onStep={onStep && ((steps) => onStep(Math.sign(steps)))}
        caption={showLabel ? label : null}
        size={13}
        style={styles.value}
        textTestID={testID && `${testID}-value`}
      />
      <StepperSide {...side} direction={1} disabled={disabled || value === field.max} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  value: { flexGrow: 1, flexShrink: 1 },
});
