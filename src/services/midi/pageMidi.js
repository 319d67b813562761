import { createMidiSource } from './createMidiSource.js';

/** The WebView page's end of Android MIDI. Returns the handler for React Native's messages. */
export function createPageMidi({ sendToWorklet, report }) {
  const source = createMidiSource({
    requestAccess: () => navigator.requestMIDIAccess(),
    onEvent: (event) => sendToWorklet({ call: 'handleMidi', args: [event] }),
    onStatus: (midi) => report({ midi }),
  });

  return ({ disabledIds, midiClock }) => {
    source.setDisabledInputs(disabledIds);
    source.setClockEnabled(midiClock);
    if (navigator.requestMIDIAccess) source.connect();
    else report({ midi: { access: 'unsupported' } });
  };
}
