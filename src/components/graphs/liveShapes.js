// The SVG parts of a picture that is redrawn at every frame of a drag. The web has its own version.
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

export { Circle, G, Path, Rect, Text } from 'react-native-svg';

/**
 * An Svg in the top left corner of its parent, which takes no room in the layout. Where there are
 * many, those that no finger is moving set `isResting`, which saves a browser a layer for each.
 */
export function LiveSvg({ isResting, ...props }) {
  return <Svg style={styles.corner} {...props} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, left: 0 },
});
