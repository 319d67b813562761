import { CLEAN_CEILING, EchoLoop } from '../parts/echoLoop.js';
import { PitchShifter } from '../parts/pitchShifter.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';
import { longestTimeMs } from '../tempoSync.js';

const LONGEST_MS = longestTimeMs('pitchEcho');
const GRAIN_ROOM_MS = 50;

/** An echo with a pitch shifter in its loop, so that each repeat is another Shift away. */
export class PitchEcho {
  constructor(context) {
    this.context = context;
    this.shifter = new PitchShifter(context, LONGEST_MS + GRAIN_ROOM_MS);
    this.loop = new EchoLoop(context, CLEAN_CEILING);
    this.tone = createLowPass(context);
    this.lowCut = createHighPass(context, 50);
  }

  control(settings) {
    const { shifter, context } = this;
    shifter.delayFrames = settings.time.value * context.framesPerMs;
    this.loop.feedback.target = settings.feedback.value;
    shifter.ratio = Math.exp((Math.LN2 / 12) * settings.shift.value);
    // The filter comes before the shift, so that it also holds back what would alias.
    this.tone.hz =
      Math.min(settings.tone.value, 0.35 * context.sampleRate) / Math.max(1, shifter.ratio);
    shifter.control();
  }

  process(left, right, from, to) {
    const { loop } = this;
    this.shifter.read(loop.left, loop.right, from, to);
    this.lowCut.process(loop.left, loop.right, from, to);
    loop.exchange(left, right, from, to);
    this.tone.process(loop.left, loop.right, from, to);
    this.shifter.write(loop.left, loop.right, from, to);
  }
}
