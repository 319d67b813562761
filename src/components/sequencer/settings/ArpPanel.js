import chunk from 'lodash/chunk.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import { ARP_MODES } from '../../../preset/enumerations.js';
import { setPatchValue, usePatchValue } from '../../../store/patchStore.js';
import Panel from '../../chassis/Panel.js';
import usePanelScale from '../../chassis/usePanelScale.js';
import PatchPicker from '../../controls/PatchPicker.js';
import PatchRotary from '../../controls/PatchRotary.js';
import PatchStepper from '../../controls/PatchStepper.js';
import { ARP_FIGURES } from '../pictures/arpFigures.js';
import FigurePicture from '../pictures/FigurePicture.js';
import useOneUndo from '../gestures/useOneUndo.js';
import PictureCard from './PictureCard.js';

const SETTINGS_POINTS = 180;

export default function ArpPanel() {
  const { t } = useTranslation();
  const swingGesture = useOneUndo('swing');
  const scale = usePanelScale();
  const chosen = usePatchValue('arp.mode');
  const renderMode = (mode) => (
    <PictureCard
      key={mode}
      role="radio"
      label={t(`sequencer.arpModes.${mode}`)}
      aria-checked={mode === chosen}
      isLit={mode === chosen}
      onPress={() => setPatchValue('arp.mode', mode)}
      testID={`arp.mode-${mode}`}
    >
      {(size) => (
        <FigurePicture
          figure={ARP_FIGURES[mode]}
          color={mode === chosen ? palette.violet : palette.panelLight}
          {...size}
        />
      )}
    </PictureCard>
  );
  return (
    <View style={[styles.row, styles.view]}>
      <View role="radiogroup" aria-label={t('sequencer.arpMode')} style={styles.modes}>
        {chunk(ARP_MODES, 3).map((modes) => (
          <View key={modes[0]} style={styles.row}>
            {modes.map(renderMode)}
          </View>
        ))}
      </View>
      <Panel style={[styles.settings, { width: SETTINGS_POINTS * scale }]}>
        <PatchStepper path="arp.octaves" label={t('sequencer.octaves')} />
        <PatchPicker path="arp.rate" label={t('sequencer.rate')} columns={6} />
        <View style={styles.knobs}>
          <PatchRotary path="arp.gate" label={t('sequencer.lanes.gate')} />
          <PatchRotary path="seq.swing" label={t('sequencer.swing')} {...swingGesture} />
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: gaps.normal },
  view: { margin: 2, marginBottom: gaps.tight },
  modes: { flex: 1, gap: gaps.normal },
  settings: { justifyContent: 'space-evenly' },
  knobs: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
