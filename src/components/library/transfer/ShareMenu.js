import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useLibraryStore } from '../../../store/libraryStore.js';
import { usePatchStore, usePatchValue } from '../../../store/patchStore.js';
import { exportBackup, exportPreset } from '../../../store/presetExport.js';
import { chooseAndImport } from '../../../store/presetImport.js';
import { closeTransfer } from '../../../store/transferStore.js';
import PanelButton from '../../controls/PanelButton.js';
import ShareChoice from './ShareChoice.js';

export default function ShareMenu() {
  const { t } = useTranslation();
  const name = usePatchValue('name');
  const isDirty = usePatchStore((state) => state.dirty);
  const count = useLibraryStore((state) => state.userPresets.length);
  return (
    <View>
      <ShareChoice
        icon="share"
        label={t('library.export.preset')}
        detail={t(isDirty ? 'library.export.editedDetail' : 'library.export.presetDetail', {
          name,
        })}
        onPress={exportPreset}
        testID="export-preset"
      />
      <ShareChoice
        icon="archive"
        label={t('library.export.backup')}
        detail={t('library.export.backupDetail', { count })}
        onPress={exportBackup}
        testID="export-backup"
      />
      <ShareChoice
        icon="receive"
        label={t('library.import.choose')}
        detail={t(Platform.OS === 'web' ? 'library.import.dropDetail' : 'library.import.detail')}
        onPress={chooseAndImport}
        testID="import"
      />
      <PanelButton
        label={t('common.close')}
        onPress={closeTransfer}
        style={styles.close}
        testID="transfer-close"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', minWidth: 96 },
});
