// The editor's actions on single steps and on the whole pattern.
import { synthEngine } from '../../services/audio/synthEngine.js';
import {
  clearingEdits,
  isRest,
  laneEdits,
  nearestNote,
  pageCopyEdits,
  REST,
  rotationEdits,
} from '../../session/edits/steps.js';
import { setPatchValue, setPatchValues, usePatchStore } from '../patchStore.js';
import { selectStep, useSequencerStore } from '../sequencerStore.js';
import { LANES } from './lanes.js';
import { getStep } from './stepViews.js';

const { getState, setState } = useSequencerStore;
const getPatch = () => usePatchStore.getState().patch;

/** Writes `[index, value]` pairs into one lane. */
export const setLaneValues = (lane, pairs) => setPatchValues(laneEdits(lane, pairs));

/** Lets an edit in `lane` be heard. The engine times the note, and skips it while a pattern runs. */
export function auditionStep(lane, index) {
  const { pitch, velocity, keptVelocity } = getStep(index);
  if (!LANES[lane].isAuditioned || pitch === null || getState().playhead) return;
  synthEngine.auditionNote(pitch, keptVelocity ?? velocity);
}

export function setLaneValue(lane, index, value) {
  const before = getPatch();
  setLaneValues(lane, [[index, value]]);
  if (getPatch() !== before) auditionStep(lane, index);
  selectStep(index);
}

/** Moves a value by a signed number of rows, or scale degrees. A rest first gets its note back. */
export function nudgeStep(lane, index, rowCount) {
  const patch = getPatch();
  const value = patch.seq.steps[index][lane];
  const moved =
    value === null
      ? (getState().restedSteps[index]?.note ?? nearestNote(patch, index))
      : LANES[lane].moved(value, rowCount, patch.seq);
  setLaneValue(lane, index, moved);
}

/** Silences a step, or gives a silent one back its note and its tie. */
export function toggleRest(index) {
  const patch = getPatch();
  const { note, tie } = patch.seq.steps[index];
  const { restedSteps } = getState();
  const wasRest = isRest({ note, tie });
  const fields = wasRest ? (restedSteps[index] ?? { note: nearestNote(patch, index) }) : REST;
  if (!wasRest) setState({ restedSteps: { ...restedSteps, [index]: { note, tie } } });
  setPatchValue(`seq.steps.${index}`, fields);
  auditionStep('note', index);
  selectStep(index);
}

function editPattern(editsOf, choice) {
  setState({ restedSteps: {} });
  setPatchValues(editsOf(getPatch(), choice));
}

export const rotatePattern = (offset) => editPattern(rotationEdits, offset);
export const copyPage = (page) => editPattern(pageCopyEdits, page);
export const clearPattern = () => editPattern(clearingEdits);
