import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Activity, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Shading from '../components/chassis/Shading.js';
import { shading } from '../constants/theme.js';
import { HOME_ROUTE, ROUTES } from './routes.js';

export const ZOOM_MS = 240;

const TIMING = { duration: ZOOM_MS, easing: Easing.out(Easing.cubic) };
const FROM_NOWHERE = { offsetX: 0, offsetY: 0, scaleX: 1, scaleY: 1 };

function isCoveredIn({ routes }, key) {
  const index = routes.findIndex((route) => route.key === key);
  return index >= 0 && routes.slice(index + 1).some((route) => !ROUTES[route.name].isOverlay);
}

/**
 * Zooms a screen out of `route.params.zoomFrom` and back into it, or fades one that has none.
 * Once covered, the screen is put to sleep: it neither renders nor can be reached.
 */
export default function ScreenFrame({ route, navigation, children }) {
  const isFocused = useIsFocused();
  const isCovered = useNavigationState((state) => isCoveredIn(state, route.key));
  const [hasSettled, setSettled] = useState(false);
  const progress = useSharedValue(route.name === HOME_ROUTE ? 1 : 0);
  const from = route.params?.zoomFrom ?? FROM_NOWHERE;

  useEffect(() => {
    progress.set(withTiming(1, TIMING));
    return navigation.addListener('transitionStart', ({ data }) => {
      if (data.closing && !navigation.getState().routes.some(({ key }) => key === route.key)) {
        progress.set(withTiming(0, TIMING));
      }
    });
  }, [navigation, progress, route.key]);

  useEffect(() => {
    if (!isCovered) return undefined;
    const timer = setTimeout(() => setSettled(true), ZOOM_MS * 1.5);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isCovered]);

  const zoom = useAnimatedStyle(() => {
    const remaining = 1 - progress.get();
    return {
      opacity: Math.min(1, progress.get() * 2),
      transform: [
        { translateX: from.offsetX * remaining },
        { translateY: from.offsetY * remaining },
        { scaleX: 1 + (from.scaleX - 1) * remaining },
        { scaleY: 1 + (from.scaleY - 1) * remaining },
      ],
    };
  }, [from, progress]);

  return (
    <Animated.View style={[styles.frame, zoom, !isFocused && styles.untouchable]}>
      <Activity mode={isCovered && hasSettled ? 'hidden' : 'visible'}>
        <View style={styles.fill} inert={!isFocused} testID={`screen-${route.name}`}>
          {ROUTES[route.name].isOverlay ? null : <Shading colors={shading.chassis} />}
          {children}
        </View>
      </Activity>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, ...Platform.select({ web: { visibility: 'visible' } }) },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
