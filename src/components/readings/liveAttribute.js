// SVG parts with an attribute that is set without rendering. The web has its own version.
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

export const LiveGroup = Animated.createAnimatedComponent(G);
export const LivePath = Animated.createAnimatedComponent(Path);

/** Returns the props for one of these parts, and the function that sets its attribute. */
export function useLiveAttribute(name, initial) {
  const shared = useSharedValue(initial);
  const animatedProps = useAnimatedProps(() => ({ [name]: shared.get() }), [name, shared]);
  return [{ animatedProps }, (value) => shared.set(value)];
}
