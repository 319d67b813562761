import { Modal, StyleSheet, View } from 'react-native';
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
      <GestureHandlerRootView style={styles.fill}>
        {/* A browser gives this the first focus, so no button opens ringed or armed. */}
        <View tabIndex={-1} style={[styles.fill, styles.unringed]}>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
});
