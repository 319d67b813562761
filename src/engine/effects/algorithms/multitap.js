import { CLEAN_CEILING, EchoLoop } from '../parts/echoLoop.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createLowPass } from '../parts/stereoFilter.js';
import { sumTaps, Tap } from '../parts/tap.js';
import { longestTimeMs } from '../tempoSync.js';

const LONGEST_MS = longestTimeMs('multitap');
const LEVELS = [0.62, 0.52, 0.44, 0.38];
const PANS = [-1, 1, -0.6, 0.6];

/** Four echoes spread over Time, from side to side. Skew crowds them towards its start or end. */
export class Multitap {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.delay = new StereoDelay(context, LONGEST_MS);
    this.loop = new EchoLoop(context, CLEAN_CEILING);
    this.damping = createLowPass(context, 7000, 0.6);
    this.leftTaps = LEVELS.map(() => new Tap(context, this.delay.left));
    this.rightTaps = LEVELS.map(() => new Tap(context, this.delay.right));
  }

  control(settings) {
    const timeFrames = settings.time.value * this.framesPerMs;
    const curve = Math.exp(-Math.LN2 * settings.skew.value);
    const width = settings.width.value;
    this.loop.feedback.target = settings.feedback.value;
    this.delay.leftFrames.target = Math.round(timeFrames);
    this.delay.rightFrames.target = Math.round(timeFrames);
    for (let index = 0; index < LEVELS.length; index++) {
      const share = Math.exp(curve * Math.log((index + 1) / LEVELS.length));
      const frames = Math.round(timeFrames * share);
      const pan = width * PANS[index];
      this.leftTaps[index].frames.target = frames;
      this.rightTaps[index].frames.target = frames;
      this.leftTaps[index].gain.target = LEVELS[index] * Math.sqrt(1 - pan);
      this.rightTaps[index].gain.target = LEVELS[index] * Math.sqrt(1 + pan);
    }
  }

  process(left, right, from, to) {
    const { loop, delay } = this;
    delay.read(loop.left, loop.right, from, to);
    this.damping.process(loop.left, loop.right, from, to);
    loop.exchange(left, right, from, to);
    delay.write(loop.left, loop.right, from, to);
    sumTaps(this.leftTaps, left, from, to);
    sumTaps(this.rightTaps, right, from, to);
  }
}
