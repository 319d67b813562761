// SVG paths from points, shared by the graphs of the sound views.

const coordinate = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const linePath = (points) => `M${points.map(coordinate).join('L')}`;

/** The area between a line and a horizontal baseline. */
export function areaPath(points, baselineY) {
  return `${linePath([{ x: points[0].x, y: baselineY }, ...points, { x: points.at(-1).x, y: baselineY }])}Z`;
}

/** Spreads samples of −1..1 over a box, leaving `inset` free above and below. */
export function spreadSamples(samples, { width, height }, inset) {
  return Array.from(samples, (sample, index) => ({
    x: (index / (samples.length - 1)) * width,
    y: height / 2 - sample * (height / 2 - inset),
  }));
}

export const distanceBetween = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
