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
import PatternLayerChoice from './PatternLayerChoice.js';
import PictureCard from './PictureCard.js';
import SwingRotary from './SwingRotary.js';

const SETTINGS_POINTS = 290;

export default function ArpPanel() {
  const { t } = useTranslation();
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
        <View style={styles.controls}>
          <PatchStepper path="arp.octaves" label={t('sequencer.octaves')} style={styles.wide} />
          <PatchPicker
            path="arp.rate"
            label={t('sequencer.rate')}
            columns={6}
            style={styles.narrow}
          />
        </View>
        <View style={styles.controls}>
          <PatternLayerChoice isStacked />
          <PatchRotary path="arp.gate" label={t('sequencer.lanes.gate')} />
          <SwingRotary />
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
  controls: { flexDirection: 'row', alignItems: 'center' },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
