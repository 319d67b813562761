import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gaps, palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';
import {
  cancelPrompt,
  chooseToSave,
  finishPrompt,
  usePresetFlowStore,
} from '../../store/presetFlow.js';
import Dialog from '../chassis/Dialog.js';
import Legend from '../chassis/Legend.js';
import PanelButton from '../controls/PanelButton.js';
import SaveForm, { SAVE_SHEET_POINTS } from './SaveForm.js';

/** Asks before a load replaces a dirty patch. Both steps share a Dialog: iOS shows one at a time. */
export default function UnsavedPrompt() {
  const { t } = useTranslation();
  const prompt = usePresetFlowStore((state) => state.prompt);
  const name = usePatchValue('name');
  if (!prompt) return null;

  if (prompt === 'saving') {
    return (
      <Dialog
        atTop
        label={t('library.saveTitle')}
        width={SAVE_SHEET_POINTS}
        onClose={cancelPrompt}
        testID="save-sheet"
      >
        <SaveForm onSaved={() => finishPrompt({ discardEdits: false })} onCancel={cancelPrompt} />
      </Dialog>
    );
  }

  // Cancel comes first, because a browser gives the first button the focus.
  const actions = (
    <>
      <PanelButton
        label={t('library.cancel')}
        onPress={cancelPrompt}
        style={styles.action}
        testID="prompt-cancel"
      />
      <PanelButton
        label={t('library.discard')}
        color={palette.red}
        onPress={() => finishPrompt({ discardEdits: true })}
        style={styles.discard}
        testID="prompt-discard"
      />
      <PanelButton
        active
        label={t('library.save')}
        onPress={chooseToSave}
        style={styles.action}
        testID="prompt-save"
      />
    </>
  );
  // At the top, clear of the list: the second half of a double tap must not land on Discard.
  return (
    <Dialog
      atTop
      title={t('library.unsavedTitle')}
      onClose={cancelPrompt}
      actions={actions}
      testID="unsaved-prompt"
    >
      <Legend kind="body" numberOfLines={4} style={styles.message}>
        {t('library.unsavedMessage', { name })}
      </Legend>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: gaps.tight },
  action: { minWidth: 96 },
  discard: { minWidth: 96, marginRight: 'auto' },
});
