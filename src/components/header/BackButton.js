import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import ButtonCap from '../controls/ButtonCap.js';
import TouchSurface from '../controls/TouchSurface.js';

/** Names the section on show, and leaves it. */
export default function BackButton({ title, onPress }) {
  const { t } = useTranslation();
  return (
    <TouchSurface
      label={t('common.header.back', { section: title })}
      onPress={onPress}
      style={styles.button}
      testID="back"
    >
      {({ pressed }) => (
        <ButtonCap pressed={pressed} style={styles.cap}>
          <Glyph name="back" size={16} color={palette.text} />
          <Legend size={12} color={palette.text}>
            {title}
          </Legend>
        </ButtonCap>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  cap: { justifyContent: 'flex-start', gap: gaps.tight + 1 },
});
