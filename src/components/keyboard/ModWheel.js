import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { depth, palette, shading, withAlpha } from '../../constants/theme.js';
import { WHEEL } from '../../engine/playing/inputs.js';
import { setModWheel, usePerformanceStore } from '../../store/performanceStore.js';
import Legend from '../chassis/Legend.js';
import Shading from '../chassis/Shading.js';
import Well from '../chassis/Well.js';
import { SHIFTED } from '../controls/isolation.js';
import SteadyDetector from '../controls/SteadyDetector.js';
import useFieldAccess from '../controls/useFieldAccess.js';
import useTouchSize from '../controls/useTouchSize.js';
import useValueDrag from '../controls/useValueDrag.js';

const RIDGE_POINTS = 6;

const Ridges = memo(function Ridges({ height }) {
  const length = Math.ceil(height / RIDGE_POINTS);
  return Array.from({ length }, (_, index) => <View key={index} style={styles.ridge} />);
});

const shiftedBy = (translateY) => ({ transform: [{ translateY }] });

/** A ribbed wheel that stays where it is left. A double tap returns it to 0. */
export default function ModWheel({ height }) {
  const { t } = useTranslation();
  const width = useTouchSize();
  const value = usePerformanceStore((state) => state.modWheel);
  const control = { field: WHEEL, value, onChange: setModWheel };
  const travel = height - 30;
  const [gesture] = useValueDrag({ ...control, sweepPoints: height * 0.8, editsPatch: false });
  const access = useFieldAccess({ ...control, label: t('common.keyboard.wheel') });
  return (
    <SteadyDetector gesture={gesture}>
      <View {...access} collapsable={false} style={[styles.strip, { width }]} testID="mod-wheel">
        <Well />
        <View style={styles.drum}>
          <Shading colors={shading.wheel} />
          <View style={[styles.moving, shiftedBy(-((value * travel) % RIDGE_POINTS))]}>
            <Ridges height={height} />
          </View>
          <View style={[styles.moving, styles.level, shiftedBy((1 - value) * travel)]}>
            <View style={styles.mark} />
          </View>
        </View>
        <Legend style={styles.name}>{t('common.keyboard.wheelShort')}</Legend>
      </View>
    </SteadyDetector>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 8, paddingTop: 7, paddingBottom: 4, cursor: 'pointer' },
  drum: { flex: 1, overflow: 'hidden', borderRadius: 4, pointerEvents: 'none' },
  ridge: { height: RIDGE_POINTS, borderTopWidth: 2, borderColor: 'rgba(0, 0, 0, 0.45)' },
  // Shifting a part that is painted already costs a swept wheel no layout and no blur.
  moving: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', ...SHIFTED },
  level: { backgroundColor: withAlpha(palette.violet, 0.22) },
  mark: { height: 3, backgroundColor: palette.violet, ...depth.glow(palette.violet) },
  name: { alignSelf: 'center', letterSpacing: 0.4 },
});
