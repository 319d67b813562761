import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { usePatchStore } from '../../store/patchStore.js';
import { stepPreset } from '../../store/presetFlow.js';
import Glyph from '../chassis/Glyph.js';
import useMeasuredSize from '../chassis/useMeasuredSize.js';
import Well from '../chassis/Well.js';
import PanelButton from '../controls/PanelButton.js';
import TouchSurface from '../controls/TouchSurface.js';
import useTouchSize from '../controls/useTouchSize.js';
import { tourTarget } from '../tour/tourTargets.js';
import LevelMeter from './LevelMeter.js';
import PresetName from './PresetName.js';

/** The arrows give way before the name gets narrower than this. */
const NARROWEST_NAME_POINTS = 100;

/** The loaded preset's name between previous and next; then Save. */
export default function PresetStrip({ onOpen }) {
  const { t } = useTranslation();
  const size = useTouchSize();
  const dirty = usePatchStore((state) => state.dirty);
  const [measured, onLayout] = useMeasuredSize();
  const width = measured?.width ?? Infinity;
  const hasArrows = width - 2 * size >= NARROWEST_NAME_POINTS;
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
      <View
        ref={tourTarget('presets')}
        collapsable={false}
        onLayout={onLayout}
        style={styles.strip}
      >
        <Well />
        {hasArrows ? renderStep(-1, 'previous', 'left') : null}
        <PresetName width={width - (hasArrows ? 2 * size : 0)} onBrowse={() => onOpen('Browser')} />
        {hasArrows ? renderStep(1, 'next', 'right') : null}
        {measured && <LevelMeter width={width} />}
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
});
