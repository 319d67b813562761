import { StyleSheet, View } from 'react-native';
import { palette, radii, TOUCH_POINTS, withAlpha } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import Legend from '../chassis/Legend.js';
import TouchSurface from './TouchSurface.js';

/** One option of a SegmentedChoice. */
export default function Segment({ option, isChosen, accent, style, faceStyle, ...surfaceProps }) {
  const color = isChosen ? accent : palette.textMuted;
  const hasIcon = Boolean(option.icon ?? option.iconPath);
  return (
    <TouchSurface
      role="radio"
      label={option.accessibilityLabel ?? option.label}
      aria-checked={isChosen}
      style={[styles.segment, style]}
      {...surfaceProps}
    >
      <View
        style={[
          styles.face,
          faceStyle,
          isChosen && {
            borderColor: withAlpha(accent, 0.65),
            backgroundColor: withAlpha(accent, 0.16),
            boxShadow: `0 0 8px ${withAlpha(accent, 0.3)}`,
          },
        ]}
      >
        {hasIcon ? (
          <Glyph name={option.icon} path={option.iconPath} color={color} size={22} />
        ) : (
          <Legend color={color} style={styles.label}>
            {option.label}
          </Legend>
        )}
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_POINTS,
    paddingVertical: 5,
    paddingHorizontal: 3,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { maxWidth: '100%' },
});
