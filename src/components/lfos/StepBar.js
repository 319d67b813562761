import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, withAlpha } from '../../constants/theme.js';
import { LFO_STEPS } from '../../session/edits/lfoSteps.js';
import useFieldAccess from '../controls/useFieldAccess.js';

const CAP_POINTS = 3;

/** One step, as a bar up or down from the middle. `reach` is the height of a full one. */
export default function StepBar({ index, value, reach, accent, onChange }) {
  const { t } = useTranslation();
  const label = t('modulation.lfos.step', { number: index + 1 });
  const access = useFieldAccess({ label, field: LFO_STEPS.item, value, onChange });
  const bar = {
    height: Math.max(CAP_POINTS, Math.abs(value) * reach),
    backgroundColor: withAlpha(accent, 0.3),
    borderColor: accent,
  };
  return (
    <View {...access} style={styles.column} testID={`lfo-step-${index}`}>
      <View style={[styles.bar, value < 0 ? styles.down : styles.up, bar]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderRightWidth: 1, borderRightColor: palette.hairline },
  bar: { position: 'absolute', left: 2, right: 2 },
  up: { bottom: '50%', borderTopWidth: CAP_POINTS },
  down: { top: '50%', borderBottomWidth: CAP_POINTS },
});
