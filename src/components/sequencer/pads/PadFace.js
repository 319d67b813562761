import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, withAlpha } from '../../../constants/theme.js';
import Legend from '../../chassis/Legend.js';
import { CONTAINED } from '../../controls/isolation.js';
import { isJoined, stepColor } from '../stepColors.js';
import { NEARLY_OPAQUE, padLight, STEADY_EXTENT } from './padLight.js';
import PadMarks from './PadMarks.js';
import TieBridge from './TieBridge.js';

const NAME_POINTS = 22;

const Cap = memo(function Cap({ light, playhead }) {
  return <View style={[styles.cap, light, playhead]} />;
});

const Name = memo(function Name({ name, ink, isStruck }) {
  const style = [styles.name, isStruck && styles.struck];
  return (
    <Legend kind="readout" size={12} color={ink} numberOfLines={0} style={style}>
      {name}
    </Legend>
  );
});

function playheadStyle(visit, sounds) {
  if (!visit) return null;
  if (!sounds) return styles.passed;
  return visit === 'fired' ? styles.fired : styles.skipped;
}

/** What a pad shows, in parts that render apart. `visit` is 'fired', 'passed' or null. */
export default function PadFace({ step, visit, ringColor }) {
  const { name, probability, ratchet } = step;
  const sounds = step.kind !== 'rest';
  const isSkipped = visit === 'passed';
  const isDim = isSkipped || stepColor(step) === palette.textMuted;
  const restingInk = isDim ? palette.textMuted : palette.text;
  const ink = visit === 'fired' ? palette.textOnLight : restingInk;
  return (
    <>
      <Cap light={padLight(step)} playhead={playheadStyle(visit, sounds)} />
      {sounds ? <PadMarks {...{ probability, ratchet, ink }} /> : null}
      {sounds ? <Name {...{ name, ink }} isStruck={isSkipped} /> : <View style={styles.dash} />}
      {ringColor ? <View style={[styles.ring, { borderColor: ringColor }]} /> : null}
      {step.tie ? (
        <TieBridge
          side={step.tiesToRight ? 'right' : 'left'}
          slant={step.kind === 'slide' && (step.rises === step.tiesToRight ? 'down' : 'up')}
          isLoose={!(isJoined(step) && step.isInLoop)}
        />
      ) : null}
    </>
  );
}

const PASSED = {
  backgroundColor: withAlpha(palette.chassisDeep, NEARLY_OPAQUE),
  borderColor: palette.amber,
  borderTopColor: palette.amber,
  boxShadow: STEADY_EXTENT,
};

const styles = StyleSheet.create({
  cap: {
    position: 'absolute',
    inset: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: STEADY_EXTENT,
  },
  fired: {
    backgroundColor: withAlpha(palette.amber, NEARLY_OPAQUE),
    borderColor: palette.amber,
    boxShadow: `0 0 12px ${palette.amber}`,
  },
  passed: PASSED,
  skipped: { ...PASSED, borderStyle: 'dashed' },
  name: {
    ...CONTAINED,
    position: 'absolute',
    top: '50%',
    left: 0,
    width: '100%',
    height: NAME_POINTS,
    marginTop: -NAME_POINTS / 2,
    lineHeight: NAME_POINTS,
    textAlign: 'center',
  },
  struck: { textDecorationLine: 'line-through' },
  dash: { width: 10, height: 2, borderRadius: 1, backgroundColor: palette.panelLight },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.control + 2, borderWidth: 2 },
});
