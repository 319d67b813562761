import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import PanelButton from '../controls/PanelButton.js';
import Legend from './Legend.js';

export default function CrashNotice({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.notice}>
      <Legend kind="title">{t('common.crash.title')}</Legend>
      <Legend kind="body" numberOfLines={2}>
        {t('common.crash.body')}
      </Legend>
      <Legend kind="readout" color={palette.textMuted} numberOfLines={3} selectable>
        {String(error)}
      </Legend>
      <PanelButton active label={t('common.crash.retry')} onPress={onRetry} testID="crash-retry" />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.wide,
    padding: gaps.section,
  },
});
