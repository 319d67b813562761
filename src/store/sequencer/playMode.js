import { patternLayerEdits } from '../../session/edits/layers.js';
import { showToast } from '../interfaceStore.js';
import { getPatchValue, setPatchValue, setPatchValues, usePatchStore } from '../patchStore.js';
import { setPlaying, usePerformanceStore } from '../performanceStore.js';

/** Chooses 'off', 'arp' or 'seq'. Play belongs to the sequencer, so leaving it turns Play off. */
export function setPlayMode(playMode) {
  if (playMode !== 'seq') setPlaying(false);
  setPatchValue('playMode', playMode);
}

/** The Play button. In Off mode it switches the sequencer on; an arpeggio needs keys instead. */
export function togglePlay() {
  if (usePerformanceStore.getState().playing) return setPlaying(false);
  if (getPatchValue('playMode') === 'arp') return showToast('sequencer.hints.arpPlay');
  setPatchValue('playMode', 'seq');
  setPlaying(true);
}

export function choosePatternLayer(patternLayer) {
  const { liveMorph } = usePerformanceStore.getState();
  setPatchValues(patternLayerEdits(usePatchStore.getState().patch, patternLayer, liveMorph));
}
