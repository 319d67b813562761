import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { gaps, palette, textStyles } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import Well from '../chassis/Well.js';
import TouchSurface from '../controls/TouchSurface.js';
import useTouchSize from '../controls/useTouchSize.js';
import { TEXT_FIELD_PROPS } from '../controls/textFieldProps.js';

const MAX_QUERY_LENGTH = 100;

/** `children` stand at the field's end. */
export default function SearchField({ value, onChange, children }) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.field, { height: size }]}>
      <Well style={isFocused && styles.focused} />
      <Glyph name="search" color={isFocused ? palette.violet : palette.textMuted} />
      <TextInput
        {...TEXT_FIELD_PROPS}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        aria-label={t('library.searchLabel')}
        placeholder={t('library.search')}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        testID="search"
      />
      {children}
      {value ? (
        <TouchSurface
          label={t('library.clearSearch')}
          onPress={() => onChange('')}
          style={[styles.clear, { width: size }]}
          testID="search-clear"
        >
          <Glyph name="close" size={16} />
        </TouchSurface>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  focused: { borderColor: palette.violet },
  input: {
    ...textStyles.body,
    position: 'relative',
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: gaps.normal,
    paddingVertical: 0,
    // Under 16 points, Safari zooms the page in on a focused field.
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
