/**
 * Choosing Stack or Split. A split is of no use with one layer silent. `liveMorph` is where a
 * controller holds the morph, or null.
 */
export function layerModeEdits(patch, layerMode, liveMorph) {
  if (layerMode === 'stack') return { layerMode };
  const morph = liveMorph ?? patch.morphAmount;
  const isAtEnd = morph === 0 || morph === 1;
  return { layerMode, 'layers.1.enabled': true, ...(isAtEnd && { morphAmount: 0.5 }) };
}
