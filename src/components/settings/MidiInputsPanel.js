import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { gaps } from '../../constants/theme.js';
import { useMidiStore } from '../../store/midiStore.js';
import Display from '../chassis/Display.js';
import MidiAccessNotice from './MidiAccessNotice.js';
import MidiInputRow from './MidiInputRow.js';
import SettingsPanel from './SettingsPanel.js';

export default function MidiInputsPanel() {
  const { t } = useTranslation();
  const { access, inputs } = useMidiStore();
  return (
    <SettingsPanel title={t('settings.inputs')} share={5}>
      <Display style={styles.display}>
        <ScrollView contentContainerStyle={styles.list}>
          {access === 'granted' && inputs.length > 0 ? (
            inputs.map((input) => <MidiInputRow key={input.id} {...input} />)
          ) : (
            <MidiAccessNotice access={access} />
          )}
        </ScrollView>
      </Display>
    </SettingsPanel>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, margin: 2 },
  list: { flexGrow: 1, padding: gaps.tight },
});
