import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { Grain, sumGrains } from './grain.js';
import { StereoDelay } from './stereoDelay.js';

const HOP_MS = 30;
const SEARCH_MS = 6;
const COARSE_STEPS_EACH_WAY = 64;
const MATCH_MS = 18;
const MATCH_POINTS = 64;

/**
 * A delay of `delayFrames` that also multiplies the pitch by `ratio`. Two grains take turns, and
 * each starts where its waveform lines up with the other's, so held notes neither beat nor detune.
 * The delay must exceed |ratio − 1| × 30 ms by 25 ms.
 */
export class PitchShifter {
  constructor(context, maxMs) {
    this.delay = new StereoDelay(context, maxMs);
    this.grains = [new Grain(true), new Grain(true)];
    this.newest = 0;
    this.hopPeriods = Math.floor((HOP_MS * context.framesPerMs) / CONTROL_FRAMES);
    this.searchStride = Math.ceil((SEARCH_MS * context.framesPerMs) / COARSE_STEPS_EACH_WAY);
    this.searchFrames = Math.floor(SEARCH_MS * context.framesPerMs);
    this.matchStride = Math.floor((MATCH_MS * context.framesPerMs) / MATCH_POINTS) | 1;
    this.pattern = new Float64Array(MATCH_POINTS);
    this.bestPosition = 0;
    this.bestScore = 0;

    this.ratio = 1;
    this.delayFrames = 0;
  }

  control() {
    const { grains } = this;
    const old = grains[this.newest];
    if (!old.isSounding || old.age >= this.hopPeriods) {
      this.newest = 1 - this.newest;
      this.splice(old, grains[this.newest]);
    }
    grains[0].control();
    grains[1].control();
  }

  splice(old, next) {
    next.speed = this.ratio;
    next.periods = 2 * this.hopPeriods;
    next.fadePeriods = this.hopPeriods;
    // Halfway through its life, the grain passes the wanted delay.
    next.startFrames = this.delayFrames + (this.ratio - 1) * this.hopPeriods * CONTROL_FRAMES;
    if (old.isSounding) {
      const origin = this.delay.left.origin();
      const oldPosition = (origin - old.frames.end) | 0;
      const position = this.findMatch(oldPosition, (origin - next.startFrames) | 0);
      next.startFrames = old.frames.end + oldPosition - position;
    }
    next.start();
  }

  /** The position near `center` where the sound is most like that at `oldPosition`. */
  findMatch(oldPosition, center) {
    const { left, right } = this.delay;
    for (let point = 0; point < MATCH_POINTS; point++) {
      const index = (oldPosition + point * this.matchStride) & left.mask;
      this.pattern[point] = left.samples[index] + right.samples[index];
    }
    this.bestScore = 0;
    this.bestPosition = center;
    this.search(center, center, this.searchFrames, this.searchStride);
    this.search(center, this.bestPosition, this.searchStride, 1);
    return this.bestPosition;
  }

  search(center, around, reach, stride) {
    const { pattern, matchStride } = this;
    const { samples: left, mask } = this.delay.left;
    const { samples: right } = this.delay.right;
    for (let position = around - reach; position <= around + reach; position += stride) {
      let score = 0;
      for (let point = 0; point < MATCH_POINTS; point++) {
        const index = (position + point * matchStride) & mask;
        score += pattern[point] * (left[index] + right[index]);
      }
      // Of equally good matches, the nearest keeps the best time.
      score *= 1 - (0.02 * Math.abs(position - center)) / this.searchFrames;
      if (score > this.bestScore) {
        this.bestScore = score;
        this.bestPosition = position;
      }
    }
  }

  write(left, right, from, to) {
    this.delay.write(left, right, from, to);
  }

  read(left, right, from, to) {
    sumGrains(this.grains, this.delay.left, left, from, to);
    sumGrains(this.grains, this.delay.right, right, from, to);
  }
}
