const OSCILLATOR_CAP = 48;

/** Whether a matrix slot moves its destination at all. */
export function isCableLive(slot) {
  return slot.enabled && slot.source !== 'none' && slot.destination !== null && slot.amount !== 0;
}

/** How many notes a layer can sound at once, under the cap of 48 oscillators. */
export function countPlayableVoices(patch, layerIndex) {
  const layer = patch.layers[layerIndex];
  const levels = {
    'osc.0.level': layer.osc[0].level,
    'osc.1.level': layer.osc[1].level,
    subLevel: layer.subLevel,
  };
  const isModulated = (path) =>
    patch.matrix.some(
      (slot) => isCableLive(slot) && slot.destination === `layers.${layerIndex}.${path}`
    );
  const sounding = Object.keys(levels).filter((path) => levels[path] > 0 || isModulated(path));
  const perVoice = Math.max(1, sounding.length) * (layer.unison === 'three' ? 3 : 1);
  return Math.min(layer.voices, Math.floor(OSCILLATOR_CAP / perVoice));
}
