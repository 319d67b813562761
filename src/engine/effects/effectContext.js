import { Random } from '../dsp/random.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';
import { PeriodRamp } from './parts/periodRamp.js';
import { TempoSync } from './tempoSync.js';

/** A slot's memory holds three delay lines of this length. */
const LONGEST_LINE_SECONDS = 2.7;

/** The frame counter wraps at a multiple of every line's length, and stays a small integer. */
const FRAME_MASK = 2 ** 28 - 1;

/** Room past a line's longest delay, for a period written ahead and the interpolator's reach. */
const LINE_MARGIN_FRAMES = CONTROL_FRAMES + 4;

const nextPowerOfTwo = (value) => 2 ** Math.ceil(Math.log2(value));

/** What a slot lends to the effect that runs in it: rates, clocks, noise, memory and ramps. */
export class EffectContext {
  constructor(sampleRate, seed, timing) {
    this.sampleRate = sampleRate;
    this.framesPerMs = sampleRate / 1000;
    this.periodSeconds = CONTROL_FRAMES / sampleRate;
    this.seed = seed;
    this.random = new Random(seed);
    /** The frame at index 0 of this control period, which places every delay line's write head. */
    this.frame = 0;
    this.lastPeriodFrames = 0;
    /** In this period, whatever is smoothed goes straight to its target. */
    this.jump = true;
    this.memory = new Float32Array(3 * nextPowerOfTwo(LONGEST_LINE_SECONDS * sampleRate));
    this.lentFrames = 0;
    this.longestDelayFrames = CONTROL_FRAMES;
    this.ramps = [];
    this.heads = [];
    this.sync = new TempoSync(sampleRate, timing);
  }

  /** Zeroed memory for a delay of up to `maxMs`. Its length is a power of two. */
  lendMemory(maxMs) {
    const frames = Math.ceil(maxMs * this.framesPerMs) + LINE_MARGIN_FRAMES;
    const start = this.lentFrames;
    this.lentFrames += nextPowerOfTwo(frames) | 0;
    if (this.lentFrames > this.memory.length) throw new RangeError('Out of effect delay memory');
    this.longestDelayFrames = Math.max(this.longestDelayFrames, frames);
    return this.memory.subarray(start, this.lentFrames);
  }

  /** A ramp that the slot advances after each call to the effect's control(). */
  createRamp(maxStep) {
    const ramp = new PeriodRamp(maxStep);
    this.ramps.push(ramp);
    return ramp;
  }

  /** Room for one channel of one control period. */
  createBuffer() {
    return new Float64Array(CONTROL_FRAMES);
  }

  beginPeriod(framesDone, jump) {
    this.frame = (this.frame + framesDone) & FRAME_MASK;
    this.lastPeriodFrames = framesDone;
    this.jump = jump;
  }

  advanceRamps() {
    const { ramps, heads, jump } = this;
    if (this.sync.isLeaping) for (let index = 0; index < heads.length; index++) heads[index].leap();
    for (let index = 0; index < ramps.length; index++) ramps[index].advance(jump);
  }

  /** Takes back all that was lent, so that the next effect starts the same way every time. */
  reset() {
    this.memory.fill(0, 0, this.lentFrames);
    this.lentFrames = 0;
    this.longestDelayFrames = CONTROL_FRAMES;
    this.ramps.length = 0;
    this.heads.length = 0;
    this.frame = 0;
    this.random.reseed(this.seed);
  }
}
