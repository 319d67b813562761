import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps } from '../../../constants/theme.js';
import { showSettings, useSequencerStore } from '../../../store/sequencerStore.js';
import PanelButton from '../../controls/PanelButton.js';
import PatchStepper from '../../controls/PatchStepper.js';
import useTouchSize from '../../controls/useTouchSize.js';
import PageButton from './PageButton.js';
import RecordButton from './RecordButton.js';

/** The editor's part of the top row: recording, the overview, the length and the settings. */
export default function PatternBar() {
  const { t } = useTranslation();
  const size = useTouchSize();
  const areSettingsShown = useSequencerStore((state) => state.areSettingsShown);
  return (
    <>
      <RecordButton mode="step" />
      <RecordButton mode="realtime" />
      <View role="radiogroup" aria-label={t('sequencer.pages')} style={styles.overview}>
        <PageButton page={0} />
        <PageButton page={1} />
      </View>
      <PatchStepper
        path="seq.length"
        label={t('sequencer.length')}
        style={{ width: 3 * size + gaps.tight }}
      />
      <PanelButton
        icon="sliders"
        label={t('sequencer.settings')}
        active={areSettingsShown}
        aria-expanded={areSettingsShown}
        onPress={() => showSettings(!areSettingsShown)}
        testID="pattern-settings"
      />
    </>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1, flexDirection: 'row', marginHorizontal: gaps.tight },
});
