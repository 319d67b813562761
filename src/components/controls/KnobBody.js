import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, shading } from '../../constants/theme.js';
import Shading from '../chassis/Shading.js';

const CAP_SHARE = 0.8;

const disc = (diameter) => ({ width: diameter, height: diameter, borderRadius: diameter / 2 });

/** The turned metal of a rotary. The light falls from above, so it never rotates. */
function KnobBody({ diameter }) {
  return (
    <View style={[styles.skirt, disc(diameter)]}>
      <Shading colors={shading.knobSkirt} radius={diameter / 2} />
      <View style={[styles.cap, disc(diameter * CAP_SHARE)]}>
        <Shading colors={shading.knobCap} radius={(diameter * CAP_SHARE) / 2} />
      </View>
    </View>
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
