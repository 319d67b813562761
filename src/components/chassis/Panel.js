import { StyleSheet, View } from 'react-native';
import { depth, gaps, palette, radii, shading } from '../../constants/theme.js';
import Legend from './Legend.js';
import Shading from './Shading.js';

/** A raised slate plate, with an optional engraved title. */
export default function Panel({ title, accent, style, children, ...viewProps }) {
  const plate = StyleSheet.flatten([styles.panel, style]);
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <Shading colors={shading.panel} radius={plate.borderRadius - plate.borderWidth} />
      {title ? <Legend color={accent}>{title}</Legend> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: gaps.tight,
    // It shows through the border, which the shading lies within.
    backgroundColor: shading.panel[1],
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderTopColor: palette.litEdge,
    ...depth.raised,
  },
});
