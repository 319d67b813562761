import { StyleSheet } from 'react-native';

import { gaps, palette, withAlpha } from '../../constants/theme.js';
import Legend from '../chassis/Legend.js';

/** A line in the corner of a display, for when what it shows is not heard. */
export default function GraphNotice(textProps) {
  return (
    <Legend kind="body" size={13} color={palette.amber} style={styles.notice} {...textProps} />
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: gaps.tight,
    right: gaps.tight,
    paddingHorizontal: gaps.tight,
    borderRadius: gaps.tight,
    backgroundColor: withAlpha(palette.display, 0.85),
    pointerEvents: 'none',
  },
});
