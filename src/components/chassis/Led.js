import { StyleSheet, View } from 'react-native';
import { depth, palette } from '../../constants/theme.js';

/** A small lamp. It is round, unless `width` makes it a bar. */
export default function Led({ on = true, color = palette.green, size = 6, width = size, style }) {
  const light = on ? [{ backgroundColor: color }, depth.glow(color)] : styles.dark;
  return <View style={[{ width, height: size, borderRadius: size / 2 }, light, style]} />;
}

const styles = StyleSheet.create({
  dark: { backgroundColor: palette.chassis, boxShadow: `0 1px 0 ${palette.litEdge}` },
});
