// SVG paths from points, shared by the graphs of the sound views.

const tenths = (value) => Math.round(value * 10) / 10;

const coordinate = ({ x, y }) => `${tenths(x)} ${tenths(y)}`;

// A level run needs only its ends, and each point costs frame time during a drag.
const isTurn = ({ y }, index, points) =>
  tenths(points[index - 1]?.y) !== tenths(y) || tenths(points[index + 1]?.y) !== tenths(y);

export const linePath = (points) => `M${points.filter(isTurn).map(coordinate).join('L')}`;

export function dotPath({ x, y }, radius) {
  const half = (across) => `a${radius} ${radius} 0 1 0 ${across} 0`;
  return `M${coordinate({ x: x - radius, y })}${half(2 * radius)}${half(-2 * radius)}`;
}

export const EMPTY_PATH = 'M0 0';

/** Spreads samples of −1..1 over a box, leaving `inset` free above and below. */
export function spreadSamples(samples, { width, height }, inset) {
  return Array.from(samples, (sample, index) => ({
    x: (index / (samples.length - 1)) * width,
    y: height / 2 - sample * (height / 2 - inset),
  }));
}

export const distanceBetween = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
