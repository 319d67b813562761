import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { depth, gaps, palette } from '../../../constants/theme.js';
import { useTransferStore } from '../../../store/transferStore.js';
import Legend from '../../chassis/Legend.js';

export default function ImportProgress() {
  const { t } = useTranslation();
  const percent = useTransferStore((state) => state.percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('library.transfer.importing')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
      testID="import-progress"
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Legend kind="readout" size={13} style={styles.percent}>{`${percent}%`}</Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.normal,
    paddingVertical: gaps.normal,
  },
  track: {
    flex: 1,
    height: 8,
    borderRadius: 4,
    backgroundColor: palette.display,
    ...depth.recessed,
  },
  bar: { height: 8, borderRadius: 4, backgroundColor: palette.green, ...depth.glow(palette.green) },
  percent: { minWidth: 40, textAlign: 'right' },
});
