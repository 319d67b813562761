/** The calls that decide when notes sound, which the engine hands to its performer. */
const PERFORMER_CALLS = [
  'noteOn',
  'noteOff',
  'setTempo',
  'setHold',
  'setPlaying',
  'setTransport',
  'setLearning',
  'stopPattern',
  'stopAll',
  'cutAll',
  'auditionNote',
  'playPhrase',
  'setRecording',
  'setRecordCursor',
  'setOutputLatency',
  'restorePerformance',
];

/** The calls that it hands to its MIDI receiver, which plays the performer. */
const MIDI_CALLS = ['handleMidi', 'configure', 'setModWheel'];

export const PLAYING_CALLS = [...PERFORMER_CALLS, ...MIDI_CALLS];

export function bindPlayingCalls(performer, midi) {
  const bind = (owner) => (name) => [name, owner[name].bind(owner)];
  return Object.fromEntries([
    ...PERFORMER_CALLS.map(bind(performer)),
    ...MIDI_CALLS.map(bind(midi)),
  ]);
}

/** The calls that leave the patch alone. */
export const PERFORMANCE_CALLS = [...PLAYING_CALLS, 'restoreMorph', 'silence', 'resume', 'watch'];

/** Every call that can be sent as a message. */
export const ENGINE_CALLS = [
  ...PERFORMANCE_CALLS,
  'setParam',
  'setParams',
  'loadPreset',
  'restore',
];

/** The events of the layers' notes, which are many, and of no use to the panel. */
export const NOTE_EVENTS = new Set(['noteOn', 'slide', 'noteOff']);
