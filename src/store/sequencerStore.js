// What the pattern editor is looking at. The pattern itself is part of the patch.
import pick from 'lodash/pick.js';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { synthEngine } from '../services/audio/synthEngine.js';
import { onPage, pageOf } from '../utils/stepPages.js';
import { getPatchValue, onLoad, usePatchStore } from './patchStore.js';
import { noteWindowFor } from './sequencer/noteWindow.js';

const pictured = (sequence) => pick(sequence, 'steps', 'length', 'scale', 'root', 'direction');

const viewOf = (sequence) => ({
  /** The step that − value + and Rest act on, or the cursor of a step recording. */
  selected: 0,
  /** The page on show. The playhead may flip it, but never moves the selection. */
  page: 0,
  /** Whether the page is to flip with the playhead. An edit turns it off. */
  following: true,
  /** The pattern as the last finger left it, and the notes that the lane spans for it. */
  settled: pictured(sequence),
  noteWindow: noteWindowFor(sequence),
  /** The note and the tie that each step had before Rest silenced it. */
  restedSteps: {},
});

export const useSequencerStore = create(() => ({
  ...viewOf(getPatchValue('seq')),
  /** The lane that − value + acts on. */
  lane: 'note',
  /** Where all lanes show, the one that its tab has enlarged. A touch must not resize a lane. */
  tallLane: 'note',
  areSettingsShown: false,
  /** How many fingers are on the pads and lanes. */
  fingerCount: 0,
  recording: 'off',
  heldSteps: [],
  /** `{ step, fired }` as it is heard, or null while the pattern is stopped. */
  playhead: null,
  transposition: 0,
}));

const { getState, setState } = useSequencerStore;

export const usePage = () => useSequencerStore((state) => state.page);

// Copy page goes by the page on show, and a step recording's page goes by its cursor.
const canFollow = (state) => !state.areSettingsShown && state.recording !== 'step';

export const isFollowing = (state) => state.following && canFollow(state);

export function selectLane(lane) {
  setState({ lane, tallLane: lane, areSettingsShown: false });
}

/** The settings open on the page that was last worked on, wherever the playhead is. */
export function showSettings(areSettingsShown) {
  setState({ areSettingsShown, page: pageOf(getState().selected) });
}

/** Selects a step and shows its page. With a `lane`, − value + turns to that lane as well. */
export function selectStep(index, lane = getState().lane) {
  const isCursor = getState().recording === 'step';
  const selected = isCursor ? Math.min(index, getPatchValue('seq.length') - 1) : index;
  if (isCursor) synthEngine.setRecordCursor(selected);
  setState({ selected, lane, page: pageOf(index), following: false });
}

/** Flips to a page and stays there. Asking for the page on show toggles following the playhead. */
export function choosePage(page) {
  const state = getState();
  if (state.fingerCount > 0) return;
  const following = page === state.page && (canFollow(state) ? !state.following : state.following);
  const selected = state.recording === 'step' ? state.selected : onPage(state.selected, page);
  setState({ page, following, selected });
}

function settle() {
  const { fingerCount, settled: before, noteWindow } = getState();
  if (fingerCount > 0) return;
  const settled = pictured(getPatchValue('seq'));
  if (shallow(settled, before)) return;
  setState({ settled, noteWindow: noteWindowFor(settled, noteWindow) });
}

/**
 * Keeps the view still under a finger: the page stays, the note lane does not rescale, and the
 * overview need not redraw at each move. Returns the function to call when it lifts.
 */
export function holdView() {
  setState(({ fingerCount }) => ({ fingerCount: fingerCount + 1 }));
  return () => {
    setState(({ fingerCount }) => ({ fingerCount: fingerCount - 1 }));
    settle();
  };
}

function movePlayhead({ step, fired, transposition }) {
  if (step === null) return setState({ playhead: null, transposition: 0 });
  const state = getState();
  // In random order the page would flip at every other step.
  const isRandom = getPatchValue('seq.direction') === 'random';
  const flips = isFollowing(state) && state.fingerCount === 0 && !isRandom;
  setState({ playhead: { step, fired }, transposition, page: flips ? pageOf(step) : state.page });
}

synthEngine.subscribe((event) => event.type === 'step' && movePlayhead(event));

onLoad(({ patch }) => setState(viewOf(patch.seq)));

usePatchStore.subscribe(({ patch }, before) => patch.seq !== before.patch.seq && settle());
