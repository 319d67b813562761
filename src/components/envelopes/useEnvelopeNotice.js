import { useTranslation } from 'react-i18next';

import { isSourcePatched } from '../../session/edits/cables.js';
import { readPath } from '../../session/patchValues.js';
import { usePatchStore } from '../../store/patchStore.js';
import { staysOpen, whySourceIdle } from '../sections/idleParameters.js';

function findReason(patch, layerIndex, name) {
  const path = `layers.${layerIndex}`;
  const { filters, ampEnv } = patch.layers[layerIndex];
  const idle = name.startsWith('fm.') ? null : whySourceIdle(patch, layerIndex, name);
  if (idle) return idle;
  if (name === 'filterEnv' && !isSourcePatched(patch, layerIndex, name)) {
    const isUnmoved = ({ enabled, envAmount }, index) =>
      !enabled || envAmount === 0 || staysOpen(patch, `${path}.filters.${index}`);
    if (filters.every(isUnmoved)) return 'wideOpen';
  }
  return readPath(patch, `${path}.${name}.release`) > ampEnv.release ? 'releaseCut' : null;
}

/** What of an envelope is not heard, or null. `name` is its path within the layer. */
export default function useEnvelopeNotice(layerIndex, name) {
  const { t } = useTranslation();
  const reason = usePatchStore(({ patch }) => findReason(patch, layerIndex, name));
  return reason && t(`unheard.${reason}`);
}
