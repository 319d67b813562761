import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const LANDSCAPE = ['landscape-left', 'landscape-right'];

/** A clear layer over the whole window. `onClose` answers Escape and Android's Back. */
export default function WindowOverlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={LANDSCAPE}
      onRequestClose={onClose}
      aria-label={label}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
