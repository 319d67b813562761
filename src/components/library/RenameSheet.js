import { useTranslation } from 'react-i18next';
import { renamePreset } from '../../store/presetSaving.js';
import Dialog from '../chassis/Dialog.js';
import NamingForm, { NAMING_SHEET } from './NamingForm.js';
import useNamingForm from './useNamingForm.js';

/**
 * Changes a user preset's name or category, and no sound. `entered` is what has been typed, which
 * outlives the sheet, so that a stray tap outside loses nothing. `onEnter` replaces it.
 */
export default function RenameSheet({ preset, entered, onEnter, onClose }) {
  const { t } = useTranslation();
  const finish = () => {
    onEnter(null);
    onClose();
  };
  const form = useNamingForm({
    ...preset,
    ...entered,
    edit: (changes) => onEnter({ ...entered, ...changes }),
    write: (request) => renamePreset(preset.id, request),
    onWritten: finish,
  });
  const title = t('library.renameTitle');
  return (
    <Dialog {...NAMING_SHEET} label={title} onClose={onClose} testID="rename-sheet">
      <NamingForm
        title={title}
        hint={t(form.owner === 'taken' ? 'library.saveHints.taken' : 'library.renameHint')}
        form={form}
        onCancel={finish}
      />
    </Dialog>
  );
}
