import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASS_COUNTS } from '../../../services/export/loopLength.js';
import { exportLoop, setPasses, useExportStore } from '../../../store/exportStore.js';
import OptionPicker from '../../controls/OptionPicker.js';
import PanelButton from '../../controls/PanelButton.js';
import ExportProgress from './ExportProgress.js';

/** The number of passes and the two kinds of file; while one is being made, its progress. */
export default function ExportControls({ style }) {
  const { t } = useTranslation();
  const passes = useExportStore((state) => state.passes);
  const isExporting = useExportStore((state) => state.progress !== null);
  const renderButton = (format) => (
    <PanelButton
      icon="download"
      showLabel
      label={t(`export.${format}`)}
      accessibilityLabel={t(`export.${format}Name`)}
      onPress={() => exportLoop(format)}
      style={styles.part}
      testID={`export-${format}`}
    />
  );
  return (
    <View role="group" aria-label={t('export.name')} style={[styles.row, style]}>
      {isExporting ? (
        <ExportProgress />
      ) : (
        <>
          <OptionPicker
            label={t('export.passes')}
            options={PASS_COUNTS.map((value) => ({ value, label: String(value) }))}
            columns={PASS_COUNTS.length}
            value={passes}
            onChange={setPasses}
            style={styles.part}
            testID="export-passes"
          />
          {renderButton('wav')}
          {renderButton('midi')}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  part: { flex: 1 },
});
