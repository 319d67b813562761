import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import Display from '../chassis/Display.js';
import Panel from '../chassis/Panel.js';
import usePanelScale from '../chassis/usePanelScale.js';
import PatchSegments from '../controls/PatchSegments.js';
import PatchToggle from '../controls/PatchToggle.js';
import OscillatorPicture from '../oscillators/OscillatorPicture.js';
import ParameterRotary from '../sections/ParameterRotary.js';
import { useSectionGap } from '../sections/SectionFrame.js';
import LayerStatus from './LayerStatus.js';

const KNOBS = ['volume', 'pan', 'glide'];
const UNISON_KNOBS = ['unisonDetune', 'unisonWidth'];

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

  const knob = { path, owner, accent };

  return (
    <Panel
      role="group"
      aria-label={owner}
      style={[styles.strip, isRoomy ? { gap, padding: gap } : styles.narrow]}
    >
      <View>
        <View style={styles.row}>
          <PatchToggle
            path={`${path}.enabled`}
            label={owner}
            accent={accent}
            style={styles.power}
          />
          <PatchSegments
            path={`${path}.voiceMode`}
            label={`${owner} ${t('parameters.names.voiceMode')}`}
            labelOf={(mode) => t(`parameters.voiceMode.${mode}`)}
            accent={color}
            style={styles.fill}
          />
        </View>
        <LayerStatus layer={layer} />
      </View>
      {isRoomy && (
        <Display style={styles.fill}>
          {(size) => <OscillatorPicture layerPath={path} index={0} color={color} {...size} />}
        </Display>
      )}
      <View style={styles.row}>
        {KNOBS.map((name) => (
          <ParameterRotary key={name} {...knob} name={name} style={styles.knob} />
        ))}
        <ParameterRotary {...knob} name="voices" disabled={!isPoly} style={styles.knob} />
      </View>
      <View style={styles.row}>
        <PatchToggle
          path={`${path}.unison`}
          label={t('parameters.names.unison')}
          value={isUnison}
          onChange={(on) => setPatchValue(`${path}.unison`, on ? 'three' : 'off')}
          accent={accent}
          style={styles.fill}
        />
        {UNISON_KNOBS.map((name) => (
          <ParameterRotary key={name} {...knob} name={name} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, justifyContent: 'space-between' },
  narrow: { paddingHorizontal: 2 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  power: { width: '31%' },
  knob: { flex: 1, minWidth: 0 },
});
