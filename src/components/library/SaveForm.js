import { useTranslation } from 'react-i18next';
import { usePatchValue } from '../../store/patchStore.js';
import { savePreset } from '../../store/presetSaving.js';
import { editSaveForm, resetSaveForm, useSaveFormStore } from '../../store/saveFormStore.js';
import NamingForm, { NAMING_SHEET } from './NamingForm.js';
import useNamingForm from './useNamingForm.js';

/** The props of a dialog that holds this form. */
export const SAVE_SHEET = { ...NAMING_SHEET, testID: 'save-sheet' };

const afterReset = (leave) => () => {
  resetSaveForm();
  leave();
};

/** The save sheet's contents. */
export default function SaveForm({ onSaved, onCancel }) {
  const { t } = useTranslation();
  const entered = useSaveFormStore();
  const patchName = usePatchValue('name');
  const patchCategory = usePatchValue('category');
  const form = useNamingForm({
    id: usePatchValue('id'),
    name: entered.name ?? patchName,
    category: entered.category ?? patchCategory,
    edit: editSaveForm,
    write: savePreset,
    onWritten: afterReset(onSaved),
  });
  return (
    <NamingForm
      title={t('library.saveTitle')}
      hint={t(`library.saveHints.${form.owner}`)}
      form={form}
      onCancel={afterReset(onCancel)}
    />
  );
}
