import { FULL_INDEX_RADIANS, OPERATOR_COUNT } from './fmRouting.js';

const HIGHEST_HEARD_HZ = 20000;

// A sine of index β makes about β + 4.3 × ⁴√β sidebands that are within 70 dB of the strongest.
const TAIL_SIDEBANDS = 4.3;
// A modulator that is itself modulated does what a sine this far up its own sidebands would.
const INNER_SIDEBANDS = 0.5;
// Feedback steepens a sine toward a saw, but its delay keeps the edge slower than a share of the
// sample rate, which grows as the loop starts to ring. These four are fitted to rendered spectra.
const EDGE_SHARE = 0.12;
const RINGING_EDGE_SHARE = 0.07;
const EDGE_PER_RADIAN = 1.15;
const FEEDBACK_HARMONICS = 4.4;
// Past this the feedback makes noise, which would only get quieter at a higher rate.
const NOISY_RADIANS = 2;

// A stack comes down again only this far under the limit, so that vibrato doesn't keep crossing it.
const FALLING_MARGIN = 0.95;
const FADE_FRAMES = 128;

/** A stack runs at the sample rate, or one or two octaves above it. */
export const RATE_COUNT = 3;

// For each operator, the frequency of the plain sine that would spread its target as far.
const reachesHz = new Float64Array(OPERATOR_COUNT);

/**
 * Chooses the rate of each stack: the lowest at which nothing audible folds back. `octaves` holds
 * it under the stack's first operator, and lies between two rates while one fades into the other.
 */
export class RateChooser {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    // A partial may pass the Nyquist frequency as long as it folds back above hearing.
    this.heardHz = Math.min(HIGHEST_HEARD_HZ, sampleRate / 2);
    this.bandwidthHz = 0;
    this.octaves = new Float64Array(OPERATOR_COUNT);
  }

  update(fm, routes, first, timing, jump) {
    const { octaves } = this;
    this.measure(fm, routes, first);
    const now = jump ? 0 : octaves[first];
    let wanted = 0;
    while (wanted < RATE_COUNT - 1) {
      const limitHz = this.sampleRate * (1 << wanted) - this.heardHz;
      if (this.bandwidthHz <= (now > wanted ? FALLING_MARGIN * limitHz : limitHz)) break;
      wanted++;
    }
    const most = jump ? RATE_COUNT : timing.framesLeft / FADE_FRAMES;
    octaves[first] = wanted > now + most ? now + most : wanted < now - most ? now - most : wanted;
  }

  /** Sets `bandwidthHz` to the highest partial that matters of the stack that starts at `first`. */
  measure({ frequenciesHz, levels, feedbackRadians }, routes, first) {
    this.bandwidthHz = 0;
    for (let index = routes[first].stackTop; index >= first; index--) {
      const { modulators, isCarrier } = routes[index];
      const hz = frequenciesHz[index];
      let reachHz = hz;
      let highestHz = hz;
      if (index === routes.length - 1 && feedbackRadians > 0 && levels[index] > 0) {
        if (feedbackRadians > NOISY_RADIANS) return;
        // Solves reach × (1 − edge + edge × (reach − hz) / the edge's limit) = hz.
        const edge = EDGE_PER_RADIAN * feedbackRadians;
        const edgeShare = EDGE_SHARE + RINGING_EDGE_SHARE * feedbackRadians * feedbackRadians;
        const curve = edge / (edgeShare * this.sampleRate);
        const slope = 1 - edge - curve * hz;
        reachHz = (2 * hz) / (slope + Math.sqrt(slope * slope + 4 * curve * hz));
        highestHz = reachHz * (1 + FEEDBACK_HARMONICS * Math.sqrt(feedbackRadians));
      }
      let tailPower = 0;
      for (let order = 0; order < modulators.length; order++) {
        const radians = FULL_INDEX_RADIANS * levels[modulators[order]];
        const spacingHz = reachesHz[modulators[order]];
        const root = Math.sqrt(radians);
        reachHz += spacingHz * (radians + INNER_SIDEBANDS * root);
        highestHz += spacingHz * radians;
        tailPower += spacingHz * spacingHz * root;
      }
      reachesHz[index] = reachHz;
      if (!isCarrier || levels[index] === 0) continue;
      highestHz += TAIL_SIDEBANDS * Math.sqrt(tailPower);
      if (highestHz > this.bandwidthHz) this.bandwidthHz = highestHz;
    }
  }
}
