import { countPlayableVoices, isModulated } from '../../preset/polyphony.js';
import { morphShare } from '../../session/edits/layers.js';

/**
 * 'off', 'silenced' (by the morph), 'capped' (by the oscillator limit) or 'voices'. `isFadedOut`
 * is the word of the morph's controller, or null if it has not moved.
 */
export function layerStatus(patch, layerIndex, isFadedOut) {
  const layer = patch.layers[layerIndex];
  if (!layer.enabled) return 'off';
  const hasNoShare = isFadedOut ?? morphShare(patch.morphAmount, layerIndex) === 0;
  if (hasNoShare && !isModulated(patch, 'morphAmount')) return 'silenced';
  const isCapped = countPlayableVoices(patch, layerIndex) < layer.voices;
  return layer.voiceMode === 'poly' && isCapped ? 'capped' : 'voices';
}
