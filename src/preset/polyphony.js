export const MOST_VOICES = 16;
const OSCILLATOR_CAP = 48;

export const countCopies = (unison) => (unison === 'three' ? 3 : 1);

/** Whether a matrix slot moves its destination at all. */
export function isCableLive(slot) {
  return slot.enabled && slot.source !== 'none' && slot.destination !== null && slot.amount !== 0;
}

// A level's path for each layer, written ahead, as the audio thread counts at every knob's move.
const inLayers = (path) => [0, 1].map((index) => `layers.${index}.${path}`);
const FIRST_LEVEL = inLayers('osc.0.level');
const SECOND_LEVEL = inLayers('osc.1.level');
const SUB_LEVEL = inLayers('subLevel');

/** Whether a live cable ends at a path. */
export function isModulated({ matrix }, path) {
  for (let slot = 0; slot < matrix.length; slot++)
    if (matrix[slot].destination === path && isCableLive(matrix[slot])) return true;
  return false;
}

/** How many notes a layer can sound at once, in its voice mode and under the oscillator cap. */
export function countPlayableVoices(patch, index) {
  const { voiceMode, voices, unison, osc, subLevel } = patch.layers[index];
  if (voiceMode !== 'poly') return 1;
  const sounding =
    Number(osc[0].level > 0 || isModulated(patch, FIRST_LEVEL[index])) +
    Number(osc[1].level > 0 || isModulated(patch, SECOND_LEVEL[index])) +
    Number(subLevel > 0 || isModulated(patch, SUB_LEVEL[index]));
  const perVoice = Math.max(1, sounding) * countCopies(unison);
  return Math.min(voices, Math.floor(OSCILLATOR_CAP / perVoice));
}
