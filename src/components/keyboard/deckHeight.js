import { FULL_STAGE_POINTS, SMALLEST_STAGE_POINTS, TOUCH_POINTS } from '../../constants/theme.js';
import { clamp } from '../../preset/taper.js';

const SHORT_POINTS = 50;
const PHONE_POINTS = 72;
const TALLEST_POINTS = 200;
const PHONE_HEIGHT = 390;
const SHARE_OF_EXTRA = 0.27;

/**
 * The keyboard takes a share of any height beyond a phone's, and gives way to the screens when a
 * home bar or a browser's toolbar leaves less. Only the smallest stage squeezes it to a button's height.
 */
export function deckHeight(usableHeight) {
  const wanted = PHONE_POINTS + Math.max(0, usableHeight - PHONE_HEIGHT) * SHARE_OF_EXTRA;
  const spareBeside = (stagePoints) => usableHeight - TOUCH_POINTS - stagePoints;
  const least = clamp(spareBeside(SMALLEST_STAGE_POINTS), TOUCH_POINTS, SHORT_POINTS);
  return Math.round(clamp(Math.min(wanted, spareBeside(FULL_STAGE_POINTS)), least, TALLEST_POINTS));
}
