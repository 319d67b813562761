import { useShallow } from 'zustand/shallow';
import { keyRole, patternLayerOf } from '../../engine/playing/keyRole.js';
import { usePatchStore } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';

function zoneOf(patch, note, isRecording) {
  const patternLayer = patternLayerOf(patch);
  if (patternLayer === null) {
    const side = patch.layerMode === 'split' ? Number(note >= patch.splitNote) : null;
    return { role: null, playedLayer: side, patternLayer };
  }
  if (isRecording) return { role: 'plays', playedLayer: patternLayer, patternLayer: null };
  const { drivesPattern, plays, layer } = keyRole(patch, note);
  if (!drivesPattern) return { role: 'plays', playedLayer: layer, patternLayer: null };
  return { role: plays ? 'both' : 'pattern', playedLayer: layer, patternLayer };
}

/**
 * What sets a key apart: the `playedLayer` that it alone sounds, and the `patternLayer` whose
 * pattern it drives, each null if there is none. While the pattern has a layer of its own, `role`
 * sums these up as 'plays', 'pattern' or 'both'.
 */
export default function useKeyZone(note) {
  const isRecording = usePerformanceStore(({ recording }) => recording !== 'off');
  return usePatchStore(useShallow(({ patch }) => zoneOf(patch, note, isRecording)));
}
