import pick from 'lodash/pick.js';
import { useShallow } from 'zustand/shallow';
import { keyRole } from '../../engine/playing/keyRole.js';
import { patternLayerEdits } from '../../session/edits/layers.js';
import { showToast } from '../interfaceStore.js';
import { getPatchValue, setPatchValue, setPatchValues, usePatchStore } from '../patchStore.js';
import { setPlaying, stopPattern, usePerformanceStore } from '../performanceStore.js';

/** Chooses 'off', 'arp' or 'seq'. */
export const setPlayMode = (playMode) => setPatchValue('playMode', playMode);

export function choosePatternLayer(patternLayer) {
  const { liveMorph } = usePerformanceStore.getState();
  setPatchValues(patternLayerEdits(usePatchStore.getState().patch, patternLayer, liveMorph));
}

/** Whether a pattern goes on with no finger on a key: by Play, or latched by Hold. */
const runsByItself = ({ playing, latched }, patch) =>
  playing || latched.some(({ note }) => keyRole(patch, note).drivesPattern);

/** Whether the header's button is Stop. */
export function useCanStop() {
  const performance = usePerformanceStore(useShallow((state) => pick(state, 'playing', 'latched')));
  return usePatchStore(({ patch }) => runsByItself(performance, patch));
}

/** The Play button. In Off mode it switches the sequencer on; an arpeggio needs keys instead. */
export function togglePlay() {
  if (runsByItself(usePerformanceStore.getState(), usePatchStore.getState().patch)) {
    return stopPattern();
  }
  if (getPatchValue('playMode') === 'arp') return showToast('sequencer.hints.arpPlay');
  setPlayMode('seq');
  setPlaying(true);
}
