import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { gaps, palette, radii } from '../../constants/theme.js';
import { TAP_GUARD } from '../controls/accessProps';
import Legend from './Legend.js';
import Panel from './Panel.js';
import { noteTouch } from './tapShieldStore.js';
import WindowOverlay from './WindowOverlay.js';

/**
 * A plate over the whole instrument. `onClose` answers the scrim, Escape and Android's Back.
 * One with a text field sets `atTop`, since a phone's keyboard covers the lower two thirds.
 */
export default function Dialog({
  visible = true,
  title,
  label = title,
  onClose,
  atTop = false,
  width = 440,
  testID,
  children,
}) {
  if (!visible) return null;
  const scrimTap = Gesture.Tap()
    .runOnJS(true)
    .onBegin(noteTouch)
    .onStart(() => onClose?.());
  return (
    <WindowOverlay label={label} onClose={onClose}>
      <GestureDetector gesture={scrimTap}>
        <View {...TAP_GUARD} style={[StyleSheet.absoluteFill, styles.scrim]} />
      </GestureDetector>
      <KeyboardAvoidingView behavior="padding" enabled={!atTop} style={styles.clear}>
        <SafeAreaView style={styles.clear}>
          <View style={[styles.clear, styles.stage, atTop && styles.stageTop]}>
            <Panel
              testID={testID}
              collapsable={false}
              onAccessibilityEscape={onClose}
              style={[styles.plate, atTop && styles.plateTop, { maxWidth: width }]}
            >
              {title ? (
                <Legend kind="title" role="heading" numberOfLines={2}>
                  {title}
                </Legend>
              ) : null}
              {children}
            </Panel>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  clear: { flex: 1, pointerEvents: 'box-none' },
  scrim: { backgroundColor: palette.scrim },
  stage: { alignItems: 'center', justifyContent: 'center', padding: gaps.normal },
  stageTop: { justifyContent: 'flex-start' },
  plate: {
    width: '100%',
    maxHeight: '100%',
    // Android lets a touch through a view that has no background, here to the scrim.
    backgroundColor: palette.panelDeep,
    gap: gaps.normal,
    padding: gaps.wide,
    borderRadius: radii.panel + gaps.tight,
  },
  plateTop: { gap: gaps.tight, paddingVertical: gaps.normal },
});
