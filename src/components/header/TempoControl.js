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

const POINTS_PER_BPM = 2;
const WHOLE_TEMPO = { ...TEMPO, integer: true };

/** The tempo: tap to type it, or drag it. In a plug-in it only shows the host's. */
export default function TempoControl() {
  const { t } = useTranslation();
  const size = useTouchSize();
  const tempo = usePerformanceStore((state) => state.tempo);
  const [gesture, isTouched] = useValueDrag({
    field: WHOLE_TEMPO,
    value: tempo,
    onChange: setTempo,
    sweepPoints: (TEMPO.max - TEMPO.min) * POINTS_PER_BPM,
    resetPoints: 0,
    disabled: Boolean(pluginHost),
  });
  const shown = String(roundValue(TEMPO, tempo));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: Math.round(size * 1.2) }}>
        <Well />
        <Readout
          label={t('common.header.tempo')}
          isAdjustable={!pluginHost}
          field={TEMPO}
          value={tempo}
          onChange={setTempo}
          accent={palette.amber}
          {...(pluginHost && { onPress: () => showToast('common.header.hostTempo') })}
          style={styles.readout}
          testID="tempo"
        >
          <Legend
            kind="readout"
            size={shown.length > 4 ? 11 : 15}
            color={isTouched ? palette.amber : palette.text}
          >
            {shown}
          </Legend>
          <Legend style={styles.unit}>BPM</Legend>
        </Readout>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  unit: { marginTop: -2 },
});
