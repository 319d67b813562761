// The editor's actions on single steps and on the whole pattern.
import { moveByDegrees } from '../../engine/playing/scales.js';
import { getPatchValue, setPatchValue, setPatchValues } from '../patchStore.js';
import { selectStep, useSequencerStore } from '../sequencerStore.js';
import { nudgedValue } from './lanes.js';
import { pageOf } from './pages.js';
import { INITIAL_STEP, cleared, isRest, rotated, withPageCopied } from './patternEdits.js';

const { getState, setState } = useSequencerStore;

/** Writes `[index, value]` pairs into one lane. */
export function setLaneValues(lane, pairs) {
  setPatchValues(
    Object.fromEntries(pairs.map(([index, value]) => [`seq.steps.${index}.${lane}`, value]))
  );
}

export function setLaneValue(lane, index, value) {
  setLaneValues(lane, [[index, value]]);
  selectStep(index);
}

/** A step's note. For a rest it is the one that it had, else the last one before it. */
function noteFor(index) {
  const sequence = getPatchValue('seq');
  const earlier = sequence.steps.slice(0, index).findLast((step) => step.note !== null);
  return (
    sequence.steps[index].note ??
    getState().restedNotes[index] ??
    earlier?.note ??
    INITIAL_STEP.note + sequence.root
  );
}

/** Moves a value by a signed number of rows, or scale degrees. A rest first gets its note back. */
export function nudgeStep(lane, index, rowCount) {
  const sequence = getPatchValue('seq');
  const value = sequence.steps[index][lane];
  if (lane !== 'note') return setLaneValue(lane, index, nudgedValue(lane, value, rowCount));
  const note = value === null ? noteFor(index) : moveByDegrees(value, rowCount, sequence);
  setLaneValue(lane, index, note);
}

/** Silences a step, or gives a silent one its note back. */
export function toggleRest(index) {
  const step = getPatchValue(`seq.steps.${index}`);
  if (isRest(step)) return setLaneValue('note', index, noteFor(index));
  setState(({ restedNotes }) => ({ restedNotes: { ...restedNotes, [index]: step.note } }));
  setPatchValue(`seq.steps.${index}`, { note: null, tie: false });
  selectStep(index);
}

function editPattern(edit) {
  setState({ restedNotes: {} });
  setPatchValue('seq', edit(getPatchValue('seq')));
}

export const rotatePattern = (offset) => editPattern((sequence) => rotated(sequence, offset));

export const copyPage = () =>
  editPattern((sequence) => withPageCopied(sequence, pageOf(getState().selected)));

export const clearPattern = () => editPattern(cleared);
