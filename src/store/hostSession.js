import { showToast } from './interfaceStore.js';
import { adoptPatch, usePatchStore } from './patchStore.js';
import { cancelPrompt } from './presetFlow.js';

// The host's word is final, and its engine already plays the patch.
function adoptSession({ patch, baseline }) {
  cancelPrompt();
  adoptPatch(patch, baseline);
}

/** In a plug-in the patch lives outside the panel: this mirrors it. Returns a function that stops. */
export function followHostSession(host) {
  adoptSession(host.getSession());
  const subscriptions = [
    host.subscribeSession(adoptSession),
    host.subscribeNotices(showToast),
    usePatchStore.subscribe(({ patch, baseline }) => host.reportSession({ patch, baseline })),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
