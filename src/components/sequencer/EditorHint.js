import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gaps, palette, radii } from '../../constants/theme.js';
import { isInitialStep } from '../../engine/playing/recorder.js';
import { homeKey } from '../../engine/playing/scales.js';
import { usePatchStore, usePatchValue } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';
import { onPage } from '../../store/sequencer/pages.js';
import { isRest } from '../../store/sequencer/patternEdits.js';
import { usePage, useSequencerStore } from '../../store/sequencerStore.js';
import { noteName } from '../../utils/noteNames.js';
import Legend from '../chassis/Legend.js';

// A tap holds a pad too, and must not make the hint blink.
const HOLD_MS = 250;

function useIsPadHeld() {
  const isDown = useSequencerStore((state) => state.heldSteps.length > 0);
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    if (!isDown) return undefined;
    const timer = setTimeout(() => setWaited(true), HOLD_MS);
    return () => {
      clearTimeout(timer);
      setWaited(false);
    };
  }, [isDown]);
  return hasWaited;
}

function patternHint({ steps, length }, page) {
  if (onPage(0, page) >= length) return 'beyond';
  if (steps.slice(0, length).every(isRest)) return 'empty';
  return steps.every(isInitialStep) ? 'untouched' : null;
}

/** A line over the lane that says what the keys do now, or what to do next. */
export default function EditorHint() {
  const { t } = useTranslation();
  const page = usePage();
  const root = usePatchValue('seq.root');
  const recording = useSequencerStore((state) => state.recording);
  const transposition = useSequencerStore((state) => state.transposition);
  const isPlaying = usePerformanceStore((state) => state.playing);
  const isPadHeld = useIsPadHeld();
  const nextStep = usePatchStore(({ patch }) => patternHint(patch.seq, page));
  const hint =
    (recording !== 'off' && recording) ||
    (isPadHeld && 'held') ||
    nextStep ||
    (transposition !== 0 && 'transposed');
  if (!hint) return null;
  return (
    <View style={styles.plate}>
      <Legend kind="body" size={13} color={palette.textSoft} testID="editor-hint">
        {t(`sequencer.hints.${hint}`, {
          context: isPlaying ? undefined : 'stopped',
          semitones: `${transposition < 0 ? '−' : '+'}${Math.abs(transposition)}`,
          home: noteName(homeKey(root)),
        })}
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    top: gaps.tight,
    alignSelf: 'center',
    paddingHorizontal: gaps.normal,
    paddingVertical: 1,
    borderRadius: radii.control,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
});
