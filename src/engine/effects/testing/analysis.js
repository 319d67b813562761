// Measurements of what effects do to a sound in time.
import { decibels, peak, rms, SAMPLE_RATE } from '../../testing/measure.js';
import { framesOf } from './rackRig.js';

/** The RMS of each window of `windowSeconds`. */
export function envelope(samples, windowSeconds, sampleRate = SAMPLE_RATE) {
  const size = framesOf(windowSeconds, sampleRate);
  return Array.from({ length: Math.floor(samples.length / size) }, (_, index) =>
    rms(samples.subarray(index * size, (index + 1) * size))
  );
}

/** The peak of each burst that reaches `share` of the loudest, as `{ ms, level }`. */
export function findEchoes(samples, share = 0.03, sampleRate = SAMPLE_RATE) {
  const threshold = share * peak(samples);
  const echoes = [];
  samples.forEach((sample, frame) => {
    const echo = { ms: (1000 * frame) / sampleRate, level: Math.abs(sample) };
    const last = echoes.at(-1);
    if (echo.level < threshold) return;
    if (!last || echo.ms - last.ms > 15) echoes.push(echo);
    else if (echo.level > last.level) Object.assign(last, echo);
  });
  return echoes;
}

/** Seconds to fall 60 dB, from the backward-integrated energy between −5 and −35 dB (T30). */
export function decaySeconds(samples, sampleRate = SAMPLE_RATE) {
  const total = rms(samples) ** 2 * samples.length;
  const crossing = (fallDb) => {
    let left = total;
    return samples.findIndex((sample) => (left -= sample * sample) < total * 10 ** (-fallDb / 10));
  };
  return (2 * (crossing(35) - crossing(5))) / sampleRate;
}

/** The share of samples beyond one standard deviation, scaled so that Gaussian noise gives 1. */
export function echoDensity(samples) {
  const deviation = rms(samples);
  return samples.filter((sample) => Math.abs(sample) > deviation).length / samples.length / 0.3173;
}

export const correlation = (first, second) =>
  first.reduce((sum, sample, index) => sum + sample * second[index], 0) /
  (first.length * rms(first) * rms(second));

/** The frequency of each run of `cycles` upward zero crossings. */
export function pitchTrack(samples, cycles, sampleRate = SAMPLE_RATE) {
  const crossings = [];
  for (let frame = 1; frame < samples.length; frame++) {
    const [before, after] = [samples[frame - 1], samples[frame]];
    if (before < 0 && after >= 0) crossings.push(frame - after / (after - before));
  }
  return Array.from(
    { length: Math.floor((crossings.length - 1) / cycles) },
    (_, run) => (cycles * sampleRate) / (crossings[(run + 1) * cycles] - crossings[run * cycles])
  );
}

/** The largest second difference, in dBFS. A low sine has almost none; a click has plenty. */
export const roughnessDb = (samples) =>
  decibels(peak(samples.subarray(2).map((sample, i) => sample - 2 * samples[i + 1] + samples[i])));
