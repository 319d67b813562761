import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import ButtonCap from './ButtonCap.js';
import TouchSurface from './TouchSurface.js';
import useTouchSize from './useTouchSize.js';

/**
 * A hardware button. With an `icon` it shows that alone, and `label` is its accessible name,
 * unless `showLabel` is set. `active` lights it in `accent`.
 */
export default function PanelButton({
  label,
  accessibilityLabel = label,
  icon,
  showLabel = !icon,
  active = false,
  accent = palette.violet,
  color = active ? accent : palette.textSoft,
  style,
  ...surfaceProps
}) {
  const size = useTouchSize();
  return (
    <TouchSurface
      label={accessibilityLabel}
      style={[{ minWidth: size, height: size }, style]}
      {...surfaceProps}
    >
      {({ pressed }) => (
        <ButtonCap pressed={pressed} lit={active ? accent : null}>
          {icon ? <Glyph name={icon} color={color} size={Math.round(size * 0.41)} /> : null}
          {showLabel ? (
            <Legend size={12} color={color} style={styles.label}>
              {label}
            </Legend>
          ) : null}
        </ButtonCap>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
