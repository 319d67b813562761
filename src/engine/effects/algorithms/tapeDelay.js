import { EchoLoop } from '../parts/echoLoop.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';
import { MAX_WOBBLE_MS, TapeWobble } from '../parts/tapeWobble.js';
import { longestTimeMs } from '../tempoSync.js';

const LONGEST_MS = longestTimeMs('tapeDelay');
const TAPE_CEILING = 0.9;

/** A tape loop: each repeat wavers more, saturates, and loses some bass and treble. */
export class TapeDelay {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.tape = new StereoDelay(context, LONGEST_MS + MAX_WOBBLE_MS);
    this.loop = new EchoLoop(context, TAPE_CEILING);
    this.wobble = new TapeWobble(context);
    this.tone = createLowPass(context, 0, 0.6);
    this.lowCut = createHighPass(context, 60, 0.6);
  }

  control(settings) {
    const timeMs = settings.time.value;
    const wow = settings.wow.value;
    this.loop.feedback.target = settings.feedback.value;
    this.tone.hz = settings.tone.value;
    this.wobble.advance();
    // The two tracks weave a little against each other, which gives the echoes some width.
    const offsetMs = wow * this.wobble.offsetMs;
    this.tape.leftFrames.target = (timeMs + offsetMs) * this.framesPerMs;
    this.tape.rightFrames.target = (timeMs + 0.85 * offsetMs) * this.framesPerMs;
  }

  process(left, right, from, to) {
    const { loop } = this;
    this.tape.read(loop.left, loop.right, from, to);
    this.tone.process(loop.left, loop.right, from, to);
    this.lowCut.process(loop.left, loop.right, from, to);
    loop.exchange(left, right, from, to);
    this.tape.write(loop.left, loop.right, from, to);
  }
}
