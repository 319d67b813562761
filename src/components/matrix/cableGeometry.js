import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';

import { hasBothEnds, takesFirstLayersLfo } from '../../session/edits/cables.js';
import { distanceBetween } from '../graphs/plot.js';
import { jackFor } from './bayLayout.js';

const SEGMENTS = 48;
const REACH_POINTS = 20;

/** A cable hanging between two points. Each slot sags differently, so none hides another. */
export function hangCable(from, to, slotIndex, floorY) {
  const sag = distanceBetween(from, to) * (0.07 + 0.02 * (slotIndex % 5)) + slotIndex;
  const room = Math.max(0, floorY - (from.y + to.y) / 2 - 4);
  // It eases toward the floor instead of passing through it.
  const depth = room * Math.tanh(sag / Math.max(room, 1));
  return range(SEGMENTS + 1).map((index) => {
    const along = index / SEGMENTS;
    return {
      x: from.x + (to.x - from.x) * along,
      y: from.y + (to.y - from.y) * along + depth * 4 * along * (1 - along),
    };
  });
}

export function layOutCables(matrix, bay) {
  return matrix.filter(hasBothEnds).map((slot) => {
    // In layer B's bay, layer A's LFO is behind the jack that stands for that layer.
    const isFromOtherLayer = takesFirstLayersLfo(slot) && bay.otherLayer.index === 0;
    const source = isFromOtherLayer ? `${bay.otherLayer.path}.${slot.source}` : slot.source;
    const [from, to] = [source, slot.destination].map((id) => jackFor(bay, id));
    return { slot, points: hangCable(from, to, slot.index, bay.height) };
  });
}

/** The cable that a finger at `point` is on, if any. */
export function cableAt(cables, point) {
  const distanceTo = ({ points }) =>
    Math.min(...points.map((each) => distanceBetween(each, point)));
  const nearest = minBy(cables, distanceTo);
  return nearest && distanceTo(nearest) <= REACH_POINTS ? nearest : null;
}
