import { countPlayableVoices, isCableLive } from '../../preset/polyphony.js';

/** The morph's share for a layer: A = 1 − m, B = m. */
export function morphShare(morphAmount, layerIndex) {
  return layerIndex === 0 ? 1 - morphAmount : morphAmount;
}

/**
 * 'off', 'silenced' (by the morph), 'capped' (by the oscillator limit) or 'voices'. `isFadedOut`
 * is the word of the morph's controller, or null if it has not moved.
 */
export function layerStatus(patch, layerIndex, isFadedOut) {
  const layer = patch.layers[layerIndex];
  if (!layer.enabled) return 'off';
  const isMorphPatched = patch.matrix.some(
    (slot) => isCableLive(slot) && slot.destination === 'morphAmount'
  );
  const hasNoShare = isFadedOut ?? morphShare(patch.morphAmount, layerIndex) === 0;
  if (hasNoShare && !isMorphPatched) return 'silenced';
  const isCapped = countPlayableVoices(patch, layerIndex) < layer.voices;
  return layer.voiceMode === 'poly' && isCapped ? 'capped' : 'voices';
}

export function countSoundingVoices(patch, layerIndex) {
  return patch.layers[layerIndex].voiceMode === 'poly' ? countPlayableVoices(patch, layerIndex) : 1;
}
