// How presets are being tried. Both choices last only while the browser is on show.
import { create } from 'zustand';
import { synthEngine } from '../services/audio/synthEngine.js';
import { choosePhrase } from '../session/phrases.js';
import { showToast, useInterfaceStore } from './interfaceStore.js';
import { usePatchStore } from './patchStore.js';
import { usePerformanceStore } from './performanceStore.js';

/** What a tap can load, with the layer that it goes into. */
export const LAYER_OF_PART = { everything: null, sound: null, a: 0, b: 1 };

export const useBrowsingStore = create(() => ({ part: 'everything', isAuditioning: false }));

const { getState, setState } = useBrowsingStore;

/** The preset that the list marks and the arrows step from: the last one tried, or the loaded one. */
export const selectCurrentPreset = ({ tried, patch }) => tried ?? patch;

export const choosePart = (part) => setState({ part });

function findPhrase() {
  const version = usePatchStore.getState();
  const { category, part = 'everything' } = selectCurrentPreset(version);
  return choosePhrase(version.patch, category, LAYER_OF_PART[part]);
}

export function playAudition() {
  if (getState().isAuditioning) synthEngine.playPhrase(...findPhrase());
}

export function startAuditioning() {
  setState({ isAuditioning: true });
  const [, target] = findPhrase();
  if (target === 'pattern' && usePerformanceStore.getState().running) {
    showToast('library.audition.onLine');
  }
  playAudition();
}

export function stopAuditioning() {
  if (getState().isAuditioning) synthEngine.playPhrase([]);
  setState({ isAuditioning: false });
}

useInterfaceStore.subscribe(({ section }, before) => {
  if (section === before.section) return;
  stopAuditioning();
  choosePart('everything');
});
