import { useTranslation } from 'react-i18next';

import { palette } from '../../constants/theme.js';
import { usePatchValue } from '../../store/patchStore.js';

/** What a slot shows of itself. Turning its knobs changes none of this. */
export default function useEffectSlot(index) {
  const { t } = useTranslation();
  const path = `effects.${index}`;
  const algorithm = usePatchValue(`${path}.algorithm`);
  const isOn = !usePatchValue(`${path}.bypass`) && algorithm !== 'empty';
  return {
    path,
    algorithm,
    isOn,
    name: t(`effects.algorithms.${algorithm}`),
    title: t('effects.slot', { number: index + 1 }),
    color: isOn ? palette.green : palette.panelLight,
  };
}
