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

/** Every call of the `SynthEngine` interface that can be sent as a message. */
export const ENGINE_CALLS = [...PERFORMER_CALLS, 'setParam', 'loadPreset', 'silence', 'resume'];
