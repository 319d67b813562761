import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { palette } from '../../constants/theme.js';
import { toNormalized } from '../../preset/taper.js';
import Legend from '../chassis/Legend.js';
import usePanelScale from '../chassis/usePanelScale.js';
import Dial from './Dial.js';
import Readout from './Readout.js';
import useFieldAccess from './useFieldAccess.js';
import useValueDrag from './useValueDrag.js';

const SWEEP_POINTS = 200;
const POINTS_PER_DETENT = 24;
const LABEL_POINTS = 14;
const READOUT_POINTS = 24;
// The readout tucks into the gap at the foot of the ring.
const TUCK = 0.14;

/** A knob with its label above and its value below: 60 × 76 points on a phone. */
export default function Rotary({
  label,
  accessibilityLabel = label,
  field,
  value,
  onChange,
  onGestureStart,
  onGestureEnd,
  format,
  parse,
  accent = palette.violet,
  size = 44,
  disabled = false,
  dimmed = disabled,
  style,
  testID,
}) {
  const scale = usePanelScale();
  const dialSize = Math.round(size * scale);
  const labelHeight = Math.round(LABEL_POINTS * scale);
  const tuck = Math.round(dialSize * TUCK);
  const detentPoints = field.integer ? (field.max - field.min) * POINTS_PER_DETENT : Infinity;
  const [gesture, isTouched] = useValueDrag({
    field,
    value,
    onChange,
    onGestureStart,
    onGestureEnd,
    disabled,
    sweepPoints: Math.min(SWEEP_POINTS * scale, detentPoints),
    resetPoints: labelHeight + dialSize - tuck,
  });
  const control = { label: accessibilityLabel, field, value, onChange, format, disabled };
  const access = useFieldAccess(control);
  const valueColor = dimmed ? palette.textMuted : palette.text;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[{ minWidth: Math.round((size + 16) * scale) }, style]}>
        <View {...access} testID={testID} style={[styles.knob, { marginBottom: -tuck }]}>
          <Legend style={[styles.label, { lineHeight: labelHeight }]}>{label}</Legend>
          <View style={dimmed && styles.dimmed}>
            <Dial
              size={dialSize}
              position={toNormalized(field, value)}
              origin={field.min === -field.max ? 0.5 : 0}
              accent={dimmed ? palette.textMuted : accent}
              isTouched={isTouched}
            />
          </View>
        </View>
        <Readout
          {...control}
          parse={parse}
          accent={accent}
          color={isTouched ? accent : valueColor}
          style={{ height: Math.round(READOUT_POINTS * scale) }}
          testID={testID && `${testID}-value`}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  knob: { alignItems: 'center', cursor: 'pointer' },
  label: { maxWidth: '100%', letterSpacing: 0.6 },
  dimmed: { opacity: 0.4 },
});
