// The script of the page in the phone's invisible WebView.
import { createPageExport } from '../export/pageExport.js';
import { createPageMidi } from '../midi/pageMidi.js';
import { holdAudioFocus } from './audioFocus.js';
import { createWorkletHost } from './workletHost.js';

const host = createWorkletHost();

const report = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

const receiveMidiSettings = createPageMidi({ sendToWorklet: host.send, report });
const receiveExportRequest = createPageExport(report);

function receive({ data }) {
  const message = JSON.parse(data);
  if (message.call) host.send(message);
  if (message.midi) receiveMidiSettings(message.midi);
  if (message.exporting) receiveExportRequest(message.exporting);
}

// iOS delivers messages to the window, and Android to the document.
window.addEventListener('message', receive);
document.addEventListener('message', receive);

// A paused app may not get its own `silence` through to this page.
document.addEventListener('visibilitychange', () =>
  host.send({ call: document.hidden ? 'silence' : 'resume', args: [] })
);

host.subscribe(report);
window.addEventListener('load', host.start);

// iOS interrupts the context by itself.
if (navigator.userAgent.includes('Android')) {
  const unsubscribe = host.subscribe(({ status }) => {
    if (status?.state !== 'running') return;
    unsubscribe();
    holdAudioFocus({ onLost: host.suspendContext, onRegained: host.resumeContext });
  });
}
