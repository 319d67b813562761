import { useTranslation } from 'react-i18next';
import { closeTransfer, useTransferStore } from '../../../store/transferStore.js';
import Dialog from '../../chassis/Dialog.js';
import ImportProgress from './ImportProgress.js';
import ImportReport from './ImportReport.js';
import ShareMenu from './ShareMenu.js';
import UnreadableChoices from './UnreadableChoices.js';

const CONTENTS = {
  menu: ShareMenu,
  importing: ImportProgress,
  report: ImportReport,
  unreadable: UnreadableChoices,
};

/** Export, backup and import. One dialog holds every step, since iOS cannot swap one for another. */
export default function TransferDialog() {
  const { t } = useTranslation();
  const view = useTransferStore((state) => state.view);
  if (!view) return null;
  const Contents = CONTENTS[view];
  return (
    <Dialog
      title={t(`library.transfer.${view}`)}
      onClose={closeTransfer}
      width={520}
      testID="transfer"
    >
      <Contents />
    </Dialog>
  );
}
