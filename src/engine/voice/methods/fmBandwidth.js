import { FULL_INDEX_RADIANS } from '../../../preset/fmLinks.js';
import { OPERATOR_COUNT, OPERATOR_HZ, OPERATOR_LEVELS } from './fmRouting.js';

const operatorHz = OPERATOR_HZ;
const levels = OPERATOR_LEVELS;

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
// A ratio is inharmonic if it is this far from every multiple of a half.
const INHARMONIC_DISTANCE = 0.05;

/** Middle C. */
export const REFERENCE_HZ = 261.63;

// A stack comes down again only this far under the limit, so that vibrato doesn't keep crossing it.
const FALLING_MARGIN = 0.97;
const FADE_FRAMES = 128;
// The choice is made again when any setting has risen by this much, and otherwise this often.
const NOTICED_RISE = 1.01;
const FRAMES_PER_CHOICE = 2048;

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
    this.wanted = new Int32Array(OPERATOR_COUNT);
    this.hasMoved = false;
    // A bit for each stack that is left to fold, by its first operator.
    this.cymbals = 0;
    // Each operator's frequency and level, up to which the choice holds.
    this.ceilings = new Float64Array(2 * OPERATOR_COUNT);
    this.feedbackCeiling = 0;
    this.framesToChoice = 0;
  }

  update(fm, routes, timing, jump) {
    const { octaves, wanted } = this;
    this.framesToChoice -= timing.rampFrames;
    if (jump || this.framesToChoice <= 0 || this.hasRisen(fm, routes))
      this.choose(fm, routes, jump);
    else if (!this.hasMoved) return;
    this.hasMoved = false;
    const most = (jump ? RATE_COUNT * FADE_FRAMES : timing.rampFrames) / FADE_FRAMES;
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      const now = octaves[first];
      octaves[first] = Math.max(now - most, Math.min(now + most, wanted[first]));
      if (octaves[first] !== now) this.hasMoved = true;
    }
  }

  /**
   * A stack that is inharmonic, and overflows the audible band even at `REFERENCE_HZ`, is a cymbal:
   * what folds back is its sound, and has no pitch to clash with. This is decided once for a note,
   * with the operators set as their knobs have them at that pitch.
   */
  findCymbals(fm, routes) {
    this.cymbals = 0;
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      let isInharmonic = false;
      for (let index = routes[first].stackTop; index >= first; index--) {
        const ratio = operatorHz[index] / REFERENCE_HZ;
        const distance = Math.abs(ratio - Math.round(2 * ratio) / 2);
        if (levels[index] > 0 && distance > INHARMONIC_DISTANCE) isInharmonic = true;
      }
      this.measure(fm, routes, first);
      if (isInharmonic && reachesHz[first] > HIGHEST_HEARD_HZ) this.cymbals |= 1 << first;
    }
  }

  hasRisen({ feedbackRadians }, routes) {
    const { ceilings } = this;
    for (let index = 0; index < routes.length; index++) {
      if (operatorHz[index] > ceilings[2 * index] || levels[index] > ceilings[2 * index + 1])
        return true;
    }
    return feedbackRadians > this.feedbackCeiling;
  }

  choose(fm, routes, jump) {
    const { ceilings, wanted } = this;
    this.framesToChoice = FRAMES_PER_CHOICE;
    this.feedbackCeiling = NOTICED_RISE * fm.feedbackRadians;
    for (let index = 0; index < routes.length; index++) {
      ceilings[2 * index] = NOTICED_RISE * operatorHz[index];
      ceilings[2 * index + 1] = NOTICED_RISE * levels[index];
    }
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      if (this.cymbals & (1 << first)) this.bandwidthHz = 0;
      else this.measure(fm, routes, first);
      let octave = 0;
      for (; octave < RATE_COUNT - 1; octave++) {
        const margin = !jump && wanted[first] > octave ? FALLING_MARGIN : 1;
        if (this.bandwidthHz <= margin * (this.sampleRate * (1 << octave) - this.heardHz)) break;
      }
      wanted[first] = octave;
    }
  }

  /** Sets `bandwidthHz` to the highest partial that matters of the stack that starts at `first`. */
  measure({ feedbackRadians }, routes, first) {
    this.bandwidthHz = 0;
    let isNoise = false;
    for (let index = routes[first].stackTop; index >= first; index--) {
      const { modulators, isCarrier } = routes[index];
      const hz = operatorHz[index];
      let reachHz = hz;
      let highestHz = hz;
      if (index === routes.length - 1 && feedbackRadians > 0 && levels[index] > 0) {
        isNoise = feedbackRadians > NOISY_RADIANS;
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
      if (isNoise || !isCarrier || levels[index] === 0) continue;
      highestHz += TAIL_SIDEBANDS * Math.sqrt(tailPower);
      if (highestHz > this.bandwidthHz) this.bandwidthHz = highestHz;
    }
  }
}
