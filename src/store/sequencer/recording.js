// The three ways in which played keys write steps: step recording, real-time recording, and a
// key pressed while a pad is held. The engine does the recording, and the session takes it in.
import { synthEngine } from '../../services/audio/synthEngine.js';
import { REST } from '../../session/edits/steps.js';
import { pageOf } from '../../utils/stepPages.js';
import { getPatchValue, setPatchValue, usePatchStore } from '../patchStore.js';
import { usePerformanceStore } from '../performanceStore.js';
import { selectStep, useSequencerStore } from '../sequencerStore.js';
import { setLaneValues } from './stepEdits.js';

const { getState, setState } = useSequencerStore;

/** Arms 'step' or 'realtime' recording, or disarms with 'off'. */
export function setRecordingMode(recording) {
  // Under a held pad, keys must sound without starting or transposing the pattern.
  const mode = recording === 'off' && getState().heldSteps.length > 0 ? 'audition' : recording;
  if (mode === usePerformanceStore.getState().recording) return;
  synthEngine.setRecording(mode);
  if (mode === 'step') selectStep(getState().selected);
  if (mode === 'realtime') setState({ following: true });
}

function fillCursorStep(fields) {
  const { selected } = getState();
  setPatchValue(`seq.steps.${selected}`, fields);
  selectStep((selected + 1) % getPatchValue('seq.length'));
}

export const recordRest = () => fillCursorStep(REST);
export const recordTie = () => fillCursorStep({ note: null, tie: true });

export function setPadHeld(index, isHeld) {
  const others = getState().heldSteps.filter((held) => held !== index);
  setState({ heldSteps: isHeld ? [...others, index] : others });
  if (getState().recording === 'off') setRecordingMode('off');
}

// The transposition is taken off, so that the step sounds at the pitch that was played.
function giveKeyToHeldPads(note) {
  const { heldSteps, recording, transposition } = getState();
  if (heldSteps.length === 0 || recording !== 'off') return;
  setLaneValues(
    'note',
    heldSteps.map((index) => [index, note - transposition])
  );
}

usePerformanceStore.subscribe(({ downKeys, recording, recordCursor }, before) => {
  const pressed = Object.keys(downKeys).find((note) => !before.downKeys[note]);
  if (pressed) giveKeyToHeldPads(Number(pressed));
  if (recording !== before.recording) {
    setState({ recording: recording === 'audition' ? 'off' : recording });
  }
  if (recording === 'step' && recordCursor !== before.recordCursor) {
    setState({ selected: recordCursor, page: pageOf(recordCursor) });
  }
});

usePatchStore.subscribe(({ patch }) => {
  const { recording, selected } = getState();
  if (recording === 'step' && selected >= patch.seq.length) selectStep(0);
});
