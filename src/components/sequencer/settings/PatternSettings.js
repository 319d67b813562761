import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../../constants/theme.js';
import { DIRECTIONS } from '../../../preset/enumerations.js';
import { setPatchValue, usePatchValue } from '../../../store/patchStore.js';
import { clearPattern, copyPage, rotatePattern } from '../../../store/sequencer/stepEdits.js';
import { usePage } from '../../../store/sequencerStore.js';
import { PITCH_CLASS_NAMES } from '../../../utils/noteNames.js';
import Panel from '../../chassis/Panel.js';
import OptionPicker from '../../controls/OptionPicker.js';
import PanelButton from '../../controls/PanelButton.js';
import PatchPicker from '../../controls/PatchPicker.js';
import PatchRotary from '../../controls/PatchRotary.js';
import PatchSegments from '../../controls/PatchSegments.js';
import useOneUndo from '../gestures/useOneUndo.js';
import { DIRECTION_GLYPHS } from '../sequencerGlyphs.js';

const ROOTS = PITCH_CLASS_NAMES.map((label, value) => ({ value, label }));

/** It takes the lane's place, so the pads and the keys stay in reach while it is open. */
export default function PatternSettings({ style }) {
  const { t } = useTranslation();
  const swingGesture = useOneUndo('swing');
  const page = usePage();
  const root = usePatchValue('seq.root');
  const action = (name, icon, onPress, props) => (
    <PanelButton
      showLabel
      label={t(`sequencer.actions.${name}`, { from: page + 1, to: 2 - page })}
      style={styles.action}
      testID={`pattern-${name}`}
      {...{ icon, onPress, ...props }}
    />
  );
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
          <OptionPicker
            label={t('sequencer.root')}
            options={ROOTS}
            value={root}
            onChange={(value) => setPatchValue('seq.root', value)}
            style={styles.narrow}
            testID="seq.root"
          />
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
            style={styles.directions}
          />
        </View>
        <View style={styles.row}>
          {action('rotateLeft', 'left', () => rotatePattern(-1), {
            accessibilityLabel: t('sequencer.actions.rotateLeftName'),
          })}
          {action('rotateRight', 'right', () => rotatePattern(1), {
            accessibilityLabel: t('sequencer.actions.rotateRightName'),
          })}
          {action('copy', 'copy', copyPage)}
          {action('clear', 'trash', clearPattern, { color: palette.red })}
        </View>
      </View>
      <PatchRotary path="seq.swing" label={t('sequencer.swing')} {...swingGesture} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    paddingRight: gaps.normal,
  },
  rows: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-evenly' },
  row: { flexDirection: 'row' },
  wide: { flex: 2 },
  narrow: { flex: 1.1 },
  directions: { flexGrow: 0.6 },
  action: { flexGrow: 1 },
});
