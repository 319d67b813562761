import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { pluginHost } from '../../services/pluginHost';
import { SETTINGS_FIELDS, updateSettings, useSettingsStore } from '../../store/settingsStore.js';
import LedToggle from '../controls/LedToggle.js';
import OptionPicker from '../controls/OptionPicker.js';
import ValueStepper from '../controls/ValueStepper.js';
import SettingsPanel from './SettingsPanel.js';
import VelocityCurveChoice from './VelocityCurveChoice.js';

/** A plug-in has only the MPE setup, since its host chooses the channel and the velocities. */
export default function ControllerPanel() {
  const { t } = useTranslation();
  const midiChannel = useSettingsStore((settings) => settings.midiChannel);
  const mpeEnabled = useSettingsStore((settings) => settings.mpeEnabled);
  const mpeBendRange = useSettingsStore((settings) => settings.mpeBendRange);
  // Omni goes last, which leaves the sixteen channels a square.
  const [omni, ...numbers] = SETTINGS_FIELDS.midiChannel.options;
  const channels = [
    ...numbers.map((value) => ({ value, label: String(value) })),
    { value: omni, label: t('settings.omni') },
  ];
  return (
    <SettingsPanel title={t('settings.controller')} share={5}>
      <View style={styles.row}>
        {pluginHost ? null : (
          <OptionPicker
            label={t('settings.channel')}
            options={channels}
            value={midiChannel}
            text={mpeEnabled ? t('settings.channelUnderMpe') : undefined}
            disabled={mpeEnabled}
            accent={palette.green}
            onChange={(value) => updateSettings({ midiChannel: value })}
            style={styles.wide}
            testID="midiChannel"
          />
        )}
        <LedToggle
          label={t('settings.mpe')}
          value={mpeEnabled}
          onChange={(value) => updateSettings({ mpeEnabled: value })}
          style={styles.narrow}
          testID="mpeEnabled"
        />
      </View>
      <ValueStepper
        label={t('settings.bendRange')}
        field={SETTINGS_FIELDS.mpeBendRange}
        value={mpeBendRange}
        disabled={!mpeEnabled}
        accent={palette.green}
        onChange={(value) => updateSettings({ mpeBendRange: value })}
        testID="mpeBendRange"
      />
      {pluginHost ? null : <VelocityCurveChoice />}
    </SettingsPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
