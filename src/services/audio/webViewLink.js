import { createSignal } from '../../utils/signal.js';

const START_TIMEOUT_MS = 20000;
const MAX_DEATHS_WHILE_STARTING = 3;

/** The React Native end of the bridge to the WebView's page. Both ways, a message is JSON text. */
export function createWebViewLink() {
  const reports = createSignal();
  const mounts = createSignal();
  let mountCount = 0;
  let postText = null;
  let startTimer = null;
  let deaths = 0;

  const enter = (state, reason = null) => reports.emit({ status: { state, reason } });

  function fail(reason) {
    clearTimeout(startTimer);
    enter('failed', reason);
  }

  function remount() {
    clearTimeout(startTimer);
    startTimer = setTimeout(() => fail('notLoaded'), START_TIMEOUT_MS);
    postText = null;
    mountCount += 1;
    enter('starting');
    mounts.emit();
  }

  return {
    /** Asks for a new WebView, and so a new engine. */
    start() {
      deaths = 0;
      remount();
    },
    send: (message) => postText?.(JSON.stringify(message)),
    subscribe: reports.subscribe,

    getMountCount: () => mountCount,
    subscribeMounts: mounts.subscribe,
    fail,

    /** Connects the mounted WebView. Returns the function that disconnects it. */
    attach(post) {
      postText = post;
      return () => {
        if (postText !== post) return;
        postText = null;
        clearTimeout(startTimer);
      };
    },

    receive(text) {
      // A page that is being replaced may still be talking.
      if (!postText) return;
      const report = JSON.parse(text);
      if (report.status && report.status.state !== 'starting') {
        clearTimeout(startTimer);
        deaths = 0;
      }
      reports.emit(report);
    },

    /** The system has ended the WebView's process. One that keeps dying is not restarted for ever. */
    processDied() {
      deaths += 1;
      if (deaths > MAX_DEATHS_WHILE_STARTING) fail('crashed');
      else remount();
    },
  };
}

export const webViewLink = createWebViewLink();
