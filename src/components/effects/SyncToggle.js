import { useTranslation } from 'react-i18next';

import { nearestDivision } from '../../preset/syncedTime.js';
import { fromNormalized } from '../../preset/taper.js';
import { getPatchValue, setPatchValue, usePatchValue } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import LedToggle from '../controls/LedToggle.js';

/** Ties `row`, the slot's time or rate, to the tempo, at the division nearest to its knob. */
export default function SyncToggle({ path, row, owner }) {
  const { t } = useTranslation();
  const label = t('parameters.names.sync');
  function findDivision() {
    const value = fromNormalized(row, getPatchValue(`${path}.params.0`));
    return nearestDivision(row, value, usePerformanceStore.getState().tempo);
  }
  return (
    <LedToggle
      label={label}
      accessibilityLabel={`${owner} ${label}`}
      value={usePatchValue(`${path}.sync`) !== null}
      onChange={(isOn) => setPatchValue(`${path}.sync`, isOn ? findDivision() : null)}
      testID={`${path}.sync-toggle`}
    />
  );
}
