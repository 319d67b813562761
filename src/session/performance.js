// How the instrument is being played: all that a new engine needs besides the patch. Each table
// gives the part of this state that an engine call, or an engine event, changes.
import pick from 'lodash/pick.js';
import { TEMPO } from '../preset/parameters.js';

const LASTING = {
  tempo: TEMPO.initial,
  /** What `configure` has been given, or a controller has set. */
  setup: {},
  hold: false,
  playing: false,
  latched: [],
  modWheel: 0,
  /** Where its controller has put the morph, or null while the patch's own amount holds. */
  liveMorph: null,
  learning: false,
  recording: 'off',
  recordCursor: 0,
  silenced: false,
  /** The readings that the displays on show want reported. */
  watched: [],
};

/** These end with the engine. Keys that are down are not handed on: nothing would release them. */
export const PASSING = { downKeys: {}, running: false, isTempoExternal: false };

export const INITIAL_PERFORMANCE = { ...LASTING, ...PASSING, comparing: false };

export const pickLasting = (performance) => pick(performance, Object.keys(LASTING));

function showKey({ downKeys }, note, down) {
  if (Boolean(downKeys[note]) === down) return null;
  const { [note]: lifted, ...others } = downKeys;
  return { downKeys: down ? { ...others, [note]: true } : others };
}

const configure = ({ setup }, changes) => ({ setup: { ...setup, ...changes } });

const stopAll = () => ({ playing: false, latched: [], downKeys: {} });

// The engine confirms most of these, but a control must not wait for that, and there may be none.
export const CALL_CHANGES = {
  noteOn: (state, layer, note) => layer === null && showKey(state, note, true),
  noteOff: (state, layer, note) => layer === null && showKey(state, note, false),
  configure,
  setTempo: (_, tempo) => ({ tempo }),
  setHold: (_, hold) => (hold ? { hold } : { hold, latched: [] }),
  setPlaying: (_, playing) => ({ playing }),
  stopPattern: () => ({ playing: false }),
  stopAll,
  cutAll: stopAll,
  setModWheel: (_, modWheel) => ({ modWheel }),
  restoreMorph: (_, liveMorph) => ({ liveMorph }),
  setLearning: (_, learning) => ({ learning }),
  setRecording: (_, recording) =>
    recording === 'realtime' ? { recording, playing: true } : { recording },
  setRecordCursor: (_, recordCursor) => ({ recordCursor }),
  silence: () => ({ silenced: true }),
  resume: () => ({ silenced: false }),
  watch: (_, watched) => ({ watched }),
};

export const EVENT_CHANGES = {
  key: (state, { note, down }) => showKey(state, note, down),
  performance: (_, { state }) => state,
  pattern: (_, { running }) => ({ running }),
  tempo: (_, { bpm }) => ({ tempo: bpm, isTempoExternal: true }),
  clock: (_, { following }) => ({ isTempoExternal: following }),
  controller: (_, { value }) => ({ modWheel: value }),
  morph: (_, { position }) => ({ liveMorph: position }),
  configured: (state, event) => configure(state, pick(event, ['mpeEnabled', 'mpeBendRange'])),
  learned: () => ({ learning: false }),
  recordCursor: (_, { index }) => ({ recordCursor: index }),
};
