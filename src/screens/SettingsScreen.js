import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ControllerPanel from '../components/settings/ControllerPanel.js';
import GeneralPanel from '../components/settings/GeneralPanel.js';
import MidiInputsPanel from '../components/settings/MidiInputsPanel.js';
import SettingsNote from '../components/settings/SettingsNote.js';
import { gaps } from '../constants/theme.js';
import { pluginHost } from '../services/pluginHost';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const restartTour = () => {
    navigation.popToTop();
    navigation.navigate('Tour');
  };
  return (
    <View style={styles.screen}>
      <View style={[styles.panels, pluginHost && styles.single]}>
        {pluginHost ? null : <MidiInputsPanel />}
        {pluginHost ? null : <ControllerPanel />}
        <GeneralPanel onRestartTour={restartTour}>
          {pluginHost ? <SettingsNote>{t('settings.hosted')}</SettingsNote> : null}
        </GeneralPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: gaps.normal },
  panels: { flex: 1, flexDirection: 'row', gap: gaps.normal, width: '100%' },
  single: { maxWidth: 420 },
});
