import round from 'lodash/round.js';
import { DESTINATIONS, PARAMETERS, PITCH_DESTINATION } from '../../preset/parameters.js';
import { isCableLive } from '../../preset/polyphony.js';

export const SLOT_COUNT = PARAMETERS.get('matrix').children.length;

/** An amount of 1 spans a destination's whole range. Pitch rests midway, so it stops at half that. */
export const SEMITONES_PER_AMOUNT = PITCH_DESTINATION.max - PITCH_DESTINATION.min;

export const EMPTY_CABLE = { source: 'none', destination: null, amount: 0, enabled: true };

/** A slot with only one end chosen is being filled in by hand, so it is not free. */
export const isSlotFree = (slot) => slot.source === 'none' && slot.destination === null;

export const hasBothEnds = (slot) => slot.source !== 'none' && slot.destination !== null;

export const isPitch = (destination) => DESTINATIONS.get(destination) === PITCH_DESTINATION;

/** The index of the layer that a destination is in, or null for the effects and the morph. */
export const layerOf = (destination) =>
  destination.startsWith('layers.') ? Number(destination.split('.')[1]) : null;

/** What both layers share has only layer A's global LFO, whichever layer it was patched from. */
export const takesFirstLayersLfo = ({ source, destination }) =>
  source === 'globalLfo' && destination !== null && layerOf(destination) === null;

/** Whether a live cable takes a layer's envelope or LFO. */
export function isSourcePatched(patch, layerIndex, source) {
  const takesLayer = (slot) =>
    layerIndex === (takesFirstLayersLfo(slot) ? 0 : (layerOf(slot.destination) ?? layerIndex));
  return patch.matrix.some(
    (slot) => slot.source === source && isCableLive(slot) && takesLayer(slot)
  );
}

/** The slot that already joins the two ends of `cable`, if another does. */
export function findTwin(patch, cable) {
  const isTwin = ({ index, source, destination }) =>
    index !== cable.index && source === cable.source && destination === cable.destination;
  return hasBothEnds(cable) ? patch.matrix.find(isTwin) : undefined;
}

/** Tenths within a semitone of rest, where vibrato lives, and whole semitones beyond. */
export function stepSemitones(semitones, direction) {
  const tenth = round(semitones + direction / 10, 1);
  if (Math.abs(tenth) <= 1) return tenth;
  return direction > 0 ? Math.floor(semitones) + 1 : Math.ceil(semitones) - 1;
}
