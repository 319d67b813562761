import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANES } from '../../../store/sequencer/lanes.js';
import { selectLane, useSequencerStore } from '../../../store/sequencerStore.js';
import useMeasuredSize from '../../chassis/useMeasuredSize.js';
import usePanelScale from '../../chassis/usePanelScale.js';
import SegmentedChoice from '../../controls/SegmentedChoice.js';

const FULL_NAMES_POINTS = 490;

export default function LaneTabs() {
  const { t } = useTranslation();
  const lane = useSequencerStore((state) => state.lane);
  const [size, onLayout] = useMeasuredSize();
  const scale = usePanelScale();
  const names = size?.width >= FULL_NAMES_POINTS * scale ? 'lanes' : 'lanesShort';
  return (
    <View onLayout={onLayout} style={styles.tabs}>
      <SegmentedChoice
        label={t('sequencer.lane')}
        options={LANES.map((value) => ({
          value,
          label: t(`sequencer.${names}.${value}`),
          accessibilityLabel: t(`sequencer.lanes.${value}`),
        }))}
        value={lane}
        onChange={selectLane}
        testID="lane-tab"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});
