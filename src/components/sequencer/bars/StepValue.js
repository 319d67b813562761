import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { laneField } from '../../../store/sequencer/lanes.js';
import { nudgeStep, setLaneValue } from '../../../store/sequencer/stepEdits.js';
import { useStep } from '../../../store/sequencer/stepViews.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import LedToggle from '../../controls/LedToggle.js';
import ValueStepper from '../../controls/ValueStepper.js';
import useOneUndo from '../gestures/useOneUndo.js';

/** − value + for the selected step in the chosen lane. A tie is a switch. */
export default function StepValue() {
  const { t } = useTranslation();
  const lane = useSequencerStore((state) => state.lane);
  const index = useSequencerStore((state) => state.selected);
  const step = useStep('written', index);
  const valueGesture = useOneUndo(lane);
  const number = index + 1;
  const control = {
    label: t('sequencer.step', { number }),
    accessibilityLabel: t('sequencer.laneOfStep', { lane: t(`sequencer.lanes.${lane}`), number }),
    onChange: (value) => setLaneValue(lane, index, value),
    style: styles.control,
    testID: 'step-value',
  };
  if (lane === 'tie') {
    const label = t('sequencer.tieStep', { number });
    return <LedToggle {...control} label={label} value={step.tie} accent={palette.teal} />;
  }
  return (
    <ValueStepper
      {...control}
      field={laneField(lane)}
      value={lane === 'note' && step.note !== null ? step.pitch : step[lane]}
      onStep={(rowCount) => nudgeStep(lane, index, rowCount)}
      {...valueGesture}
    />
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
});
