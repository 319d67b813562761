import { StyleSheet, View } from 'react-native';
import { palette, radii, shading, withAlpha } from '../../constants/theme.js';
import Shading from '../chassis/Shading.js';

/** The moulded top of a button, a little smaller than its touch target. `lit` is a colour. */
export default function ButtonCap({ pressed, lit, style, children }) {
  return (
    <View style={[styles.cap, pressed && styles.pressed, style]}>
      <Shading
        colors={pressed || lit ? shading.buttonPressed : shading.button}
        radius={radii.control}
      />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.rim,
          lit && {
            borderColor: withAlpha(lit, 0.7),
            borderTopColor: withAlpha(lit, 0.7),
            backgroundColor: withAlpha(lit, 0.14),
            boxShadow: `0 0 8px ${withAlpha(lit, 0.35)}`,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cap: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: 3,
    marginHorizontal: 2,
    paddingHorizontal: 8,
    borderRadius: radii.control,
    boxShadow: '0 2px 3px rgba(0, 0, 0, 0.65)',
  },
  pressed: { transform: [{ translateY: 1 }], boxShadow: '0 0 1px rgba(0, 0, 0, 0.9)' },
  rim: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderTopColor: palette.litEdge,
    pointerEvents: 'none',
  },
});
