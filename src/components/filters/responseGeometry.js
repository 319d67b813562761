import range from 'lodash/range.js';

import { filterResponse } from '../../engine/voice/filters/index.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';

const CUTOFF = PARAMETERS.get('layers.0.filters.0.cutoff');

const TOP_DECIBELS = 30;
const BOTTOM_DECIBELS = -42;
// A handle rests this far down the graph at no resonance, and rises to the top at full.
const RESTING_SHARE = 0.7;
// On a low graph the handle trails the finger, or a sweep of the cutoff would throw the resonance.
const LEAST_DRAG_POINTS = 60;
const HANDLE_SPACING_POINTS = 26;

export function hertzToX(hz, { width }, inset) {
  return inset + toNormalized(CUTOFF, hz) * (width - 2 * inset);
}

export function decibelsToY(decibels, { height }) {
  return (height * (TOP_DECIBELS - decibels)) / (TOP_DECIBELS - BOTTOM_DECIBELS);
}

/** The gain of the enabled filters together. In parallel their phases matter, and can cancel. */
function combinedGain(filters, routing, hz) {
  const responses = filters
    .filter((filter) => filter.enabled)
    .map((filter) => filterResponse(filter, hz));
  if (routing === 'serial' || responses.length < 2) {
    return responses.reduce((gain, { real, imaginary }) => gain * Math.hypot(real, imaginary), 1);
  }
  const [first, second] = responses;
  return Math.hypot(first.real + second.real, first.imaginary + second.imaginary) / 2;
}

/** The response as points. Each cutoff is among them, so that a narrow peak doesn't flicker. */
export function responsePoints(filters, routing, size, inset) {
  // Only a comb needs close points, and each one costs frame time during a drag.
  const hasTeeth = filters.some(({ enabled, type }) => enabled && type === 'comb');
  const count = Math.min(240, Math.ceil(size.width / (hasTeeth ? 2 : 5)));
  const points = range(count + 1)
    .map((index) => fromNormalized(CUTOFF, index / count))
    .concat(filters.map((filter) => filter.cutoff))
    .sort((lower, higher) => lower - higher)
    .map((hz) => {
      const decibels = 20 * Math.log10(combinedGain(filters, routing, hz));
      // The line leaves through the floor instead of running along it.
      const y = clamp(decibelsToY(decibels, size), 1, size.height + 4);
      return { x: hertzToX(hz, size, inset), y };
    });
  // In the margin beyond the audible range, the line keeps its slope.
  const last = points.at(-1);
  const before = points.findLast(({ x }) => x < last.x - 1) ?? last;
  const slope = (last.y - before.y) / Math.max(1, last.x - before.x);
  const edge = { x: size.width, y: last.y + slope * (size.width - last.x) };
  return [{ ...points[0], x: 0 }, ...points, edge];
}

const resonanceTravel = ({ height }, inset) => height * RESTING_SHARE - inset;

function handlePoint(filter, size, inset) {
  return {
    x: hertzToX(filter.cutoff, size, inset),
    y: inset + (1 - filter.resonance) * resonanceTravel(size, inset),
  };
}

/** Moves a handle sideways until it no longer hides `other`, or is hidden by it. */
function stepAside(handle, other, size, inset) {
  const gap = Math.sqrt(Math.max(0, HANDLE_SPACING_POINTS ** 2 - (handle.y - other.y) ** 2));
  if (Math.abs(handle.x - other.x) >= gap) return handle;
  const side = handle.x >= other.x ? gap : -gap;
  const hasRoom = other.x + side >= inset && other.x + side <= size.width - inset;
  return { ...handle, x: other.x + (hasRoom ? side : -side) };
}

/** Each filter that is on, as `{ filter, index, x, y }`. */
export function filterHandles(filters, size, inset) {
  const handles = filters
    .map((filter, index) => ({ filter, index, ...handlePoint(filter, size, inset) }))
    .filter(({ filter }) => filter.enabled);
  const [first, second] = handles;
  return second ? [first, stepAside(second, first, size, inset)] : handles;
}

/** The cutoff and resonance after a filter's handle is moved. */
export function dragFilter(filter, movement, size, inset) {
  const position = toNormalized(CUTOFF, filter.cutoff) + movement.x / (size.width - 2 * inset);
  const travel = Math.max(resonanceTravel(size, inset), LEAST_DRAG_POINTS);
  return {
    cutoff: fromNormalized(CUTOFF, position),
    resonance: clamp(filter.resonance - movement.y / travel, 0, 1),
  };
}
