import { useTranslation } from 'react-i18next';

import { fromNormalized, toNormalized } from '../../preset/taper.js';
import { setPatchValue, usePatchValue } from '../../store/patchStore.js';
import Rotary from '../controls/Rotary.js';

/** The knob of a value that is stored as 0–1, and shown in the unit of its catalog `row`. */
export default function EffectRotary({ path, row, owner, ...rotaryProps }) {
  const { t } = useTranslation();
  const label = t(`effects.params.${row.name}`);
  return (
    <Rotary
      label={label}
      accessibilityLabel={`${owner} ${label}`}
      path={path}
      field={row}
      value={fromNormalized(row, usePatchValue(path))}
      onChange={(value) => setPatchValue(path, toNormalized(row, value))}
      testID={path}
      {...rotaryProps}
    />
  );
}
