import memoize from 'lodash/memoize.js';
import { keyRole, patternLayerOf } from '../../engine/playing/keyRole.js';
import { usePatchStore } from '../../store/patchStore.js';
import { usePerformanceStore } from '../../store/performanceStore.js';

// Equal zones are one object, so an edit re-renders no key that it leaves alone.
const zone = memoize(
  (role, playedLayer, patternLayer) => ({ role, playedLayer, patternLayer }),
  (...parts) => parts.join()
);

function zoneOf(patch, note, isRecording) {
  const patternLayer = patternLayerOf(patch);
  if (patternLayer === null) {
    const side = patch.layerMode === 'split' ? Number(note >= patch.splitNote) : null;
    return zone(null, side, null);
  }
  if (isRecording) return zone('plays', patternLayer, null);
  const { drivesPattern, plays, layer } = keyRole(patch, note);
  if (!drivesPattern) return zone('plays', layer, null);
  return zone(plays ? 'both' : 'pattern', layer, patternLayer);
}

/**
 * What sets a key apart: the `playedLayer` that it alone sounds, and the `patternLayer` whose
 * pattern it drives, each null if there is none. While the pattern has a layer of its own, `role`
 * sums these up as 'plays', 'pattern' or 'both'.
 */
export default function useKeyZone(note) {
  const isRecording = usePerformanceStore(({ recording }) => recording !== 'off');
  return usePatchStore(({ patch }) => zoneOf(patch, note, isRecording));
}
