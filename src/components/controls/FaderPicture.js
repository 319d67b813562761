import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { GROOVE_POINTS, THUMB_POINTS } from './faderGeometry.js';

/**
 * A fader's groove, lit from `origin` to `position`, both 0–1, and its thumb. The web has its own
 * version. The slider only draws; its parent takes the touches.
 */
export default function FaderPicture({ position, origin, color, thumbColor, height }) {
  // The library lights a track from its left end only.
  const isCentred = origin > 0;
  const lit = {
    left: `${100 * Math.min(position, origin)}%`,
    width: `${100 * Math.abs(position - origin)}%`,
    backgroundColor: color,
  };
  return (
    <View aria-hidden style={styles.picture}>
      {isCentred ? (
        <View style={styles.groove}>
          <View style={[styles.lit, lit]} />
        </View>
      ) : null}
      <Slider
        value={position}
        minimumTrackTintColor={isCentred ? 'transparent' : color}
        maximumTrackTintColor={isCentred ? 'transparent' : palette.chassisDeep}
        thumbTintColor={thumbColor}
        style={{ height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { justifyContent: 'center', pointerEvents: 'none' },
  groove: {
    position: 'absolute',
    left: THUMB_POINTS / 2,
    right: THUMB_POINTS / 2,
    height: GROOVE_POINTS,
    borderRadius: GROOVE_POINTS / 2,
    backgroundColor: palette.chassisDeep,
  },
  lit: { height: '100%', borderRadius: GROOVE_POINTS / 2 },
});
