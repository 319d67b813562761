import { showToast } from '../../store/interfaceStore.js';
import { usePatchStore } from '../../store/patchStore.js';
import { whyUnheard } from './idleParameters.js';

// The graphs of envelopes and LFOs say these already.
const SHOWN_IN_GRAPHS = ['notPatched', 'otherLfo', 'noEnvelopeAmount'];
const SWITCH = /\.(enabled|bypass)$/;

let lastExplained = null;

/** After a control has moved, says why if that can't be heard. A drag is told once. */
export function explainUnheard(path) {
  const reason = whyUnheard(usePatchStore.getState().patch, path);
  const isSwitchedOff = SWITCH.test(path) && reason !== 'wideOpen';
  const isNews = lastExplained !== `${path} ${reason}`;
  lastExplained = `${path} ${reason}`;
  if (reason && isNews && !isSwitchedOff && !SHOWN_IN_GRAPHS.includes(reason))
    showToast(`unheard.${reason}`, undefined, { atTop: true });
}
