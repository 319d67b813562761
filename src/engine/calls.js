/** The calls that decide when notes sound, which the engine hands to its performer. */
export const PERFORMER_CALLS = [
  'noteOn',
  'noteOff',
  'handleMidi',
  'configure',
  'setTempo',
  'setHold',
  'setPlaying',
  'setTransport',
  'setModWheel',
  'setLearning',
  'stopAll',
  'setRecording',
  'setRecordCursor',
  'setOutputLatency',
  'restorePerformance',
];

/** The calls that leave the patch alone. */
export const PERFORMANCE_CALLS = [...PERFORMER_CALLS, 'restoreMorph', 'silence', 'resume'];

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
