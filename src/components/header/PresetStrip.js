import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import { stepPreset } from '../../store/presetFlow.js';
import Well from '../chassis/Well.js';
import Glyph from '../chassis/Glyph.js';
import Led from '../chassis/Led.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';
import TouchSurface from '../controls/TouchSurface.js';
import useTouchSize from '../controls/useTouchSize.js';
import { tourTarget } from '../tour/tourTargets.js';

/** The loaded preset's name, which is also Browse, between previous and next; then Save. */
export default function PresetStrip({ onOpen }) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const name = usePatchStore((state) => state.patch.name);
  const dirty = usePatchStore((state) => state.dirty);
  const renderStep = (direction, action, icon) => (
    <TouchSurface
      label={t(`common.header.${action}`)}
      onPress={() => stepPreset(direction)}
      style={[styles.step, { width: size }]}
      testID={`preset-${action}`}
    >
      <Glyph name={icon} size={16} />
    </TouchSurface>
  );
  return (
    <>
      <View ref={tourTarget('presets')} collapsable={false} style={styles.strip}>
        <Well />
        {renderStep(-1, 'previous', 'left')}
        <TouchSurface
          label={t(dirty ? 'common.header.browseEdited' : 'common.header.browse', { name })}
          onPress={() => onOpen('Browser')}
          style={styles.browse}
          testID="browse"
        >
          <View style={styles.line}>
            {dirty ? (
              <View testID="dirty">
                <Led color={palette.amber} />
              </View>
            ) : null}
            <Legend
              kind="body"
              size={16}
              color={palette.text}
              style={styles.name}
              testID="preset-name"
            >
              {name}
            </Legend>
          </View>
          <View style={[styles.line, styles.hint]}>
            <Glyph name="list" size={11} color={palette.textMuted} />
            <Legend>{t('common.header.browseShort')}</Legend>
          </View>
        </TouchSurface>
        {renderStep(1, 'next', 'right')}
      </View>
      <PanelButton
        ref={tourTarget('save')}
        icon="save"
        label={t('common.header.save')}
        color={dirty ? palette.amber : palette.textSoft}
        onPress={() => onOpen('Save')}
        testID="save"
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', marginLeft: 2 },
  step: { alignItems: 'center', justifyContent: 'center' },
  browse: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: gaps.tight + 1 },
  name: { flexShrink: 1 },
  hint: { marginTop: -1 },
});
