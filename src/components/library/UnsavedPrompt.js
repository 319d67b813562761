import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import {
  cancelPrompt,
  chooseToSave,
  finishPrompt,
  usePresetFlowStore,
} from '../../store/presetFlow.js';
import Dialog from '../chassis/Dialog.js';
import { shieldSecondTap } from '../chassis/tapShieldStore.js';
import Question from './Question.js';
import SaveForm, { SAVE_SHEET } from './SaveForm.js';

/** Asks before a load replaces a dirty patch. Both steps share a Dialog: iOS shows one at a time. */
export default function UnsavedPrompt() {
  const { t } = useTranslation();
  const prompt = usePresetFlowStore((state) => state.prompt);
  const name = usePatchValue('name');
  if (!prompt) return null;

  const isSaving = prompt === 'saving';
  const plate = isSaving
    ? { ...SAVE_SHEET, label: t('library.saveTitle') }
    : { atTop: true, title: t('library.unsavedTitle'), testID: 'unsaved-prompt' };
  const discard = {
    label: t('library.discard'),
    color: palette.red,
    onPress: () => finishPrompt({ discardEdits: true }),
    style: styles.discard,
    testID: 'prompt-discard',
  };
  const save = {
    active: true,
    label: t('library.save'),
    onPress() {
      shieldSecondTap();
      chooseToSave();
    },
    testID: 'prompt-save',
  };
  return (
    <Dialog {...plate} onClose={cancelPrompt}>
      {isSaving ? (
        <SaveForm onSaved={() => finishPrompt({ discardEdits: false })} onCancel={cancelPrompt} />
      ) : (
        <Question
          message={t('library.unsavedMessage', { name })}
          answers={[discard, save]}
          onCancel={cancelPrompt}
          cancelTestID="prompt-cancel"
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  discard: { marginRight: 'auto' },
});
