import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette, radii, withAlpha } from '../../../constants/theme.js';
import { cancelExport, useExportStore } from '../../../store/exportStore.js';
import Legend from '../../chassis/Legend.js';
import Well from '../../chassis/Well.js';
import PanelButton from '../../controls/PanelButton.js';

/** Cancel takes the place of the passes, so a double tap on an export button can't reach it. */
export default function ExportProgress() {
  const { t } = useTranslation();
  const percent = useExportStore((state) => Math.round(100 * state.progress));
  return (
    <>
      <PanelButton
        label={t('common.cancel')}
        onPress={cancelExport}
        style={styles.cancel}
        testID="export-cancel"
      />
      <View
        role="progressbar"
        aria-label={t('export.name')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
        testID="export-progress"
      >
        <Well />
        <View style={styles.inside}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Legend color={palette.text}>{t('export.progress', { percent })}</Legend>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cancel: { flex: 1 },
  track: { flex: 2, alignItems: 'center', justifyContent: 'center' },
  inside: {
    position: 'absolute',
    inset: gaps.tight,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  bar: { flex: 1, backgroundColor: withAlpha(palette.green, 0.35) },
});
