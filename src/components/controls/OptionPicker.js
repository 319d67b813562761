import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import ButtonCap from './ButtonCap.js';
import OptionSheet from './OptionSheet.js';
import TouchSurface from './TouchSurface.js';
import useTouchSize from './useTouchSize.js';

/** A button that shows the chosen option, or `text`, and opens a sheet of them all. */
export default function OptionPicker({
  label,
  showLabel = true,
  options,
  value,
  text = options.find((option) => option.value === value)?.label ?? '—',
  onChange,
  accent = palette.violet,
  columns,
  isCompact,
  disabled,
  style,
  testID,
}) {
  const [isOpen, setOpen] = useState(false);
  const size = useTouchSize();
  return (
    <>
      <TouchSurface
        label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        disabled={disabled}
        style={[{ minWidth: size, height: size }, style]}
        testID={testID}
      >
        {({ pressed }) => (
          <ButtonCap pressed={pressed} style={styles.cap}>
            <View style={styles.lines}>
              {showLabel ? <Legend color={palette.textSoft}>{label}</Legend> : null}
              <Legend kind="body" size={14} color={palette.text}>
                {text}
              </Legend>
            </View>
            <Glyph name="down" size={12} color={accent} />
          </ButtonCap>
        )}
      </TouchSurface>
      {isOpen ? (
        <OptionSheet
          {...{ label, options, value, onChange, accent, columns, isCompact, testID }}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  cap: { gap: 4, paddingRight: 6 },
  lines: { flexGrow: 1, flexShrink: 1 },
});
