import get from 'lodash/get.js';
import set from 'lodash/set.js';
import { coerceValue } from '../../preset/coerce.js';
import { createInitPreset } from '../../preset/initialPreset.js';
import { PARAMETERS, PATCH_FIELDS } from '../../preset/parameters.js';

/**
 * What an engine has been told and has reported, kept outside it so that a fresh one can take its
 * place. Physical keys are left out: nothing would ever release them.
 */
export function createEngineMemory() {
  const state = {
    patch: createInitPreset(),
    settings: {},
    bpm: 120,
    modWheel: 0,
    learning: false,
    recording: 'off',
    recordCursor: 0,
    isSilenced: false,
    performance: { hold: false, playing: false, latched: [] },
  };

  const keep = (name) => (value) => (state[name] = value);
  const changePerformance = (changes) => (state.performance = { ...state.performance, ...changes });

  const calls = {
    loadPreset(preset) {
      state.patch = { ...preset, ...coerceValue(PATCH_FIELDS, preset, state.patch) };
    },
    setParam(path, value) {
      const field = PARAMETERS.get(path);
      if (field) set(state.patch, path, coerceValue(field, value, get(state.patch, path)));
    },
    configure: (settings) => Object.assign(state.settings, settings),
    setTempo: keep('bpm'),
    setModWheel: keep('modWheel'),
    setLearning: keep('learning'),
    setRecording: keep('recording'),
    setRecordCursor: keep('recordCursor'),
    restorePerformance: keep('performance'),
    silence: () => (state.isSilenced = true),
    resume: () => (state.isSilenced = false),
    setHold: (hold) => changePerformance(hold ? { hold } : { hold, latched: [] }),
    setPlaying: (playing) => changePerformance({ playing }),
    stopAll: () => changePerformance({ playing: false, latched: [] }),
  };

  const events = {
    performance: (event) => calls.restorePerformance(event.state),
    recorded: ({ index, step }) => calls.setParam(`seq.steps.${index}`, step),
    recordCursor: ({ index }) => calls.setRecordCursor(index),
    learned: () => calls.setLearning(false),
    tempo: ({ bpm }) => calls.setTempo(bpm),
    controller: ({ value }) => calls.setModWheel(value),
    configured: ({ mpeEnabled, mpeBendRange }) => calls.configure({ mpeEnabled, mpeBendRange }),
  };

  return {
    rememberCall: ({ call, args }) => calls[call]?.(...args),
    rememberEvent: (event) => events[event.type]?.(event),

    /** The messages that bring a new engine to this state. */
    replay: () =>
      [
        ['loadPreset', state.patch],
        ['configure', state.settings],
        ['setTempo', state.bpm],
        ['setModWheel', state.modWheel],
        ['setLearning', state.learning],
        ...(state.isSilenced ? [['silence']] : []),
        ['restorePerformance', state.performance],
        ['setRecording', state.recording],
        ['setRecordCursor', state.recordCursor],
      ].map(([call, ...args]) => ({ call, args })),
  };
}
