import omit from 'lodash/omit.js';
import { create } from 'zustand';
import { synthEngine } from '../services/audio/synthEngine.js';
import { getPatchValue, setPatchValue } from './patchStore.js';

const KEYBOARD_CHANNEL = 1;
const DEFAULT_RELEASE_VELOCITY = 64;

export const usePerformanceStore = create(() => ({
  hold: false,
  playing: false,
  learning: false,
  modWheel: 0,
  downKeys: {},
  latchedNotes: [],
  /** Where its controller has put the morph, or null while the patch's own amount holds. */
  liveMorph: null,
}));

const { getState, setState } = usePerformanceStore;

function showKey(note, down) {
  const { downKeys } = getState();
  if (Boolean(downKeys[note]) === down) return;
  setState({ downKeys: down ? { ...downKeys, [note]: true } : omit(downKeys, note) });
}

export function pressKey(note, velocity) {
  synthEngine.noteOn(null, note, velocity, KEYBOARD_CHANNEL);
  showKey(note, true);
}

export function releaseKey(note) {
  synthEngine.noteOff(null, note, DEFAULT_RELEASE_VELOCITY, KEYBOARD_CHANNEL);
  showKey(note, false);
}

export function setHold(hold) {
  synthEngine.setHold(hold);
  setState({ hold });
}

export function setPlaying(playing) {
  synthEngine.setPlaying(playing);
  setState({ playing });
}

export function stopAll() {
  synthEngine.stopAll();
  setState({ playing: false, downKeys: {} });
}

export function setLearning(learning) {
  synthEngine.setLearning(learning);
  setState({ learning });
}

export function setModWheel(modWheel) {
  synthEngine.setModWheel(modWheel);
  setState({ modWheel });
}

/** Takes the morph back from its controller, even when the amount is the stored one. */
export function setMorph(amount) {
  if (amount === getPatchValue('morphAmount')) synthEngine.setParam('morphAmount', amount);
  else setPatchValue('morphAmount', amount);
}

const EVENT_HANDLERS = {
  key: ({ note, down }) => showKey(note, down),
  performance: ({ state: { hold, playing, latched } }) =>
    setState({ hold, playing, latchedNotes: latched.map(({ note }) => note) }),
  morph: ({ position }) => setState({ liveMorph: position }),
  controller: ({ value }) => setState({ modWheel: value }),
  learned: ({ note }) => {
    setState({ learning: false });
    setPatchValue('splitNote', note);
  },
};

synthEngine.subscribe((event) => EVENT_HANDLERS[event.type]?.(event));
