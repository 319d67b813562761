import { createSignal } from '../services/audio/signal.js';

// The host owns the tempo and the MIDI setup.
const HOST_CALLS = ['setTempo', 'configure'];

/** The `pluginHost` of one opening of the panel. `close` undoes whatever it left in progress. */
export function openPanelBridge(instrument) {
  const reports = createSignal();
  const heldKeys = new Map();
  const report = (event) => reports.emit({ event });
  const subscriptions = [instrument.subscribeEvents(report)];

  function untilClosed(unsubscribe) {
    subscriptions.push(unsubscribe);
    return unsubscribe;
  }

  function send({ call, args }) {
    if (HOST_CALLS.includes(call)) return;
    if (call === 'noteOn') heldKeys.set(args[1], args);
    if (call === 'noteOff') heldKeys.delete(args[1]);
    instrument.send({ call, args });
  }

  return {
    audioHost: {
      initialStatus: { state: 'running', reason: null },
      send,
      subscribe: reports.subscribe,
    },
    getSession: instrument.getSession,
    reportSession: instrument.keepSession,
    subscribeNotices: (show) => untilClosed(instrument.subscribeNotices(show)),

    subscribeSession(listener) {
      instrument.getLastingEvents().forEach(report);
      return untilClosed(instrument.subscribeRestores(listener));
    },

    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const args of heldKeys.values()) send({ call: 'noteOff', args });
      // Both edit the patch, and with no panel nothing would keep the edit.
      send({ call: 'setRecording', args: ['off'] });
      send({ call: 'setLearning', args: [false] });
    },
  };
}
