import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { MIN_DELAY_FRAMES } from '../parts/delayLine.js';
import { CLEAN_CEILING, EchoLoop } from '../parts/echoLoop.js';
import { Grain, sumGrains } from '../parts/grain.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createLowPass } from '../parts/stereoFilter.js';

const SHORTEST_FADE = 0.04;
const LONGEST_FADE = 0.3;
/** Five cents, so that a held note's echo drifts against it and never sits in opposite phase. */
const DETUNE = 0.003;

/**
 * Cuts the sound into slices of Time and plays each one backwards. The feedback runs forwards
 * underneath, so that the repeats are reversed too, not turned round again.
 */
export class ReverseEcho {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    // A head running backwards falls behind by twice the length of its slice.
    this.delay = new StereoDelay(context, 2 * 1005 * (1 + LONGEST_FADE));
    this.loop = new EchoLoop(context, CLEAN_CEILING);
    this.tone = createLowPass(context, 0, 0.6);
    this.grains = [new Grain(false), new Grain(false)];
    this.newest = 0;
  }

  control(settings) {
    const { grains } = this;
    const timeFrames = Math.round(settings[0] * this.framesPerMs);
    const fade = SHORTEST_FADE + (LONGEST_FADE - SHORTEST_FADE) * settings[3];
    this.loop.feedback.target = settings[1];
    this.tone.hz = settings[2];
    this.delay.leftFrames.target = timeFrames;
    this.delay.rightFrames.target = timeFrames;

    const old = grains[this.newest];
    const next = grains[1 - this.newest];
    if (old.age >= old.periods - old.fadePeriods && next.age >= next.periods) {
      const slicePeriods = Math.round(timeFrames / CONTROL_FRAMES);
      next.fadePeriods = Math.ceil(fade * slicePeriods);
      next.periods = slicePeriods + next.fadePeriods;
      next.speed = this.newest === 0 ? -1 - DETUNE : -1 + DETUNE;
      next.startFrames = MIN_DELAY_FRAMES;
      next.start();
      this.newest = 1 - this.newest;
    }
    grains[0].control();
    grains[1].control();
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
