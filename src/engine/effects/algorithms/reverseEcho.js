import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { MIN_DELAY_FRAMES } from '../parts/delayLine.js';
import { CLEAN_CEILING, EchoLoop } from '../parts/echoLoop.js';
import { Grain, sumGrains } from '../parts/grain.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createLowPass } from '../parts/stereoFilter.js';
import { longestTimeMs } from '../tempoSync.js';

const LONGEST_MS = longestTimeMs('reverseEcho');
const SLICE_ROOM_MS = 20;
const SHORTEST_FADE = 0.04;
const LONGEST_FADE = 0.3;
/** Five cents, so that a held note's echo drifts against it and never sits in opposite phase. */
const DETUNE = 0.003;
/** A slice that starts this little before the grid has started on it. */
const EARLY_PERIODS = 2;

/**
 * Cuts the sound into slices of Time and plays each one backwards. The feedback runs forwards
 * underneath, so that the repeats are reversed too, not turned round again.
 */
export class ReverseEcho {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.sync = context.sync;
    // A head running backwards falls behind by twice the length of its slice.
    this.delay = new StereoDelay(context, 2 * (LONGEST_MS + SLICE_ROOM_MS) * (1 + LONGEST_FADE));
    this.loop = new EchoLoop(context, CLEAN_CEILING);
    this.tone = createLowPass(context, 0, 0.6);
    this.grains = [new Grain(false), new Grain(false)];
    this.newest = 0;
  }

  control(settings) {
    const { grains } = this;
    const timeFrames = Math.round(settings.time.value * this.framesPerMs);
    const fade = SHORTEST_FADE + (LONGEST_FADE - SHORTEST_FADE) * settings.smooth.value;
    this.loop.feedback.target = settings.feedback.value;
    this.tone.hz = settings.tone.value;
    this.delay.leftFrames.target = timeFrames;
    this.delay.rightFrames.target = timeFrames;

    const old = grains[this.newest];
    const next = grains[1 - this.newest];
    if (old.age >= old.periods - old.fadePeriods && next.age >= next.periods) {
      const slicePeriods = Math.round(timeFrames / CONTROL_FRAMES);
      next.fadePeriods = Math.ceil(fade * slicePeriods);
      next.periods =
        (this.sync.isOn ? this.periodsToBeat(slicePeriods) : slicePeriods) + next.fadePeriods;
      next.speed = this.newest === 0 ? -1 - DETUNE : -1 + DETUNE;
      next.startFrames = MIN_DELAY_FRAMES;
      next.start();
      this.newest = 1 - this.newest;
    }
    grains[0].control();
    grains[1].control();
  }

  /** A synced slice ends on the division's grid, so that what swells backwards peaks on it too. */
  periodsToBeat(slicePeriods) {
    const { beats, timing } = this.sync;
    const slices = (timing.beat - CONTROL_FRAMES * timing.beatsPerFrame) / beats;
    const periods = Math.round((Math.ceil(slices) - slices) * slicePeriods);
    return periods > EARLY_PERIODS ? periods : periods + slicePeriods;
  }

  process(left, right, from, to) {
    const { loop, delay } = this;
    delay.read(loop.left, loop.right, from, to);
    loop.exchange(left, right, from, to);
    this.tone.process(loop.left, loop.right, from, to);
    delay.write(loop.left, loop.right, from, to);
    sumGrains(this.grains, delay.left, left, from, to);
    sumGrains(this.grains, delay.right, right, from, to);
  }
}
