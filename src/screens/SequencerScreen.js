import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Legend from '../components/chassis/Legend.js';
import usePanelScale from '../components/chassis/usePanelScale.js';
import SegmentedChoice from '../components/controls/SegmentedChoice.js';
import PatternBar from '../components/sequencer/bars/PatternBar.js';
import usePlayOverHint from '../components/sequencer/hints/usePlayOverHint.js';
import PatternEditor from '../components/sequencer/PatternEditor.js';
import ArpPanel from '../components/sequencer/settings/ArpPanel.js';
import ModeCards from '../components/sequencer/settings/ModeCards.js';
import { gaps, palette } from '../constants/theme.js';
import { PARAMETERS } from '../preset/parameters.js';
import { usePatchValue } from '../store/patchStore.js';
import { setPlayMode } from '../store/sequencer/playMode.js';
import { setRecordingMode } from '../store/sequencer/recording.js';

const VIEWS = { off: ModeCards, arp: ArpPanel, seq: PatternEditor };

// Keys must not go on writing into a pattern that is out of sight.
const disarmOnLeaving = () => () => setRecordingMode('off');

export default function SequencerScreen() {
  const { t } = useTranslation();
  const playMode = usePatchValue('playMode');
  const margin = gaps.tight * usePanelScale() ** 2;
  const playOver = usePlayOverHint();
  const ModeView = VIEWS[playMode];
  useFocusEffect(disarmOnLeaving);
  return (
    <View style={[styles.screen, { paddingHorizontal: margin, paddingVertical: margin - 3 }]}>
      <View style={styles.bar}>
        <SegmentedChoice
          label={t('sequencer.playMode')}
          options={PARAMETERS.get('playMode').options.map((value) => ({
            value,
            label: t(`sequencer.modes.${value}`),
            accessibilityLabel: t(`sequencer.modeNames.${value}`),
          }))}
          value={playMode}
          onChange={setPlayMode}
          accent={palette.amber}
          testID="playMode"
        />
        {playMode === 'seq' ? (
          <PatternBar />
        ) : (
          <Legend kind="body" numberOfLines={2} style={styles.hint} testID="mode-hint">
            {playOver ?? t(`sequencer.hints.${playMode}`)}
          </Legend>
        )}
      </View>
      <ModeView />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { flexDirection: 'row' },
  hint: { flex: 1, alignSelf: 'center', marginLeft: gaps.wide },
});
