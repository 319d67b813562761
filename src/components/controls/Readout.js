import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, TOUCH_POINTS } from '../../constants/theme.js';
import { formatValue } from '../../utils/valueText.js';
import Legend from '../chassis/Legend.js';
import TouchSurface from './TouchSurface.js';
import useFieldAccess from './useFieldAccess.js';
import ValueEntry from './ValueEntry.js';

/**
 * A value with its unit; a tap lets it be typed. `caption` is a line above it, and `children`
 * replace its whole face. `format(value)` replaces the field's own unit.
 * One that has no knob beside it sets `isAdjustable`, for arrow keys and screen readers.
 * `Accessory` is a further control for the dialog, whose `onChange` sets the value at once.
 */
export default function Readout({
  label,
  caption,
  field,
  value,
  onChange,
  format = (shown) => formatValue(field, shown),
  accent = palette.violet,
  color,
  size,
  isAdjustable = false,
  onStep,
  Accessory,
  disabled,
  textTestID,
  children,
  style,
  ...surfaceProps
}) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const text = format(value);
  const startTyping = () => setTyping(true);
  const access = useFieldAccess({
    label,
    field,
    value,
    onChange,
    onStep,
    format,
    disabled,
    onPress: startTyping,
  });
  return (
    <>
      <TouchSurface
        label={t('common.control.type', { label, value: text })}
        onPress={startTyping}
        disabled={disabled}
        {...(isAdjustable && access)}
        style={[styles.readout, style]}
        {...surfaceProps}
      >
        {caption ? <Legend style={styles.line}>{caption}</Legend> : null}
        {children ?? (
          <Legend kind="readout" size={size} color={color} style={styles.line} testID={textTestID}>
            {text}
          </Legend>
        )}
      </TouchSurface>
      {isTyping ? (
        <ValueEntry
          {...{ label, field, value, format, accent, Accessory, onChange }}
          onClose={() => setTyping(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { minWidth: TOUCH_POINTS, alignItems: 'center', justifyContent: 'center' },
  line: { maxWidth: '100%' },
});
