import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { palette } from '../../constants/theme.js';
import { TEMPO } from '../../preset/parameters.js';
import { pluginHost } from '../../services/pluginHost';
import { showToast } from '../../store/interfaceStore.js';
import { setTempo, usePerformanceStore } from '../../store/performanceStore.js';
import { roundValue } from '../../utils/valueText.js';
import Well from '../chassis/Well.js';
import Legend from '../chassis/Legend.js';
import Readout from '../controls/Readout.js';
import useTouchSize from '../controls/useTouchSize.js';
import useValueDrag from '../controls/useValueDrag.js';
import TapTempoButton from './TapTempoButton.js';

const POINTS_PER_BPM = 2;
const WHOLE_TEMPO = { ...TEMPO, integer: true };

/** The type size for each length of the number, which is up to 126.25. */
const DIGIT_SIZES = { 5: 13, 6: 11 };

const explainLock = () =>
  showToast(pluginHost ? 'common.header.hostTempo' : 'settings.tempo.fromClock');

/** The tempo: drag it, or tap it to type or tap one in. It only shows a host's or a clock's. */
export default function TempoControl() {
  const { t } = useTranslation();
  const size = useTouchSize();
  const tempo = usePerformanceStore((state) => state.tempo);
  const isExternal = usePerformanceStore((state) => state.isTempoExternal);
  const [gesture, isTouched] = useValueDrag({
    field: WHOLE_TEMPO,
    value: tempo,
    onChange: setTempo,
    sweepPoints: (TEMPO.max - TEMPO.min) * POINTS_PER_BPM,
    resetPoints: 0,
    editsPatch: false,
    disabled: isExternal,
  });
  const shown = String(roundValue(TEMPO, tempo));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: Math.round(size * 1.2) }}>
        <Well />
        <Readout
          // A dialog that is open closes as a clock takes over.
          key={String(isExternal)}
          label={t(isExternal ? 'settings.tempo.externalLabel' : 'common.header.tempo')}
          isAdjustable={!isExternal}
          Accessory={TapTempoButton}
          field={TEMPO}
          value={tempo}
          onChange={setTempo}
          accent={palette.amber}
          {...(isExternal && { onPress: explainLock })}
          style={styles.readout}
          testID="tempo"
        >
          <Legend
            kind="readout"
            size={DIGIT_SIZES[shown.length] ?? 15}
            color={isTouched ? palette.amber : palette.text}
          >
            {shown}
          </Legend>
          <Legend color={isExternal ? palette.green : undefined} style={styles.unit}>
            {isExternal ? t('settings.tempo.external') : 'BPM'}
          </Legend>
        </Readout>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  unit: { marginTop: -2 },
});
