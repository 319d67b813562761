import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatValue } from '../../utils/valueText.js';
import { adjustAccess } from './accessProps';
import { stepValue } from './stepValue.js';
import useKeyHold from './useKeyHold.js';

/** Props that make a view the accessible, adjustable face of a numeric field. */
export default function useFieldAccess({
  label,
  field,
  value,
  onChange,
  onStep = (steps) => onChange(stepValue(field, value, steps)),
  onPress,
  format,
  disabled = false,
}) {
  const { t } = useTranslation();
  const resetLabel = useMemo(() => t('common.control.reset'), [t]);
  const keyHold = useKeyHold();
  return {
    'aria-disabled': disabled,
    ...adjustAccess({
      label,
      text: format ? format(value) : formatValue(field, value),
      min: field.min,
      max: field.max,
      value,
      onStep: (steps) => disabled || onStep(steps),
      ...keyHold,
      onReset: () => disabled || onChange(field.initial),
      onPress: onPress && (() => disabled || onPress()),
      resetLabel,
    }),
  };
}
