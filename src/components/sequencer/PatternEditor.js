import { StyleSheet, View } from 'react-native';
import { gaps, TOUCH_POINTS } from '../../constants/theme.js';
import { useSequencerStore } from '../../store/sequencerStore.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import EditorHint from './EditorHint.js';
import Lane from './lanes/Lane.js';
import LaneStack, { LANE_NAME_POINTS } from './lanes/LaneStack.js';
import PadRow from './pads/PadRow.js';
import PatternSettings from './settings/PatternSettings.js';
import StepBar from './bars/StepBar.js';

const ALL_LANES_POINTS = 480;
const PAD_SHARE = 0.14;

/** Pads, lanes and the bottom row. A phone shows one lane, and a tall screen all six. */
export default function PatternEditor() {
  const lane = useSequencerStore((state) => state.lane);
  const areSettingsShown = useSequencerStore((state) => state.areSettingsShown);
  const [size, onLayout] = useMeasuredSize();
  const height = size?.height ?? 0;
  const isTall = height >= ALL_LANES_POINTS;
  const padHeight = Math.max(TOUCH_POINTS + 2, Math.round(height * PAD_SHARE));
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <PadRow style={{ height: padHeight, marginLeft: isTall ? LANE_NAME_POINTS : 0 }} />
      <View style={styles.lanes}>
        {isTall ? <LaneStack showsAll={!areSettingsShown} /> : null}
        {isTall || areSettingsShown ? null : <Lane lane={lane} />}
        {areSettingsShown ? <PatternSettings style={!isTall && styles.fill} /> : <EditorHint />}
      </View>
      <StepBar />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lanes: { flex: 1, gap: gaps.tight, marginTop: 3, marginBottom: 1 },
});
