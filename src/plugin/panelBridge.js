/**
 * The `pluginHost` of one opening of the panel: the instance's own engine and session. These outlive
 * the panel, so `close` ends its subscriptions and whatever it left in progress.
 */
export function openPanelBridge({ synthEngine, view, subscribeNotices }) {
  const { session } = synthEngine;
  const subscriptions = new Set();
  const heldKeys = new Map();

  const untilClosed = (subscribe) => (listener) => {
    const unsubscribe = subscribe(listener);
    subscriptions.add(unsubscribe);
    return () => subscriptions.delete(unsubscribe) && unsubscribe();
  };
  const lend = (source) => ({ ...source, subscribe: untilClosed(source.subscribe) });

  return {
    synthEngine: {
      ...lend(synthEngine),
      subscribeStatus: untilClosed(synthEngine.subscribeStatus),
      session: {
        ...session,
        patchStore: lend(session.patchStore),
        performanceStore: lend(session.performanceStore),
        timeline: lend(session.timeline),
      },
      noteOn(layer, note, ...rest) {
        heldKeys.set(`${layer} ${note}`, [layer, note, ...rest]);
        synthEngine.noteOn(layer, note, ...rest);
      },
      noteOff(layer, note, ...rest) {
        heldKeys.delete(`${layer} ${note}`);
        synthEngine.noteOff(layer, note, ...rest);
      },
    },
    view,
    subscribeNotices: untilClosed(subscribeNotices),

    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const key of heldKeys.values()) synthEngine.noteOff(...key);
      session.letGo();
    },
  };
}
