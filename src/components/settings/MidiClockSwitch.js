import { useTranslation } from 'react-i18next';
import { updateSettings, useSettingsStore } from '../../store/settingsStore.js';
import LedToggle from '../controls/LedToggle.js';

export default function MidiClockSwitch() {
  const { t } = useTranslation();
  const midiClock = useSettingsStore((settings) => settings.midiClock);
  return (
    <LedToggle
      label={t('settings.midiClock')}
      value={midiClock}
      onChange={(value) => updateSettings({ midiClock: value })}
      testID="midiClock"
    />
  );
}
