import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import Display from '../chassis/Display.js';
import Panel from '../chassis/Panel.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PatchSegments from '../controls/PatchSegments.js';
import PatchStepper from '../controls/PatchStepper.js';
import PatchToggle from '../controls/PatchToggle.js';
import OscillatorPicture from '../oscillators/OscillatorPicture.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import LayerStatus from './LayerStatus.js';

const KNOBS = ['volume', 'pan', 'glide'];

/** One layer's channel strip. */
export default function LayerStrip({ layer }) {
  const { t } = useTranslation();
  const gap = useSectionGap();
  const isRoomy = usePanelScale() > 1;
  const { path, letter, accent } = layer;
  const owner = t('common.layer', { letter });
  const isPoly = usePatchValue(`${path}.voiceMode`) === 'poly';
  const isUnison = usePatchValue(`${path}.unison`) === 'three';
  const color = usePatchValue(`${path}.enabled`) ? accent : palette.textMuted;

  return (
    <Panel role="group" aria-label={owner} style={[styles.strip, { gap, padding: gap }]}>
      <View style={styles.row}>
        <PatchToggle path={`${path}.enabled`} label={owner} accent={accent} style={styles.button} />
        <LayerStatus layer={layer} />
      </View>
      {isRoomy && (
        <Display style={styles.fill}>
          {(size) => <OscillatorPicture layerPath={path} index={0} color={color} {...size} />}
        </Display>
      )}
      <View style={styles.row}>
        {KNOBS.map((name) => (
          <ParameterRotary
            key={name}
            size={isRoomy ? 48 : 52}
            {...{ path, name, owner, accent }}
            style={styles.knob}
          />
        ))}
      </View>
      <View>
        <PatchSegments
          path={`${path}.voiceMode`}
          label={`${owner} ${t('parameters.names.voiceMode')}`}
          labelOf={(mode) => t(`parameters.voiceMode.${mode}`)}
          accent={color}
        />
        <View style={styles.row}>
          <PatchStepper
            path={`${path}.voices`}
            label={t('parameters.names.voices')}
            accent={color}
            disabled={!isPoly}
            style={styles.fill}
          />
          <PatchToggle
            path={`${path}.unison`}
            label={t('parameters.names.unison')}
            value={isUnison}
            onChange={(on) => setPatchValue(`${path}.unison`, on ? 'three' : 'off')}
            accent={accent}
            style={styles.button}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, justifyContent: 'space-between' },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  button: { width: '33%' },
  knob: { flex: 1, minWidth: 0 },
});
