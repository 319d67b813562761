import times from 'lodash/times.js';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme.js';
import { noteName } from '../../utils/noteNames.js';
import Legend from '../chassis/Legend.js';
import usePanelScale from '../chassis/usePanelScale.js';
import { CONTAINED } from '../controls/isolation.js';
import { padLight } from './padLight.js';
import { isJoined, stepColor } from './stepColors.js';

/** What a pad shows. `visit` is 'fired', 'passed' or null. */
export default function PadFace({ step, visit, ringColor, isHeld }) {
  const scale = usePanelScale();
  const sounds = step.kind !== 'rest';
  const isFired = visit === 'fired' && sounds;
  const isSkipped = visit === 'passed' && sounds;
  const isDim = isSkipped || stepColor(step) === palette.textMuted;
  const restingInk = isDim ? palette.textMuted : palette.text;
  const ink = isFired ? palette.textOnLight : restingInk;
  return (
    <>
      <View
        style={[
          styles.face,
          padLight(step),
          visit && (isFired ? styles.fired : styles.passed),
          isSkipped && styles.skipped,
          isHeld && styles.held,
        ]}
      >
        {sounds && step.probability < 100 ? (
          <Legend color={ink} style={[styles.chance, { lineHeight: 13 * scale }]}>
            {Math.round(step.probability)}%
          </Legend>
        ) : null}
        {sounds ? (
          <Legend
            kind="readout"
            size={12}
            color={ink}
            numberOfLines={0}
            style={[styles.name, isSkipped && styles.struck]}
          >
            {noteName(step.pitch)}
          </Legend>
        ) : (
          <View style={styles.dash} />
        )}
        {sounds && step.ratchet > 1 ? (
          <View style={[styles.ticks, { bottom: 4 * scale, height: 4 * scale }]}>
            {times(step.ratchet, (hit) => (
              <View key={hit} style={[styles.tick, { width: 5 * scale, backgroundColor: ink }]} />
            ))}
          </View>
        ) : null}
      </View>
      {ringColor ? <View style={[styles.ring, { borderColor: ringColor }]} /> : null}
      {step.tie ? (
        <View
          style={[
            styles.bridge,
            { width: 14 * scale, [step.tiesToRight ? 'right' : 'left']: -7 * scale },
            step.kind === 'slide' && (step.rises === step.tiesToRight ? styles.down : styles.up),
            !(isJoined(step) && step.isInLoop) && styles.loose,
          ]}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    ...CONTAINED,
    position: 'absolute',
    inset: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  fired: {
    backgroundColor: palette.amber,
    borderColor: palette.amber,
    boxShadow: `0 0 12px ${palette.amber}`,
  },
  passed: {
    backgroundColor: palette.chassisDeep,
    borderColor: palette.amber,
    borderTopColor: palette.amber,
    boxShadow: [],
  },
  skipped: { borderStyle: 'dashed' },
  name: { alignSelf: 'stretch', textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
  held: { transform: [{ scale: 0.92 }] },
  chance: { position: 'absolute', top: 0, letterSpacing: 0.3 },
  dash: { width: 10, height: 2, borderRadius: 1, backgroundColor: palette.panelLight },
  ticks: { position: 'absolute', flexDirection: 'row', gap: 2 },
  tick: { borderRadius: 1 },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.control + 2, borderWidth: 2 },
  bridge: {
    position: 'absolute',
    top: '50%',
    height: 4,
    marginTop: -2,
    borderRadius: 2,
    backgroundColor: palette.teal,
    boxShadow: `0 0 5px ${palette.teal}`,
  },
  up: { transform: [{ rotate: '-40deg' }] },
  down: { transform: [{ rotate: '40deg' }] },
  loose: { backgroundColor: palette.textMuted, boxShadow: [] },
});
