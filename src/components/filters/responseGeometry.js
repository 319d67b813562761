import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';

import { filterResponse } from '../../engine/voice/filters/index.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';

const CUTOFF = PARAMETERS.get('layers.0.filters.0.cutoff');

const TOP_DECIBELS = 30;
const BOTTOM_DECIBELS = -42;
// Each halves the doubt about where a peak or dip is, which starts as the space between two points.
const SEARCH_STEPS = 5;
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

const magnitudeOf = ({ real, imaginary }) => Math.sqrt(real * real + imaginary * imaginary);

/** The gain of the enabled filters together. In parallel their phases matter, and can cancel. */
function combinedGain(curves, routing, hz) {
  if (routing === 'serial' || curves.length < 2) {
    return curves.reduce((gain, curve) => gain * magnitudeOf(curve(hz)), 1);
  }
  const [first, second] = curves.map((curve) => curve(hz));
  return (
    magnitudeOf({ real: first.real + second.real, imaginary: first.imaginary + second.imaginary }) /
    2
  );
}

/**
 * A comb's highest and lowest places between two frequencies, which are at whole and half multiples
 * of its cutoff. Where they are too close to draw, one of each stands for them all.
 */
function teethBetween({ cutoff }, lowHz, highHz) {
  const first = Math.floor((2 * lowHz) / cutoff) + 1;
  return [first, first + 1].map((halves) => (halves * cutoff) / 2).filter((hz) => hz <= highHz);
}

/** The tip of the peak (`sign` 1) or dip (−1) that `start` is within `ratio` of. */
function findTip(start, sign, ratio, probe) {
  return range(1, SEARCH_STEPS + 1).reduce((best, step) => {
    const stride = ratio ** (0.5 ** step);
    const tries = [best, probe(best.hz * stride), probe(best.hz / stride)];
    return maxBy(tries, ({ gain }) => sign * gain);
  }, start);
}

const gridOf = memoize((count) =>
  range(count + 1).map((index) => fromNormalized(CUTOFF, index / count))
);

/** `{ hz, gain }` on an even grid, and at each cutoff, peak and dip, which the grid would miss. */
function sampleResponse(filters, routing, width) {
  const curves = filters.filter(({ enabled }) => enabled).map(filterResponse);
  const probe = (hz, isOnGrid = false) => ({
    hz,
    gain: combinedGain(curves, routing, hz),
    isOnGrid,
  });
  const combs = filters.filter(({ enabled, type }) => enabled && type === 'comb');
  // Only a comb needs close points, and each one costs frame time during a drag.
  const count = Math.min(240, Math.ceil(width / (combs.length > 0 ? 2 : 5)));
  const gridHz = gridOf(count);
  // Plain loops, since this runs in every frame of a drag.
  const samples = [];
  gridHz.forEach((hz, index) => {
    const start = samples.length;
    for (const comb of combs)
      samples.push(...teethBetween(comb, gridHz[index - 1] ?? hz, hz).map((tooth) => probe(tooth)));
    const isCrowded = samples.length - start > 1 && index < count;
    if (!isCrowded) samples.push(probe(hz, true));
  });
  const extras = filters.map(({ cutoff }) => probe(cutoff));
  for (let index = 1; index < samples.length - 1; index++) {
    const sample = samples[index];
    const rise = sample.gain - samples[index - 1].gain;
    const isTip = sample.isOnGrid && rise * (sample.gain - samples[index + 1].gain) > 0;
    if (isTip) extras.push(findTip(sample, Math.sign(rise), gridHz[1] / gridHz[0], probe));
  }
  return samples.concat(extras).sort((lower, higher) => lower.hz - higher.hz);
}

/** The response as the points of a line. */
export function responsePoints(filters, routing, size, inset) {
  const points = sampleResponse(filters, routing, size.width).map(({ hz, gain }) => ({
    x: hertzToX(hz, size, inset),
    // The line leaves through the floor instead of running along it.
    y: clamp(decibelsToY(20 * Math.log10(gain), size), 1, size.height + 4),
  }));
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
