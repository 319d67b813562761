// The script of the page in the phone's invisible WebView.
import { createWorkletHost } from './workletHost.js';

const host = createWorkletHost();

const report = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

function receive({ data }) {
  const message = JSON.parse(data);
  if (message.call) host.send(message);
}

// iOS delivers messages to the window, and Android to the document.
window.addEventListener('message', receive);
document.addEventListener('message', receive);

host.subscribe(report);
window.addEventListener('load', host.start);
