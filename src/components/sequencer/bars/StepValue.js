import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../../constants/theme.js';
import { usePatchStore } from '../../../store/patchStore.js';
import { LANES } from '../../../store/sequencer/lanes.js';
import { nudgeStep, setLaneValue } from '../../../store/sequencer/stepEdits.js';
import { useStep } from '../../../store/sequencer/stepViews.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import { spellingOf } from '../../../utils/keySpelling.js';
import { noteName } from '../../../utils/noteNames.js';
import LedToggle from '../../controls/LedToggle.js';
import ValueStepper from '../../controls/ValueStepper.js';

/** − value + for the selected step in the chosen lane. A tie is a switch. */
export default function StepValue() {
  const { t } = useTranslation();
  const lane = useSequencerStore((state) => state.lane);
  const index = useSequencerStore((state) => state.selected);
  const step = useStep('written', index);
  const spelling = usePatchStore(({ patch }) => spellingOf(patch.seq));
  const nameNote = (note) => (note === null ? '—' : noteName(note, spelling));
  const { field, picture, shown } = LANES[lane];
  const number = index + 1;
  const control = {
    label: t('sequencer.step', { number }),
    accessibilityLabel: t('sequencer.laneOfStep', { lane: t(`sequencer.lanes.${lane}`), number }),
    onChange: (value) => setLaneValue(lane, index, value),
    style: styles.control,
    testID: 'step-value',
  };
  if (picture === 'switch') {
    const label = t('sequencer.tieStep', { number });
    return <LedToggle {...control} label={label} value={step.tie} accent={palette.teal} />;
  }
  return (
    // The key ends a held side, and closes the dialog, if another step takes this one's place.
    <ValueStepper
      key={`${lane} ${index}`}
      {...control}
      field={field}
      value={shown(step)}
      format={picture === 'notes' ? nameNote : undefined}
      onStep={(rowCount) => nudgeStep(lane, index, rowCount)}
    />
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
});
