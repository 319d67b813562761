import { createMidiSource } from './createMidiSource.js';
import { gatherFloods } from './gatherFloods.js';

/** The WebView page's end of Android MIDI. Returns the handler for React Native's messages. */
export function createPageMidi({ sendToWorklet, report }) {
  const source = createMidiSource({
    requestAccess: () => navigator.requestMIDIAccess(),
    onEvent: gatherFloods((events) => sendToWorklet({ call: 'handleMidi', args: [events] })),
    onStatus: (midi) => report({ midi }),
  });

  return ({ disabledIds, midiClock }) => {
    source.setDisabledInputs(disabledIds);
    source.setClockEnabled(midiClock);
    if (navigator.requestMIDIAccess) source.connect();
    else report({ midi: { access: 'unsupported' } });
  };
}
