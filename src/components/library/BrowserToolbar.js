import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { setFilter } from '../../store/libraryStore.js';
import { requestNewPreset } from '../../store/presetFlow.js';
import { openShareMenu } from '../../store/transferStore.js';
import Legend from '../chassis/Legend.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PanelButton from '../controls/PanelButton.js';
import SegmentedChoice from '../controls/SegmentedChoice.js';
import SearchField from './SearchField.js';

const ORIGINS = ['factory', 'user'];

export default function BrowserToolbar({ filter, count }) {
  const { t } = useTranslation();
  const scale = usePanelScale();
  return (
    <View style={styles.bar}>
      <SegmentedChoice
        label={t('library.tabs')}
        options={ORIGINS.map((value) => ({ value, label: t(`library.${value}`) }))}
        value={filter.origin}
        onChange={(origin) => setFilter({ origin })}
        style={{ width: 184 * scale }}
        testID="tab"
      />
      <SearchField value={filter.query} onChange={(query) => setFilter({ query })} />
      <Legend
        kind="readout"
        color={palette.textMuted}
        aria-live="polite"
        style={[styles.count, { width: 84 * scale }]}
        testID="preset-count"
      >
        {t('library.count', { count })}
      </Legend>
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
        onPress={requestNewPreset}
        style={{ minWidth: 80 * scale }}
        testID="new"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight },
  count: { textAlign: 'center' },
});
