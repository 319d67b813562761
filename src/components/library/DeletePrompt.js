import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { deletePreset } from '../../store/presetSaving.js';
import Dialog from '../chassis/Dialog.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';

export default function DeletePrompt({ preset, onClose }) {
  const { t } = useTranslation();
  const confirm = () => {
    onClose();
    deletePreset(preset.id);
  };
  const actions = (
    <>
      <PanelButton
        label={t('library.cancel')}
        onPress={onClose}
        style={styles.action}
        testID="delete-cancel"
      />
      <PanelButton
        active
        accent={palette.red}
        label={t('library.delete')}
        onPress={confirm}
        style={styles.action}
        testID="delete-confirm"
      />
    </>
  );
  // At the top, clear of the list: the second half of a double tap must not land on Delete.
  return (
    <Dialog atTop title={t('library.deleteTitle')} onClose={onClose} actions={actions}>
      <Legend kind="body" numberOfLines={4} style={styles.message}>
        {t('library.deleteMessage', { name: preset.name })}
      </Legend>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: gaps.tight },
  action: { minWidth: 96 },
});
