import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

/**
 * A gradient that fills its parent, behind the parent's other children. Shadows go on that parent,
 * since iOS clips a gradient's layer to its bounds.
 */
function Shading({ colors, radius = 0 }) {
  return <LinearGradient colors={colors} style={[styles.fill, { borderRadius: radius }]} />;
}

export default memo(Shading);

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
