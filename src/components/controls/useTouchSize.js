import { TOUCH_POINTS } from '../../constants/theme.js';
import usePanelScale from '../chassis/usePanelScale.js';

/** The height of a row of buttons: 44 points on phones, and somewhat more on large screens. */
export default function useTouchSize() {
  return Math.round(TOUCH_POINTS * (1 + (usePanelScale() - 1) / 2));
}
