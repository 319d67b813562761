import { Lfo } from '../parts/lfo.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createLowPass } from '../parts/stereoFilter.js';
import { sumTaps, Tap } from '../parts/tap.js';

const VOICES = 3;
const DELAYS_MS = [6.1, 8.9, 12.7, 7.3, 10.3, 11.5];
const SWEEP_MS = 4.5;
const VIBRATO_MS = 0.3;
const VIBRATO_HZ = 6.1;

/** A string machine's ensemble: three voices a side, a third of a turn apart on two LFOs. */
export class Ensemble {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.delay = new StereoDelay(context, 18);
    this.taps = DELAYS_MS.map(
      (_, index) => new Tap(context, index < VOICES ? this.delay.left : this.delay.right)
    );
    for (const tap of this.taps) tap.gain.target = 1 / Math.sqrt(VOICES);
    this.leftTaps = this.taps.slice(0, VOICES);
    this.rightTaps = this.taps.slice(VOICES);
    this.slow = new Lfo(context);
    this.fast = new Lfo(context, VIBRATO_HZ);
    this.tone = createLowPass(context);
  }

  control(settings) {
    const { slow, fast, taps } = this;
    slow.hz = settings.rate.value;
    const sweepMs = (SWEEP_MS * settings.depth.value) / (1 + slow.hz);
    const vibratoMs = VIBRATO_MS * settings.vibrato.value;
    this.tone.hz = settings.tone.value;
    slow.advance();
    fast.advance();
    for (let index = 0; index < taps.length; index++) {
      // The right voices fall between the left ones.
      const offset = ((2 * Math.PI) / VOICES) * (index < VOICES ? index : index + 0.5);
      const swayMs =
        sweepMs * Math.sin(slow.phase + offset) + vibratoMs * Math.sin(fast.phase + offset);
      taps[index].frames.target = (DELAYS_MS[index] + swayMs) * this.framesPerMs;
    }
  }

  process(left, right, from, to) {
    this.delay.write(left, right, from, to);
    sumTaps(this.leftTaps, left, from, to);
    sumTaps(this.rightTaps, right, from, to);
    this.tone.process(left, right, from, to);
  }
}
