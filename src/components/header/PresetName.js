import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { tapHaptic } from '../../services/haptics.js';
import { showToast } from '../../store/interfaceStore.js';
import { compare, usePatchStore } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import Glyph from '../chassis/Glyph.js';
import Led from '../chassis/Led.js';
import Legend from '../chassis/Legend.js';
import NameLegend from '../chassis/NameLegend';
import TouchSurface from '../controls/TouchSurface.js';

const SMALL_TYPE_BELOW_POINTS = 150;

function startComparing(isHeld) {
  const { baseline, dirty } = usePatchStore.getState();
  if (!baseline) return showToast('history.compare.neverSaved');
  if (!dirty) return showToast('history.compare.unedited');
  tapHaptic();
  compare(true);
  if (!isHeld) showToast('history.compare.latched');
}

/**
 * The loaded preset's name. A tap browses, and holding it plays the saved version. A keyboard or a
 * screen reader can't hold, so its long press turns that on and the next press turns it off.
 */
export default function PresetName({ width, onBrowse }) {
  const { t } = useTranslation();
  const name = usePatchStore((state) => state.patch.name);
  const dirty = usePatchStore((state) => state.dirty);
  const comparing = usePerformanceStore((state) => state.comparing);
  const isHeld = useRef(false);
  const label = dirty ? 'common.header.browseEdited' : 'common.header.browse';
  const hintColor = comparing ? palette.green : palette.textMuted;
  return (
    <TouchSurface
      label={t(comparing ? 'history.compare.playing' : label, { name })}
      onPress={() => (comparing ? compare(false) : onBrowse())}
      onLongPress={() => (comparing ? compare(false) : startComparing(isHeld.current))}
      longPressLabel={t('history.compare.action')}
      onPressIn={() => (isHeld.current = true)}
      onPressOut={() => {
        isHeld.current = false;
        compare(false);
      }}
      style={() => styles.button}
      testID="browse"
    >
      {({ pressed }) => (
        <View style={[styles.face, pressed && !comparing && styles.pressed]}>
          <View style={styles.line}>
            {dirty ? (
              <View testID="dirty">
                <Led color={comparing ? palette.green : palette.amber} />
              </View>
            ) : null}
            <NameLegend
              name={name}
              size={width < SMALL_TYPE_BELOW_POINTS ? 14 : 16}
              color={palette.text}
              style={styles.name}
              testID="preset-name"
            />
          </View>
          <View style={[styles.line, styles.hint]}>
            <Glyph name={comparing ? 'save' : 'list'} size={11} color={hintColor} />
            <Legend color={hintColor}>
              {t(comparing ? 'history.compare.short' : 'common.header.browseShort')}
            </Legend>
          </View>
        </View>
      )}
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: gaps.tight },
  pressed: { opacity: 0.65 },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: gaps.tight + 1 },
  name: { flexShrink: 1 },
  hint: { marginTop: -1 },
});
