// The three ways in which played keys write steps: step recording, real-time recording, and a
// key pressed while a pad is held. The engine does the recording, and the patch mirrors it.
import { synthEngine } from '../../services/audio/synthEngine.js';
import { getPatchValue, setPatchValue, usePatchStore } from '../patchStore.js';
import { setPlaying, usePerformanceStore } from '../performanceStore.js';
import { selectStep, useSequencerStore } from '../sequencerStore.js';
import { amendEntry, closeEntry, openEntry } from './history.js';
import { setLaneValues } from './stepEdits.js';

const TAKE = 'recording';

const { getState, setState } = useSequencerStore;

let armedLoadCount = null;

// Under a held pad, keys must sound without starting or transposing the pattern.
function tellEngine() {
  const { recording, heldSteps } = getState();
  synthEngine.setRecording(recording === 'off' && heldSteps.length > 0 ? 'audition' : recording);
}

/** Arms 'step' or 'realtime' recording, or disarms with 'off'. Each take is one undo. */
export function setRecordingMode(recording) {
  if (recording === getState().recording) return;
  closeEntry(TAKE);
  if (recording !== 'off') {
    openEntry(TAKE);
    armedLoadCount = usePatchStore.getState().loadCount;
  }
  setState({ recording });
  tellEngine();
  if (recording === 'step') selectStep(getState().selected);
  if (recording === 'realtime') {
    setState({ following: true });
    setPlaying(true);
  }
}

function fillCursorStep(fields) {
  const { selected } = getState();
  setPatchValue(`seq.steps.${selected}`, fields);
  selectStep((selected + 1) % getPatchValue('seq.length'));
}

export const recordRest = () => fillCursorStep({ note: null, tie: false });
export const recordTie = () => fillCursorStep({ note: null, tie: true });

export function setPadHeld(index, isHeld) {
  const others = getState().heldSteps.filter((held) => held !== index);
  setState({ heldSteps: isHeld ? [...others, index] : others });
  if (getState().recording === 'off') tellEngine();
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

usePerformanceStore.subscribe(({ downKeys, playing }, before) => {
  const pressed = Object.keys(downKeys).find((note) => !before.downKeys[note]);
  if (pressed) giveKeyToHeldPads(Number(pressed));
  if (before.playing && !playing && getState().recording === 'realtime') setRecordingMode('off');
});

usePatchStore.subscribe(({ patch, loadCount }, before) => {
  const { recording, selected } = getState();
  if (loadCount !== before.loadCount || patch.playMode !== 'seq') setRecordingMode('off');
  else if (recording === 'step' && selected >= patch.seq.length) selectStep(0);
});

synthEngine.subscribe(({ type, index, step }) => {
  // An event that was on its way during a preset change must not land in the new preset.
  if (usePatchStore.getState().loadCount !== armedLoadCount) return;
  // A note that was still down when the take ended arrives late, and belongs to that take.
  if (type === 'recorded') amendEntry(() => setPatchValue(`seq.steps.${index}`, step));
  if (type === 'recordCursor' && getState().recording === 'step') setState({ selected: index });
});
