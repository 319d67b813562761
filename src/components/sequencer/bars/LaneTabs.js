import chunk from 'lodash/chunk.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANE_NAMES } from '../../../store/sequencer/lanes.js';
import { selectLane, useSequencerStore } from '../../../store/sequencerStore.js';
import useMeasuredSize from '../../chassis/useMeasuredSize.js';
import usePanelScale from '../../chassis/usePanelScale.js';
import SegmentedChoice from '../../controls/SegmentedChoice.js';

const FULL_NAMES_POINTS = 490;

export default function LaneTabs({ rowCount }) {
  const { t } = useTranslation();
  const lane = useSequencerStore((state) => state.lane);
  const [size, onLayout, ref] = useMeasuredSize();
  const scale = usePanelScale();
  const names = size?.width >= FULL_NAMES_POINTS * scale ? 'lanes' : 'lanesShort';
  const options = LANE_NAMES.map((value) => ({
    value,
    label: t(`sequencer.${names}.${value}`),
    accessibilityLabel: t(`sequencer.lanes.${value}`),
    testID: `lane-tab-${value}`,
  }));
  return (
    <View ref={ref} onLayout={onLayout} style={styles.tabs} testID="lane-tab">
      {chunk(options, options.length / rowCount).map((row) => (
        <SegmentedChoice
          key={row[0].value}
          label={t('sequencer.lane')}
          options={row}
          value={lane}
          onChange={selectLane}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});
