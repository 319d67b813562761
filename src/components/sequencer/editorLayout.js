// Where the editor's parts go, from a phone's browser to a tablet. `row` is a button's height.
import { TOUCH_POINTS } from '../../constants/theme.js';

const ALL_LANES_POINTS = 480;
const PAD_SHARE = 0.14;
const LOWEST_LANE_POINTS = 80;
const WIDE_ROWS = 18.5;
const HINT_ROWS = 0.36;
const PANEL_RIM_POINTS = 8;

/** `size` is the room under the top row. */
export function editorLayout({ width, height }, row, areSettingsShown) {
  const padHeight = Math.max(TOUCH_POINTS, Math.round(height * PAD_SHARE));
  const hintHeight = Math.round(HINT_ROWS * row);
  const isWide = width >= WIDE_ROWS * row;
  const parts = { padHeight, hintHeight, isWide, isTall: height >= ALL_LANES_POINTS };
  if (!areSettingsShown) {
    const isLaneLow = height - padHeight - hintHeight - row < LOWEST_LANE_POINTS;
    return { ...parts, showsPads: true, stepBar: isLaneLow && isWide ? 'beside' : 'below' };
  }
  // The settings take what they need: first from the bottom row, and then from the pads.
  const spare = height - hintHeight - (isWide ? 2 : 3) * row - PANEL_RIM_POINTS;
  return {
    ...parts,
    showsPads: spare >= padHeight,
    stepBar: spare >= padHeight + row ? 'below' : 'none',
  };
}
