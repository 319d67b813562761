import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { depth, palette, shading, withAlpha } from '../../constants/theme.js';
import { continuous } from '../../preset/fields.js';
import { setModWheel, usePerformanceStore } from '../../store/performanceStore.js';
import Legend from '../chassis/Legend.js';
import Shading from '../chassis/Shading.js';
import Well from '../chassis/Well.js';
import useFieldAccess from '../controls/useFieldAccess.js';
import useTouchSize from '../controls/useTouchSize.js';
import useValueDrag from '../controls/useValueDrag.js';

const WHEEL = continuous(0, 1, 0, 'fraction');
const RIDGE_POINTS = 6;

/** A ribbed wheel that stays where it is left. A double tap returns it to 0. */
export default function ModWheel({ height }) {
  const { t } = useTranslation();
  const width = useTouchSize();
  const value = usePerformanceStore((state) => state.modWheel);
  const control = { field: WHEEL, value, onChange: setModWheel };
  const travel = height - 30;
  const [gesture] = useValueDrag({ ...control, sweepPoints: height * 0.8, editsPatch: false });
  const access = useFieldAccess({ ...control, label: t('common.keyboard.wheel') });
  const ridges = Math.ceil(height / RIDGE_POINTS);
  return (
    <GestureDetector gesture={gesture}>
      <View {...access} style={[styles.strip, { width }]} testID="mod-wheel">
        <Well />
        <View style={styles.drum}>
          <Shading colors={shading.wheel} />
          <View style={{ transform: [{ translateY: -((value * travel) % RIDGE_POINTS) }] }}>
            {Array.from({ length: ridges }, (_, index) => (
              <View key={index} style={styles.ridge} />
            ))}
          </View>
          <View style={[styles.level, { height: `${value * 100}%` }]} />
          <View style={[styles.mark, { transform: [{ translateY: -value * travel }] }]} />
        </View>
        <Legend style={styles.name}>{t('common.keyboard.wheelShort')}</Legend>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 8, paddingTop: 7, paddingBottom: 4, cursor: 'pointer' },
  drum: { flex: 1, overflow: 'hidden', borderRadius: 4, pointerEvents: 'none' },
  ridge: { height: RIDGE_POINTS, borderTopWidth: 2, borderColor: 'rgba(0, 0, 0, 0.45)' },
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: withAlpha(palette.violet, 0.22),
  },
  mark: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 1,
    height: 3,
    backgroundColor: palette.violet,
    ...depth.glow(palette.violet),
  },
  name: { alignSelf: 'center', letterSpacing: 0.4 },
});
