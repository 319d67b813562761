import { useTranslation } from 'react-i18next';
import { palette } from '../../constants/theme.js';
import { startAuditioning, stopAuditioning, useBrowsingStore } from '../../store/browsingStore.js';
import PanelButton from '../controls/PanelButton.js';

/** While it is lit, each preset that is tapped plays a phrase. */
export default function AuditionButton({ showLabel }) {
  const { t } = useTranslation();
  const isOn = useBrowsingStore((state) => state.isAuditioning);
  return (
    <PanelButton
      role="switch"
      icon="speaker"
      showLabel={showLabel}
      label={t('library.audition.short')}
      accessibilityLabel={t('library.audition.label')}
      aria-checked={isOn}
      active={isOn}
      accent={palette.green}
      onPress={isOn ? stopAuditioning : startAuditioning}
      testID="audition"
    />
  );
}
