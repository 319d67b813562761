import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { gaps, palette, radii, withAlpha } from '../../constants/theme.js';
import { dismissToast, useInterfaceStore } from '../../store/interfaceStore.js';
import useAudioStatus from '../audio/useAudioStatus.js';
import Led from './Led.js';
import Legend from './Legend.js';

const SHORTEST_MS = 3000;
const MS_PER_CHARACTER = 50;

/** A passing message above the keyboard, or under the header. Touches go through it. */
export default function Toast() {
  const { t } = useTranslation();
  const toast = useInterfaceStore((state) => state.toast);
  const message = toast && t(toast.key, toast.values);

  // One raised at launch waits behind the power screen.
  const isInView = useAudioStatus().state === 'running';

  useEffect(() => {
    if (!toast || !isInView) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismissToast, SHORTEST_MS + message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast, message, isInView]);

  return (
    <View role="status" style={[styles.place, toast?.atTop ? styles.top : styles.bottom]}>
      {toast ? (
        <View style={styles.toast} testID="toast">
          <Led color={palette.amber} />
          <Legend kind="body" color={palette.text} numberOfLines={3} style={styles.message}>
            {message}
          </Legend>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: gaps.section,
    right: gaps.section,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  top: { top: gaps.tight },
  bottom: { bottom: gaps.normal },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    paddingVertical: 10,
    paddingHorizontal: gaps.wide,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: withAlpha(palette.amber, 0.7),
    backgroundColor: palette.chassisDeep,
    boxShadow: '0 4px 20px 4px rgba(0, 0, 0, 0.85)',
  },
  message: { flexShrink: 1 },
});
