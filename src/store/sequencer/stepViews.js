// Each step with what it will do. A step keeps its object until that changes, so an edit costs the
// other pads and bars one comparison each.
import { create } from 'zustand';
import { spellingOf } from '../../utils/keySpelling.js';
import { noteName } from '../../utils/noteNames.js';
import { getPatchValue, usePatchStore } from '../patchStore.js';
import { useSequencerStore } from '../sequencerStore.js';
import { stepOutcome } from './stepOutcome.js';

const isSameIn = (fresh, old) => Object.keys(fresh).every((key) => fresh[key] === old?.[key]);

function viewSteps(transposition, before = []) {
  const sequence = getPatchValue('seq');
  const tiesToRight = sequence.direction === 'reverse';
  const spelling = spellingOf(sequence);
  const views = sequence.steps.map((stored, index) => {
    const { kind, pitch, rises, keptVelocity } = stepOutcome(sequence, index, transposition);
    const name = pitch === null ? null : noteName(pitch, spelling);
    const isInLoop = index < sequence.length;
    const facts = { stored, kind, pitch, name, rises, keptVelocity, isInLoop, tiesToRight };
    return isSameIn(facts, before[index]) ? before[index] : { ...stored, ...facts };
  });
  return isSameIn(views, before) ? before : views;
}

function viewPattern(before = {}) {
  const { transposition, fingerCount } = useSequencerStore.getState();
  const written = viewSteps(0, before.written);
  const heard = transposition === 0 ? written : viewSteps(transposition, before.heard);
  const views = {
    written,
    heard,
    ...(fingerCount === 0 && { settledWritten: written, settledHeard: heard }),
  };
  return isSameIn(views, before) ? before : views;
}

/**
 * Four lists of steps. `written` has no transposition, and `heard` has the pitches that will sound.
 * Their settled twins wait for a gesture's end, and serve what a screen reader is told.
 */
export const useStepViews = create(() => viewPattern());

export const useStep = (list, index) => useStepViews((views) => views[list][index]);

export const getStep = (index) => useStepViews.getState().written[index];

const refresh = () => useStepViews.setState(viewPattern);

usePatchStore.subscribe(({ patch }, before) => patch.seq !== before.patch.seq && refresh());
useSequencerStore.subscribe(({ transposition, fingerCount }, before) => {
  if (transposition !== before.transposition || fingerCount !== before.fingerCount) refresh();
});
