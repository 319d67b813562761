import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme.js';
import { toNormalized } from '../../preset/taper.js';
import { formatValue } from '../../utils/valueText.js';
import Legend from '../chassis/Legend.js';
import useIsShort from '../chassis/useIsShort.js';
import usePanelScale from '../chassis/usePanelScale.js';
import { TAP_GUARD } from './accessProps';
import Dial from './Dial.js';
import { CONTAINED } from './isolation.js';
import { restingPosition } from './restingPosition.js';
import SteadyDetector from './SteadyDetector.js';
import useFieldAccess from './useFieldAccess.js';
import useValueDrag from './useValueDrag.js';
import ValueEntry from './ValueEntry.js';

const SWEEP_POINTS = 200;
const POINTS_PER_DETENT = 24;
const LABEL_POINTS = 14;
const READOUT_POINTS = 24;
const SHORT_READOUT_POINTS = 14;
// The readout tucks into the gap at the foot of the ring.
const TUCK = 0.14;

const Label = memo(function Label({ text, height }) {
  return <Legend style={[styles.label, { lineHeight: height }]}>{text}</Legend>;
});

/**
 * A knob with its label above and its value below: 60 × 76 points on a phone, and 66 high on a
 * short screen. All of that is one target, on which a drag turns the value, a tap types it and a
 * double tap on the knob resets it. `isMoving` is for one that a controller is turning. With a
 * `path`, it shows what the patch's modulation does to it.
 */
export default function Rotary({
  label,
  accessibilityLabel = label,
  path,
  field,
  value,
  onChange,
  format = (shown) => formatValue(field, shown),
  accent = palette.violet,
  size = 44,
  disabled = false,
  dimmed = disabled,
  isMoving = false,
  style,
  testID,
}) {
  const scale = usePanelScale();
  const [isTyping, setTyping] = useState(false);
  const startTyping = () => setTyping(true);
  const dialSize = Math.round(size * scale);
  const labelHeight = Math.round(LABEL_POINTS * scale);
  const knobHeight = labelHeight + dialSize - Math.round(dialSize * TUCK);
  const readoutHeight = useIsShort() ? SHORT_READOUT_POINTS : Math.round(READOUT_POINTS * scale);
  const detentPoints = field.integer ? (field.max - field.min) * POINTS_PER_DETENT : Infinity;
  const control = { label: accessibilityLabel, field, value, onChange, format, disabled };
  const [gesture, isTouched] = useValueDrag({
    ...control,
    onTap: startTyping,
    sweepPoints: Math.min(SWEEP_POINTS * scale, detentPoints),
    resetPoints: knobHeight,
    testID,
  });
  const access = useFieldAccess({ ...control, onPress: startTyping });
  const valueColor = dimmed ? palette.textMuted : palette.text;
  const frame = { minWidth: Math.round((size + 16) * scale), height: knobHeight + readoutHeight };

  return (
    <>
      <SteadyDetector gesture={gesture}>
        <View
          {...access}
          {...TAP_GUARD}
          collapsable={false}
          testID={testID}
          style={[styles.rotary, frame, style]}
        >
          <Label text={label} height={labelHeight} />
          <Dial
            size={dialSize}
            position={toNormalized(field, value)}
            origin={restingPosition(field)}
            accent={dimmed ? palette.textMuted : accent}
            {...{ path, isTouched, isMoving, dimmed }}
          />
          <Legend
            kind="readout"
            numberOfLines={0}
            color={isTouched ? accent : valueColor}
            style={[
              styles.readout,
              { height: readoutHeight, lineHeight: readoutHeight },
              disabled && styles.disabled,
            ]}
            testID={testID && `${testID}-value`}
          >
            {format(value)}
          </Legend>
        </View>
      </SteadyDetector>
      {isTyping ? (
        <ValueEntry {...control} accent={accent} onClose={() => setTyping(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  rotary: { alignItems: 'center', cursor: 'pointer' },
  label: { maxWidth: '100%', letterSpacing: 0.6 },
  readout: {
    ...CONTAINED,
    position: 'absolute',
    bottom: 0,
    left: 0,
    width: '100%',
    textAlign: 'center',
  },
  disabled: { opacity: 0.4 },
});
