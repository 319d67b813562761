import { useTranslation } from 'react-i18next';
import { SETTINGS_FIELDS, updateSettings, useSettingsStore } from '../../store/settingsStore.js';
import CaptionedChoice from './CaptionedChoice.js';

export default function VelocityCurveChoice() {
  const { t } = useTranslation();
  const velocityCurve = useSettingsStore((settings) => settings.velocityCurve);
  return (
    <CaptionedChoice
      label={t('settings.velocityCurve')}
      options={SETTINGS_FIELDS.velocityCurve.options.map((value) => ({
        value,
        label: t(`settings.curves.${value}`),
      }))}
      value={velocityCurve}
      onChange={(value) => updateSettings({ velocityCurve: value })}
      testID="velocityCurve"
    />
  );
}
