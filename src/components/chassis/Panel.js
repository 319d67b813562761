import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { depth, gaps, palette, radii, shading } from '../../constants/theme.js';
import Legend from './Legend.js';

/** A raised slate plate, with an optional engraved title. */
export default function Panel({ title, accent, style, children, ...viewProps }) {
  return (
    <LinearGradient colors={shading.panel} style={[styles.panel, style]} {...viewProps}>
      {title ? <Legend color={accent}>{title}</Legend> : null}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: gaps.tight,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderTopColor: palette.litEdge,
    ...depth.raised,
  },
});
