// `liveMorph` is where a controller holds the morph, or null.

/** The morph's share for a layer: A = 1 − m, B = m. */
export function morphShare(morphAmount, layerIndex) {
  return layerIndex === 0 ? 1 - morphAmount : morphAmount;
}

function bothAudibleEdits(patch, liveMorph) {
  const morph = liveMorph ?? patch.morphAmount;
  const isAtEnd = morph === 0 || morph === 1;
  return { 'layers.1.enabled': true, ...(isAtEnd && { morphAmount: 0.5 }) };
}

/** Choosing Stack or Split. A split is of no use with one layer silent. */
export function layerModeEdits(patch, layerMode, liveMorph) {
  return { layerMode, ...(layerMode === 'split' && bothAudibleEdits(patch, liveMorph)) };
}

/** Choosing the pattern's layer. One layer for the pattern leaves the other for the keys. */
export function patternLayerEdits(patch, patternLayer, liveMorph) {
  if (patternLayer === 'both') return { patternLayer };
  return { patternLayer, 'layers.0.enabled': true, ...bothAudibleEdits(patch, liveMorph) };
}
