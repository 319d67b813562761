import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useIsShort from '../chassis/useIsShort.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import SectionFrame from '../sections/SectionFrame.js';
import ExtraSource from './ExtraSource.js';
import NoisePicture from './NoisePicture.js';
import OscillatorStrip from './OscillatorStrip.js';
import SubPicture from './SubPicture.js';

const TALL_STAGE_POINTS = 520;

/**
 * A layer's four sources: two oscillators, the sub and the noise. A tablet has the oscillators side
 * by side, each with its picture over its knobs.
 */
export default function OscillatorPage({ layerPath, accent }) {
  const { t } = useTranslation();
  const isTall = !useIsShort(TALL_STAGE_POINTS);
  const layer = { layerPath, accent };
  const knob = { path: layerPath, accent };
  return (
    <SectionFrame inner row={!isTall}>
      <SectionFrame inner row={isTall}>
        <OscillatorStrip {...layer} isTall={isTall} index={0} />
        <OscillatorStrip {...layer} isTall={isTall} index={1} />
      </SectionFrame>
      <SectionFrame inner row={isTall} style={isTall ? styles.extrasBelow : styles.extrasBeside}>
        <ExtraSource {...layer} level="subLevel" Picture={isTall && SubPicture}>
          <ParameterRotary {...knob} name="subLevel" />
        </ExtraSource>
        <ExtraSource {...layer} level="noiseLevel" Picture={isTall && NoisePicture}>
          <ParameterRotary {...knob} name="noiseLevel" />
          <ParameterRotary {...knob} name="noiseColor" owner={t('parameters.names.noiseLevel')} />
        </ExtraSource>
      </SectionFrame>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  extrasBeside: { flex: 0.25 },
  extrasBelow: { flex: 0.36 },
});
