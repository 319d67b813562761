import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import { tapHaptic } from '../../../services/haptics.js';
import { recordRest, recordTie } from '../../../store/sequencer/recording.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import PanelButton from '../../controls/PanelButton.js';
import useTouchSize from '../../controls/useTouchSize.js';
import HistoryButtons from '../../header/HistoryButtons.js';
import LaneTabs from './LaneTabs.js';
import RestButton from './RestButton.js';
import StepValue from './StepValue.js';

const STEP_CONTROLS_WIDTH = 5;

/**
 * The lane tabs, the selected step's value and Undo: a row, or a block beside the lane if
 * `isBeside`. In step recording, two wide buttons take the place of the value.
 */
export default function StepBar({ isBeside }) {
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
  const stepControls = (
    <View style={[styles.row, { width: STEP_CONTROLS_WIDTH * size }]}>
      {isStepRecording ? fillButton('rest', recordRest) : <StepValue />}
      {isStepRecording ? fillButton('tie', recordTie) : <RestButton />}
    </View>
  );
  const history = <HistoryButtons testIdStart="sequencer-" />;
  if (isBeside) {
    return (
      <View style={styles.block}>
        {stepControls}
        <View style={styles.row}>
          <LaneTabs rowCount={2} />
          <View>{history}</View>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <LaneTabs rowCount={1} />
      {stepControls}
      {history}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  block: { justifyContent: 'space-between', marginLeft: gaps.tight },
  fillButton: { flex: 1 },
});
