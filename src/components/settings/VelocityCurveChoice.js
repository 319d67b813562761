import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHORT_STAGE_POINTS } from '../../constants/theme.js';
import { SETTINGS_FIELDS, updateSettings, useSettingsStore } from '../../store/settingsStore.js';
import Display from '../chassis/Display.js';
import useIsShort from '../chassis/useIsShort.js';
import CaptionedChoice from './CaptionedChoice.js';
import VelocityCurvePicture from './VelocityCurvePicture.js';

export default function VelocityCurveChoice() {
  const { t } = useTranslation();
  const velocityCurve = useSettingsStore((settings) => settings.velocityCurve);
  const isShort = useIsShort(SHORT_STAGE_POINTS);
  return (
    <>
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
      {isShort ? null : (
        <Display aria-hidden style={styles.display}>
          {(size) => <VelocityCurvePicture curve={velocityCurve} {...size} />}
        </Display>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, margin: 2 },
});
