import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme.js';
import Led from '../chassis/Led.js';
import Legend from '../chassis/Legend.js';
import ButtonCap from './ButtonCap.js';
import TouchSurface from './TouchSurface.js';
import useTouchSize from './useTouchSize.js';

/** A latching button, with a lamp above its label. */
export default function LedToggle({
  label,
  accessibilityLabel = label,
  value,
  onChange,
  accent = palette.green,
  style,
  ...surfaceProps
}) {
  const size = useTouchSize();
  return (
    <TouchSurface
      role="switch"
      label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[{ minWidth: size, height: size }, style]}
      {...surfaceProps}
    >
      {({ pressed }) => (
        <ButtonCap pressed={pressed} lit={value ? accent : null} style={styles.cap}>
          <Led on={value} color={accent} size={3} width={16} />
          <Legend color={value ? palette.text : palette.textSoft} style={styles.label}>
            {label}
          </Legend>
        </ButtonCap>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  cap: { flexDirection: 'column', gap: 4, paddingTop: 3, paddingHorizontal: 6 },
  label: { maxWidth: '100%' },
});
