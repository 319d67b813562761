import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { useLibraryStore } from '../../store/libraryStore.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';

/** Counts the stored records that the browser has had to skip. */
export default function UnreadableNotice() {
  const { t } = useTranslation();
  const count = useLibraryStore((state) => state.unreadableCount);
  const oversizedCount = useLibraryStore((state) => state.oversizedCount);
  if (count === 0) return null;
  return (
    <View role="status" style={styles.notice} testID="unreadable-notice">
      <Glyph name="warning" size={15} color={palette.amber} />
      <Legend kind="body" size={14} color={palette.amber}>
        {t('library.unreadable', { count })}
      </Legend>
      {oversizedCount > 0 ? (
        <Legend kind="body" size={14} color={palette.textMuted}>
          {t('library.oversized', { count: oversizedCount })}
        </Legend>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: gaps.normal, padding: gaps.tight },
});
