import { StyleSheet } from 'react-native';
import { palette, TOUCH_POINTS } from '../../constants/theme.js';
import Glyph from '../chassis/Glyph.js';
import TouchSurface from '../controls/TouchSurface.js';

/** An icon at the end of a preset's row. */
export default function RowButton({ icon, color = palette.textMuted, ...surfaceProps }) {
  return (
    <TouchSurface style={styles.button} {...surfaceProps}>
      <Glyph name={icon} size={16} color={color} />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_POINTS, alignItems: 'center', justifyContent: 'center' },
});
