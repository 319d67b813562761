import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Dialog from '../components/chassis/Dialog.js';
import SaveForm, { SAVE_SHEET } from '../components/library/SaveForm.js';

export default function SaveScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // A slow save can finish after the sheet was closed, and must not then close the screen below.
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <Dialog {...SAVE_SHEET} visible={isFocused} label={t('library.saveTitle')} onClose={close}>
      <SaveForm onSaved={close} onCancel={close} />
    </Dialog>
  );
}
