import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { useLibraryStore } from '../../store/libraryStore.js';
import { openUnreadable } from '../../store/transferStore.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';

/** Counts the stored records that the browser has had to skip, and leads to what can be done. */
export default function UnreadableNotice() {
  const { t } = useTranslation();
  const count = useLibraryStore((state) => state.unreadableIds.length);
  const oversizedCount = useLibraryStore((state) => state.oversizedCount);
  if (count === 0) return null;
  return (
    <View style={styles.row}>
      <View role="status" style={styles.notice} testID="unreadable-notice">
        <Glyph name="warning" size={15} color={palette.amber} />
        <Legend kind="body" size={14} color={palette.amber}>
          {t('library.unreadable', { count })}
        </Legend>
        {oversizedCount > 0 ? (
          <Legend kind="body" size={14} color={palette.textMuted} style={styles.detail}>
            {t('library.oversized', { count: oversizedCount })}
          </Legend>
        ) : null}
      </View>
      <PanelButton
        label={t('library.unreadableAction')}
        onPress={openUnreadable}
        testID="unreadable-open"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    padding: gaps.tight,
  },
  detail: { flexShrink: 1 },
});
