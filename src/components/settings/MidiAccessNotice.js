import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { connectMidi } from '../../store/midiStore.js';
import PanelButton from '../controls/PanelButton.js';
import SettingsNote from './SettingsNote.js';

const BUTTON_KEYS = {
  unasked: 'settings.connect',
  refused: 'settings.retry',
  failed: 'settings.retry',
};

/** Says why there are no inputs to list, and offers what can be done about it. */
export default function MidiAccessNotice({ access }) {
  const { t } = useTranslation();
  const key = `settings.access.${access}`;
  return (
    <View style={styles.notice}>
      <SettingsNote role="status" testID="midi-notice">
        {t(Platform.OS === 'web' ? key : [`${key}OnPhone`, key])}
      </SettingsNote>
      {access in BUTTON_KEYS ? (
        <PanelButton
          label={t(BUTTON_KEYS[access])}
          active
          accent={palette.green}
          onPress={connectMidi}
          style={styles.button}
          testID="midi-connect"
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center' },
  button: { alignSelf: 'center', minWidth: 150 },
});
