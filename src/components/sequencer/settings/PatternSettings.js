import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps } from '../../../constants/theme.js';
import { DIRECTIONS } from '../../../preset/enumerations.js';
import Panel from '../../chassis/Panel.js';
import PatchPicker from '../../controls/PatchPicker.js';
import PatchSegments from '../../controls/PatchSegments.js';
import { DIRECTION_GLYPHS } from '../sequencerGlyphs.js';
import ExportControls from './ExportControls.js';
import PatternActions from './PatternActions.js';
import PatternLayerChoice from './PatternLayerChoice.js';
import RootPicker from './RootPicker.js';
import SwingRotary from './SwingRotary.js';

/**
 * It takes the lane's place, so the keys stay in reach while it is open. It has two rows of
 * buttons if `isWide`, and otherwise three, which editorLayout.js counts on.
 */
export default function PatternSettings({ isWide, style }) {
  const { t } = useTranslation();
  return (
    <Panel role="group" aria-label={t('sequencer.settings')} style={[styles.panel, style]}>
      <View style={styles.rows}>
        <View style={styles.row}>
          <PatchPicker
            path="seq.scale"
            label={t('sequencer.scale')}
            labelOf={(scale) => t(`sequencer.scales.${scale}`)}
            style={styles.wide}
          />
          <RootPicker style={styles.narrow} />
          <PatchPicker
            path="seq.rate"
            label={t('sequencer.rate')}
            columns={6}
            style={styles.narrow}
          />
          <PatchSegments
            path="seq.direction"
            label={t('sequencer.direction')}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`sequencer.directions.${value}`),
              iconPath: DIRECTION_GLYPHS[value],
            }))}
          />
          {isWide ? <PatternLayerChoice /> : null}
        </View>
        <View style={styles.row}>
          <PatternActions />
          {isWide ? <ExportControls style={styles.export} /> : null}
        </View>
        {isWide ? null : (
          <View style={styles.row}>
            <PatternLayerChoice />
            <ExportControls style={styles.narrow} />
          </View>
        )}
      </View>
      <SwingRotary />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight, paddingVertical: 2 },
  rows: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row' },
  export: { width: '38%' },
  wide: { flex: 2 },
  narrow: { flex: 1.1 },
});
