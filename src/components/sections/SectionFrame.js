import { StyleSheet, View } from 'react-native';

import { gaps } from '../../constants/theme.js';
import usePanelScale from '../chassis/usePanelScale.js';

/** The gap between a view's plates: tight on phones, where every point counts. */
export function useSectionGap() {
  return usePanelScale() > 1 ? gaps.normal : gaps.tight;
}

/** Fills the area between the header and the keyboard, or with `inner` a part of that area. */
export default function SectionFrame({ row = false, inner = false, style, ...viewProps }) {
  const gap = useSectionGap();
  return (
    <View
      style={[styles.frame, row && styles.row, { gap, padding: inner ? 0 : gap }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  row: { flexDirection: 'row' },
});
