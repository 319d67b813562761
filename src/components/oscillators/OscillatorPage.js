import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Panel from '../chassis/Panel.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import SectionFrame from '../sections/SectionFrame.js';
import OscillatorStrip from './OscillatorStrip.js';

/** A layer's four sources: two oscillators, the sub and the noise. */
export default function OscillatorPage({ layerPath, accent }) {
  const { t } = useTranslation();
  const knob = { path: layerPath, accent };
  return (
    <SectionFrame inner row>
      <SectionFrame inner>
        <OscillatorStrip {...{ layerPath, accent }} index={0} />
        <OscillatorStrip {...{ layerPath, accent }} index={1} />
      </SectionFrame>
      <SectionFrame inner style={styles.extras}>
        <Panel style={styles.plate}>
          <View style={styles.row}>
            <ParameterRotary {...knob} name="subLevel" />
          </View>
        </Panel>
        <Panel style={styles.plate}>
          <View style={styles.row}>
            <ParameterRotary {...knob} name="noiseLevel" />
            <ParameterRotary {...knob} name="noiseColor" owner={t('parameters.names.noiseLevel')} />
          </View>
        </Panel>
      </SectionFrame>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  extras: { flex: 0.25 },
  plate: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
});
