// What the pattern editor is looking at. The pattern itself is part of the patch.
import { create } from 'zustand';
import { synthEngine } from '../services/audio/synthEngine.js';
import { beginEdit, endEdit, getPatchValue, onLoad, usePatchStore } from './patchStore.js';
import { onPage, pageOf } from './sequencer/pages.js';
import { noteWindowFor } from './sequencer/noteWindow.js';

const viewOf = (sequence) => ({
  /** The page on show is always this step's. In step recording it is also the cursor. */
  selected: 0,
  /** Whether the page flips with the playhead. An edit turns it off. */
  following: true,
  /** The pattern as the last gesture left it, and the notes that the lane spans for it. */
  settled: sequence,
  noteWindow: noteWindowFor(sequence),
  /** The note that each step had before Rest silenced it. */
  restedNotes: {},
});

export const useSequencerStore = create(() => ({
  ...viewOf(getPatchValue('seq')),
  lane: 'note',
  areSettingsShown: false,
  recording: 'off',
  heldSteps: [],
  /** `{ step, fired }` as it is heard, or null while the pattern is stopped. */
  playhead: null,
  transposition: 0,
}));

const { getState, setState } = useSequencerStore;
const gestures = new Set();

export const usePage = () => useSequencerStore((state) => pageOf(state.selected));

export function selectLane(lane) {
  setState({ lane, areSettingsShown: false });
}

export function showSettings(areSettingsShown) {
  setState({ areSettingsShown });
}

export function selectStep(index) {
  const isCursor = getState().recording === 'step';
  const selected = isCursor ? Math.min(index, getPatchValue('seq.length') - 1) : index;
  if (isCursor) synthEngine.setRecordCursor(selected);
  if (selected !== getState().selected || getState().following) {
    setState({ selected, following: false });
  }
}

/** Flips to a page and stays there. Asking for the page on show toggles following the playhead. */
export function choosePage(page) {
  const { selected, following } = getState();
  if (gestures.size > 0) return;
  if (page === pageOf(selected)) setState({ following: !following });
  else selectStep(onPage(selected, page));
}

// The note lane must not rescale under a finger, and the overview need not redraw at each move.
function settle() {
  if (gestures.size > 0) return;
  const settled = getPatchValue('seq');
  setState({ settled, noteWindow: noteWindowFor(settled, getState().noteWindow) });
}

/** Until `endGesture(name)`, the page stays and all edits are one undo. */
export function beginGesture(name) {
  gestures.add(name);
  beginEdit(name);
}

export function endGesture(name) {
  gestures.delete(name);
  endEdit(name);
  settle();
}

function movePlayhead({ step, fired, transposition }) {
  if (step === null) return setState({ playhead: null, transposition: 0 });
  const { selected, following, recording } = getState();
  // In random order the page would flip at every other step.
  const isRandom = getPatchValue('seq.direction') === 'random';
  const flips = following && gestures.size === 0 && recording !== 'step' && !isRandom;
  setState({
    playhead: { step, fired },
    transposition,
    selected: flips ? onPage(selected, pageOf(step)) : selected,
  });
}

synthEngine.subscribe((event) => event.type === 'step' && movePlayhead(event));

onLoad(({ patch }) => setState(viewOf(patch.seq)));

usePatchStore.subscribe(({ patch }, before) => patch.seq !== before.patch.seq && settle());
