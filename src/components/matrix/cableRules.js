import get from 'lodash/get.js';
import round from 'lodash/round.js';

import { DESTINATIONS, PARAMETERS, PITCH_DESTINATION } from '../../preset/parameters.js';
import { isCableLive } from '../../preset/polyphony.js';
import { toNormalized } from '../../preset/taper.js';
import { isSlotFree } from '../../session/edits/cables.js';

/** An amount of 1 spans a destination's whole range, which for pitch is four octaves. */
export const SEMITONES_PER_AMOUNT = PITCH_DESTINATION.max - PITCH_DESTINATION.min;

export const SLOT_COUNT = PARAMETERS.get('matrix').children.length;

const FIRST_AMOUNT = 0.5;
const FIRST_PITCH_SEMITONES = 2;
// The range of the volume is 60 dB, so half of it would be a shock.
const FIRST_VOLUME_AMOUNT = -0.2;

export const isPitch = (destination) => DESTINATIONS.get(destination) === PITCH_DESTINATION;

/** An amount that is heard at once: it pushes the destination toward the side with more room. */
function audibleAmount(patch, destination) {
  if (isPitch(destination)) return FIRST_PITCH_SEMITONES / SEMITONES_PER_AMOUNT;
  if (destination.endsWith('.volume')) return FIRST_VOLUME_AMOUNT;
  const position = toNormalized(DESTINATIONS.get(destination), get(patch, destination));
  return position > 0.5 ? -FIRST_AMOUNT : FIRST_AMOUNT;
}

/** The edit that puts a cable in the first free slot. */
export function newCableEdit(patch, source, destination) {
  const index = patch.matrix.findIndex(isSlotFree);
  const amount = audibleAmount(patch, destination);
  return { [`matrix.${index}`]: { source, destination, amount, enabled: true } };
}

/** The edit that moves a slot's far end. An amount means something else once pitch is involved. */
export function destinationEdit(patch, index, destination) {
  const slot = patch.matrix[index];
  const keepsAmount =
    destination === null ||
    (slot.amount !== 0 && isPitch(slot.destination) === isPitch(destination));
  const amount = keepsAmount ? slot.amount : audibleAmount(patch, destination);
  return { [`matrix.${index}`]: { destination, amount } };
}

/** Whether a live cable takes a layer's envelope or LFO. Global destinations can take any layer's. */
export function isSourcePatched(patch, layerIndex, source) {
  const takesLayer = (destination) =>
    destination.startsWith('layers.')
      ? destination.startsWith(`layers.${layerIndex}.`)
      : source !== 'globalLfo' || layerIndex === 0;
  return patch.matrix.some(
    (slot) => isCableLive(slot) && slot.source === source && takesLayer(slot.destination)
  );
}

/** Tenths within a semitone of rest, where vibrato lives, and whole semitones beyond. */
export function stepSemitones(semitones, direction) {
  const tenth = round(semitones + direction / 10, 1);
  if (Math.abs(tenth) <= 1) return tenth;
  return direction > 0 ? Math.floor(semitones) + 1 : Math.ceil(semitones) - 1;
}
