import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import {
  listPresets,
  refreshLibrary,
  setFilter,
  STARRED,
  useLibraryStore,
} from '../../store/libraryStore.js';
import Legend from '../chassis/Legend.js';
import { shieldSecondTap } from '../chassis/tapShieldStore.js';
import PanelButton from '../controls/PanelButton.js';

/** Why the list is empty, and the one action that helps. */
function explain({ t, filter, userPresets, status, onSave }) {
  if (filter.origin === 'user' && userPresets.length === 0) {
    if (status === 'reading') return { title: t('library.reading') };
    if (status === 'failed') {
      return { title: t('library.readFailed'), label: t('library.retry'), act: refreshLibrary };
    }
    return { title: t('library.emptyTitle'), label: t('library.emptyHint'), act: onSave };
  }
  const lacksStars = filter.category === STARRED && !filter.query;
  const title = t(lacksStars ? 'library.noStarsTitle' : 'library.noMatchTitle');
  const origin = filter.origin === 'user' ? 'factory' : 'user';
  const count = listPresets({ ...filter, origin }, userPresets).length;
  if (count > 0 && (filter.query || lacksStars)) {
    const label = t('library.otherTabMatches', { count, tab: t(`library.${origin}`) });
    return { title, label, act: () => setFilter({ origin }) };
  }
  return {
    title,
    label: t('library.showAll'),
    act: () => setFilter({ category: null, query: '' }),
  };
}

export default function EmptyList({ filter, onSave }) {
  const { t } = useTranslation();
  const userPresets = useLibraryStore((state) => state.userPresets);
  const status = useLibraryStore((state) => state.status);
  const { title, label, act } = explain({ t, filter, userPresets, status, onSave });
  return (
    <View style={styles.middle} testID="library-empty">
      <Legend kind="body" size={18} color={palette.text} role="status">
        {title}
      </Legend>
      {act ? (
        <PanelButton
          active
          label={label}
          onPress={() => {
            shieldSecondTap();
            act();
          }}
          style={styles.action}
          testID="empty-action"
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: gaps.normal },
  action: { minWidth: 200 },
});
