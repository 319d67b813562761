import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { palette } from '../../../constants/theme.js';
import { useLibraryStore } from '../../../store/libraryStore.js';
import { exportUnreadable } from '../../../store/presetExport.js';
import { deleteUnreadable } from '../../../store/presetSaving.js';
import { closeTransfer } from '../../../store/transferStore.js';
import { shieldSecondTap } from '../../chassis/tapShieldStore.js';
import Question from '../Question.js';

export default function UnreadableChoices() {
  const { t } = useTranslation();
  const ids = useLibraryStore((state) => state.unreadableIds);
  const [isConfirming, setConfirming] = useState(false);
  const remove = { label: t('library.delete'), accent: palette.red };
  const choices = [
    {
      ...remove,
      onPress() {
        shieldSecondTap();
        setConfirming(true);
      },
      testID: 'unreadable-delete',
    },
    {
      active: true,
      label: t('library.export.action'),
      onPress: exportUnreadable,
      testID: 'unreadable-export',
    },
  ];
  const confirm = {
    ...remove,
    active: true,
    onPress() {
      closeTransfer();
      deleteUnreadable(ids);
    },
    testID: 'delete-confirm',
  };
  return (
    <Question
      message={t(isConfirming ? 'library.unreadableDelete' : 'library.unreadableAdvice', {
        count: ids.length,
      })}
      answers={isConfirming ? [confirm] : choices}
      onCancel={closeTransfer}
      cancelTestID="transfer-close"
    />
  );
}
