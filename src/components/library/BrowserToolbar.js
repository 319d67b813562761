import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { setFilter } from '../../store/libraryStore.js';
import { requestNewPreset } from '../../store/presetFlow.js';
import { openShareMenu } from '../../store/transferStore.js';
import Legend from '../chassis/Legend.js';
import { shieldSecondTap } from '../chassis/tapShieldStore.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PanelButton from '../controls/PanelButton.js';
import SegmentedChoice from '../controls/SegmentedChoice.js';
import AuditionButton from './AuditionButton.js';
import LoadPicker from './LoadPicker.js';
import SearchField from './SearchField.js';

const ORIGINS = ['factory', 'user'];

/** Below this, words give way to the search field. */
const NARROW_BELOW_POINTS = 720;

export default function BrowserToolbar({ filter, count }) {
  const { t } = useTranslation();
  const scale = usePanelScale();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW_POINTS;
  const countText = t('library.count', { count });
  return (
    <View style={styles.bar}>
      <SegmentedChoice
        label={t('library.tabs')}
        options={ORIGINS.map((value) => ({ value, label: t(`library.${value}`) }))}
        value={filter.origin}
        onChange={(origin) => setFilter({ origin })}
        style={{ width: 140 * scale }}
        testID="tab"
      />
      <SearchField value={filter.query} onChange={(query) => setFilter({ query })}>
        <Legend
          kind="readout"
          color={palette.textMuted}
          role="status"
          aria-label={countText}
          style={!filter.query && styles.lastInField}
          testID="preset-count"
        >
          {isNarrow ? count : countText}
        </Legend>
      </SearchField>
      <AuditionButton showLabel={!isNarrow} />
      <LoadPicker />
      <PanelButton
        icon="share"
        label={t('library.transfer.menu')}
        onPress={openShareMenu}
        testID="share"
      />
      <PanelButton
        showLabel
        icon="plus"
        label={t('library.new')}
        onPress={() => {
          shieldSecondTap();
          requestNewPreset();
        }}
        testID="new"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight },
  lastInField: { marginRight: 12 },
});
