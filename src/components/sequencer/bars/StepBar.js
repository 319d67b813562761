import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { tapHaptic } from '../../../services/haptics.js';
import { recordRest, recordTie } from '../../../store/sequencer/recording.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import PanelButton from '../../controls/PanelButton.js';
import useTouchSize from '../../controls/useTouchSize.js';
import HistoryButtons from '../../header/HistoryButtons.js';
import LaneTabs from './LaneTabs.js';
import RestButton from './RestButton.js';
import StepValue from './StepValue.js';

const STEP_CONTROLS_WIDTH = 4.6;

/** The bottom row. In step recording, two wide buttons take the place of the step's value. */
export default function StepBar() {
  const { t } = useTranslation();
  const size = useTouchSize();
  const isStepRecording = useSequencerStore((state) => state.recording === 'step');
  const fillButton = (name, fill) => (
    <PanelButton
      active
      accent={palette.red}
      label={t(`sequencer.${name}`)}
      accessibilityLabel={t(`sequencer.record.${name}`)}
      onPress={() => {
        tapHaptic();
        fill();
      }}
      style={styles.fillButton}
      testID={`record-${name}`}
    />
  );
  return (
    <View style={styles.row}>
      <LaneTabs />
      <View style={[styles.row, { width: STEP_CONTROLS_WIDTH * size }]}>
        {isStepRecording ? fillButton('rest', recordRest) : <StepValue />}
        {isStepRecording ? fillButton('tie', recordTie) : <RestButton />}
      </View>
      <HistoryButtons testIdStart="sequencer-" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fillButton: { flex: 1 },
});
