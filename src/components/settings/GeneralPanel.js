import { useTranslation } from 'react-i18next';
import { SETTINGS_FIELDS, updateSettings, useSettingsStore } from '../../store/settingsStore.js';
import PanelButton from '../controls/PanelButton.js';
import CaptionedChoice from './CaptionedChoice.js';
import SettingsPanel from './SettingsPanel.js';

export default function GeneralPanel({ onRestartTour, children }) {
  const { t } = useTranslation();
  const language = useSettingsStore((settings) => settings.language);
  // Each language goes by its own name, so that someone who can't read this one can find theirs.
  const languages = SETTINGS_FIELDS.language.options.map((value) => ({
    value,
    label: t('settings.languageName', { lng: value }),
  }));
  return (
    <SettingsPanel title={t('settings.general')} share={4}>
      <CaptionedChoice
        label={t('settings.language')}
        options={languages}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
        testID="language"
      />
      <PanelButton
        label={t('settings.restartTour')}
        onPress={onRestartTour}
        testID="tour-restart"
      />
      {children}
    </SettingsPanel>
  );
}
