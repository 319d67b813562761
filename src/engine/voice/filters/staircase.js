import { CONTROL_FRAMES } from '../../dsp/rates.js';

// A cutoff that moves by more than this share at once adds a buzz at the rate of its steps.
const LARGEST_RISE = 0.01;
const SHORTEST_STEP_FRAMES = 8;

/**
 * Takes a filter that has too many coefficients to ramp to its next cutoff in steps: one for a
 * slow sweep, and up to eight for a fast one. At each, the filter's `retune` goes `share` of the
 * way that is left.
 */
export class Staircase {
  constructor() {
    this.cutoffHz = 1000;
    this.stepFrames = CONTROL_FRAMES;
    this.stepsLeft = 0;
    this.framesUntilStep = 0;
    this.share = 1;
  }

  plan({ cutoffHz }, timing, jump) {
    let rise = jump ? 0 : Math.abs(cutoffHz - this.cutoffHz) / cutoffHz;
    let stepFrames = CONTROL_FRAMES;
    for (; rise > LARGEST_RISE && stepFrames > SHORTEST_STEP_FRAMES; rise /= 2) stepFrames >>= 1;
    this.cutoffHz = cutoffHz;
    this.stepFrames = stepFrames;
    this.stepsLeft = Math.ceil(timing.framesLeft / stepFrames) | 0;
    this.framesUntilStep = 0;
  }

  process(filter, frames) {
    for (let from = 0; from < frames;) {
      if (this.framesUntilStep === 0) {
        this.share = 1 / this.stepsLeft--;
        this.framesUntilStep = this.stepFrames;
        filter.retune(this);
      }
      const to = Math.min(frames, from + this.framesUntilStep);
      filter.process(from, to);
      this.framesUntilStep -= to - from;
      from = to;
    }
  }
}
