import times from 'lodash/times.js';
import { StyleSheet } from 'react-native';
import { palette, withAlpha } from '../../../constants/theme.js';
import { brightness, stepColor } from '../stepColors.js';

const SHADES = 10;
const ACCENT_BRIGHTNESS = 0.6;

/**
 * An unseen shadow as wide as the playhead's glow. Chromium sorts the whole page into layers again
 * whenever a pad's painted extent changes, and this keeps it the same in every light.
 */
export const STEADY_EXTENT = '0 0 12px transparent';

/** It does the same when a pad becomes opaque, or stops being so. */
export const NEARLY_OPAQUE = 0.99;

// Each shade is a ready style, since the playhead restyles two pads at every step.
function shadesOf(color, innerColor) {
  const shade = (index) => {
    const level = index / (SHADES - 1);
    const halo = level > ACCENT_BRIGHTNESS ? `0 0 12px ${withAlpha(color, 0.75)}` : STEADY_EXTENT;
    return {
      backgroundColor: withAlpha(innerColor, 0.2 + (NEARLY_OPAQUE - 0.2) * level),
      borderColor: withAlpha(color, 0.35 + 0.65 * level),
      boxShadow: `${halo}, inset 0 0 8px ${withAlpha(color, 0.2 + 0.4 * level)}`,
    };
  };
  return StyleSheet.create({ ...times(SHADES, shade) });
}

const SHADES_BY_COLOR = {
  [palette.violet]: shadesOf(palette.violet, palette.violetDeep),
  [palette.teal]: shadesOf(palette.teal, palette.tealDeep),
};

/** The style of a pad that is lit from within by its step's velocity. An accent has a halo. */
export function padLight(step) {
  const lit = SHADES_BY_COLOR[stepColor(step)]?.[Math.round(brightness(step) * (SHADES - 1))];
  return lit ?? (step.isInLoop ? styles.unlit : styles.outside);
}

const styles = StyleSheet.create({
  unlit: {
    backgroundColor: withAlpha(palette.panelDeep, NEARLY_OPAQUE),
    borderColor: palette.panel,
    borderTopColor: palette.panelLight,
  },
  outside: { borderColor: palette.hairline },
});
