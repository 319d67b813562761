import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import SectionFrame from '../components/sections/SectionFrame.js';
import ControllerPanel from '../components/settings/ControllerPanel.js';
import GeneralPanel from '../components/settings/GeneralPanel.js';
import MidiClockSwitch from '../components/settings/MidiClockSwitch.js';
import MidiInputsPanel from '../components/settings/MidiInputsPanel.js';
import SettingsNote from '../components/settings/SettingsNote.js';
import { pluginHost } from '../services/pluginHost';
import { overMainPanel } from './overMainPanel.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  // Opened directly, since the tour offers itself only while standalone and with audio running.
  const restartTour = () => navigation.dispatch(overMainPanel('Tour'));
  return (
    <SectionFrame row style={pluginHost && styles.hosted}>
      {pluginHost ? null : <MidiInputsPanel />}
      <ControllerPanel />
      <GeneralPanel onRestartTour={restartTour}>
        {pluginHost ? <SettingsNote>{t('settings.hosted')}</SettingsNote> : <MidiClockSwitch />}
      </GeneralPanel>
    </SectionFrame>
  );
}

const styles = StyleSheet.create({
  hosted: { alignSelf: 'center', width: '100%', maxWidth: 640 },
});
