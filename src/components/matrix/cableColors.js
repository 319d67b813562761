import { palette, withAlpha } from '../../constants/theme.js';

const COLORS_IN_TURN = [palette.amber, palette.teal, palette.red, palette.violet, palette.green];

/** A cable keeps its slot's colour, in the patch bay and in the list. */
export const cableColor = (slotIndex) => COLORS_IN_TURN[slotIndex % COLORS_IN_TURN.length];

/** For a cable that does nothing: switched off, or ending at an empty effect slot. */
export const GREYED_CABLE = withAlpha(palette.textMuted, 0.55);
