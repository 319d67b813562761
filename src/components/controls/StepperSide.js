import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Glyph from '../chassis/Glyph.js';
import TouchSurface from './TouchSurface.js';
import useTouchSize from './useTouchSize.js';

const REPEAT_MS = 90;

/** The − or the + of the stepper named `label`. Holding it repeats. */
function StepperSide({ direction, label, accent, onStep, testID, ...surfaceProps }) {
  const { t } = useTranslation();
  const width = useTouchSize();
  const [action, icon] = direction < 0 ? ['decrease', 'minus'] : ['increase', 'plus'];
  return (
    <TouchSurface
      label={t(`common.control.${action}`, { label })}
      onPress={() => onStep(direction)}
      repeatMs={REPEAT_MS}
      style={[styles.side, { width }]}
      testID={testID && `${testID}-${action}`}
      {...surfaceProps}
    >
      <Glyph name={icon} size={16} color={accent} />
    </TouchSurface>
  );
}

export default memo(StepperSide);

const styles = StyleSheet.create({
  side: { alignItems: 'center', justifyContent: 'center' },
});
