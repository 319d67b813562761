import { useWindowDimensions } from 'react-native';
import { FULL_STAGE_POINTS, TOUCH_POINTS } from '../../constants/theme.js';
import { deckHeight } from '../keyboard/deckHeight.js';

/** Whether a browser's toolbars leave a screen less than its full height, so that it must pack tighter. */
export default function useIsShort() {
  const { height } = useWindowDimensions();
  return height - TOUCH_POINTS - deckHeight(height) < FULL_STAGE_POINTS;
}
