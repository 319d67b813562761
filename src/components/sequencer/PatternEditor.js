import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FULL_STAGE_POINTS, gaps } from '../../constants/theme.js';
import { useSequencerStore } from '../../store/sequencerStore.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import useTouchSize from '../controls/useTouchSize.js';
import StepBar from './bars/StepBar.js';
import { editorLayout } from './editorLayout.js';
import HintLine from './hints/HintLine.js';
import Lane from './lanes/Lane.js';
import LaneStack, { LANE_NAME_POINTS } from './lanes/LaneStack.js';
import PadRow from './pads/PadRow.js';
import PatternSettings from './settings/PatternSettings.js';

/** Pads, lanes and the step's controls. A phone shows one lane, and a tall screen all six. */
export default function PatternEditor() {
  const lane = useSequencerStore((state) => state.lane);
  const areSettingsShown = useSequencerStore((state) => state.areSettingsShown);
  const [size, onLayout, ref] = useMeasuredSize();
  const stage = useWindowDimensions();
  const { padHeight, hintHeight, isWide, isTall, showsPads, stepBar } = editorLayout(
    size ?? { width: stage.width, height: FULL_STAGE_POINTS },
    useTouchSize(),
    areSettingsShown
  );
  return (
    <View
      ref={ref}
      onLayout={onLayout}
      style={[styles.fill, stepBar === 'beside' && styles.row]}
      testID="pattern-editor"
    >
      <View style={styles.fill}>
        <View style={isTall && styles.pastNames}>
          {showsPads ? <PadRow style={{ height: padHeight }} /> : null}
          <HintLine height={hintHeight} hasRuler={showsPads} />
        </View>
        <View style={styles.lanes}>
          {isTall ? <LaneStack showsAll={!areSettingsShown} /> : null}
          {isTall || areSettingsShown ? null : <Lane key={lane} lane={lane} />}
          {areSettingsShown ? (
            <PatternSettings isWide={isWide} style={!isTall && styles.fill} />
          ) : null}
        </View>
      </View>
      {stepBar === 'none' ? null : <StepBar isBeside={stepBar === 'beside'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  pastNames: { marginLeft: LANE_NAME_POINTS },
  lanes: { flex: 1, gap: gaps.tight, marginBottom: 2 },
});
