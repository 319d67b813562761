import { CONTROL_FRAMES } from '../../dsp/rates.js';

/**
 * A straight line to `target` over one control period. At frame `i` of the period its value is
 * `start + step * i`, which does not depend on how the period is cut into blocks.
 */
export class PeriodRamp {
  /** `maxStep` limits the change per frame. On a delay time, that limits the bend in pitch. */
  constructor(maxStep = Infinity) {
    this.maxChange = maxStep * CONTROL_FRAMES;
    this.target = 0;
    this.start = 0;
    this.step = 0;
    this.end = 0;
  }

  advance(jump) {
    const start = jump ? this.target : this.end;
    this.end = Math.max(start - this.maxChange, Math.min(start + this.maxChange, this.target));
    this.start = start;
    this.step = (this.end - start) / CONTROL_FRAMES;
  }
}
