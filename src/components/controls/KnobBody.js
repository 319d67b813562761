import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { palette, shading } from '../../constants/theme.js';

const disc = (diameter) => ({ width: diameter, height: diameter, borderRadius: diameter / 2 });

/** The turned metal of a rotary. The light falls from above, so it never rotates. */
function KnobBody({ diameter }) {
  return (
    <LinearGradient colors={shading.knobSkirt} style={[styles.skirt, disc(diameter)]}>
      <LinearGradient colors={shading.knobCap} style={[styles.cap, disc(diameter * 0.8)]} />
    </LinearGradient>
  );
}

export default memo(KnobBody);

const styles = StyleSheet.create({
  skirt: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 3px 5px rgba(0, 0, 0, 0.75), 0 0 0 1px rgba(0, 0, 0, 0.6)',
  },
  cap: { boxShadow: `0 -0.5px 0 ${palette.litEdge}` },
});
