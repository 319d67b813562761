import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { formatValue } from '../../utils/valueText.js';
import { adjustAccess } from './accessProps';
import { stepValue } from './stepValue.js';
import useGestureLife from './useGestureLife.js';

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
  // A held key's repeats are one undo.
  const startGesture = useGestureLife();
  const endHold = useRef(null);
  const release = () => {
    endHold.current?.();
    endHold.current = null;
  };
  const hold = () => (endHold.current ??= startGesture({ editsPatch: true, onInterrupt: release }));
  return {
    'aria-disabled': disabled,
    ...adjustAccess({
      label,
      text: format ? format(value) : formatValue(field, value),
      min: field.min,
      max: field.max,
      value,
      onStep: (steps) => disabled || onStep(steps),
      onHold: hold,
      onRelease: release,
      onReset: () => disabled || onChange(field.initial),
      onPress: onPress && (() => disabled || onPress()),
      resetLabel,
    }),
  };
}
