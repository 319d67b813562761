import { webViewLink } from '../audio/webViewLink.js';

/**
 * MIDI on Android. The source lives in the audio WebView (see pageMidi.js) and plays the worklet
 * there, so only its settings and status cross the bridge.
 */
export function openMidi({ onStatus }) {
  const settings = { disabledIds: [], midiClock: false };
  const connect = () => webViewLink.send({ midi: settings });

  webViewLink.subscribe((report) => {
    if (report.midi) onStatus(report.midi);
    // A remounted page starts with no MIDI.
    if (report.status?.state === 'running') connect();
    if (report.status?.state === 'failed') onStatus({ access: 'failed' });
  });

  return {
    connect,
    setDisabledInputs(ids) {
      settings.disabledIds = ids;
      connect();
    },
    setClockEnabled(on) {
      settings.midiClock = on;
      connect();
    },
  };
}
