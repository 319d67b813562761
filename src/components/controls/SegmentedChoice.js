import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import Well from '../chassis/Well.js';
import Segment from './Segment.js';
import useTouchSize from './useTouchSize.js';

/** One of a few `options`, each `{ value, label, icon?, iconPath?, accent? }`, side by side or `isStacked`. */
export default function SegmentedChoice({
  label,
  options,
  value,
  onChange,
  accent = palette.violet,
  isStacked = false,
  disabled,
  style,
  testID,
}) {
  const size = useTouchSize();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      testID={testID}
      style={[
        isStacked ? { height: size * options.length } : [styles.row, { height: size }],
        style,
      ]}
    >
      <Well />
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          option={option}
          isChosen={option.value === value}
          accent={option.accent ?? accent}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          testID={option.testID ?? (testID && `${testID}-${option.value}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
