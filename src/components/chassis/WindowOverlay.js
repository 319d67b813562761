import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useLayoutEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import useAudioStatus from '../audio/useAudioStatus.js';
import { interruptGestures } from '../controls/useGestureLife.js';
import useLatest from '../controls/useLatest.js';
import TapShield from './TapShield.js';
import { shieldSecondTap } from './tapShieldStore.js';
import useBrowserBack from './useBrowserBack';

// A tablet may stand upright, and iOS refuses a modal that can't follow it.
const ORIENTATIONS = ['landscape', 'portrait', 'portrait-upside-down'];

/**
 * A clear layer over the whole window. `onClose` answers Escape and the system's Back, and is called
 * when its screen is left: asleep, it would be unseen and yet swallow every touch.
 */
export default function WindowOverlay({ label, onClose, children }) {
  const navigation = use(NavigationContext);
  const close = useLatest(onClose);
  useBrowserBack(close);
  // Nothing in the app's own window can lie over a modal, so it makes way for "Sound paused".
  const { state } = useAudioStatus();
  const hasSoundStopped = state === 'interrupted' || state === 'failed';

  useEffect(() => {
    if (navigation?.isFocused() === false) close();
    return navigation?.addListener('blur', () => close());
  }, [navigation, close]);

  // A new label is a new page, with other buttons under the finger.
  useLayoutEffect(() => {
    interruptGestures();
    shieldSecondTap();
    return shieldSecondTap;
  }, [label]);

  return (
    <Modal
      visible={!hasSoundStopped}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      aria-label={label}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.fill}>
        {/* A browser gives this the first focus, so no button opens ringed or armed. */}
        <View tabIndex={-1} style={[styles.fill, styles.unringed]}>
          {children}
        </View>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
});
