import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterKindEdit } from '../../session/edits/filters.js';
import { setPatchValues, usePatchStore, usePatchValue } from '../../store/patchStore.js';
import Panel from '../chassis/Panel.js';
import PatchPicker from '../controls/PatchPicker.js';
import PatchToggle from '../controls/PatchToggle.js';
import { explainUnheard } from '../sections/explainUnheard.js';
import ParameterRotary, { SNUG } from '../sections/ParameterRotary.js';
import { useSectionGap } from '../sections/SectionFrame.js';

const KNOBS = ['cutoff', 'resonance', 'drive', 'keyTrack', 'envAmount'];
const DIODE_KNOBS = [...KNOBS, 'squelch'];

export default function FilterCard({ layerPath, index, accent }) {
  const { t } = useTranslation();
  const gap = useSectionGap();
  const path = `${layerPath}.filters.${index}`;
  const owner = t('sound.filters.name', { number: index + 1 });
  const type = usePatchValue(`${path}.type`);
  const hasSquelch = type === 'diode';
  const choose = (name) => (value) => {
    setPatchValues(filterKindEdit(usePatchStore.getState().patch, path, { [name]: value }));
    explainUnheard(`${path}.${name}`);
  };

  return (
    <Panel role="group" aria-label={owner} style={[styles.fill, { gap, padding: gap }]}>
      <View style={styles.row}>
        <PatchToggle path={`${path}.enabled`} label={owner} accent={accent} style={styles.power} />
        <PatchPicker
          path={`${path}.type`}
          label={t('parameters.names.type')}
          labelOf={(each) => t(`parameters.filterType.${each}`)}
          onChange={choose('type')}
          accent={accent}
          style={styles.fill}
        />
        {type === 'svf' && (
          <PatchPicker
            path={`${path}.mode`}
            label={t('parameters.names.mode')}
            labelOf={(mode) => t(`parameters.filterMode.${mode}`)}
            onChange={choose('mode')}
            columns={2}
            accent={accent}
            style={styles.fill}
          />
        )}
      </View>
      <View style={styles.row}>
        {(hasSquelch ? DIODE_KNOBS : KNOBS).map((name) => (
          <ParameterRotary
            key={name}
            {...{ path, name, owner, accent }}
            style={hasSquelch ? SNUG : null}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  power: { width: '25%' },
});
