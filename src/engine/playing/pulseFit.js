/** Over ten bars, and a power of two. More would only be slower to follow a clock that drifts. */
const CAPACITY = 1024;

const SHORTEST_WINDOW = 6;

/** The jitter that is assumed until it has been measured, and the least that is ever assumed. */
const FIRST_JITTER_SECONDS = 0.004;
const LEAST_JITTER_SECONDS = 0.0015;

/** The jitter is averaged over at most this many pulses. The first guess weighs as a few. */
const JITTER_PULSES = 768;
const FIRST_JITTER_PULSES = 8;

/**
 * A window this many standard deviations off the whole line shows a change, not jitter. Less will
 * do for a while after one, since a ramp is one change after another.
 */
const CHANGE_DEVIATIONS = 5;
const FURTHER_CHANGE_DEVIATIONS = 3;
const CHANGE_PULSES = 48;

/** A pulse this late was held up on its way, unless the next one makes up none of the time. */
const HELD_UP_SECONDS = 0.025;

/** A longer wait between two pulses is a break in the clock, not its tempo. */
const LONGEST_PERIOD_SECONDS = 0.3;

/**
 * The least-squares line through a clock's pulse times. While the tempo holds, the line takes in
 * ever more pulses, and their jitter averages out. When the newest few leave it by more than jitter
 * can explain, the tempo has changed, and the older ones are dropped.
 */
export class PulseFit {
  constructor() {
    this.times = new Float64Array(CAPACITY);
    this.newest = 0;
    this.count = 0;
    this.jitterVariance = FIRST_JITTER_SECONDS ** 2;
    this.jitterPulses = FIRST_JITTER_PULSES;
    this.pulsesSinceChange = Infinity;
    // How late the last pulse was, or Infinity if it was in time.
    this.lateSeconds = Infinity;
    // The line: where it has the newest pulse, its slope, and that slope's standard deviation.
    this.seconds = 0.0;
    this.periodSeconds = 0.0;
    this.periodDeviation = Infinity;
  }

  get jitterSeconds() {
    return Math.max(Math.sqrt(this.jitterVariance), LEAST_JITTER_SECONDS);
  }

  /**
   * When the newest pulse was sent. Jitter only ever delays, so that is before the line has it: by
   * half its range, which for an even spread is √3 standard deviations.
   */
  get sentSeconds() {
    return (
      this.seconds - Math.sqrt(3) * Math.min(Math.sqrt(this.jitterVariance), FIRST_JITTER_SECONDS)
    );
  }

  clear() {
    this.count = 0;
  }

  timeAt(age) {
    return this.times[(this.newest - age) & (CAPACITY - 1)];
  }

  /** A second difference is blind to the tempo, and has six times the variance of the jitter. */
  varianceAt(age) {
    return (this.timeAt(age) - 2 * this.timeAt(age + 1) + this.timeAt(age + 2)) ** 2 / 6;
  }

  /** Takes the next pulse. Returns whether it follows a break, in which pulses may be lost. */
  add(seconds) {
    const expectedSeconds = this.seconds + this.periodSeconds;
    const lateSeconds = seconds - expectedSeconds;
    const isLate = this.count > 2 * SHORTEST_WINDOW && lateSeconds > HELD_UP_SECONDS;
    const isHeldUp = isLate && lateSeconds < this.lateSeconds - this.periodSeconds / 2;
    this.lateSeconds = isLate ? lateSeconds : Infinity;
    const time = isHeldUp ? expectedSeconds : seconds;
    const isBreak = this.count > 0 && Math.abs(time - this.timeAt(0)) > LONGEST_PERIOD_SECONDS;
    if (isBreak || (isLate && !isHeldUp)) this.clear();

    this.newest = (this.newest + 1) % CAPACITY;
    this.times[this.newest] = time;
    this.count = Math.min(this.count + 1, CAPACITY);
    if (this.count > 2) {
      this.jitterPulses = Math.min(this.jitterPulses + 1, JITTER_PULSES);
      this.jitterVariance += (this.varianceAt(0) - this.jitterVariance) / this.jitterPulses;
    }
    this.dropPulsesBeforeChange();
    this.fitNewest(this.count);
    return isBreak;
  }

  dropPulsesBeforeChange() {
    const isChanging = ++this.pulsesSinceChange < CHANGE_PULSES;
    const limit = isChanging ? FURTHER_CHANGE_DEVIATIONS : CHANGE_DEVIATIONS;
    this.fitNewest(this.count);
    const wholeSeconds = this.seconds;
    for (let size = SHORTEST_WINDOW; 1.5 * size <= this.count; size *= 2) {
      this.fitNewest(size);
      const deviation = (2 * this.jitterSeconds) / Math.sqrt(size);
      if (Math.abs(this.seconds - wholeSeconds) <= limit * deviation) continue;
      this.count = size;
      this.pulsesSinceChange = 0;
    }
  }

  /** Fits the line to the newest `size` pulses. */
  fitNewest(size) {
    const newestSeconds = this.timeAt(0);
    const middleAge = (size - 1) / 2;
    let sum = 0;
    let moment = 0;
    for (let age = 0; age < size; age++) {
      const offset = this.timeAt(age) - newestSeconds;
      sum += offset;
      moment += (middleAge - age) * offset;
    }
    const spread = (size * (size * size - 1)) / 12;
    this.periodSeconds = size > 1 ? moment / spread : 0;
    this.periodDeviation = this.jitterSeconds / Math.sqrt(spread);
    this.seconds = newestSeconds + sum / size + middleAge * this.periodSeconds;
  }
}
