import { Lfo } from '../parts/lfo.js';
import { StereoDelay } from '../parts/stereoDelay.js';

const MAX_SWEEP_MS = 5.5;

/** One slowly detuned copy on each side. Width sets how far apart their sweeps run. */
export class Chorus {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.delay = new StereoDelay(context, 36);
    this.lfo = new Lfo(context);
  }

  control(settings) {
    const rateHz = settings.rate.value;
    const depth = settings.depth.value;
    const delayMs = settings.delay.value;
    const width = settings.width.value;
    const { delay, lfo, framesPerMs } = this;
    lfo.hz = rateHz;
    lfo.advance();
    // A faster sweep detunes more, so it is made shallower.
    const sweepMs = depth * Math.min(0.8 * delayMs, MAX_SWEEP_MS / (1 + 0.6 * rateHz));
    const rightPhase = lfo.phase + Math.PI * width;
    delay.leftFrames.target = (delayMs + sweepMs * Math.sin(lfo.phase)) * framesPerMs;
    delay.rightFrames.target = (delayMs + sweepMs * Math.sin(rightPhase)) * framesPerMs;
  }

  process(left, right, from, to) {
    this.delay.process(left, right, from, to);
  }
}
