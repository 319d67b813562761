import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '../../constants/theme.js';
import { whole } from '../../preset/fields.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import OptionPicker from '../controls/OptionPicker.js';
import ValueStepper from '../controls/ValueStepper.js';
import MorphRotary from './MorphRotary.js';

// 16 is the first of MIDI's general-purpose controllers.
const CONTROLLER_NUMBER = whole(0, 127, 16, 'count');
const KINDS = ['none', 'modWheel', 'pressure', 'cc'];

const assignNumber = (number) => setPatchValue('morphSource', `cc:${number}`);

/** The crossfade between the layers, and the controller that takes it over. */
export default function MorphControls() {
  const { t } = useTranslation();
  const [kind, number] = (usePatchValue('morphSource') ?? 'none').split(':');

  const assign = (chosen) => {
    if (chosen === 'cc') assignNumber(number ?? CONTROLLER_NUMBER.initial);
    else setPatchValue('morphSource', chosen === 'none' ? null : chosen);
  };

  return (
    <View style={styles.row}>
      <MorphRotary style={styles.knob} />
      <View style={styles.controller}>
        <OptionPicker
          label={t('parameters.names.morphSource')}
          options={KINDS.map((value) => ({ value, label: t(`parameters.morphSource.${value}`) }))}
          value={kind}
          onChange={assign}
          columns={2}
          accent={palette.text}
          testID="morphSource"
        />
        <ValueStepper
          label={t('sound.layers.controllerNumber')}
          field={CONTROLLER_NUMBER}
          value={kind === 'cc' ? Number(number) : null}
          onChange={assignNumber}
          disabled={kind !== 'cc'}
          accent={palette.text}
          testID="morph-controller"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  knob: { width: '28%', minWidth: 0 },
  controller: { flex: 1 },
});
