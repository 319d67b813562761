import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { depth, gaps, palette, textStyles } from '../../constants/theme.js';
import { synthEngine } from '../../services/audio/synthEngine.js';

const BUTTON_POINTS = 104;

const LAMP_COLORS = {
  off: palette.violet,
  starting: palette.green,
  interrupted: palette.amber,
  failed: palette.red,
};

// So that Enter works at once, rather than after tabbing through the covered instrument.
const takeFocus = (button) => button?.focus({ focusVisible: false });

/** Covers the instrument while it can make no sound, says why, and offers to start it. */
export default function PowerOverlay({ status: { state, reason } }) {
  const { t } = useTranslation();
  const lamp = LAMP_COLORS[state];
  return (
    <View
      testID="audio-gate"
      role="dialog"
      aria-modal
      aria-label={t(`audio.${state}.title`)}
      style={styles.cover}
    >
      <Text role="heading" style={styles.title}>
        {t(`audio.${state}.title`)}
      </Text>
      {/* A plain Pressable fires on `click`, the one event that unlocks audio in every browser. */}
      <Pressable
        ref={takeFocus}
        testID="power"
        role="button"
        aria-label={t(`audio.${state}.action`)}
        onPress={synthEngine.start}
        style={({ pressed }) => [styles.button, depth.glow(lamp), pressed && styles.pressed]}
      >
        <LinearGradient colors={[palette.panelLight, palette.panelDeep]} style={styles.cap}>
          <Svg width={48} height={48} viewBox="0 0 24 24" aria-hidden>
            <Path
              d="M12 3v9M7 6.2a8 8 0 1 0 10 0"
              fill="none"
              stroke={lamp}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          </Svg>
        </LinearGradient>
      </Pressable>
      <Text style={[styles.action, { color: lamp }]} aria-hidden>
        {t(`audio.${state}.action`)}
      </Text>
      <Text role="status" style={styles.explanation}>
        {t(reason ? `audio.reasons.${reason}` : `audio.${state}.explanation`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.wide,
    padding: gaps.section,
    backgroundColor: palette.chassisDeep,
  },
  title: { ...textStyles.title, fontSize: 28, letterSpacing: 6, textAlign: 'center' },
  button: { width: BUTTON_POINTS, height: BUTTON_POINTS, borderRadius: BUTTON_POINTS / 2 },
  pressed: { transform: [{ scale: 0.95 }] },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_POINTS / 2,
    borderWidth: 1,
    borderColor: palette.litEdge,
  },
  action: { ...textStyles.title, fontSize: 13 },
  explanation: { ...textStyles.body, maxWidth: 460, textAlign: 'center' },
});
