import { useWindowDimensions } from 'react-native';
import { FULL_STAGE_POINTS, TOUCH_POINTS } from '../../constants/theme.js';
import { deckHeight } from '../keyboard/deckHeight.js';

/** Whether a browser's toolbars leave a screen less than `stagePoints`, so that it must pack tighter. */
export default function useIsShort(stagePoints = FULL_STAGE_POINTS) {
  const { height } = useWindowDimensions();
  return height - TOUCH_POINTS - deckHeight(height) < stagePoints;
}
