import { useTranslation } from 'react-i18next';
import { useTimeline } from '../../store/patchStore.js';
import PanelButton from '../controls/PanelButton.js';
import { travel } from './travel.js';

/** Undo and Redo. A view that repeats the header's pair gives its own a `testIdStart`. */
export default function HistoryButtons({ testIdStart = '' }) {
  const { t } = useTranslation();
  const canUndo = useTimeline((state) => state.pastStates.length > 0);
  const canRedo = useTimeline((state) => state.futureStates.length > 0);
  const renderButton = (direction, isPossible) => (
    <PanelButton
      icon={direction}
      label={t(`history.${direction}`)}
      disabled={!isPossible}
      onPress={() => travel(direction)}
      testID={testIdStart + direction}
    />
  );
  return (
    <>
      {renderButton('undo', canUndo)}
      {renderButton('redo', canRedo)}
    </>
  );
}
