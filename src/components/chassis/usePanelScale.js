import { useWindowDimensions } from 'react-native';
import { clamp } from '../../preset/taper.js';

const REFERENCE_WIDTH = 844;
const REFERENCE_HEIGHT = 390;

/** How much larger than on a phone the panel's parts are drawn: 1 on phones, 1.4 on a tablet. */
export default function usePanelScale() {
  const { width, height } = useWindowDimensions();
  const fit = Math.min(width / REFERENCE_WIDTH, height / REFERENCE_HEIGHT);
  // Large phones spend their extra width on the notch, so they stay at 1.
  return fit < 1.15 ? 1 : clamp(Math.round(fit * 10) / 10, 1, 1.6);
}
