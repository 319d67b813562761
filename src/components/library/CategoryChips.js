import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { gaps, palette } from '../../constants/theme.js';
import { CATEGORIES } from '../../preset/enumerations.js';
import { setFilter, STARRED } from '../../store/libraryStore.js';
import Segment from '../controls/Segment.js';
import useTouchSize from '../controls/useTouchSize.js';

/** The browser's category filter. `chosen` is null for all; tapping the chosen chip clears it. */
function CategoryChips({ chosen }) {
  const { t } = useTranslation();
  const height = useTouchSize();
  const chips = [
    [null, t('library.allCategories')],
    [STARRED, t('library.starred')],
    ...CATEGORIES.map((category) => [category, t(`library.categories.${category}`)]),
  ];
  return (
    <View role="radiogroup" aria-label={t('library.category')} style={{ height }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
      >
        {chips.map(([category, label]) => (
          <Segment
            key={category ?? 'all'}
            option={{ label }}
            isChosen={category === chosen}
            accent={category === STARRED ? palette.amber : palette.violet}
            onPress={() => setFilter({ category: category === chosen ? null : category })}
            style={styles.chip}
            faceStyle={styles.face}
            testID={`category-${category ?? 'all'}`}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export default memo(CategoryChips);

const styles = StyleSheet.create({
  chips: { flexGrow: 1 },
  chip: { flexShrink: 0, paddingHorizontal: 0 },
  face: { paddingHorizontal: gaps.tight + 1 },
});
