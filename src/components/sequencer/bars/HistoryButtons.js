import { useTranslation } from 'react-i18next';
import { redoEdit, undoEdit, useHistory } from '../../../store/sequencer/history.js';
import PanelButton from '../../controls/PanelButton.js';

export default function HistoryButtons() {
  const { t } = useTranslation();
  const { canUndo, canRedo } = useHistory();
  const button = (name, isPossible, onPress) => (
    <PanelButton
      icon={name}
      label={t(`sequencer.${name}`)}
      disabled={!isPossible}
      onPress={onPress}
      testID={name}
    />
  );
  return (
    <>
      {button('undo', canUndo, undoEdit)}
      {button('redo', canRedo, redoEdit)}
    </>
  );
}
