import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { layerModeEdits } from '../../session/edits/layers.js';
import { setPatchValues, usePatchStore, usePatchValue } from '../../store/patchStore.js';
import { setLearning, usePerformanceStore } from '../../store/performanceStore.js';
import PanelButton from '../controls/PanelButton.js';
import PatchSegments from '../controls/PatchSegments.js';
import PatchStepper from '../controls/PatchStepper.js';

function chooseMode(mode) {
  const { liveMorph } = usePerformanceStore.getState();
  setPatchValues(layerModeEdits(usePatchStore.getState().patch, mode, liveMorph));
}

/** Stack or Split, and the split note with Learn. */
export default function SplitControls() {
  const { t } = useTranslation();
  const isSplit = usePatchValue('layerMode') === 'split';
  const isLearning = usePerformanceStore((state) => state.learning);

  // A Learn left waiting out of sight would swallow a later note.
  useEffect(() => (isSplit ? () => setLearning(false) : undefined), [isSplit]);

  return (
    <>
      <PatchSegments
        path="layerMode"
        label={t('parameters.names.layerMode')}
        labelOf={(mode) => t(`parameters.layerMode.${mode}`)}
        onChange={chooseMode}
        accent={palette.text}
      />
      <View style={styles.row}>
        <PatchStepper
          path="splitNote"
          label={t('parameters.names.splitNote')}
          accent={palette.text}
          disabled={!isSplit}
          style={styles.note}
        />
        <PanelButton
          label={t(isLearning ? 'sound.layers.learning' : 'sound.layers.learn')}
          active={isLearning}
          accent={palette.amber}
          disabled={!isSplit}
          onPress={() => setLearning(!isLearning)}
          style={styles.learn}
          testID="learn"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  note: { flex: 1 },
  learn: { width: '36%' },
});
