import { StyleSheet, View } from 'react-native';
import { depth, palette, radii } from '../../constants/theme.js';
import useMeasuredSize from './useMeasuredSize.js';

/** A recessed screen. A function child is given its `{ width, height }` once it is laid out. */
export default function Display({ style, children, ...viewProps }) {
  const [size, onLayout, ref] = useMeasuredSize();
  const isMeasured = typeof children === 'function';
  return (
    <View style={[styles.display, style]} {...viewProps}>
      {isMeasured ? (
        <View style={StyleSheet.absoluteFill} ref={ref} onLayout={onLayout}>
          {size && children(size)}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.display,
    boxShadow: `${depth.recessed.boxShadow}, 0 1px 0 ${palette.hairline}`,
  },
});
