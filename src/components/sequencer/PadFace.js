import times from 'lodash/times.js';
import { StyleSheet, View } from 'react-native';
import { palette, radii, withAlpha } from '../../constants/theme.js';
import { noteName } from '../../utils/noteNames.js';
import Legend from '../chassis/Legend.js';
import usePanelScale from '../chassis/usePanelScale.js';
import { brightness, isJoined, stepColor } from './stepColors.js';

const INNER_LIGHT = { [palette.violet]: palette.violetDeep, [palette.teal]: palette.tealDeep };
const ACCENT_BRIGHTNESS = 0.6;

function lighting(step) {
  const color = stepColor(step);
  if (!INNER_LIGHT[color]) return step.isInLoop ? styles.unlit : styles.outside;
  const level = brightness(step);
  const halo = level > ACCENT_BRIGHTNESS ? `0 0 10px ${withAlpha(color, 0.75)}, ` : '';
  return {
    backgroundColor: withAlpha(INNER_LIGHT[color], 0.2 + 0.8 * level),
    borderColor: withAlpha(color, 0.35 + 0.65 * level),
    boxShadow: `${halo}inset 0 0 8px ${withAlpha(color, 0.2 + 0.4 * level)}`,
  };
}

/** A pad lit from within by its step's velocity. `visit` is 'fired', 'passed' or null. */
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
          lighting(step),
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
          <Legend kind="readout" size={12} color={ink} style={isSkipped && styles.struck}>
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
            step.kind === 'slide' && styles.slide,
            !(isJoined(step) && step.isInLoop) && styles.loose,
          ]}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  unlit: {
    backgroundColor: palette.panelDeep,
    borderColor: palette.panel,
    borderTopColor: palette.panelLight,
  },
  outside: { borderColor: palette.hairline },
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
  slide: { transform: [{ rotate: '-40deg' }] },
  loose: { backgroundColor: palette.textMuted, boxShadow: [] },
});
