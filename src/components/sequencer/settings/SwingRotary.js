import { useTranslation } from 'react-i18next';
import PatchRotary from '../../controls/PatchRotary.js';

/** Swing is one value for the sequencer, the arpeggiator and synced LFOs, so every mode shows it. */
export default function SwingRotary() {
  const { t } = useTranslation();
  return <PatchRotary path="seq.swing" label={t('sequencer.swing')} />;
}
