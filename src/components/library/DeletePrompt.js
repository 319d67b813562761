import { useTranslation } from 'react-i18next';
import { palette } from '../../constants/theme.js';
import { deletePreset } from '../../store/presetSaving.js';
import Dialog from '../chassis/Dialog.js';
import Question from './Question.js';

export default function DeletePrompt({ preset, onClose }) {
  const { t } = useTranslation();
  const confirm = {
    active: true,
    accent: palette.red,
    label: t('library.delete'),
    onPress() {
      onClose();
      deletePreset(preset.id);
    },
    testID: 'delete-confirm',
  };
  return (
    <Dialog atTop title={t('library.deleteTitle')} onClose={onClose}>
      <Question
        message={t('library.deleteMessage', { name: preset.name })}
        answers={[confirm]}
        onCancel={onClose}
        cancelTestID="delete-cancel"
      />
    </Dialog>
  );
}
