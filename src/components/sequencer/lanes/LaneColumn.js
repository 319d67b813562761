import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import { LANES } from '../../../store/sequencer/lanes.js';
import { nudgeStep } from '../../../store/sequencer/stepEdits.js';
import { useStep } from '../../../store/sequencer/stepViews.js';
import { selectStep, useSequencerStore } from '../../../store/sequencerStore.js';
import { adjustAccess } from '../../controls/accessProps';
import LaneBar from './LaneBar.js';
import NoteBar from './NoteBar.js';
import RatchetStack from './RatchetStack.js';
import TieCell from './TieCell.js';

const PICTURES = { notes: NoteBar, bars: LaneBar, blocks: RatchetStack, switch: TieCell };

const StepPicture = memo(function StepPicture({ index, ...picture }) {
  const Picture = PICTURES[LANES[picture.lane].picture];
  return <Picture step={useStep('written', index)} {...picture} />;
});

/** One step of one lane. To a keyboard or a screen reader it is a slider. */
function LaneColumn({ lane, index, rows, width, height }) {
  const { t } = useTranslation();
  const step = useStep('settledWritten', index);
  const isSelected = useSequencerStore((state) => state.selected === index);
  const { min = 0, max = 1 } = LANES[lane].field;
  const label = t('sequencer.laneOfStep', {
    lane: t(`sequencer.lanes.${lane}`),
    number: index + 1,
  });
  return (
    <View
      {...adjustAccess({
        label,
        text: LANES[lane].text(step, t),
        min,
        max,
        value: Number(step[lane]),
        onStep(rowCount) {
          selectStep(index, lane);
          nudgeStep(lane, index, rowCount);
        },
      })}
      style={[styles.column, isSelected && styles.selected]}
      testID={`seq.steps.${index}.${lane}`}
    >
      <StepPicture {...{ lane, index, rows, width, height }} />
    </View>
  );
}

export default memo(LaneColumn);

const styles = StyleSheet.create({
  column: { flex: 1, cursor: 'pointer', pointerEvents: 'box-only', outlineOffset: -2 },
  selected: { backgroundColor: withAlpha(palette.text, 0.08) },
});
