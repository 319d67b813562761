import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { keyRole } from '../../../engine/playing/keyRole.js';
import { isInitialStep } from '../../../engine/playing/recorder.js';
import { homeKey } from '../../../engine/playing/scales.js';
import { isRest } from '../../../session/edits/steps.js';
import { usePatchStore } from '../../../store/patchStore.js';
import { usePerformanceStore } from '../../../store/performanceStore.js';
import { LANES } from '../../../store/sequencer/lanes.js';
import { useStepViews } from '../../../store/sequencer/stepViews.js';
import { usePage, useSequencerStore } from '../../../store/sequencerStore.js';
import { spellingOf } from '../../../utils/keySpelling.js';
import { noteName } from '../../../utils/noteNames.js';
import { onPage } from '../../../utils/stepPages.js';
import usePlayOverHint from './usePlayOverHint.js';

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

/** Names the key that undoes a transposition, unless a split has put it on the other side. */
function useTranspositionHint() {
  const { t } = useTranslation();
  const transposition = useSequencerStore((state) => state.transposition);
  const home = usePatchStore(({ patch }) => {
    const key = homeKey(patch.seq.root);
    return keyRole(patch, key).drivesPattern ? noteName(key, spellingOf(patch.seq)) : null;
  });
  if (transposition === 0) return null;
  const semitones = `${transposition < 0 ? '−' : '+'}${Math.abs(transposition)}`;
  return t(`sequencer.hints.${home ? 'transposed' : 'transposedOnly'}`, { semitones, home });
}

/** A sentence that says what the keys do now, or what to do next. Null if there is none. */
export default function useEditorHint() {
  const { t } = useTranslation();
  const page = usePage();
  const [recording, areSettingsShown, lane, selected] = useSequencerStore(
    useShallow((state) => [state.recording, state.areSettingsShown, state.lane, state.selected])
  );
  const isValueUsed = useStepViews((views) => LANES[lane].isUsed(views.written[selected]));
  const isPlaying = usePerformanceStore((state) => state.playing);
  const isPadHeld = useIsPadHeld();
  const nextStep = usePatchStore(({ patch }) => patternHint(patch.seq, page));
  const transposed = useTranspositionHint();
  const playOver = usePlayOverHint();
  const laneHint = nextStep ?? (!isValueUsed && 'keptVelocity');
  const hint =
    (recording !== 'off' && recording) || (isPadHeld && 'held') || (!areSettingsShown && laneHint);
  if (!hint) return transposed ?? playOver;
  return t(`sequencer.hints.${hint}`, {
    context: isPlaying ? undefined : 'stopped',
    number: selected + 1,
  });
}
