import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { disabledInputIds, setInputEnabled } from '../../store/midiStore.js';
import { useSettingsStore } from '../../store/settingsStore.js';
import Legend from '../chassis/Legend.js';
import LedToggle from '../controls/LedToggle.js';

export default function MidiInputRow({ id, name, connected }) {
  const { t } = useTranslation();
  const isSwitchedOff = useSettingsStore((settings) => disabledInputIds(settings).includes(id));
  const plays = connected && !isSwitchedOff;
  return (
    <View style={styles.row} testID={`midi-input-${id}`}>
      <View style={styles.lines}>
        <Legend kind="body" numberOfLines={2} color={connected ? palette.text : palette.textMuted}>
          {name}
        </Legend>
        <Legend color={connected ? palette.green : palette.textMuted}>
          {t(connected ? 'settings.connected' : 'settings.disconnected')}
        </Legend>
      </View>
      <LedToggle
        label={t(plays ? 'common.on' : 'common.off')}
        accessibilityLabel={t('settings.inputSwitch', { name })}
        value={plays}
        disabled={!connected}
        onChange={(enabled) => setInputEnabled(id, enabled)}
        style={styles.toggle}
        testID={`midi-input-${id}-enabled`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.tight, paddingLeft: gaps.normal },
  lines: { flex: 1, paddingVertical: gaps.tight },
  toggle: { width: 60 },
});
