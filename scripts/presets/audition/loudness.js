// ITU-R BS.1770 loudness, at 48 kHz.
import { SAMPLE_RATE } from '../../../src/engine/testing/measure.js';

// The standard's K-weighting, as [b0, b1, b2, a1, a2]: a high shelf, then a high-pass.
const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const OFFSET_LU = -0.691;
const WINDOW_FRAMES = 0.4 * SAMPLE_RATE;

function applyBiquad(samples, [b0, b1, b2, a1, a2]) {
  let first = 0;
  let second = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    const input = samples[frame];
    const output = b0 * input + first;
    first = b1 * input - a1 * output + second;
    second = b2 * input - a2 * output;
    samples[frame] = output;
  }
  return samples;
}

/** The loudest 400 ms of a stereo recording, in LUFS. */
export function highestMomentaryLoudness({ left, right }) {
  const [weightedLeft, weightedRight] = [left, right].map((channel) =>
    K_WEIGHTING.reduce(applyBiquad, new Float64Array(channel))
  );
  const powerAt = (frame) => weightedLeft[frame] ** 2 + weightedRight[frame] ** 2;
  let energy = 0;
  let highest = 0;
  for (let frame = 0; frame < left.length; frame++) {
    energy += powerAt(frame);
    if (frame >= WINDOW_FRAMES) energy -= powerAt(frame - WINDOW_FRAMES);
    highest = Math.max(highest, energy);
  }
  return OFFSET_LU + 10 * Math.log10(highest / WINDOW_FRAMES);
}
