import { useTranslation } from 'react-i18next';
import { tapHaptic } from '../../../services/haptics.js';
import { isRest } from '../../../session/edits/steps.js';
import { usePatchStore } from '../../../store/patchStore.js';
import { toggleRest } from '../../../store/sequencer/stepEdits.js';
import { useSequencerStore } from '../../../store/sequencerStore.js';
import PanelButton from '../../controls/PanelButton.js';

function toggleSelectedRest() {
  tapHaptic();
  toggleRest(useSequencerStore.getState().selected);
}

export default function RestButton() {
  const { t } = useTranslation();
  const index = useSequencerStore((state) => state.selected);
  const isResting = usePatchStore((state) => isRest(state.patch.seq.steps[index]));
  return (
    <PanelButton
      role="switch"
      label={t('sequencer.rest')}
      active={isResting}
      aria-checked={isResting}
      onPress={toggleSelectedRest}
      testID="step-rest"
    />
  );
}
