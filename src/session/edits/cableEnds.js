// How a cable starts when its ends are chosen: more of the source gives audibly more.
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { ENVELOPES, LFOS } from '../../preset/enumerations.js';
import { DESTINATIONS, USUAL_VELOCITY } from '../../preset/parameters.js';
import { isCableLive } from '../../preset/polyphony.js';
import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';
import { roundValue } from '../../utils/valueText.js';
import { readPath } from '../patchValues.js';
import { hasBothEnds, isPitch, layerOf, SEMITONES_PER_AMOUNT } from './cables.js';

const WAVERING = ['random', ...LFOS];
const VIBRATO_SEMITONES = 0.5;
const BEND_SEMITONES = 2;

/** The least and the most that a source gives. The keys in use span some five octaves. */
function rangeOf(source) {
  if (source === 'key') return { least: -0.5, most: 0.5 };
  return { least: source === 'bend' || WAVERING.includes(source) ? -1 : 0, most: 1 };
}

/** What a source gives while a note is held, with no controller touched. */
function heldValue(patch, { source, destination }) {
  if (ENVELOPES.includes(source)) return patch.layers[layerOf(destination) ?? 0][source].sustain;
  return source === 'velocity' ? USUAL_VELOCITY : 0;
}

const isVolume = (destination) => destination.endsWith('.volume');

/** The share of a destination's range that a new cable sweeps. */
function sweepOf(destination) {
  if (isPitch(destination)) return BEND_SEMITONES / SEMITONES_PER_AMOUNT;
  // 6 dB.
  if (isVolume(destination)) return 0.1;
  // Half of these ranges would turn a release of 100 ms into one of 14 s.
  const isTimeOrRate = DESTINATIONS.get(destination).unit === 'ms' || /rateHz$/.test(destination);
  return isTimeOrRate ? 0.25 : 0.5;
}

function firstAmount({ source, destination }) {
  if (isPitch(destination))
    return (WAVERING.includes(source) ? VIBRATO_SEMITONES : BEND_SEMITONES) / SEMITONES_PER_AMOUNT;
  const { least, most } = rangeOf(source);
  return sweepOf(destination) / (most - least);
}

/**
 * The cable's `amount`, and the `shift` of its destination's position that gives it room. With
 * half the room that it wants, a new cable makes do and leaves the destination alone.
 */
function fit(patch, cable, position, isNew) {
  const { amount, destination } = cable;
  const others = patch.matrix.filter(
    (slot) => slot.index !== cable.index && slot.destination === destination && isCableLive(slot)
  );
  const held = position + sumBy(others, (slot) => slot.amount * heldValue(patch, slot));
  const room = amount > 0 ? 1 - held : held;
  const wanted = Math.abs(amount) * rangeOf(cable.source).most;
  const makeRoom = -Math.sign(amount) * Math.max(0, wanted - room);
  if (isVolume(destination)) {
    // A held note stays as loud as it was.
    return { amount, shift: Math.min(makeRoom, -amount * heldValue(patch, cable)) };
  }
  if (room < wanted / 2) return { amount, shift: makeRoom };
  return { amount: isNew ? round(amount * Math.min(1, room / wanted), 2) : amount, shift: 0 };
}

/**
 * The edit that gives the slot at `index` a `source`, a `destination` or both. It also holds the
 * destination's own value, where that had to move. An amount that was set is kept, unless it would
 * mean something else at the new destination.
 */
export function cableEndsEdit(patch, index, ends) {
  const slot = patch.matrix[index];
  const cable = { ...slot, ...ends };
  const path = `matrix.${index}`;
  const { destination } = cable;
  const isNew =
    slot.amount === 0 ||
    slot.destination === null ||
    sweepOf(slot.destination) !== sweepOf(destination);
  if (!hasBothEnds(cable)) return { [path]: { ...cable, amount: isNew ? 0 : cable.amount } };

  if (isNew) cable.amount = firstAmount(cable);
  const isSettled = !isNew && hasBothEnds(slot) && slot.destination === destination;
  if (isSettled || isPitch(destination)) return { [path]: cable };

  const field = DESTINATIONS.get(destination);
  const position = toNormalized(field, readPath(patch, destination));
  const { amount, shift } = fit(patch, cable, position, isNew);
  const shifted = clamp(position + shift, 0, 1);
  return {
    [path]: { ...cable, amount },
    ...(shifted !== position && {
      [destination]: roundValue(field, fromNormalized(field, shifted)),
    }),
  };
}
